use chrono::TimeDelta;
use sqlx::PgExecutor;

use super::SMS_FALLBACK_DELAY;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::values::EventId;

const RETENTION_PERIOD: TimeDelta = TimeDelta::days(90);

/// Deletes old notifications and delivered reminders. Also erases the event from the notices of a
/// deleted account, once their delivery has ended.
pub async fn expire_notifications(state: &AppState) -> ApiResult<u64> {
    let now = state.clock.now();
    let cutoff = now - RETENTION_PERIOD;
    let mut row_count = 0;
    for query in [
        sqlx::query!("DELETE FROM notifications WHERE created_at <= $1", cutoff),
        sqlx::query!("DELETE FROM reminders WHERE delivered AND fire_at <= $1", cutoff),
        sqlx::query!(
            "UPDATE notifications SET event_id = NULL, title = NULL
             WHERE host_id IS NULL AND event_id IS NOT NULL AND created_at <= $1",
            now - SMS_FALLBACK_DELAY,
        ),
    ] {
        row_count += query.execute(&state.pool).await?.rows_affected();
    }
    Ok(row_count)
}

/// Removes every copy of an event's text from the inboxes. Call it before the event is deleted.
pub async fn delete_event_notifications(
    db: impl PgExecutor<'_>,
    event_id: EventId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM notifications n USING events e
         WHERE e.id = $1 AND n.host_id = e.host_id AND n.event_id = e.id",
        event_id.0,
    )
    .execute(db)
    .await?;
    Ok(())
}
