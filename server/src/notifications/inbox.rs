use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use super::devices::Device;
use super::models::{Notification, NotificationEvent, NotificationHost, NotificationKind};
use crate::auth::CurrentUser;
use crate::config::Config;
use crate::error::ApiResult;
use crate::http::{Page, PageQuery};
use crate::images::build_thumbnail_url;
use crate::state::AppState;
use crate::values::{
    Category, EventId, ImageId, NotificationId, PhoneHash, TimeZone, Timestamp, UserId,
};

struct InboxRow {
    id: NotificationId,
    kind: NotificationKind,
    event_id: Option<EventId>,
    title: Option<String>,
    category: Option<Category>,
    start_at: Option<DateTime<Utc>>,
    time_zone: Option<TimeZone>,
    all_day: Option<bool>,
    cover_image_id: Option<ImageId>,
    meeting_url: Option<String>,
    host_display_name: Option<String>,
    host_phone_hash: Option<PhoneHash>,
    message: Option<String>,
    activity_count: Option<i32>,
    read_at: Option<DateTime<Utc>>,
    created_at: DateTime<Utc>,
}

/// Returns a page of the user's notifications, newest first.
///
/// With `device`, returns only what that device has yet to show. That leaves out what another
/// device showed before this one registered, and reminders of an event that is over or has moved.
pub async fn load_inbox_page(
    state: &AppState,
    user: CurrentUser,
    device: Option<Device>,
    page: &PageQuery,
) -> ApiResult<Page<Notification>> {
    let cursor = page.decode_cursor::<(Timestamp, NotificationId)>()?;
    let rows = sqlx::query_as!(
        InboxRow,
        r#"SELECT n.id AS "id!", n.kind AS "kind!", n.event_id, n.title, n.category, n.start_at,
               n.time_zone, n.all_day, n.message, n.activity_count, n.read_at,
               n.created_at AS "created_at!", e.cover_image_id,
               CASE WHEN e.status = 'active' AND e.end_at >= $2 THEN e.meeting_url END
                   AS meeting_url,
               host.display_name AS "host_display_name?", host.phone_hash AS host_phone_hash
           FROM inbox n
           LEFT JOIN users host ON host.id = n.host_id
           LEFT JOIN events e ON e.id = n.event_id AND EXISTS (
               SELECT FROM event_access a
               WHERE a.event_id = n.event_id AND a.host_id = n.host_id AND a.viewer_id = $1
               OFFSET 0
           )
           WHERE n.user_id = $1
               AND (n.created_at, n.id) < (coalesce($3, timestamptz 'infinity'), $4)
               AND ($6::uuid IS NULL OR (
                   n.read_at IS NULL
                   AND $6 <> ALL (n.acknowledged_by)
                   AND (n.created_at >= $7 OR n.acknowledged_by = '{}')
                   AND (n.kind <> 'reminder'
                       OR (e.status = 'active' AND e.start_at = n.start_at
                           AND greatest(e.end_at, n.created_at + interval '15 minutes') >= $2))
               ))
           ORDER BY n.created_at DESC, n.id DESC
           LIMIT $5"#,
        user.id.0,
        state.clock.now(),
        cursor.map(|(created_at, _)| created_at.0),
        cursor.map(|(_, id)| id.0),
        page.get_row_limit(),
        device.map(|device| device.token),
        device.map(|device| device.registered_at),
    )
    .fetch_all(&state.pool)
    .await?;
    let rows = page.build_page(rows, |row| (row.created_at, row.id));
    Ok(rows.map(|row| row.into_notification(&state.config, user)))
}

pub async fn count_unread(db: impl PgExecutor<'_>, user_id: UserId) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM inbox WHERE user_id = $1 AND read_at IS NULL"#,
        user_id.0,
    )
    .fetch_one(db)
    .await
}

impl InboxRow {
    fn into_notification(self, config: &Config, user: CurrentUser) -> Notification {
        Notification {
            id: self.id,
            kind: self.kind,
            event_id: self.event_id,
            event: self.to_event(config),
            host: self.host_display_name.map(|display_name| NotificationHost {
                display_name,
                phone_hash: self.host_phone_hash.filter(|_| user.is_verified()),
            }),
            message: self.message,
            activity_count: self.activity_count,
            is_read: self.read_at.is_some(),
            created_at: self.created_at,
        }
    }

    fn to_event(&self, config: &Config) -> Option<NotificationEvent> {
        Some(NotificationEvent {
            title: self.title.clone(),
            category: self.category?,
            start_at: self.start_at?,
            time_zone: self.time_zone?,
            all_day: self.all_day?,
            cover_thumbnail_url: self.cover_image_id.map(|id| build_thumbnail_url(config, id)),
            meeting_url: self.meeting_url.clone(),
        })
    }
}
