//! Writes `feed_entries`. Inserts that can conflict run in key order, so they cannot deadlock.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use crate::error::ApiResult;
use crate::state::AppState;
use crate::values::{EventId, UserId};

const DELETION_BATCH_SIZE: i64 = 10_000;

/// Adds an event that this transaction created to the feed of everyone whom its visibility reaches.
pub async fn fan_out_event(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    // No other transaction sees the event yet, so the slower ON CONFLICT is unnecessary. A member can
    // be on the share list under two numbers.
    sqlx::query!(
        "INSERT INTO feed_entries (user_id, start_at, event_id, end_at)
         SELECT DISTINCT ON (user_id) user_id, start_at, event_id, end_at
         FROM expected_feed_entries
         WHERE event_id = $1 AND end_at >= $2",
        event_id.0,
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Adds the missing entries of an edited event.
pub async fn refresh_event_feed_entries(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO feed_entries (user_id, start_at, event_id, end_at)
         SELECT user_id, start_at, event_id, end_at
         FROM expected_feed_entries
         WHERE event_id = $1 AND end_at >= $2
         ORDER BY user_id
         ON CONFLICT DO NOTHING",
        event_id.0,
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Adds the missing entries of the user, both as a viewer and as a host.
pub async fn refresh_user_feed(
    db: impl PgExecutor<'_>,
    user_id: UserId,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    // EXCEPT skips the user's existing entries in one index scan, where ON CONFLICT reads each row.
    sqlx::query!(
        "INSERT INTO feed_entries (user_id, start_at, event_id, end_at)
         SELECT user_id, start_at, event_id, end_at
         FROM (
             SELECT * FROM expected_feed_entries WHERE user_id = $1
             UNION ALL
             SELECT * FROM expected_feed_entries WHERE host_id = $1
         ) expected
         WHERE end_at >= $2
         EXCEPT SELECT user_id, start_at, event_id, end_at FROM feed_entries WHERE user_id = $1
         ORDER BY user_id, start_at, event_id
         ON CONFLICT DO NOTHING",
        user_id.0,
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Finds the entries by the event's stored `end_at`. Call it before changing or deleting the event.
pub async fn delete_event_feed_entries(
    db: impl PgExecutor<'_>,
    event_id: EventId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM feed_entries
         WHERE event_id = $1 AND end_at = (SELECT end_at FROM events WHERE id = $1)",
        event_id.0,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Deletes the user's feed and the entries of their events. Call it before deleting the user.
pub async fn delete_user_feed_entries(
    db: impl PgExecutor<'_>,
    user_id: UserId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH own_feed AS (DELETE FROM feed_entries WHERE user_id = $1)
         DELETE FROM feed_entries
         WHERE (end_at, event_id) IN (SELECT end_at, id FROM events WHERE host_id = $1)",
        user_id.0,
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn delete_ended_feed_entries(state: &AppState) -> ApiResult<u64> {
    let query = sqlx::query!(
        "DELETE FROM feed_entries
         WHERE ctid = ANY(ARRAY(
             SELECT ctid FROM feed_entries
             WHERE end_at < $1 ORDER BY end_at LIMIT $2 FOR UPDATE SKIP LOCKED
         ))",
        state.clock.now(),
        DELETION_BATCH_SIZE,
    );
    Ok(query.execute(&state.pool).await?.rows_affected())
}
