use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use sqlx::types::Json;

use super::NotificationKind;
use crate::values::{EventId, NotificationId, UserId};

/// A notification about an event. The fields are named after their columns.
#[derive(Serialize)]
pub struct NewNotification<'a> {
    pub id: NotificationId,
    pub user_id: UserId,
    pub event_id: EventId,
    pub kind: NotificationKind,
    pub message: Option<&'a str>,
    pub activity_count: Option<i64>,
    /// The time of the first push attempt. With `None`, the caller publishes the live update.
    pub next_attempt_at: Option<DateTime<Utc>>,
}

impl NewNotification<'_> {
    pub fn new(user_id: UserId, event_id: EventId, kind: NotificationKind) -> Self {
        Self {
            id: NotificationId::generate(),
            user_id,
            event_id,
            kind,
            message: None,
            activity_count: None,
            next_attempt_at: None,
        }
    }
}

/// Adds the notifications with a copy of their event's summary. Host activity joins the event's
/// unread notification of the same kind.
pub async fn insert_notifications(
    db: impl PgExecutor<'_>,
    notifications: &[NewNotification<'_>],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    if notifications.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO notifications (
             id, user_id, kind, message, activity_count, next_attempt_at, created_at,
             host_id, event_id, title, category, start_at, time_zone, all_day
         )
         SELECT n.id, n.user_id, n.kind, n.message, n.activity_count, n.next_attempt_at, $2,
             e.host_id, e.id, e.title, e.category, e.start_at, e.time_zone, e.all_day
         FROM jsonb_populate_recordset(NULL::notifications, $1) n
         JOIN events e ON e.id = n.event_id
         ON CONFLICT (event_id, kind) WHERE activity_count IS NOT NULL AND read_at IS NULL
         DO UPDATE SET
             activity_count = notifications.activity_count + excluded.activity_count,
             created_at = excluded.created_at",
        Json(notifications) as _,
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Tells a user that another account has verified their number.
pub async fn notify_phone_number_moved(
    db: impl PgExecutor<'_>,
    previous_owner_id: UserId,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notifications (id, user_id, kind, created_at, next_attempt_at)
         VALUES ($1, $2, 'phone_number_moved', $3, $3)",
        NotificationId::generate().0,
        previous_owner_id.0,
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}
