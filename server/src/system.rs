//! Routes that describe the server itself.

use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get};
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_health).service(get_config);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PublicConfig {
    phone_hash_salt: String,
}

/// Answers 200 when the database answers.
#[utoipa::path(tag = "system", security(()), responses((status = OK)))]
#[get("/health")]
async fn get_health(state: Data<AppState>) -> ApiResult<HttpResponse> {
    state.pool.acquire().await?.ping().await?;
    Ok(HttpResponse::Ok().finish())
}

/// Returns the settings that the app needs.
#[utoipa::path(tag = "system", security(()), responses((status = OK, body = PublicConfig)))]
#[get("/config")]
async fn get_config(state: Data<AppState>) -> Json<PublicConfig> {
    Json(PublicConfig { phone_hash_salt: state.config.phone_hash_salt.clone() })
}
