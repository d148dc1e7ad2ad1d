use actix_web::web::{Data, Json};
use actix_web::{get, patch};
use utoipa_actix_web::service_config::ServiceConfig;

use super::models::{UpdateUserRequest, User};
use super::queries::{get_user, update_user};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::ValidJson;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_current_user).service(update_current_user);
}

/// Returns the signed-in user.
#[utoipa::path(tag = "users", responses((status = OK, body = User)))]
#[get("/me")]
async fn get_current_user(state: Data<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(get_user(&state.pool, user.id).await?))
}

/// Changes the profile and settings of the signed-in user.
#[utoipa::path(
    tag = "users",
    request_body = UpdateUserRequest,
    responses((status = OK, body = User))
)]
#[patch("/me")]
async fn update_current_user(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<UpdateUserRequest>,
) -> ApiResult<Json<User>> {
    update_user(&state.pool, user.id, &request).await?;
    Ok(Json(get_user(&state.pool, user.id).await?))
}
