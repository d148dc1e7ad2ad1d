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
    /// `None` until the guest has answered.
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
/// A member who blocked the host gets no message, but is listed like one who turned texts off.
pub async fn list_recipients(
    db: impl PgExecutor<'_>,
    state: &AppState,
    event_id: EventId,
    audience: AnnouncementAudience,
) -> sqlx::Result<Vec<Recipient>> {
    // person_key matches an answer with an invitation: the account if any, else the hash.
    // A subquery under IN runs once for the event, where EXISTS would run for each guest.
    let rows = sqlx::query!(
        r#"WITH host AS (
               SELECT u.id, u.verified_at IS NOT NULL AND u.suspended_at IS NULL AS can_send
               FROM events e JOIN users u ON u.id = e.host_id
               WHERE e.id = $1
           ),
           invitees AS (
               SELECT DISTINCT ON (person_key)
                   coalesce(uuid_send(entry.user_id), i.recipient_hash) AS person_key,
                   entry.user_id, i.recipient_hash, i.recipient_phone_e164, i.token, i.state,
                   i.send_at, i.sent_at IS NOT NULL OR EXISTS (
                       SELECT FROM sms_messages m
                       WHERE m.invitation_id = i.id AND m.lease_expires_at IS NOT NULL
                   ) AS is_sent
               FROM invitations i
               JOIN audience_entries entry ON (entry.event_id, entry.list, entry.phone_hash)
                   = (i.event_id, 'invite', i.recipient_hash)
               WHERE i.event_id = $1 AND (entry.user_id IS NOT NULL OR entry.bound_at IS NULL)
               ORDER BY person_key, is_sent DESC, i.id
           ),
           answers AS (
               SELECT coalesce(uuid_send(g.user_id), g.recipient_hash) AS person_key,
                   g.user_id, g.recipient_hash, r.name, r.status, r.source
               FROM guests g
               JOIN rsvps r ON r.guest_id = g.id
               WHERE g.event_id = $1
           )
           SELECT u.id AS "user_id?: UserId", i.token AS "token?",
               coalesce(i.recipient_hash, a.recipient_hash) AS "recipient_hash: PhoneHash",
               coalesce(CASE WHEN a.source <> 'host' THEN u.display_name END, a.name) AS name,
               i.is_sent IS TRUE AS "is_invitation_sent!",
               (SELECT can_send FROM host) AS "can_host_send!",
               CASE
                   WHEN NOT is_informed OR NOT u.sms_fallback_enabled THEN NULL
                   WHEN sms_hash IN (
                       SELECT recipient_hash FROM sms_suppressions
                       WHERE host_id = (SELECT id FROM host)
                   ) OR EXISTS (
                       SELECT FROM sms_opt_outs WHERE phone_hash = sms_hash AND host_id IS NULL
                   ) THEN NULL
                   WHEN u.id IS NULL THEN i.recipient_phone_e164
                   ELSE u.phone_e164
               END AS "phone_number: PhoneNumber",
               u.id IN (SELECT blocker_id FROM blocks WHERE blocked_id = (SELECT id FROM host))
                   IS TRUE AS "has_blocked_host!"
           FROM invitees i
           FULL JOIN answers a USING (person_key)
           LEFT JOIN users u ON u.id = coalesce(i.user_id, a.user_id)
           CROSS JOIN LATERAL (
               SELECT (i.is_sent OR a.status <> 'no') IS TRUE,
                   coalesce(u.phone_hash, i.recipient_hash)
           ) AS computed (is_informed, sms_hash)
           WHERE (is_informed OR i.state = 'failed' OR (u.id IS NOT NULL AND i.send_at <= $3))
               AND CASE $2::announcement_audience
                   WHEN 'everyone' THEN true
                   WHEN 'going' THEN a.status = 'yes'
                   WHEN 'no_reply' THEN a.status IS NULL
               END
               AND (u.id IS NULL OR u.id NOT IN (
                   SELECT id FROM host
                   UNION ALL SELECT blocked_id FROM blocks WHERE blocker_id = (SELECT id FROM host)
               ))
               AND (u.id IS NULL OR i.user_id IS NOT NULL OR EXISTS (
                   SELECT FROM visibility_matches WHERE event_id = $1 AND viewer_id = u.id OFFSET 0
               ))
           ORDER BY name"#,
        event_id.0,
        audience as AnnouncementAudience,
        state.clock.now(),
    )
    .fetch_all(db)
    .await?;

    let allowed_countries = &state.config.sms_allowed_countries;
    let recipients = rows.into_iter().map(|row| Recipient {
        user_id: row.user_id.filter(|_| row.can_host_send),
        phone_number: row
            .phone_number
            .filter(|number| row.can_host_send && allowed_countries.allows_number(number)),
        invitation_token: row.token,
        is_invitation_sent: row.is_invitation_sent,
        recipient_hash: row.recipient_hash,
        name: row.name,
        has_blocked_host: row.has_blocked_host,
    });
    Ok(recipients.collect())
}
