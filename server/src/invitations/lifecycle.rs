//! What happens to an invitation after it is queued: opening, cancellation and retention.

use chrono::TimeDelta;
use sqlx::PgExecutor;

use crate::error::ApiResult;
use crate::live::LiveUpdate;
use crate::state::AppState;
use crate::values::{EventId, InvitationId, UserId};

const PHONE_NUMBER_RETENTION: TimeDelta = TimeDelta::days(30);

pub async fn mark_opened(state: &AppState, invitation_id: InvitationId) -> ApiResult<()> {
    let event = sqlx::query!(
        "UPDATE invitations i
         SET state = 'opened', failure_reason = NULL, next_attempt_at = NULL,
             sent_at = coalesce(i.sent_at, $2)
         FROM events e
         WHERE i.id = $1 AND i.state <> 'opened' AND e.id = i.event_id
         RETURNING e.id, e.host_id",
        invitation_id.0,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?;
    if let Some(event) = event {
        state.live.publish(LiveUpdate::Invitations { event_id: event.id, host_id: event.host_id });
    }
    Ok(())
}

/// Marks the invitation of a member who opened the event in the app, unless it is scheduled.
pub async fn mark_opened_by_member(
    state: &AppState,
    event_id: EventId,
    user_id: UserId,
) -> ApiResult<()> {
    // A member who changed numbers can be on the invite list once for each.
    let invitation_ids = sqlx::query_scalar!(
        "SELECT i.id
         FROM audience_entries entry
         JOIN invitations i
             ON (i.event_id, i.list, i.recipient_hash) = (entry.event_id, entry.list, entry.phone_hash)
         WHERE entry.event_id = $1 AND entry.user_id = $2 AND i.state <> 'opened' AND i.send_at <= $3",
        event_id.0,
        user_id.0,
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    for invitation_id in invitation_ids {
        mark_opened(state, invitation_id).await?;
    }
    Ok(())
}

/// Deletes the invitations that have not arrived, with their queued texts. One whose text is leased
/// stays, because that text cannot be recalled and its link must work.
pub async fn delete_unsent_invitations(
    db: impl PgExecutor<'_>,
    event_id: EventId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM invitations i
         WHERE event_id = $1 AND sent_at IS NULL AND NOT EXISTS (
             SELECT FROM sms_messages m
             WHERE m.invitation_id = i.id AND m.lease_expires_at IS NOT NULL
         )",
        event_id.0,
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn erase_expired_phone_numbers(state: &AppState) -> ApiResult<u64> {
    let query = sqlx::query!(
        "UPDATE invitations i SET recipient_phone_e164 = NULL
         FROM events e
         WHERE e.id = i.event_id AND i.recipient_phone_e164 IS NOT NULL AND e.end_at <= $1",
        state.clock.now() - PHONE_NUMBER_RETENTION,
    );
    Ok(query.execute(&state.pool).await?.rows_affected())
}
