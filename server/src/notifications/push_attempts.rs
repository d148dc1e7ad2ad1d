//! Push delivery. An attempt tells the recipient's open sockets to fetch their notifications, and
//! fails when no device acknowledges within `ATTEMPT_TIMEOUT_MIN`.
//!
//! Each attempt is scheduled from the previous one and not from the current time, so an outage
//! does not postpone the fallback text.

use chrono::TimeDelta;

use super::{NewNotification, NotificationKind, insert_notifications};
use crate::error::ApiResult;
use crate::invitations::{MAX_RETRY_COUNT, convert_to_sms};
use crate::live::LiveUpdate;
use crate::state::AppState;
use crate::values::NotificationId;

const ATTEMPT_TIMEOUT_MIN: i32 = 4;
/// The time from the first attempt until the last one has failed.
pub const SMS_FALLBACK_DELAY: TimeDelta =
    TimeDelta::minutes((ATTEMPT_TIMEOUT_MIN * (MAX_RETRY_COUNT + 1)) as i64);
const BATCH_SIZE: i64 = 1000;

/// Advances one batch of push invitations: the first attempt, a retry, or the conversion to SMS.
pub async fn attempt_push_invitations(state: &AppState) -> ApiResult<u64> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    // The first attempt creates the notification, so its presence means that an attempt timed out.
    // user_id is null, which ends push delivery, when the recipient's account is deleted or the host
    // cannot send. `ANY` rules out a scan of all invitations.
    let attempts = sqlx::query!(
        r#"WITH due AS (
               SELECT i.id, e.host_id, target.user_id,
                   target.user_id IS NULL OR EXISTS (SELECT FROM notifications n WHERE n.id = i.id)
                       AS has_timed_out
               FROM invitations i
               JOIN events e ON e.id = i.event_id
               JOIN audience_entries entry ON (entry.event_id, entry.list, entry.phone_hash)
                   = (i.event_id, i.list, i.recipient_hash)
               LEFT JOIN LATERAL (
                   SELECT entry.user_id FROM users host
                   WHERE host.id = e.host_id
                       AND host.verified_at IS NOT NULL AND host.suspended_at IS NULL
               ) target ON true
               WHERE i.next_attempt_at <= $1
               ORDER BY i.next_attempt_at
               LIMIT $2
               FOR NO KEY UPDATE OF i SKIP LOCKED FOR KEY SHARE OF e SKIP LOCKED
           )
           UPDATE invitations i
           SET state = CASE WHEN has_timed_out THEN 'failed' ELSE state END,
               failure_reason = CASE WHEN has_timed_out THEN 'not_acknowledged'::failure_reason END,
               retry_count = least(retry_count + has_timed_out::integer, $3),
               next_attempt_at = CASE
                   WHEN retry_count < $3 THEN next_attempt_at + make_interval(mins => $4)
               END
           FROM due
           WHERE due.id = i.id AND i.id = ANY (ARRAY(SELECT id FROM due))
           RETURNING i.id, i.event_id, i.next_attempt_at, due.host_id,
               due.user_id AS "user_id?", has_timed_out AS "has_timed_out!""#,
        now,
        BATCH_SIZE,
        MAX_RETRY_COUNT,
        ATTEMPT_TIMEOUT_MIN,
    )
    .fetch_all(&mut *transaction)
    .await?;

    let mut notifications = Vec::new();
    let mut exhausted_ids = Vec::new();
    let mut updates = Vec::new();
    for attempt in &attempts {
        let event_id = attempt.event_id;
        updates.push(LiveUpdate::Invitations { event_id, host_id: attempt.host_id });
        let (Some(user_id), Some(_)) = (attempt.user_id, attempt.next_attempt_at) else {
            exhausted_ids.push(attempt.id);
            continue;
        };
        updates.push(LiveUpdate::Notifications(user_id));
        if !attempt.has_timed_out {
            notifications.push(NewNotification {
                id: NotificationId(attempt.id.0),
                ..NewNotification::new(user_id, event_id, NotificationKind::Invitation)
            });
        }
    }
    insert_notifications(&mut *transaction, &notifications, now).await?;
    if !exhausted_ids.is_empty() {
        convert_to_sms(&mut transaction, state, &exhausted_ids).await?;
    }
    transaction.commit().await?;

    state.live.publish_all(updates);
    Ok(attempts.len() as u64)
}

/// Makes one batch of attempts for notices and announcements. Their fallback texts are already in
/// the SMS queue, because the event may be gone by the time that they are due.
pub async fn attempt_push_notifications(state: &AppState) -> ApiResult<u64> {
    let user_ids = sqlx::query_scalar!(
        "UPDATE notifications
         SET next_attempt_at = CASE
             WHEN next_attempt_at < created_at + make_interval(mins => $3::integer * $4)
             THEN next_attempt_at + make_interval(mins => $4)
         END
         WHERE id = ANY (ARRAY(
             SELECT id FROM notifications WHERE next_attempt_at <= $1
             ORDER BY next_attempt_at
             LIMIT $2
             FOR UPDATE SKIP LOCKED
         ))
         RETURNING user_id",
        state.clock.now(),
        BATCH_SIZE,
        MAX_RETRY_COUNT,
        ATTEMPT_TIMEOUT_MIN,
    )
    .fetch_all(&state.pool)
    .await?;
    state.live.publish_all(user_ids.iter().copied().map(LiveUpdate::Notifications));
    Ok(user_ids.len() as u64)
}
