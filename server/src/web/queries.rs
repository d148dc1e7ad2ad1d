//! The two statements behind an anonymous GET of the invitation, which is the busiest route.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgExecutor;
use sqlx::types::Json;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::events::{EventContent, select_event_contents};
use crate::guestbook::GuestbookEntry;
use crate::values::{EventId, GuestbookEntryId, ImageId};

/// What the invitation shows to every visitor besides the event.
pub struct LinkDetails {
    pub is_invitation: bool,
    pub card_message: Option<String>,
    pub card_image_id: Option<ImageId>,
    pub newest_entries: Json<Vec<ListedEntry>>,
}

#[derive(Deserialize)]
pub struct ListedEntry {
    pub name: String,
    pub message: String,
    pub created_at: DateTime<Utc>,
    /// The entry's ID when the visitor wrote it.
    pub own_entry_id: Option<GuestbookEntryId>,
}

impl From<GuestbookEntry> for ListedEntry {
    fn from(entry: GuestbookEntry) -> Self {
        let GuestbookEntry { id, name, message, created_at, is_own, .. } = entry;
        Self { name, message, created_at, own_entry_id: is_own.then_some(id) }
    }
}

pub async fn get_linked_event(db: impl PgExecutor<'_>, token: &str) -> ApiResult<EventContent> {
    select_event_contents!(
        "WHERE e.id = (SELECT event_id FROM event_links WHERE token = $2 LIMIT 1)",
        None::<Uuid>,
        token
    )
    .fetch_optional(db)
    .await?
    .ok_or_else(|| ApiError::not_found("link"))
}

pub async fn get_link_details(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    token: &str,
    entry_limit: u16,
) -> sqlx::Result<LinkDetails> {
    sqlx::query_as!(
        LinkDetails,
        r#"SELECT EXISTS (SELECT FROM invitations WHERE token = $2) AS "is_invitation!",
                  card.message AS "card_message?", card.image_id AS "card_image_id?",
                  coalesce(guestbook.entries, '[]') AS "newest_entries!: _"
           FROM (
               SELECT json_agg(entry ORDER BY created_at DESC, id DESC) AS entries
               FROM (
                   SELECT id, name, message, created_at FROM published_guestbook_entries
                   WHERE event_id = $1
                   ORDER BY created_at DESC, id DESC
                   LIMIT $3
               ) entry
           ) guestbook
           LEFT JOIN invitation_cards card ON card.event_id = $1"#,
        event_id.0,
        token,
        i64::from(entry_limit),
    )
    .fetch_one(db)
    .await
}
