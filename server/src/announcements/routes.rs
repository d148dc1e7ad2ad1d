use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};
use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;

use super::models::{Announcement, NewAnnouncement};
use super::queries::{
    enforce_announcement_limit, find_announcement, insert_announcement, load_announcement_page,
};
use crate::error::ApiResult;
use crate::events::{EventStatus, HostedEvent, lock_event};
use crate::http::{Page, PageQuery, ValidJson, ValidQuery};
use crate::notices::{HostMessage, enqueue_non_member_sms, list_recipients, notify_members};
use crate::notifications::NotificationKind;
use crate::sms::{SmsTopic, enforce_sms_limits};
use crate::state::AppState;
use crate::values::{AnnouncementId, EventId};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(create_announcement).service(list_announcements);
}

/// Sends a message to the event's guests: in the app to members, and by SMS to other invitees.
#[utoipa::path(
    tag = "notifications",
    params(("id" = EventId, Path)),
    request_body = NewAnnouncement,
    responses((status = CREATED, body = Announcement))
)]
#[post("/events/{id}/announcements")]
async fn create_announcement(
    state: Data<AppState>,
    event: HostedEvent,
    ValidJson(request): ValidJson<NewAnnouncement>,
) -> ApiResult<HttpResponse> {
    event.viewer.require_verification()?;
    let id = request.id.unwrap_or_else(AnnouncementId::generate);
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    lock_event(&mut transaction, event.id).await?;
    if let Some(announcement) = find_announcement(&mut *transaction, event.id, id).await? {
        return Ok(HttpResponse::Created().json(announcement));
    }
    enforce_announcement_limit(&mut *transaction, event.id, now).await?;
    let announcement = Announcement {
        id,
        audience: request.audience,
        message: request.message.to_string(),
        recipient_count: send_announcement(&mut transaction, &state, &event, &request).await?,
        created_at: now,
    };
    insert_announcement(&mut *transaction, event.id, &announcement).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(announcement))
}

/// Lists the host's messages to the event's guests, newest first.
#[utoipa::path(
    tag = "notifications",
    params(("id" = EventId, Path), PageQuery),
    responses((status = OK, body = Page<Announcement>))
)]
#[get("/events/{id}/announcements")]
async fn list_announcements(
    state: Data<AppState>,
    event: HostedEvent,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Announcement>>> {
    Ok(Json(load_announcement_page(&state.pool, event.id, &page).await?))
}

/// Returns the number of guests reached.
async fn send_announcement(
    connection: &mut PgConnection,
    state: &AppState,
    event: &HostedEvent,
    request: &NewAnnouncement,
) -> ApiResult<i32> {
    let mut recipients =
        list_recipients(&mut *connection, state, event.id, request.audience).await?;
    recipients.retain(|recipient| recipient.is_reachable());
    let text = request.message.as_str();
    let has_occurred = event.status == EventStatus::Active && event.end_at < state.clock.now();
    let (kind, sms_topic) = if has_occurred {
        (NotificationKind::ThankYou, SmsTopic::ThankYou(text))
    } else {
        (NotificationKind::Announcement, SmsTopic::Announcement(text))
    };
    let message = HostMessage {
        event_id: event.id,
        recipients: &recipients,
        kind,
        text: Some(text),
        sms_topic,
        sms_expires_at: None,
    };

    // Most fallback texts are withdrawn, so they are queued after the check and wait for the limit.
    if recipients.iter().any(|recipient| recipient.user_id.is_none()) {
        enqueue_non_member_sms(connection, state, &message).await?;
        enforce_sms_limits(connection, state, event.host_id).await?;
    }
    notify_members(connection, state, &message).await?;
    Ok(recipients.len() as i32)
}
