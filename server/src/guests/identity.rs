use sqlx::{PgConnection, PgExecutor};

use super::web_guests::register_web_guest;
use crate::error::{ApiError, ApiResult};
use crate::values::{EventId, GuestId, PhoneHash, PhoneNumber, Text, UserId};

pub type GuestName = Text<1, 30>;

#[derive(Clone)]
pub enum GuestIdentity {
    Member(UserId),
    /// An invitee whose invite-list entry is not bound to an account.
    Recipient(PhoneHash),
    /// A browser on the web invitation. It becomes a web guest when it submits a number.
    Browser {
        secret_hash: [u8; 32],
        typed_phone_number: Option<PhoneNumber>,
    },
}

impl GuestIdentity {
    pub fn user_id(&self) -> Option<UserId> {
        match self {
            Self::Member(user_id) => Some(*user_id),
            _ => None,
        }
    }

    pub fn recipient_hash(&self) -> Option<&[u8]> {
        match self {
            Self::Recipient(phone_hash) => Some(phone_hash.as_bytes()),
            _ => None,
        }
    }

    pub fn browser_secret_hash(&self) -> Option<&[u8]> {
        match self {
            Self::Browser { secret_hash, .. } => Some(secret_hash),
            _ => None,
        }
    }
}

pub async fn find_guest_id(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    identity: &GuestIdentity,
) -> sqlx::Result<Option<GuestId>> {
    // With OR in place of UNION ALL, the planner reads every guest of the event.
    let id = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM guests WHERE event_id = $1 AND user_id = $2
           UNION ALL
           SELECT id FROM guests WHERE event_id = $1 AND recipient_hash = $3
           UNION ALL
           SELECT id FROM guests WHERE event_id = $1 AND browser_secret_hash = $4"#,
        event_id.0,
        identity.user_id() as Option<UserId>,
        identity.recipient_hash(),
        identity.browser_secret_hash(),
    )
    .fetch_optional(db)
    .await?;
    Ok(id.map(GuestId))
}

pub async fn find_or_create_guest(
    connection: &mut PgConnection,
    event_id: EventId,
    identity: &GuestIdentity,
) -> ApiResult<GuestId> {
    let guest_id = match find_guest_id(&mut *connection, event_id, identity).await? {
        Some(guest_id) => guest_id,
        None => create_guest(connection, event_id, identity).await?,
    };
    if let GuestIdentity::Browser { typed_phone_number: Some(phone_number), .. } = identity {
        register_web_guest(connection, event_id, guest_id, phone_number).await?;
    }
    Ok(guest_id)
}

async fn create_guest(
    connection: &mut PgConnection,
    event_id: EventId,
    identity: &GuestIdentity,
) -> ApiResult<GuestId> {
    // This commit does not wait for the disk. A guest only matters through a view, an RSVP or an
    // entry, and the commit of that row flushes all earlier ones.
    let inserted_id = sqlx::query_scalar!(
        "INSERT INTO guests (id, event_id, user_id, recipient_hash, browser_secret_hash)
         SELECT $1, $2, $3, $4, $5 FROM set_config('synchronous_commit', 'off', true)
         ON CONFLICT DO NOTHING
         RETURNING id",
        GuestId::generate().0,
        event_id.0,
        identity.user_id() as Option<UserId>,
        identity.recipient_hash(),
        identity.browser_secret_hash(),
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(guest_id) = inserted_id {
        return Ok(guest_id);
    }
    // A concurrent request inserted the row first.
    find_guest_id(connection, event_id, identity).await?.ok_or_else(|| ApiError::not_found("event"))
}
