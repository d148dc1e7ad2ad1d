use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, post, put};
use sqlx::PgTransaction;
use utoipa_actix_web::service_config::ServiceConfig;

use super::CurrentUser;
use super::credentials::{confirm_password, replace_password};
use super::models::{
    ChangePasswordRequest, ConfirmPasswordResetRequest, PasswordConfirmation,
    RecoverAccountRequest, RecoveryCode, Session, StartPasswordResetRequest,
};
use super::queries::{find_credentials_by_number, redeem_recovery_code, save_recovery_code_hash};
use super::recovery_code::{generate_recovery_code, hash_recovery_code};
use super::sessions::create_session;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ValidJson;
use crate::live::LiveUpdate;
use crate::state::AppState;
use crate::values::UserId;
use crate::verification::{CodeAttempt, CodePurpose, CodeRequest, redeem_code, send_code};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(change_password)
        .service(create_recovery_code)
        .service(start_password_reset)
        .service(confirm_password_reset)
        .service(recover_account);
}

/// Changes the password, and revokes the recovery code and every other session.
#[utoipa::path(tag = "auth", request_body = ChangePasswordRequest, responses((status = NO_CONTENT)))]
#[put("/me/password")]
async fn change_password(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<ChangePasswordRequest>,
) -> ApiResult<HttpResponse> {
    confirm_password(&state, user.id, "currentPassword", request.current_password).await?;
    let password_hash = state.password_hasher.hash_password(request.new_password).await?;

    let mut transaction = state.pool.begin().await?;
    replace_password(&mut transaction, user.id, &password_hash, Some(user.session_id)).await?;
    transaction.commit().await?;
    state.live.publish(LiveUpdate::Account(user.id));
    Ok(HttpResponse::NoContent().finish())
}

/// Replaces the recovery code. Only its hash is stored, so no later response repeats it.
#[utoipa::path(
    tag = "auth",
    request_body = PasswordConfirmation,
    responses((status = OK, body = RecoveryCode))
)]
#[post("/me/recovery-code")]
async fn create_recovery_code(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<PasswordConfirmation>,
) -> ApiResult<Json<RecoveryCode>> {
    confirm_password(&state, user.id, "password", request.password).await?;
    let recovery_code = generate_recovery_code();
    save_recovery_code_hash(&state.pool, user.id, &hash_recovery_code(&recovery_code)).await?;
    state.live.publish(LiveUpdate::Account(user.id));
    Ok(Json(RecoveryCode { recovery_code }))
}

/// Texts a password reset code. The response is the same whether or not the number has an account.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = StartPasswordResetRequest,
    responses((status = NO_CONTENT))
)]
#[post("/auth/password-reset/start")]
async fn start_password_reset(
    state: Data<AppState>,
    ValidJson(request): ValidJson<StartPasswordResetRequest>,
) -> ApiResult<HttpResponse> {
    let phone_hash = request.phone_e164.to_hash(&state.config.phone_hash_salt);
    let owner = find_credentials_by_number(&state.pool, phone_hash).await?;
    let code_request = CodeRequest {
        purpose: CodePurpose::PasswordReset,
        user_id: owner.map(|owner| owner.user_id),
        phone_number: &request.phone_e164,
        language: request.language,
    };
    send_code(&state, code_request).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Sets a new password with the texted code and signs in.
///
/// Carriers reissue numbers, so the username is required too. A wrong one counts as a wrong code.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = ConfirmPasswordResetRequest,
    responses((status = OK, body = Session))
)]
#[post("/auth/password-reset/confirm")]
async fn confirm_password_reset(
    state: Data<AppState>,
    ValidJson(request): ValidJson<ConfirmPasswordResetRequest>,
) -> ApiResult<Json<Session>> {
    let password_hash = state.password_hasher.hash_password(request.new_password).await?;
    let phone_hash = request.phone_e164.to_hash(&state.config.phone_hash_salt);
    let owner = find_credentials_by_number(&state.pool, phone_hash).await?;
    let username = request.username.to_lowercase();
    let attempt = CodeAttempt {
        purpose: CodePurpose::PasswordReset,
        user_id: owner.filter(|owner| owner.username == username).map(|owner| owner.user_id),
        phone_number: &request.phone_e164,
        code: &request.code,
    };
    let (transaction, user_id) = redeem_code(&state, attempt).await?;
    complete_reset(&state, transaction, user_id, &password_hash).await.map(Json)
}

/// Sets a new password with the recovery code, which works once, and signs in.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = RecoverAccountRequest,
    responses((status = OK, body = Session))
)]
#[post("/auth/password-reset/recover")]
async fn recover_account(
    state: Data<AppState>,
    ValidJson(request): ValidJson<RecoverAccountRequest>,
) -> ApiResult<Json<Session>> {
    let password_hash = state.password_hasher.hash_password(request.new_password).await?;
    let mut transaction = state.pool.begin().await?;
    let user_id =
        redeem_recovery_code(&mut *transaction, &hash_recovery_code(&request.recovery_code))
            .await?
            .ok_or_else(|| ApiError::for_field(ErrorCode::WrongCode, "recoveryCode", "is wrong"))?;
    complete_reset(&state, transaction, user_id, &password_hash).await.map(Json)
}

async fn complete_reset(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    user_id: UserId,
    password_hash: &str,
) -> ApiResult<Session> {
    let credentials = replace_password(&mut transaction, user_id, password_hash, None).await?;
    transaction.commit().await?;
    state.live.publish(LiveUpdate::Account(user_id));
    create_session(state, &credentials).await
}
