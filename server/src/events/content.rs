use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use super::{EventStatus, Schedule, Visibility};
use crate::error::{ApiError, ApiResult};
use crate::occasions::Occasion;
use crate::recurrence::Recurrence;
use crate::values::{
    Category, EventId, ImageId, Language, PhoneHash, PhoneNumber, RsvpStatus, TimeZone, UserId,
};

/// A stored event with its host, before anything is withheld from a viewer.
#[derive(Clone)]
pub struct EventContent {
    pub id: EventId,
    pub host_id: UserId,
    pub host_display_name: String,
    /// `None` while the host is unverified.
    pub host_phone_e164: Option<PhoneNumber>,
    pub host_phone_hash: Option<PhoneHash>,
    pub host_language: Language,
    pub is_host_suspended: bool,
    pub title: String,
    pub category: Category,
    pub start_at: DateTime<Utc>,
    pub end_at: DateTime<Utc>,
    pub time_zone: TimeZone,
    pub all_day: bool,
    pub place: Option<String>,
    pub meeting_url: Option<String>,
    pub description: String,
    pub cover_image_id: Option<ImageId>,
    pub photo_image_ids: Vec<ImageId>,
    pub visibility: Visibility,
    pub reminder_offsets_min: Vec<i32>,
    pub sms_reminder_enabled: bool,
    pub occasion: Json<Occasion>,
    pub recurrence: Option<Json<Recurrence>>,
    pub status: EventStatus,
    pub version: i32,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    /// `None` also when the event was loaded without a viewer.
    pub viewer_rsvp_status: Option<RsvpStatus>,
    pub is_viewer_invited: bool,
}

impl EventContent {
    pub fn get_schedule(&self) -> Schedule {
        let Self { start_at, end_at, time_zone, all_day, .. } = *self;
        Schedule { start_at, end_at, time_zone, all_day }
    }
}

/// Builds a checked query of `EventContent` rows. `$clauses` continues a FROM clause that holds
/// `events e` and `users host`. The first argument is the viewer's ID.
macro_rules! select_event_contents {
    ($clauses:tt $(+ $more_clauses:tt)*, $($argument:tt)*) => {
        sqlx::query_as!(
            $crate::events::EventContent,
            r#"SELECT e.id, e.host_id, host.display_name AS host_display_name,
                      host.phone_e164 AS host_phone_e164, host.phone_hash AS host_phone_hash,
                      host.language AS host_language,
                      host.suspended_at IS NOT NULL AS "is_host_suspended!",
                      e.title, e.category, e.start_at, e.end_at, e.time_zone, e.all_day, e.place,
                      e.meeting_url, e.description, e.cover_image_id, e.visibility,
                      e.reminder_offsets_min, e.sms_reminder_enabled, e.occasion, e.recurrence,
                      e.status, e.version, e.created_at, e.updated_at,
                      ARRAY(
                          SELECT p.image_id FROM event_photos p
                          WHERE p.event_id = e.id ORDER BY p.position
                      ) AS "photo_image_ids!: _",
                      (
                          SELECT r.status FROM guests g JOIN rsvps r ON r.guest_id = g.id
                          WHERE g.event_id = e.id AND g.user_id = $1
                      ) AS viewer_rsvp_status,
                      EXISTS (
                          SELECT FROM audience_entries entry
                          WHERE entry.user_id = $1 AND entry.event_id = e.id
                            AND entry.list = 'invite'
                      ) AS "is_viewer_invited!"
               FROM events e
               JOIN users host ON host.id = e.host_id "# + $clauses $(+ $more_clauses)*,
            $($argument)*
        )
    };
}
pub(crate) use select_event_contents;

/// Loads an event without an access check.
pub async fn find_event_content(
    db: impl PgExecutor<'_>,
    event_id: EventId,
) -> sqlx::Result<Option<EventContent>> {
    select_event_contents!("WHERE e.id = $2", None::<Uuid>, event_id.0).fetch_optional(db).await
}

/// Loads an event with the RSVP and invitation state of a viewer whose access is already checked.
pub async fn get_viewer_content(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    viewer_id: UserId,
) -> ApiResult<EventContent> {
    select_event_contents!("WHERE e.id = $2", viewer_id.0, event_id.0)
        .fetch_optional(db)
        .await?
        .ok_or_else(|| ApiError::not_found("event"))
}
