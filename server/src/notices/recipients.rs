use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;

use crate::state::AppState;
use crate::values::{EventId, PhoneHash, PhoneNumber, UserId};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "announcement_audience", rename_all = "snake_case")]
pub enum AnnouncementAudience {
    Everyone,
    Going,
    NoReply,
}

/// A guest that a message is meant for.
pub struct Recipient {
    /// The account whose inbox gets the message.
    pub user_id: Option<UserId>,
    /// The number that may be texted: at once for a non-member, and as the fallback for a member.
    pub phone_number: Option<PhoneNumber>,
    pub invitation_token: Option<String>,
    /// Whether the invitation has arrived, or a worker is sending its text.
    pub is_invitation_sent: bool,
    /// The hash by which the host invited the guest.
    pub recipient_hash: Option<PhoneHash>,
    pub name: Option<String>,
    pub has_blocked_host: bool,
}

impl Recipient {
    pub fn is_reachable(&self) -> bool {
        self.user_id.is_some() || self.phone_number.is_some()
    }
}

/// Returns those in `audience` who were sent an invitation or answered yes or maybe.
///
/// A member whose invitation is still undelivered gets the message beside it in the inbox, but no
/// text. A non-member whose invitation failed is listed as unreachable, because the host may have
/// sent them the link. A host who is unverified or suspended reaches nobody.
///
/// A member who blocked the host gets no message but is listed, so that no count reveals the block.
pub async fn list_recipients(
    db: impl PgExecutor<'_>,
    state: &AppState,
    event_id: EventId,
    audience: AnnouncementAudience,
) -> sqlx::Result<Vec<Recipient>> {
    let rows = sqlx::query!(
        r#"WITH people AS (
               (
                   SELECT DISTINCT ON (user_id, recipient_hash)
                       user_id, invitation_id, rsvp_status, recipient_hash, NULL AS name
                   FROM participants
                   WHERE event_id = $1
                   ORDER BY user_id, recipient_hash, invitation_id
               )
               UNION ALL
               SELECT NULL, NULL, r.status, g.recipient_hash, r.name
               FROM guests g
               JOIN rsvps r ON r.guest_id = g.id
               WHERE g.event_id = $1 AND g.user_id IS NULL AND NOT EXISTS (
                   SELECT FROM invitations i
                   WHERE i.event_id = $1 AND i.recipient_hash = g.recipient_hash
               )
           )
           SELECT u.id AS "user_id?", u.phone_e164, i.recipient_phone_e164, i.token AS "token?",
               coalesce(i.recipient_hash, p.recipient_hash) AS "recipient_hash: PhoneHash",
               coalesce(u.display_name, p.name) AS name, is_invitation_sent AS "is_invitation_sent!",
               host.verified_at IS NOT NULL AND host.suspended_at IS NULL AS "can_host_send!",
               is_informed AND u.sms_fallback_enabled IS NOT FALSE AND NOT EXISTS (
                   SELECT FROM sms_suppressions s
                   WHERE s.recipient_hash = coalesce(u.phone_hash, p.recipient_hash)
                       AND (s.host_id = host.id OR s.host_id IS NULL)
               ) AS "accepts_sms!",
               EXISTS (
                   SELECT FROM blocks WHERE blocker_id = u.id AND blocked_id = host.id
               ) AS "has_blocked_host!"
           FROM people p
           JOIN events e ON e.id = $1
           JOIN users host ON host.id = e.host_id
           LEFT JOIN users u ON u.id = p.user_id
           LEFT JOIN invitations i ON i.id = p.invitation_id
           CROSS JOIN LATERAL (
               SELECT i.sent_at IS NOT NULL OR EXISTS (
                   SELECT FROM sms_messages m
                   WHERE m.invitation_id = i.id AND m.lease_expires_at IS NOT NULL
               )
           ) AS delivery (is_invitation_sent)
           CROSS JOIN LATERAL (
               SELECT is_invitation_sent OR (p.rsvp_status <> 'no') IS TRUE
           ) AS computed (is_informed)
           WHERE (is_informed OR i.state = 'failed' OR (u.id IS NOT NULL AND i.send_at <= $3))
               AND CASE $2::announcement_audience
                   WHEN 'everyone' THEN true
                   WHEN 'going' THEN p.rsvp_status = 'yes'
                   WHEN 'no_reply' THEN p.rsvp_status IS NULL
               END
               AND (u.id IS NULL OR (u.id <> host.id AND EXISTS (
                   SELECT FROM visibility_matches a
                   WHERE a.event_id = e.id AND a.host_id = e.host_id AND a.viewer_id = u.id
                   OFFSET 0
               )))
             AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = host.id AND blocked_id = u.id)
           ORDER BY name"#,
        event_id.0,
        audience as AnnouncementAudience,
        state.clock.now(),
    )
    .fetch_all(db)
    .await?;

    let allowed_countries = &state.config.sms_allowed_countries;
    let recipients = rows.into_iter().map(|row| {
        let phone_number =
            if row.user_id.is_some() { row.phone_e164 } else { row.recipient_phone_e164 };
        Recipient {
            user_id: row.user_id.filter(|_| row.can_host_send),
            phone_number: phone_number.filter(|number| {
                row.can_host_send && row.accepts_sms && allowed_countries.allows_number(number)
            }),
            invitation_token: row.token,
            is_invitation_sent: row.is_invitation_sent,
            recipient_hash: row.recipient_hash,
            name: row.name,
            has_blocked_host: row.has_blocked_host,
        }
    });
    Ok(recipients.collect())
}
