use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::attendees::list_attendees;
use super::export::build_insights_csv;
use super::models::Insights;
use super::views::{ViewSource, count_views, record_view};
use crate::error::ApiResult;
use crate::events::{HostedEvent, VisibleEvent};
use crate::guests::GuestIdentity;
use crate::invitations::mark_opened_by_member;
use crate::state::AppState;
use crate::values::EventId;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(record_event_view).service(get_insights).service(export_insights);
}

/// Reports that the caller opened the event.
#[utoipa::path(tag = "insights", params(("id" = EventId, Path)), responses((status = NO_CONTENT)))]
#[post("/events/{id}/view")]
async fn record_event_view(state: Data<AppState>, event: VisibleEvent) -> ApiResult<HttpResponse> {
    let viewer = GuestIdentity::Member(event.viewer.id);
    record_view(&state, event.id, event.host_id, &viewer, ViewSource::App).await?;
    mark_opened_by_member(&state, event.id, event.viewer.id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the views, answers and attendees to the host.
#[utoipa::path(
    tag = "insights",
    params(("id" = EventId, Path)),
    responses((status = OK, body = Insights))
)]
#[get("/events/{id}/insights")]
async fn get_insights(state: Data<AppState>, event: HostedEvent) -> ApiResult<Json<Insights>> {
    Ok(Json(load_insights(&state, &event).await?))
}

/// Exports the attendee list and the totals for the host.
#[utoipa::path(
    tag = "insights",
    params(("id" = EventId, Path)),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/events/{id}/insights.csv")]
async fn export_insights(state: Data<AppState>, event: HostedEvent) -> ApiResult<HttpResponse> {
    let insights = load_insights(&state, &event).await?;
    Ok(build_insights_csv(&event, &insights)?.into_response("insights.csv")?)
}

async fn load_insights(state: &AppState, event: &HostedEvent) -> ApiResult<Insights> {
    let views = count_views(&state.pool, event.id).await?;
    let attendees = list_attendees(&state.pool, event.id, event.host_id).await?;
    Ok(Insights::new(views, attendees))
}
