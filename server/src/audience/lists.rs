use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};

use super::AudienceList;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::lock_event;
use crate::values::{EventId, PhoneHash, UserId};

const MAX_SHARE_LIST_ENTRIES: usize = 2_000;
const MAX_INVITEES: usize = 300;

#[derive(Clone, Default, PartialEq)]
pub struct Audience {
    pub share_list: BTreeSet<PhoneHash>,
    pub invite_list: BTreeSet<PhoneHash>,
}

impl Audience {
    pub fn validate(self) -> ApiResult<Self> {
        for (field, list, max_count, code) in [
            ("shareList", &self.share_list, MAX_SHARE_LIST_ENTRIES, ErrorCode::ValidationFailed),
            ("inviteList", &self.invite_list, MAX_INVITEES, ErrorCode::InviteeLimitReached),
        ] {
            if list.len() > max_count {
                let problem = format!("has {} entries; the maximum is {max_count}", list.len());
                return Err(ApiError::for_field(code, field, problem));
            }
        }
        Ok(self)
    }
}

pub async fn get_audience(db: impl PgExecutor<'_>, event_id: EventId) -> sqlx::Result<Audience> {
    let query = sqlx::query!(
        "SELECT list, phone_hash FROM audience_entries WHERE event_id = $1",
        event_id.0
    );
    let mut audience = Audience::default();
    for entry in query.fetch_all(db).await? {
        match entry.list {
            AudienceList::Share => audience.share_list.insert(entry.phone_hash),
            AudienceList::Invite => audience.invite_list.insert(entry.phone_hash),
        };
    }
    Ok(audience)
}

/// Writes the difference from `stored`, so that a kept entry keeps its account and its invitation.
/// The caller holds the event's lock.
pub async fn save_audience(
    connection: &mut PgConnection,
    event_id: EventId,
    stored: &Audience,
    audience: &Audience,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    for (list, stored_hashes, hashes) in [
        (AudienceList::Share, &stored.share_list, &audience.share_list),
        (AudienceList::Invite, &stored.invite_list, &audience.invite_list),
    ] {
        if hashes == stored_hashes {
            continue;
        }
        let removed_hashes: Vec<_> = stored_hashes.difference(hashes).copied().collect();
        let added_hashes: Vec<_> = hashes.difference(stored_hashes).copied().collect();
        sqlx::query!(
            "WITH removed AS (
                 DELETE FROM audience_entries
                 WHERE event_id = $1 AND list = $2 AND phone_hash = ANY($3)
             ),
             withdrawn_notifications AS (
                 DELETE FROM notifications
                 WHERE id IN (
                     SELECT id FROM invitations
                     WHERE event_id = $1 AND list = $2 AND recipient_hash = ANY($3)
                       AND sent_at IS NULL
                 )
             )
             INSERT INTO audience_entries (event_id, list, phone_hash, user_id, bound_at)
             SELECT $1, $2, added.phone_hash, u.id,
                    CASE WHEN u.id IS NOT NULL THEN $5::timestamptz END
             FROM unnest($4::bytea[]) AS added (phone_hash)
             LEFT JOIN users u ON u.phone_hash = added.phone_hash",
            event_id.0,
            list,
            &removed_hashes as &[PhoneHash],
            &added_hashes as &[PhoneHash],
            now,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Adds the hashes that the invite list lacks. The event stays locked until the transaction ends.
pub async fn add_invitees(
    connection: &mut PgConnection,
    event_id: EventId,
    phone_hashes: &[PhoneHash],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    lock_event(connection, event_id).await?;
    renew_orphaned_invitees(&mut *connection, event_id, phone_hashes, now).await?;
    let stored = get_audience(&mut *connection, event_id).await?;
    let mut audience = stored.clone();
    audience.invite_list.extend(phone_hashes);
    if audience == stored {
        return Ok(());
    }
    save_audience(connection, event_id, &stored, &audience.validate()?, now).await?;
    // Without a new version, an edit based on the shorter list would remove these invitees.
    sqlx::query!(
        "UPDATE events SET version = version + 1, updated_at = $2 WHERE id = $1",
        event_id.0,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Inviting a number again after its account was deleted equals removing the entry and adding it.
/// An entry that stayed bound to the deleted account would get no notice and no reminder.
async fn renew_orphaned_invitees(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    phone_hashes: &[PhoneHash],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE audience_entries entry
         SET (user_id, bound_at) = (
             SELECT id, $3::timestamptz FROM users WHERE phone_hash = entry.phone_hash
         )
         WHERE event_id = $1 AND list = 'invite' AND phone_hash = ANY($2)
           AND user_id IS NULL AND bound_at IS NOT NULL",
        event_id.0,
        phone_hashes as &[PhoneHash],
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Binds the entries of `phone_hash` that never had an account to `user_id`.
pub async fn bind_audience_entries(
    db: impl PgExecutor<'_>,
    user_id: UserId,
    phone_hash: PhoneHash,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE audience_entries SET user_id = $1, bound_at = $3
         WHERE phone_hash = $2 AND bound_at IS NULL",
        user_id.0,
        phone_hash.as_bytes(),
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Copies both lists with their bindings, so that no entry passes to a number's next owner.
pub async fn copy_audience(
    db: impl PgExecutor<'_>,
    source_event_id: EventId,
    target_event_id: EventId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO audience_entries (event_id, list, phone_hash, user_id, bound_at)
         SELECT $2, list, phone_hash, user_id, bound_at FROM audience_entries WHERE event_id = $1",
        source_event_id.0,
        target_event_id.0,
    )
    .execute(db)
    .await?;
    Ok(())
}
