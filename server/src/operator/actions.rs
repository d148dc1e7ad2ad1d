use anyhow::{Context, Result, ensure};

use crate::feed::delete_event_feed_entries;
use crate::live::{LiveUpdate, list_viewer_ids};
use crate::state::AppState;
use crate::users::{list_host_viewer_ids, refresh_feed_and_reminders};
use crate::values::{EventId, GuestbookEntryId, UserId};

/// Sends no notice, because a notice would repeat the fraudulent title to every guest.
pub async fn remove_event(state: &AppState, event_id: EventId) -> Result<()> {
    let mut transaction = state.pool.begin().await?;
    let viewer_ids = list_viewer_ids(&mut *transaction, event_id).await?;
    delete_event_feed_entries(&mut *transaction, event_id).await?;
    // These rows copy the event's text and would outlive it.
    sqlx::query!(
        "WITH unsent_sms AS (DELETE FROM sms_messages WHERE event_id = $1)
         DELETE FROM notifications WHERE event_id = $1",
        event_id.0,
    )
    .execute(&mut *transaction)
    .await?;
    let result = sqlx::query!("DELETE FROM events WHERE id = $1", event_id.0)
        .execute(&mut *transaction)
        .await?;
    ensure!(result.rows_affected() == 1, "event {event_id} does not exist");
    transaction.commit().await?;

    state.live.publish_feeds(viewer_ids);
    Ok(())
}

pub async fn remove_guestbook_entry(state: &AppState, entry_id: GuestbookEntryId) -> Result<()> {
    let event_id = sqlx::query_scalar!(
        r#"DELETE FROM guestbook_entries WHERE id = $1 RETURNING event_id AS "event_id: EventId""#,
        entry_id.0,
    )
    .fetch_optional(&state.pool)
    .await?
    .with_context(|| format!("guestbook entry {entry_id} does not exist"))?;

    state.live.publish(LiveUpdate::Guestbook(event_id));
    Ok(())
}

pub async fn set_suspension(state: &AppState, user_id: UserId, is_suspended: bool) -> Result<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let mut viewer_ids = list_host_viewer_ids(&mut *transaction, user_id, now).await?;
    let result = sqlx::query!(
        "WITH revoked_sessions AS (DELETE FROM sessions WHERE user_id = $1 AND $2)
         UPDATE users SET suspended_at = $3 WHERE id = $1",
        user_id.0,
        is_suspended,
        is_suspended.then_some(now),
    )
    .execute(&mut *transaction)
    .await?;
    ensure!(result.rows_affected() == 1, "user {user_id} does not exist");
    refresh_feed_and_reminders(&mut transaction, user_id, now).await?;
    viewer_ids.extend(list_host_viewer_ids(&mut *transaction, user_id, now).await?);
    transaction.commit().await?;

    state.live.publish(LiveUpdate::Account(user_id));
    state.live.publish_feeds(viewer_ids);
    Ok(())
}
