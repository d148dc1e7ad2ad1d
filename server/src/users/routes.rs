use actix_web::http::header::{ContentDisposition, ContentType};
use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, patch};
use anyhow::Context;
use utoipa_actix_web::service_config::ServiceConfig;

use super::deletion::delete_account;
use super::export::{UserExport, build_user_export};
use super::models::{UpdateUserRequest, User};
use super::queries::{get_user, update_user};
use crate::auth::{CurrentUser, PasswordConfirmation, confirm_password};
use crate::error::ApiResult;
use crate::http::ValidJson;
use crate::live::LiveUpdate;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_current_user)
        .service(update_current_user)
        .service(delete_current_user)
        .service(export_user_data);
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
    state.live.publish(LiveUpdate::Account(user.id));
    Ok(Json(get_user(&state.pool, user.id).await?))
}

/// Deletes the account with everything that it created, and notifies the guests of its events.
#[utoipa::path(tag = "users", request_body = PasswordConfirmation, responses((status = NO_CONTENT)))]
#[delete("/me")]
async fn delete_current_user(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<PasswordConfirmation>,
) -> ApiResult<HttpResponse> {
    confirm_password(&state, user.id, "password", request.password).await?;
    delete_account(&state, user.id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Downloads the user's own data as one JSON file.
#[utoipa::path(tag = "users", responses((status = OK, body = UserExport)))]
#[get("/me/export")]
async fn export_user_data(state: Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    let export = build_user_export(&state, user.id).await?;
    Ok(HttpResponse::Ok()
        .insert_header(ContentType::json())
        .insert_header(ContentDisposition::attachment("gibyeol-data.json"))
        .body(serde_json::to_vec_pretty(&export).context("serializing the export failed")?))
}
