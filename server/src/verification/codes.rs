//! Six-digit codes. A code is bound to a user, a number and a purpose, and works once.

use chrono::TimeDelta;
use rust_i18n::t;
use secrecy::ExposeSecret;
use sha2::{Digest, Sha256};
use sqlx::PgTransaction;

use super::lockout::{require_unlocked_number, reset_failures, save_failure_count};
use super::send_limits::reserve_code_quota;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::limits::{lock_subject, release_usage};
use crate::state::AppState;
use crate::values::{Language, PhoneNumber, UserId};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "code_purpose", rename_all = "snake_case")]
pub enum CodePurpose {
    Verification,
    PasswordReset,
}

pub struct CodeRequest<'a> {
    pub purpose: CodePurpose,
    /// `None` for a password reset of a number without an account. That number gets a text too,
    /// so that neither the response nor its timing reveals whether the account exists.
    pub user_id: Option<UserId>,
    pub phone_number: &'a PhoneNumber,
    pub language: Language,
}

pub struct CodeAttempt<'a> {
    pub purpose: CodePurpose,
    /// `None` for an unknown username, which counts as a wrong code.
    pub user_id: Option<UserId>,
    pub phone_number: &'a PhoneNumber,
    pub code: &'a str,
}

/// Texts a new code. A failed send counts against no limit and leaves the previous code valid.
pub async fn send_code(state: &AppState, request: CodeRequest<'_>) -> ApiResult<()> {
    if !state.config.sms_allowed_countries.allows_number(request.phone_number) {
        let problem = "is not a mobile number in SMS_ALLOWED_COUNTRIES";
        return Err(ApiError::for_field(ErrorCode::PhoneNumberNotSupported, "phoneE164", problem));
    }
    let phone_hash = request.phone_number.to_hash(&state.config.phone_hash_salt);
    // A reset is anonymous, so the quota of the number's account would reveal that it exists.
    let requester_id = request.user_id.filter(|_| request.purpose == CodePurpose::Verification);
    let usage_ids = reserve_code_quota(state, phone_hash, requester_id).await?;

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let body = build_sms_body(&request, &code);
    if let Err(error) = state.sms_sender.send_sms(request.phone_number, &body).await {
        release_usage(&state.pool, &usage_ids).await?;
        return Err(ApiError::new(ErrorCode::SmsSendFailed, error.to_string()));
    }
    let Some(user_id) = request.user_id else { return Ok(()) };

    sqlx::query!(
        "INSERT INTO verification_codes (user_id, purpose, phone_e164, code_hash, expires_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id, purpose)
             DO UPDATE SET phone_e164 = $3, code_hash = $4, expires_at = $5",
        user_id.0,
        request.purpose,
        request.phone_number.as_str(),
        &hash_code(state, request.phone_number, &code),
        state.clock.now() + CODE_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

fn build_sms_body(request: &CodeRequest, code: &str) -> String {
    let key = match (request.purpose, request.user_id) {
        (CodePurpose::Verification, _) => "verification.code_sms",
        (CodePurpose::PasswordReset, Some(_)) => "verification.password_reset_sms",
        (CodePurpose::PasswordReset, None) => "verification.no_account_sms",
    };
    t!(key, locale = request.language.as_str(), code = code).into()
}

/// Checks a code. Returns its user and an open transaction that has deleted it and holds the
/// number's lock, so the code stays valid unless the caller commits. A wrong code is counted.
pub async fn redeem_code(
    state: &AppState,
    attempt: CodeAttempt<'_>,
) -> ApiResult<(PgTransaction<'static>, UserId)> {
    let phone_hash = attempt.phone_number.to_hash(&state.config.phone_hash_salt);
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    lock_subject(&mut transaction, phone_hash.as_bytes()).await?;
    let failure_count = require_unlocked_number(&mut *transaction, phone_hash, now).await?;

    let stored_code = sqlx::query!(
        "DELETE FROM verification_codes
         WHERE purpose = $1 AND user_id = $2 AND phone_e164 = $3 AND code_hash = $4
         RETURNING user_id, expires_at",
        attempt.purpose,
        attempt.user_id.map(|id| id.0),
        attempt.phone_number.as_str(),
        &hash_code(state, attempt.phone_number, attempt.code),
    )
    .fetch_optional(&mut *transaction)
    .await?;

    match stored_code {
        Some(stored_code) if now < stored_code.expires_at => {
            reset_failures(&mut *transaction, phone_hash).await?;
            Ok((transaction, stored_code.user_id))
        }
        Some(_) => Err(create_expired_code_error()),
        None => {
            save_failure_count(&mut transaction, phone_hash, failure_count + 1, now).await?;
            transaction.commit().await?;
            Err(ApiError::for_field(ErrorCode::WrongCode, "code", "is wrong"))
        }
    }
}

pub fn create_expired_code_error() -> ApiError {
    ApiError::for_field(ErrorCode::CodeExpired, "code", "has expired; request a new one")
}

/// The secret keeps a reader of the table from trying all one million codes.
fn hash_code(state: &AppState, phone_number: &PhoneNumber, code: &str) -> [u8; 32] {
    Sha256::new()
        .chain_update(phone_number.as_str())
        .chain_update(code)
        .chain_update(state.config.jwt_secret.expose_secret())
        .finalize()
        .into()
}

pub async fn delete_expired_codes(state: &AppState) -> ApiResult<u64> {
    let now = state.clock.now();
    let query = sqlx::query!("DELETE FROM verification_codes WHERE expires_at <= $1", now);
    Ok(query.execute(&state.pool).await?.rows_affected())
}
