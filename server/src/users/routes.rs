use actix_web::get;
use actix_web::web::{Data, Json};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{User, get_user};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_current_user);
}

/// Returns the signed-in user.
#[utoipa::path(tag = "users", responses((status = OK, body = User)))]
#[get("/me")]
async fn get_current_user(state: Data<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(get_user(&state.pool, user.id).await?))
}
