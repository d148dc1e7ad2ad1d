//! Adds and deletes entries.

use super::{GuestbookEntry, NewGuestbookEntry};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::guests::{GuestIdentity, find_guest_id, find_or_create_guest};
use crate::live::LiveUpdate;
use crate::notifications::{HostActivity, record_host_activity};
use crate::state::AppState;
use crate::values::{EventId, GuestbookEntryId, UserId};

pub async fn create_entry(
    state: &AppState,
    event_id: EventId,
    host_id: UserId,
    author: &GuestIdentity,
    input: &NewGuestbookEntry,
) -> ApiResult<GuestbookEntry> {
    let guest_id =
        find_or_create_guest(&mut *state.pool.acquire().await?, event_id, author).await?;
    let id = input.id.unwrap_or_else(GuestbookEntryId::generate);
    let now = state.clock.now();

    let mut transaction = state.pool.begin().await?;
    let created_at = sqlx::query_scalar!(
        "INSERT INTO guestbook_entries (id, event_id, guest_id, name, message, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (id) DO UPDATE SET name = $4, message = $5
         WHERE guestbook_entries.guest_id = $3
         RETURNING created_at",
        id.0,
        event_id.0,
        guest_id.0,
        input.name.as_str(),
        input.message.as_str(),
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::invalid_field("id", "is in use"))?;
    let is_new_entry = created_at == now;
    if is_new_entry && author.user_id() != Some(host_id) {
        record_host_activity(&mut *transaction, guest_id, HostActivity::GuestbookEntry).await?;
    }
    transaction.commit().await?;

    state.live.publish(LiveUpdate::Guestbook(event_id));
    Ok(GuestbookEntry {
        id,
        name: input.name.to_string(),
        message: input.message.to_string(),
        created_at,
        is_own: true,
        is_from_member: author.user_id().is_some(),
    })
}

pub async fn delete_own_entry(
    state: &AppState,
    event_id: EventId,
    entry_id: GuestbookEntryId,
    identity: &GuestIdentity,
) -> ApiResult<()> {
    let author_guest_id = sqlx::query_scalar!(
        "SELECT guest_id FROM guestbook_entries WHERE event_id = $1 AND id = $2",
        event_id.0,
        entry_id.0,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("guestbook entry"))?;
    if find_guest_id(&state.pool, event_id, identity).await? != Some(author_guest_id) {
        let message = "only the author and the host can delete a guestbook entry";
        return Err(ApiError::new(ErrorCode::Forbidden, message));
    }
    delete_entry(state, event_id, entry_id).await
}

pub async fn delete_entry(
    state: &AppState,
    event_id: EventId,
    entry_id: GuestbookEntryId,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM guestbook_entries WHERE event_id = $1 AND id = $2 RETURNING id",
        event_id.0,
        entry_id.0,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("guestbook entry"))?;
    state.live.publish(LiveUpdate::Guestbook(event_id));
    Ok(())
}
