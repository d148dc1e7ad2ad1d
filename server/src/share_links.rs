//! The share link: one revocable link per event that opens the web invitation for anyone.

use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, put};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::events::HostedEvent;
use crate::invitations::{build_link_url, generate_token};
use crate::state::AppState;
use crate::values::EventId;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_share_link).service(create_share_link).service(revoke_share_link);
}

#[derive(Serialize, ToSchema)]
struct ShareLink {
    /// Null while the link is off.
    #[schema(required)]
    url: Option<String>,
}

#[utoipa::path(
    tag = "invitations",
    params(("id" = EventId, Path)),
    responses((status = OK, body = ShareLink))
)]
#[get("/events/{id}/share-link")]
async fn get_share_link(state: Data<AppState>, event: HostedEvent) -> ApiResult<Json<ShareLink>> {
    let token =
        sqlx::query_scalar!("SELECT token FROM share_links WHERE event_id = $1", event.id.0)
            .fetch_optional(&state.pool)
            .await?;
    Ok(Json(ShareLink { url: token.map(|token| build_link_url(&state.config, &token)) }))
}

/// Turns the share link on. A link that is already on keeps its URL.
#[utoipa::path(
    tag = "invitations",
    params(("id" = EventId, Path)),
    responses((status = OK, body = ShareLink))
)]
#[put("/events/{id}/share-link")]
async fn create_share_link(
    state: Data<AppState>,
    event: HostedEvent,
) -> ApiResult<Json<ShareLink>> {
    event.viewer.require_verification()?;
    event.require_active()?;
    // DO NOTHING would return no row for an existing link.
    let token = sqlx::query_scalar!(
        "INSERT INTO share_links (event_id, token) VALUES ($1, $2)
         ON CONFLICT (event_id) DO UPDATE SET token = share_links.token
         RETURNING token",
        event.id.0,
        generate_token(),
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(ShareLink { url: Some(build_link_url(&state.config, &token)) }))
}

/// Turns the share link off. Its URL never works again.
#[utoipa::path(
    tag = "invitations",
    params(("id" = EventId, Path)),
    responses((status = NO_CONTENT))
)]
#[delete("/events/{id}/share-link")]
async fn revoke_share_link(state: Data<AppState>, event: HostedEvent) -> ApiResult<HttpResponse> {
    sqlx::query!("DELETE FROM share_links WHERE event_id = $1", event.id.0)
        .execute(&state.pool)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
