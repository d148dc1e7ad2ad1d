use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use crate::values::{EventId, PhoneHash, UserId};

/// The reminders that a write can have affected.
#[derive(Clone, Copy)]
pub enum ReminderScope {
    Event(EventId),
    Member {
        event_id: EventId,
        user_id: UserId,
    },
    /// An invitee without an account.
    Recipient {
        event_id: EventId,
        phone_hash: PhoneHash,
    },
    /// The user's own reminders, those of their number from before they joined, and all reminders
    /// of the events that they host.
    User(UserId),
}

/// The statement of `sync_reminders` for the rows that match `$condition`; `$1` is the current time.
/// Each scope is its own prepared statement, so that each has a plan on its own index.
/// `coalesce` compares the person with `=`, because `IS NOT DISTINCT FROM` rules out a hash join.
macro_rules! build_sync_query {
    ($condition:tt, $($argument:expr),+) => {
        sqlx::query_scalar!(
            "WITH expected AS (SELECT * FROM expected_reminders WHERE " + $condition + "),
             deleted AS (
                 DELETE FROM reminders r
                 WHERE NOT delivered AND " + $condition + r#" AND NOT EXISTS (
                     SELECT FROM expected x
                     WHERE (x.event_id, x.offset_min, x.fire_at) = (r.event_id, r.offset_min, r.fire_at)
                         AND coalesce(x.recipient_hash, uuid_send(x.user_id))
                             = coalesce(r.recipient_hash, uuid_send(r.user_id))
                 )
                 RETURNING user_id
             ),
             inserted AS (
                 INSERT INTO reminders (event_id, user_id, recipient_hash, offset_min, fire_at)
                 SELECT event_id, user_id, recipient_hash, offset_min, fire_at
                 FROM expected WHERE fire_at > $1
                 ON CONFLICT DO NOTHING
                 RETURNING user_id
             )
             SELECT user_id AS "user_id!: UserId"
             FROM (TABLE deleted UNION TABLE inserted) changed
             WHERE user_id IS NOT NULL"#,
            $($argument),+
        )
    };
}

/// Makes the pending reminders in `scope` match `expected_reminders`, and returns the members whose
/// reminders changed. A time in the past creates no reminder, but an overdue one stays.
pub async fn sync_reminders(
    db: &mut PgConnection,
    scope: ReminderScope,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<UserId>> {
    match scope {
        ReminderScope::Event(event_id) => {
            build_sync_query!("event_id = $2", now, event_id.0).fetch_all(db).await
        }
        ReminderScope::Member { event_id, user_id } => {
            build_sync_query!("event_id = $2 AND user_id = $3", now, event_id.0, user_id.0)
                .fetch_all(db)
                .await
        }
        ReminderScope::Recipient { event_id, phone_hash } => {
            let phone_hash = phone_hash.as_bytes();
            build_sync_query!("event_id = $2 AND recipient_hash = $3", now, event_id.0, phone_hash)
                .fetch_all(db)
                .await
        }
        ReminderScope::User(user_id) => {
            let as_viewer = build_sync_query!("user_id = $2", now, user_id.0);
            let as_host = build_sync_query!(
                "event_id = ANY (ARRAY(SELECT id FROM events WHERE host_id = $2 AND end_at >= $1))",
                now,
                user_id.0
            );
            let as_recipient = build_sync_query!(
                "recipient_hash = (SELECT phone_hash FROM users WHERE id = $2)",
                now,
                user_id.0
            );
            as_recipient.fetch_all(&mut *db).await?;
            Ok([as_viewer.fetch_all(&mut *db).await?, as_host.fetch_all(db).await?].concat())
        }
    }
}
