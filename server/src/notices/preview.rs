use actix_web::get;
use actix_web::web::{Data, Json};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;

use super::recipients::{AnnouncementAudience, Recipient, list_recipients};
use crate::error::ApiResult;
use crate::events::{EventStatus, HostedEvent};
use crate::http::ValidQuery;
use crate::sms::get_sms_quota;
use crate::state::AppState;
use crate::values::{EventId, PhoneHash};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_notice_preview);
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct NoticePreviewQuery {
    /// Previews an announcement to this audience in place of a notice.
    #[garde(skip)]
    #[param(inline)]
    audience: Option<AnnouncementAudience>,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NoticePreview {
    /// The members who are told in the app.
    member_count: i64,
    /// The members who are texted if no device of theirs acknowledges.
    fallback_text_count: i64,
    /// The non-members who are texted.
    text_count: i64,
    /// How many of `textCount` exceed the host's daily limit.
    delayed_text_count: i64,
    /// When the limit next allows a text.
    #[schema(required)]
    delayed_until: Option<DateTime<Utc>>,
    unreachable_guests: Vec<UnreachableGuest>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UnreachableGuest {
    #[schema(required)]
    name: Option<String>,
    #[schema(required)]
    recipient_hash: Option<PhoneHash>,
}

/// Says whom a change of time or place, a cancellation or a deletion would reach, and how.
#[utoipa::path(
    tag = "notifications",
    params(("id" = EventId, Path), NoticePreviewQuery),
    responses((status = OK, body = NoticePreview))
)]
#[get("/events/{id}/notice-preview")]
async fn get_notice_preview(
    state: Data<AppState>,
    event: HostedEvent,
    ValidQuery(query): ValidQuery<NoticePreviewQuery>,
) -> ApiResult<Json<NoticePreview>> {
    let now = state.clock.now();
    let mut preview = NoticePreview::default();
    let sends_notices = event.status == EventStatus::Active && event.end_at >= now;
    if query.audience.is_none() && !sends_notices {
        return Ok(Json(preview));
    }

    let audience = query.audience.unwrap_or(AnnouncementAudience::Everyone);
    for recipient in list_recipients(&state.pool, &state, event.id, audience).await? {
        preview.add_recipient(recipient);
    }
    let quota = get_sms_quota(&state.pool, event.host_id, now).await?;
    if preview.text_count > quota.remaining_count {
        preview.delayed_text_count = preview.text_count - quota.remaining_count;
        preview.delayed_until = quota.next_release_at;
    }
    Ok(Json(preview))
}

impl NoticePreview {
    fn add_recipient(&mut self, recipient: Recipient) {
        let Recipient { user_id, phone_number, name, recipient_hash, .. } = recipient;
        match (user_id, phone_number) {
            (Some(_), phone_number) => {
                self.member_count += 1;
                self.fallback_text_count += i64::from(phone_number.is_some());
            }
            (None, Some(_)) => self.text_count += 1,
            (None, None) => self.unreachable_guests.push(UnreachableGuest { name, recipient_hash }),
        }
    }
}
