//! Records that a notification has reached its user, which ends its delivery.

use sqlx::PgTransaction;
use uuid::Uuid;

use crate::live::LiveUpdate;
use crate::state::AppState;
use crate::values::{NotificationId, UserId};

pub async fn record_acknowledgements(
    state: &AppState,
    user_id: UserId,
    device_token: Uuid,
    notification_ids: &[NotificationId],
) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let acknowledged_ids = sqlx::query_scalar!(
        "UPDATE notifications
         SET acknowledged_by = acknowledged_by || $3::uuid, next_attempt_at = NULL
         WHERE user_id = $1 AND id = ANY ($2) AND $3 <> ALL (acknowledged_by)
         RETURNING id",
        user_id.0,
        notification_ids as &[NotificationId],
        device_token,
    )
    .fetch_all(&mut *transaction)
    .await?;
    complete_deliveries(state, transaction, &acknowledged_ids).await
}

/// Marks the given notifications as read, or all of them when `notification_ids` is `None`.
pub async fn record_reads(
    state: &AppState,
    user_id: UserId,
    notification_ids: Option<&[NotificationId]>,
) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let read_ids = sqlx::query_scalar!(
        "UPDATE notifications SET read_at = $3, next_attempt_at = NULL
         WHERE user_id = $1 AND read_at IS NULL AND ($2::uuid[] IS NULL OR id = ANY ($2))
         RETURNING id",
        user_id.0,
        notification_ids as Option<&[NotificationId]>,
        state.clock.now(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    complete_deliveries(state, transaction, &read_ids).await?;
    state.live.publish(LiveUpdate::Notifications(user_id));
    Ok(())
}

/// Withdraws the fallback texts, marks the invitations as sent by push, and commits. The SMS worker
/// discards the queued text of an invitation that is sent.
async fn complete_deliveries(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    notification_ids: &[NotificationId],
) -> sqlx::Result<()> {
    let events = sqlx::query!(
        "WITH withdrawn AS (DELETE FROM sms_messages WHERE notification_id = ANY ($1))
         UPDATE invitations i
         SET channel = 'push', state = 'sent', failure_reason = NULL, sent_at = $2,
             next_attempt_at = NULL
         FROM events e
         WHERE i.id = ANY ($1) AND i.sent_at IS NULL AND e.id = i.event_id
         RETURNING e.id, e.host_id",
        notification_ids as &[NotificationId],
        state.clock.now(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;
    for event in events {
        state.live.publish(LiveUpdate::Invitations { event_id: event.id, host_id: event.host_id });
    }
    Ok(())
}
