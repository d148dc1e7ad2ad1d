use sqlx::PgExecutor;

use super::models::Attendee;
use crate::values::{EventId, UserId};

/// Lists those who answered, latest first, then the invitees who have not.
///
/// The answer of someone whom the host blocked reads as no reply. That of someone who blocked the
/// host stays, because a guest has no other way to remove an answer and its loss would reveal that.
///
/// A display name is included only for a member who answered or who holds the host's number.
/// Otherwise an invite list would look up the name behind any number. An answer that the host
/// recorded or edited counts only with a view.
pub async fn list_attendees(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    host_id: UserId,
) -> sqlx::Result<Vec<Attendee>> {
    // person_key matches an answer with an invite-list entry: the account if any, else the hash.
    sqlx::query_as!(
        Attendee,
        r#"WITH invitees AS (
               SELECT DISTINCT ON (person_key)
                      coalesce(uuid_send(entry.user_id), entry.phone_hash) AS person_key,
                      entry.user_id, entry.phone_hash, i.recipient_phone_e164
               FROM audience_entries entry
               LEFT JOIN invitations i
                   ON i.event_id = entry.event_id AND i.recipient_hash = entry.phone_hash
                   AND entry.user_id IS NULL
               WHERE entry.event_id = $1 AND entry.list = 'invite'
                 AND entry.user_id IS DISTINCT FROM $2
           ),
           answers AS (
               SELECT coalesce(uuid_send(g.user_id), g.recipient_hash) AS person_key,
                      g.user_id, g.recipient_hash, g.typed_phone_e164, r.*
               FROM guests g
               JOIN rsvps r ON r.guest_id = g.id
               WHERE g.event_id = $1
                 AND NOT EXISTS (
                     SELECT FROM blocks b WHERE b.blocker_id = $2 AND b.blocked_id = g.user_id
                 )
           )
           SELECT a.guest_id AS "guest_id?: _",
                  coalesce(
                      invitee.phone_hash,
                      a.recipient_hash,
                      (SELECT contact_hash FROM contact_links
                       WHERE owner_id = $2 AND contact_hash = u.phone_hash)
                  ) AS "phone_hash: _",
                  coalesce(a.typed_phone_e164, invitee.recipient_phone_e164) AS "phone_e164: _",
                  CASE
                      WHEN a.name IS NOT NULL THEN a.name
                      WHEN a.source <> 'host' OR EXISTS (
                          SELECT FROM views WHERE guest_id = a.guest_id OFFSET 0
                      ) OR EXISTS (
                          SELECT FROM contact_links
                          WHERE owner_id = u.id
                            AND contact_hash = (SELECT phone_hash FROM users WHERE id = $2)
                          OFFSET 0
                      ) THEN u.display_name
                  END AS name,
                  invitee.person_key IS NOT NULL AS "is_invited!",
                  a.typed_phone_e164 IS NOT NULL AS "is_web_guest!",
                  a.status AS "status?",
                  coalesce(a.additional_guest_count, 0) AS "additional_guest_count!",
                  a.side AS "side?", a.has_meal AS "has_meal?", a.source AS "source?",
                  a.updated_at AS "updated_at?"
           FROM answers a
           FULL JOIN invitees invitee USING (person_key)
           LEFT JOIN users u ON u.id = coalesce(a.user_id, invitee.user_id)
           ORDER BY a.updated_at DESC NULLS LAST, name, invitee.phone_hash"#,
        event_id.0,
        host_id.0,
    )
    .fetch_all(db)
    .await
}
