use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};

use crate::feed::refresh_user_feed;
use crate::reminders::{ReminderScope, sync_reminders};
use crate::values::UserId;

/// Updates the derived rows after a change of the user's number, contacts, blocks or suspension.
/// Returns the users whose reminders changed.
pub async fn refresh_feed_and_reminders(
    transaction: &mut PgConnection,
    user_id: UserId,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<UserId>> {
    refresh_user_feed(&mut *transaction, user_id, now).await?;
    sync_reminders(transaction, ReminderScope::User(user_id), now).await
}

/// Returns the users who see an upcoming event of the host.
pub async fn list_host_viewer_ids(
    db: impl PgExecutor<'_>,
    host_id: UserId,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<UserId>> {
    sqlx::query_scalar!(
        r#"SELECT DISTINCT viewer_id AS "viewer_id!"
           FROM event_access
           WHERE event_id = ANY(ARRAY(SELECT id FROM events WHERE host_id = $1 AND end_at >= $2))"#,
        host_id.0,
        now,
    )
    .fetch_all(db)
    .await
}
