//! Leases due messages to one worker, within the SMS limits.

use std::collections::HashMap;
use std::collections::hash_map::Entry;
use std::time::Duration;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};

use super::SmsKind;
use super::quota::{get_host_usage, get_server_capacity};
use crate::invitations::FailureReason;
use crate::state::AppState;
use crate::values::{EventId, InvitationId, PhoneNumber, UserId};

/// A whole batch is in flight at once, so this also bounds the messages that a crash repeats.
const BATCH_SIZE: i64 = 10;
/// After this time, another worker takes over a message without a recorded result.
pub const LEASE_DURATION: Duration = Duration::from_mins(1);

pub struct DueMessage {
    pub id: i64,
    pub kind: SmsKind,
    pub host_id: Option<UserId>,
    pub event_id: Option<EventId>,
    pub invitation_id: Option<InvitationId>,
    pub recipient_phone_e164: PhoneNumber,
    pub body: String,
    pub is_retry: bool,
    /// Why the message must not be sent any more.
    pub discard_reason: Option<FailureReason>,
}

#[derive(Default)]
pub struct Claim {
    pub messages: Vec<DueMessage>,
    /// The number of messages that were rescheduled because their host is at the limit.
    pub deferred_count: usize,
}

pub async fn claim_due_messages(state: &AppState, now: DateTime<Utc>) -> sqlx::Result<Claim> {
    let mut transaction = state.pool.begin().await?;
    let mut messages = lock_due_messages(&mut transaction, now).await?;
    if messages.is_empty() {
        return Ok(Claim::default());
    }
    // Counting and recording attempts is one step across all instances, so the limits are exact.
    sqlx::query!("SELECT pg_advisory_xact_lock(hashtextextended('sms_attempts', 0))")
        .execute(&mut *transaction)
        .await?;
    messages.truncate(get_server_capacity(&mut *transaction, state).await? as usize);
    let claim = apply_host_limits(&mut transaction, messages, now).await?;
    lease_messages(&mut transaction, &claim.messages, now).await?;
    transaction.commit().await?;
    Ok(claim)
}

/// Returns a message to the queue.
pub async fn reschedule_message(
    db: impl PgExecutor<'_>,
    message_id: i64,
    send_at: DateTime<Utc>,
    is_retry: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sms_messages SET send_at = $2, is_retry = $3, lease_expires_at = NULL
         WHERE id = $1",
        message_id,
        send_at,
        is_retry,
    )
    .execute(db)
    .await?;
    Ok(())
}

async fn lock_due_messages(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<DueMessage>> {
    // A block reads as an opt-out, because the blocked person must not learn of it.
    sqlx::query_as!(
        DueMessage,
        "SELECT m.id, m.kind, m.host_id, m.event_id, m.invitation_id, m.recipient_phone_e164,
             m.body, m.is_retry,
             CASE
                 WHEN m.expires_at <= $1 THEN 'expired'::failure_reason
                 WHEN m.kind <> 'notice' AND NOT EXISTS (
                     SELECT FROM events e
                     WHERE e.id = m.event_id AND (e.status = 'active' OR m.kind = 'announcement')
                 ) THEN 'expired'
                 WHEN m.kind = 'invitation' AND EXISTS (
                     SELECT FROM invitations WHERE id = m.invitation_id AND sent_at IS NOT NULL
                 ) THEN 'expired'
                 WHEN EXISTS (
                     SELECT FROM users host
                     WHERE host.id = m.host_id
                         AND (host.suspended_at IS NOT NULL OR host.verified_at IS NULL)
                 ) THEN 'sender_unverified'
                 WHEN EXISTS (
                     SELECT FROM sms_suppressions s
                     WHERE s.recipient_hash = m.recipient_hash
                         AND (s.host_id = m.host_id OR s.host_id IS NULL)
                 ) THEN 'opted_out'
             END AS discard_reason
         FROM sms_messages m
         WHERE m.send_at <= $1 AND (m.lease_expires_at IS NULL OR m.lease_expires_at <= $1)
         ORDER BY m.send_at, m.id
         LIMIT $2
         FOR UPDATE SKIP LOCKED",
        now,
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}

async fn apply_host_limits(
    connection: &mut PgConnection,
    messages: Vec<DueMessage>,
    now: DateTime<Utc>,
) -> sqlx::Result<Claim> {
    let mut claim = Claim::default();
    let mut usage_by_host = HashMap::new();
    for message in messages {
        if let (Some(host_id), None) = (message.host_id, message.discard_reason) {
            let usage = match usage_by_host.entry(host_id) {
                Entry::Occupied(entry) => entry.into_mut(),
                Entry::Vacant(entry) => {
                    entry.insert(get_host_usage(&mut *connection, host_id, now).await?)
                }
            };
            if let Err(release_at) = usage.reserve_attempt(now) {
                reschedule_message(&mut *connection, message.id, release_at, message.is_retry)
                    .await?;
                claim.deferred_count += 1;
                continue;
            }
        }
        claim.messages.push(message);
    }
    Ok(claim)
}

async fn lease_messages(
    connection: &mut PgConnection,
    messages: &[DueMessage],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let message_ids: Vec<i64> = messages.iter().map(|message| message.id).collect();
    let discarded_ids: Vec<i64> =
        messages.iter().filter_map(|message| message.discard_reason.map(|_| message.id)).collect();
    sqlx::query!(
        "WITH leased AS (
             UPDATE sms_messages SET lease_expires_at = $4 WHERE id = ANY($1) RETURNING id, host_id
         )
         INSERT INTO sms_attempts (attempted_at, message_id, host_id)
         SELECT $3, id, host_id FROM leased WHERE id <> ALL($2)",
        &message_ids,
        &discarded_ids,
        now,
        now + LEASE_DURATION,
    )
    .execute(connection)
    .await?;
    Ok(())
}
