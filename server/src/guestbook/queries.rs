use sqlx::PgExecutor;

use super::GuestbookEntry;
use crate::error::ApiResult;
use crate::guests::GuestIdentity;
use crate::http::{Page, PageQuery};
use crate::values::{EventId, GuestbookEntryId, Timestamp, UserId};

/// Lists the entries that `reader` may see, newest first.
pub async fn list_entries(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    reader: Option<&GuestIdentity>,
    page: &PageQuery,
) -> ApiResult<Page<GuestbookEntry>> {
    let cursor = page.decode_cursor::<(Timestamp, GuestbookEntryId)>()?;
    let entries = sqlx::query_as!(
        GuestbookEntry,
        r#"SELECT id AS "id!", name AS "name!", message AS "message!", created_at AS "created_at!",
                  (user_id = $2 OR recipient_hash = $3 OR browser_secret_hash = $4) IS TRUE
                      AS "is_own!",
                  user_id IS NOT NULL AS "is_from_member!"
           FROM published_guestbook_entries entry
           WHERE event_id = $1
             AND (created_at, id) < (coalesce($5::timestamptz, 'infinity'), $6)
             AND NOT EXISTS (
                 SELECT FROM blocked_pairs b WHERE b.user_id = $2 AND b.other_user_id = entry.user_id
             )
           ORDER BY created_at DESC, id DESC
           LIMIT $7"#,
        event_id.0,
        reader.and_then(GuestIdentity::user_id) as Option<UserId>,
        reader.and_then(GuestIdentity::recipient_hash),
        reader.and_then(GuestIdentity::browser_secret_hash),
        cursor.map(|(created_at, _)| created_at.0),
        cursor.map(|(_, id)| id.0).unwrap_or_default(),
        page.get_row_limit(),
    )
    .fetch_all(db)
    .await?;
    Ok(page.build_page(entries, |entry| (entry.created_at, entry.id)))
}

pub async fn count_entries(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    reader: Option<&GuestIdentity>,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
           FROM published_guestbook_entries entry
           WHERE event_id = $1
             AND NOT EXISTS (
                 SELECT FROM blocked_pairs b WHERE b.user_id = $2 AND b.other_user_id = entry.user_id
             )"#,
        event_id.0,
        reader.and_then(GuestIdentity::user_id) as Option<UserId>,
    )
    .fetch_one(db)
    .await
}

/// Returns `None` when the entry does not exist or its author has no account.
pub async fn find_author_id(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    entry_id: GuestbookEntryId,
) -> sqlx::Result<Option<UserId>> {
    let author_id = sqlx::query_scalar!(
        "SELECT g.user_id
         FROM guestbook_entries entry
         JOIN guests g ON g.id = entry.guest_id
         WHERE entry.event_id = $1 AND entry.id = $2",
        event_id.0,
        entry_id.0,
    )
    .fetch_optional(db)
    .await?;
    Ok(author_id.flatten())
}
