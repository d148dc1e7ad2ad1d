//! Sends the claimed messages and records each result.
//!
//! A result is written in separate statements, never in one transaction: deleting an event locks
//! the same rows in another order. A crash between them repeats the message and loses nothing.

use std::collections::HashSet;

use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::join_all;

use super::claim::{DueMessage, claim_due_messages, reschedule_message};
use super::{SmsKind, SmsSendError};
use crate::error::ApiResult;
use crate::invitations::{FailureReason, SmsOutcome, record_sms_outcome};
use crate::live::LiveUpdate;
use crate::state::AppState;

pub const UNREACHABLE_GATEWAY_DELAY: TimeDelta = TimeDelta::seconds(15);
const AUTOMATIC_RETRY_DELAY: TimeDelta = TimeDelta::minutes(1);

/// Processes one batch of due messages concurrently and returns their count.
pub async fn send_due_sms_messages(state: &AppState) -> ApiResult<u64> {
    let claimed_at = state.clock.now();
    let claim = claim_due_messages(state, claimed_at).await?;
    let deliveries =
        claim.messages.iter().map(|message| deliver_message(state, message, claimed_at));
    let results = join_all(deliveries).await;

    publish_invitation_updates(state, &claim.messages);
    results.into_iter().collect::<sqlx::Result<()>>()?;
    Ok((claim.messages.len() + claim.deferred_count) as u64)
}

async fn deliver_message(
    state: &AppState,
    message: &DueMessage,
    claimed_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    if let Some(reason) = message.discard_reason {
        return record_outcome(state, message, SmsOutcome::Failed(reason)).await;
    }
    let fail_transiently = if message.is_retry { SmsOutcome::Failed } else { SmsOutcome::Retrying };
    let result = state.sms_sender.send_sms(&message.recipient_phone_e164, &message.body).await;
    if let Err(error) = result {
        tracing::warn!(message_id = message.id, %error, "SMS not sent");
    }
    let outcome = match result {
        Ok(()) => SmsOutcome::Sent,
        Err(SmsSendError::TimedOut) => fail_transiently(FailureReason::TimedOut),
        Err(SmsSendError::TransientRefusal) => fail_transiently(FailureReason::Refused),
        Err(SmsSendError::PermanentRefusal) => SmsOutcome::Failed(FailureReason::Refused),
        Err(SmsSendError::Unreachable) => return revert_attempt(state, message, claimed_at).await,
    };
    record_outcome(state, message, outcome).await
}

async fn record_outcome(
    state: &AppState,
    message: &DueMessage,
    outcome: SmsOutcome,
) -> sqlx::Result<()> {
    let now = state.clock.now();
    if let (SmsKind::Invitation, Some(invitation_id)) = (message.kind, message.invitation_id) {
        record_sms_outcome(&state.pool, invitation_id, outcome, now).await?;
    }
    if let SmsOutcome::Retrying(_) = outcome {
        return reschedule_message(&state.pool, message.id, now + AUTOMATIC_RETRY_DELAY, true)
            .await;
    }
    // A row whose body was replaced during the send stays, and goes out when its lease expires.
    sqlx::query!("DELETE FROM sms_messages WHERE id = $1 AND body = $2", message.id, message.body)
        .execute(&state.pool)
        .await?;
    Ok(())
}

/// Returns a message to the queue without spending a retry or any quota.
async fn revert_attempt(
    state: &AppState,
    message: &DueMessage,
    attempted_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let send_at = state.clock.now() + UNREACHABLE_GATEWAY_DELAY;
    reschedule_message(&state.pool, message.id, send_at, message.is_retry).await?;
    sqlx::query!(
        "DELETE FROM sms_attempts WHERE attempted_at = $1 AND message_id = $2",
        attempted_at,
        message.id,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

fn publish_invitation_updates(state: &AppState, messages: &[DueMessage]) {
    let invitations = messages.iter().filter(|message| message.kind == SmsKind::Invitation);
    let events: HashSet<_> =
        invitations.filter_map(|message| message.event_id.zip(message.host_id)).collect();
    for (event_id, host_id) in events {
        state.live.publish(LiveUpdate::Invitations { event_id, host_id });
    }
}
