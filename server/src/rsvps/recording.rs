//! Finds the guest whose answer the host records.

use sqlx::PgPool;

use super::models::RecordRsvpRequest;
use crate::error::{ApiError, ApiResult};
use crate::guests::{GuestIdentity, find_or_create_guest};
use crate::values::{EventId, GuestId, PhoneHash};

/// The returned guest can belong to another event; `replace_rsvp` rejects that.
pub async fn resolve_recorded_guest(
    pool: &PgPool,
    event_id: EventId,
    request: &RecordRsvpRequest,
) -> ApiResult<GuestId> {
    match (request.guest_id, request.phone_hash) {
        (Some(guest_id), _) => {
            if request.name.is_some() {
                insert_unlisted_guest(pool, event_id, guest_id).await?;
            }
            Ok(guest_id)
        }
        (None, Some(phone_hash)) => {
            let identity = get_invitee_identity(pool, event_id, phone_hash).await?;
            find_or_create_guest(&mut *pool.acquire().await?, event_id, &identity).await
        }
        (None, None) => Err(ApiError::invalid_field("guestId", "is required without phoneHash")),
    }
}

async fn insert_unlisted_guest(
    pool: &PgPool,
    event_id: EventId,
    guest_id: GuestId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO guests (id, event_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        guest_id.0,
        event_id.0,
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn get_invitee_identity(
    pool: &PgPool,
    event_id: EventId,
    phone_hash: PhoneHash,
) -> ApiResult<GuestIdentity> {
    let user_id = sqlx::query_scalar!(
        "SELECT user_id FROM audience_entries
         WHERE event_id = $1 AND list = 'invite' AND phone_hash = $2",
        event_id.0,
        phone_hash.as_bytes(),
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| ApiError::invalid_field("phoneHash", "is not on the invite list"))?;
    Ok(user_id.map_or(GuestIdentity::Recipient(phone_hash), GuestIdentity::Member))
}
