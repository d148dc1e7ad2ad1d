use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use super::build_link_url;
use super::models::{
    FailureReason, Invitation, InvitationAction, InvitationChannel, InvitationState,
    MAX_RETRY_COUNT, PendingInvitee,
};
use crate::config::Config;
use crate::values::{EventId, InvitationId, PhoneHash, PhoneNumber, UserId};

pub struct InvitationRecord {
    pub id: InvitationId,
    pub recipient_hash: PhoneHash,
    recipient_phone_e164: Option<PhoneNumber>,
    recipient_display_name: Option<String>,
    channel: InvitationChannel,
    state: InvitationState,
    failure_reason: Option<FailureReason>,
    retry_count: i32,
    has_pending_attempt: bool,
    token: String,
    send_at: DateTime<Utc>,
    sent_at: Option<DateTime<Utc>>,
}

impl InvitationRecord {
    pub fn get_action(&self, now: DateTime<Utc>) -> Option<InvitationAction> {
        let has_arrived = matches!(self.state, InvitationState::Sent | InvitationState::Opened);
        if has_arrived || self.send_at > now {
            return None;
        }
        match (self.channel, self.failure_reason) {
            (_, Some(FailureReason::OptedOut)) => None,
            (InvitationChannel::Push, _) => Some(InvitationAction::SendAsText),
            _ if self.has_pending_attempt => None,
            (_, Some(FailureReason::UnsupportedNumber)) => Some(InvitationAction::SendFromPhone),
            _ if self.retry_count >= MAX_RETRY_COUNT => Some(InvitationAction::SendFromPhone),
            _ => Some(InvitationAction::Retry),
        }
    }

    pub fn into_invitation(self, config: &Config, now: DateTime<Utc>) -> Invitation {
        let action = self.get_action(now);
        // A token and the number answer for the recipient, so the host gets it only when needed.
        let needs_link = action == Some(InvitationAction::SendFromPhone);
        Invitation {
            id: self.id,
            recipient_hash: self.recipient_hash,
            recipient_phone_e164: self.recipient_phone_e164,
            recipient_display_name: self.recipient_display_name,
            channel: self.channel,
            state: self.state,
            failure_reason: self.failure_reason,
            retry_count: self.retry_count,
            has_pending_attempt: self.has_pending_attempt,
            send_at: self.send_at,
            sent_at: self.sent_at,
            action,
            link_url: needs_link.then(|| build_link_url(config, &self.token)),
        }
    }
}

/// Returns all invitations of the event, which are at most 300, ordered by ID.
pub async fn list_invitation_records(
    db: impl PgExecutor<'_>,
    event_id: EventId,
) -> sqlx::Result<Vec<InvitationRecord>> {
    sqlx::query_as!(
        InvitationRecord,
        r#"SELECT i.id, i.recipient_hash, i.recipient_phone_e164,
               member.display_name AS "recipient_display_name?", i.channel, i.state,
               i.failure_reason, i.retry_count, i.token, i.send_at, i.sent_at,
               i.next_attempt_at IS NOT NULL OR EXISTS (
                   SELECT FROM sms_messages m
                   WHERE m.event_id = $1 AND m.kind = 'invitation' AND m.invitation_id = i.id
               ) AS "has_pending_attempt!"
           FROM invitations i
           JOIN audience_entries entry ON (entry.event_id, entry.list, entry.phone_hash)
               = (i.event_id, i.list, i.recipient_hash)
           LEFT JOIN users member ON member.id = entry.user_id AND i.state = 'opened'
           WHERE i.event_id = $1
           ORDER BY i.id"#,
        event_id.0,
    )
    .fetch_all(db)
    .await
}

pub async fn list_pending_invitees(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    host_id: UserId,
) -> sqlx::Result<Vec<PendingInvitee>> {
    sqlx::query_as!(
        PendingInvitee,
        r#"SELECT entry.phone_hash,
               CASE WHEN entry.user_id IS NULL THEN 'sms'::invitation_channel ELSE 'push' END
                   AS "channel!"
           FROM audience_entries entry
           WHERE entry.event_id = $1 AND entry.list = 'invite' AND entry.user_id IS DISTINCT FROM $2
               AND NOT EXISTS (
                   SELECT FROM invitations i
                   WHERE i.event_id = $1 AND i.recipient_hash = entry.phone_hash
               )"#,
        event_id.0,
        host_id.0,
    )
    .fetch_all(db)
    .await
}
