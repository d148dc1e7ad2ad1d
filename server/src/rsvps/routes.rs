use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::models::{OwnRsvp, RecordRsvpRequest};
use super::recording::resolve_recorded_guest;
use super::submission::replace_rsvp;
use super::{Rsvp, RsvpAnswer, RsvpSource, RsvpSubmission, find_rsvp, save_rsvp};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{HostedEvent, VisibleEvent};
use crate::guests::GuestIdentity;
use crate::http::ValidJson;
use crate::state::AppState;
use crate::values::{EventId, GuestId};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_own_rsvp).service(update_own_rsvp).service(record_rsvp).service(remove_rsvp);
}

/// Returns the caller's answer.
#[utoipa::path(
    tag = "rsvps",
    params(("id" = EventId, Path)),
    responses((status = OK, body = OwnRsvp))
)]
#[get("/events/{id}/rsvp")]
async fn get_own_rsvp(state: Data<AppState>, event: VisibleEvent) -> ApiResult<Json<OwnRsvp>> {
    let identity = GuestIdentity::Member(event.viewer.id);
    Ok(Json(OwnRsvp { rsvp: find_rsvp(&state.pool, event.id, &identity).await? }))
}

/// Gives or changes the caller's answer.
#[utoipa::path(
    tag = "rsvps",
    params(("id" = EventId, Path)),
    request_body = RsvpAnswer,
    responses((status = OK, body = Rsvp))
)]
#[put("/events/{id}/rsvp")]
async fn update_own_rsvp(
    state: Data<AppState>,
    event: VisibleEvent,
    ValidJson(answer): ValidJson<RsvpAnswer>,
) -> ApiResult<Json<Rsvp>> {
    event.viewer.require_verification()?;
    if event.is_host() {
        return Err(ApiError::new(ErrorCode::Forbidden, "the host cannot answer their own event"));
    }
    let submission = RsvpSubmission {
        event_id: event.id,
        identity: &GuestIdentity::Member(event.viewer.id),
        name: None,
        answer,
        source: RsvpSource::App,
    };
    Ok(Json(save_rsvp(&state, submission).await?))
}

/// Records the answer of someone who told the host directly.
#[utoipa::path(
    tag = "rsvps",
    params(("id" = EventId, Path)),
    request_body = RecordRsvpRequest,
    responses((status = NO_CONTENT))
)]
#[post("/events/{id}/rsvps")]
async fn record_rsvp(
    state: Data<AppState>,
    event: HostedEvent,
    ValidJson(request): ValidJson<RecordRsvpRequest>,
) -> ApiResult<HttpResponse> {
    let guest_id = resolve_recorded_guest(&state.pool, event.id, &request).await?;
    let rsvp =
        Rsvp::new(request.name.as_deref(), request.answer, RsvpSource::Host, state.clock.now());
    let mut connection = state.pool.acquire().await?;
    replace_rsvp(&mut connection, &state, event.id, guest_id, Some(&rsvp)).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Removes a guest's answer, such as a duplicate or a recording mistake.
#[utoipa::path(tag = "rsvps", responses((status = NO_CONTENT)))]
#[delete("/events/{id}/rsvps/{guestId}")]
async fn remove_rsvp(
    state: Data<AppState>,
    event: HostedEvent,
    path: Path<(EventId, GuestId)>,
) -> ApiResult<HttpResponse> {
    let (_, guest_id) = path.into_inner();
    let mut connection = state.pool.acquire().await?;
    replace_rsvp(&mut connection, &state, event.id, guest_id, None).await?;
    Ok(HttpResponse::NoContent().finish())
}
