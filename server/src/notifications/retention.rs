use chrono::TimeDelta;

use super::SMS_FALLBACK_DELAY;
use crate::error::ApiResult;
use crate::state::AppState;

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
