//! The transitions of an invitation on the SMS channel.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};

use super::FailureReason;
use crate::error::ApiResult;
use crate::sms::{SmsBatch, SmsRecipient, SmsTopic, enqueue_sms_messages};
use crate::state::AppState;
use crate::values::{EventId, InvitationId, PhoneNumber};

#[derive(Clone, Copy)]
pub enum SmsOutcome {
    Sent,
    /// The attempt failed, and the automatic retry is scheduled.
    Retrying(FailureReason),
    Failed(FailureReason),
}

struct SmsTarget {
    id: InvitationId,
    event_id: EventId,
    token: String,
    send_at: DateTime<Utc>,
    phone_number: Option<PhoneNumber>,
}

impl SmsTarget {
    fn to_recipient(&self) -> Option<SmsRecipient> {
        let phone_number = self.phone_number.clone()?;
        Some(SmsRecipient { phone_number, token: Some(self.token.clone()), notification_id: None })
    }
}

/// Texts the members of push invitations that have not arrived. The texts wait for the SMS limits.
pub async fn convert_to_sms(
    connection: &mut PgConnection,
    state: &AppState,
    invitation_ids: &[InvitationId],
) -> ApiResult<()> {
    let sms_ids = switch_to_sms_channel(connection, invitation_ids).await?;
    enqueue_invitation_sms(connection, state, &sms_ids).await?;
    Ok(())
}

/// Renders the invitations in the SMS queue again from the event's current content.
pub async fn rewrite_queued_sms(
    connection: &mut PgConnection,
    state: &AppState,
    event_id: EventId,
) -> ApiResult<()> {
    let invitation_ids = lock_queued_sms(connection, event_id).await?;
    enqueue_invitation_sms(connection, state, &invitation_ids).await?;
    Ok(())
}

/// Returns the invitations that have a text in the SMS queue. Until the transaction ends, no worker
/// can lease or delete those texts.
pub async fn lock_queued_sms(
    connection: &mut PgConnection,
    event_id: EventId,
) -> sqlx::Result<Vec<InvitationId>> {
    sqlx::query_scalar!(
        r#"SELECT invitation_id AS "invitation_id!" FROM sms_messages
           WHERE event_id = $1 AND kind = 'invitation'
           FOR UPDATE"#,
        event_id.0,
    )
    .fetch_all(connection)
    .await
}

pub async fn record_sms_outcome(
    db: impl PgExecutor<'_>,
    invitation_id: InvitationId,
    outcome: SmsOutcome,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let query = match outcome {
        SmsOutcome::Sent => sqlx::query!(
            "UPDATE invitations SET state = 'sent', failure_reason = NULL, sent_at = $2
             WHERE id = $1 AND sent_at IS NULL",
            invitation_id.0,
            now,
        ),
        SmsOutcome::Retrying(reason) | SmsOutcome::Failed(reason) => sqlx::query!(
            "UPDATE invitations
             SET state = 'failed', failure_reason = $2, retry_count = retry_count + $3
             WHERE id = $1 AND sent_at IS NULL",
            invitation_id.0,
            reason,
            i32::from(matches!(outcome, SmsOutcome::Retrying(_))),
        ),
    };
    query.execute(db).await?;
    Ok(())
}

/// Queues the text of each invitation on the SMS channel, and returns how many it queued.
/// An invitation whose number cannot be texted fails.
pub async fn enqueue_invitation_sms(
    connection: &mut PgConnection,
    state: &AppState,
    invitation_ids: &[InvitationId],
) -> ApiResult<usize> {
    if invitation_ids.is_empty() {
        return Ok(0);
    }
    let countries = &state.config.sms_allowed_countries;
    let is_supported = |target: &SmsTarget| {
        target.phone_number.as_ref().is_some_and(|number| countries.allows_number(number))
    };
    let (targets, unsupported_targets): (Vec<_>, Vec<_>) =
        list_sms_targets(connection, invitation_ids).await?.into_iter().partition(is_supported);
    mark_unsupported(connection, &unsupported_targets).await?;

    for group in targets.chunk_by(|a, b| (a.event_id, a.send_at) == (b.event_id, b.send_at)) {
        let batch = SmsBatch {
            event_id: group[0].event_id,
            topic: SmsTopic::Invitation,
            send_at: group[0].send_at.max(state.clock.now()),
            expires_at: None,
            recipients: &group.iter().filter_map(SmsTarget::to_recipient).collect::<Vec<_>>(),
        };
        enqueue_sms_messages(connection, state, batch).await?;
    }
    Ok(targets.len())
}

/// Ends push delivery and returns the invitations that moved to the SMS channel. The invitation of
/// a member who turned texts off fails, and can still arrive in the app.
pub async fn switch_to_sms_channel(
    connection: &mut PgConnection,
    invitation_ids: &[InvitationId],
) -> sqlx::Result<Vec<InvitationId>> {
    sqlx::query!(
        "UPDATE invitations SET state = 'failed', failure_reason = 'opted_out', next_attempt_at = NULL
         WHERE id = ANY($1) AND channel = 'push' AND sent_at IS NULL",
        invitation_ids as &[InvitationId],
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        "UPDATE invitations i
         SET channel = 'sms', state = 'queued', failure_reason = NULL, retry_count = 0
         FROM audience_entries entry
         JOIN users member ON member.id = entry.user_id
         WHERE (entry.event_id, entry.list, entry.phone_hash) = (i.event_id, i.list, i.recipient_hash)
             AND i.id = ANY($1) AND i.channel = 'push' AND i.sent_at IS NULL
             AND member.sms_fallback_enabled AND member.phone_e164 IS NOT NULL
         RETURNING i.id",
        invitation_ids as &[InvitationId],
    )
    .fetch_all(connection)
    .await
}

pub async fn reset_for_retry(
    connection: &mut PgConnection,
    invitation_ids: &[InvitationId],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invitations SET state = 'queued', failure_reason = NULL, retry_count = retry_count + 1
         WHERE id = ANY($1) AND sent_at IS NULL",
        invitation_ids as &[InvitationId],
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn list_sms_targets(
    connection: &mut PgConnection,
    invitation_ids: &[InvitationId],
) -> sqlx::Result<Vec<SmsTarget>> {
    sqlx::query_as!(
        SmsTarget,
        r#"SELECT i.id, i.event_id, i.token, i.send_at,
               CASE WHEN entry.user_id IS NULL THEN i.recipient_phone_e164 ELSE member.phone_e164 END
                   AS "phone_number: PhoneNumber"
           FROM invitations i
           JOIN audience_entries entry ON (entry.event_id, entry.list, entry.phone_hash)
               = (i.event_id, i.list, i.recipient_hash)
           LEFT JOIN users member ON member.id = entry.user_id
           WHERE i.id = ANY($1) AND i.channel = 'sms'
           ORDER BY i.event_id, i.send_at"#,
        invitation_ids as &[InvitationId],
    )
    .fetch_all(connection)
    .await
}

async fn mark_unsupported(
    connection: &mut PgConnection,
    targets: &[SmsTarget],
) -> sqlx::Result<()> {
    let invitation_ids: Vec<_> = targets.iter().map(|target| target.id.0).collect();
    sqlx::query!(
        "UPDATE invitations SET state = 'failed', failure_reason = 'unsupported_number'
         WHERE id = ANY($1) AND sent_at IS NULL",
        &invitation_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
