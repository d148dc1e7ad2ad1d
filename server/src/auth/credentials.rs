//! Checks and replaces passwords.

use chrono::TimeDelta;
use sqlx::PgConnection;

use super::Password;
use super::queries::{Credentials, get_credentials, update_password_hash};
use super::sessions::delete_user_sessions;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::limits::{Quota, Window, delete_usage};
use crate::state::AppState;
use crate::values::{SessionId, UserId};

const WRONG_PASSWORD_QUOTA: Quota = Quota {
    name: "wrong passwords",
    error_code: ErrorCode::SignInLocked,
    windows: &[Window { max_amount: 10, duration: TimeDelta::minutes(15) }],
};

/// Returns whether `password` matches, or fails while `username` is locked.
///
/// An unknown username has no `password_hash`. It takes as long and locks like a known one.
pub async fn check_password(
    state: &AppState,
    username: &str,
    password_hash: Option<&str>,
    password: Password,
) -> ApiResult<bool> {
    let is_match = match password_hash {
        Some(hash) => state.password_hasher.verify_password(password, hash).await?,
        None => state.password_hasher.hash_password(password).await.map(|_| false)?,
    };

    WRONG_PASSWORD_QUOTA.limit_guess(state, username.as_bytes(), is_match).await?;
    Ok(is_match)
}

/// Fails with `wrong_password` on `field_name` unless `password` is the signed-in user's.
pub async fn confirm_password(
    state: &AppState,
    user_id: UserId,
    field_name: &str,
    password: Password,
) -> ApiResult<()> {
    let Credentials { username, password_hash, .. } = get_credentials(&state.pool, user_id).await?;
    if check_password(state, &username, Some(&password_hash), password).await? {
        return Ok(());
    }
    Err(ApiError::for_field(ErrorCode::WrongPassword, field_name, "is wrong"))
}

/// Sets a password and revokes what the old one could obtain: the sessions and the recovery code.
pub async fn replace_password(
    transaction: &mut PgConnection,
    user_id: UserId,
    password_hash: &str,
    kept_session_id: Option<SessionId>,
) -> sqlx::Result<Credentials> {
    let credentials = update_password_hash(&mut *transaction, user_id, password_hash).await?;
    delete_user_sessions(&mut *transaction, user_id, kept_session_id).await?;
    delete_usage(transaction, credentials.username.as_bytes()).await?;
    Ok(credentials)
}
