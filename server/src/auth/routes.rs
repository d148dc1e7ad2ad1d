use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::CurrentUser;
use super::models::{Session, SignInRequest, SignUpRequest};
use super::queries::{NewUser, find_credentials, insert_user};
use super::sessions::{create_session, delete_session};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ValidJson;
use crate::state::AppState;
use crate::users::get_user;
use crate::values::UserId;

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
    let user = NewUser {
        username: &request.username,
        password_hash: &state.password_hasher.hash_password(request.password).await?,
        display_name: &request.display_name,
        language: request.language,
    };
    let user_id = insert_user(&state.pool, user, state.clock.now())
        .await?
        .ok_or_else(|| ApiError::for_field(ErrorCode::UsernameTaken, "username", "is taken"))?;
    Ok(HttpResponse::Created().json(start_session(&state, user_id).await?))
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
    let hasher = &state.password_hasher;
    if let Some(credentials) = find_credentials(&state.pool, &request.username).await?
        && hasher.verify_password(request.password, &credentials.password_hash).await?
    {
        return Ok(Json(start_session(&state, credentials.user_id).await?));
    }
    Err(ApiError::new(ErrorCode::InvalidCredentials, "username or password is wrong"))
}

/// Revokes the bearer token.
#[utoipa::path(tag = "auth", responses((status = NO_CONTENT)))]
#[post("/auth/sign-out")]
async fn sign_out(state: Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    delete_session(&state.pool, user.session_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn start_session(state: &AppState, user_id: UserId) -> ApiResult<Session> {
    Ok(Session {
        token: create_session(state, user_id).await?,
        user: get_user(&state.pool, user_id).await?,
    })
}
