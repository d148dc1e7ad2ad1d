use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::entries::{create_entry, delete_entry, delete_own_entry};
use super::export::build_guestbook_csv;
use super::models::{GuestbookEntry, GuestbookPage, NewGuestbookEntry};
use super::queries::{count_entries, list_entries};
use crate::error::ApiResult;
use crate::events::{HostedEvent, VisibleEvent};
use crate::guests::GuestIdentity;
use crate::http::{PageQuery, ValidJson, ValidQuery};
use crate::state::AppState;
use crate::values::{EventId, GuestbookEntryId};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_guestbook_entries)
        .service(create_guestbook_entry)
        .service(delete_guestbook_entry)
        .service(export_guestbook);
}

/// Lists the entries, newest first.
#[utoipa::path(
    tag = "guestbook",
    params(("id" = EventId, Path), PageQuery),
    responses((status = OK, body = GuestbookPage))
)]
#[get("/events/{id}/guestbook")]
async fn list_guestbook_entries(
    state: Data<AppState>,
    event: VisibleEvent,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> ApiResult<Json<GuestbookPage>> {
    let reader = GuestIdentity::Member(event.viewer.id);
    let page = list_entries(&state.pool, event.id, Some(&reader), &query).await?;
    let total_count = count_entries(&state.pool, event.id, Some(&reader)).await?;
    Ok(Json(GuestbookPage { items: page.items, next_cursor: page.next_cursor, total_count }))
}

/// Signs the guestbook.
#[utoipa::path(
    tag = "guestbook",
    params(("id" = EventId, Path)),
    request_body = NewGuestbookEntry,
    responses((status = CREATED, body = GuestbookEntry))
)]
#[post("/events/{id}/guestbook")]
async fn create_guestbook_entry(
    state: Data<AppState>,
    event: VisibleEvent,
    ValidJson(input): ValidJson<NewGuestbookEntry>,
) -> ApiResult<HttpResponse> {
    event.viewer.require_verification()?;
    let author = GuestIdentity::Member(event.viewer.id);
    let entry = create_entry(&state, event.id, event.host_id, &author, &input).await?;
    Ok(HttpResponse::Created().json(entry))
}

/// Deletes an entry. The host can delete any entry, and other viewers only their own.
#[utoipa::path(tag = "guestbook", responses((status = NO_CONTENT)))]
#[delete("/events/{id}/guestbook/{entryId}")]
async fn delete_guestbook_entry(
    state: Data<AppState>,
    event: VisibleEvent,
    path: Path<(EventId, GuestbookEntryId)>,
) -> ApiResult<HttpResponse> {
    let (_, entry_id) = path.into_inner();
    if event.is_host() {
        delete_entry(&state, event.id, entry_id).await?;
    } else {
        let identity = GuestIdentity::Member(event.viewer.id);
        delete_own_entry(&state, event.id, entry_id, &identity).await?;
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Exports the guestbook for the host.
#[utoipa::path(
    tag = "guestbook",
    params(("id" = EventId, Path)),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
#[get("/events/{id}/guestbook.csv")]
async fn export_guestbook(state: Data<AppState>, event: HostedEvent) -> ApiResult<HttpResponse> {
    Ok(build_guestbook_csv(&state.pool, &event).await?.into_response("guestbook.csv")?)
}
