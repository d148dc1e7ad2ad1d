use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::CurrentUser;
use super::credentials::check_password;
use super::models::{Session, SignInRequest, SignUpRequest};
use super::queries::{Credentials, NewUser, find_credentials_by_username, insert_user};
use super::sessions::{create_session, delete_session};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ValidJson;
use crate::live::LiveUpdate;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(sign_up).service(sign_in).service(sign_out);
}

/// Creates an unverified account and signs it in.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = SignUpRequest,
    responses((status = CREATED, body = Session))
)]
#[post("/auth/sign-up")]
async fn sign_up(
    state: Data<AppState>,
    ValidJson(request): ValidJson<SignUpRequest>,
) -> ApiResult<HttpResponse> {
    let username = request.username.to_lowercase();
    let password_hash = state.password_hasher.hash_password(request.password).await?;
    let user = NewUser {
        username: &username,
        password_hash: &password_hash,
        display_name: &request.display_name,
        language: request.language,
    };
    let user_id = insert_user(&state.pool, user, state.clock.now())
        .await?
        .ok_or_else(|| ApiError::for_field(ErrorCode::UsernameTaken, "username", "is taken"))?;
    let credentials = Credentials { user_id, username, password_hash, suspended_at: None };
    Ok(HttpResponse::Created().json(create_session(&state, &credentials).await?))
}

/// Exchanges a username and password for a bearer token.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = SignInRequest,
    responses((status = OK, body = Session))
)]
#[post("/auth/sign-in")]
async fn sign_in(
    state: Data<AppState>,
    ValidJson(request): ValidJson<SignInRequest>,
) -> ApiResult<Json<Session>> {
    let username = request.username.to_lowercase();
    let credentials = find_credentials_by_username(&state.pool, &username).await?;
    let password_hash = credentials.as_ref().map(|credentials| credentials.password_hash.as_str());
    if check_password(&state, &username, password_hash, request.password).await?
        && let Some(credentials) = credentials
    {
        return create_session(&state, &credentials).await.map(Json);
    }
    Err(ApiError::new(ErrorCode::InvalidCredentials, "username or password is wrong"))
}

/// Revokes the bearer token.
#[utoipa::path(tag = "auth", responses((status = NO_CONTENT)))]
#[post("/auth/sign-out")]
async fn sign_out(state: Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    delete_session(&state.pool, user.session_id).await?;
    state.live.publish(LiveUpdate::Account(user.id));
    Ok(HttpResponse::NoContent().finish())
}
