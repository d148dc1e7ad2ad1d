use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::http::{Page, PageQuery};
use crate::values::{GuestbookEntryId, Timestamp, UserId};

/// Holds neither the blocked account's ID nor its phone hash.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Block {
    pub id: Uuid,
    /// The name that the user saw: the host's display name, or the entry's signature.
    pub name: String,
    pub created_at: DateTime<Utc>,
}

pub struct NewBlock {
    pub blocker_id: UserId,
    pub blocked_id: UserId,
    pub guestbook_entry_id: Option<GuestbookEntryId>,
}

pub async fn insert_block(
    db: impl PgExecutor<'_>,
    block: NewBlock,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id, entry_name, created_at)
         VALUES ($1, $2, (SELECT name FROM guestbook_entries WHERE id = $3), $4)
         ON CONFLICT DO NOTHING",
        block.blocker_id.0,
        block.blocked_id.0,
        block.guestbook_entry_id.map(|id| id.0),
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Lists the user's blocks, newest first.
pub async fn list_block_page(
    db: impl PgExecutor<'_>,
    blocker_id: UserId,
    page: &PageQuery,
) -> ApiResult<Page<Block>> {
    let cursor = page.decode_cursor::<(Timestamp, Uuid)>()?;
    let blocks = sqlx::query_as!(
        Block,
        r#"SELECT b.id, coalesce(b.entry_name, u.display_name) AS "name!", b.created_at
           FROM blocks b
           JOIN users u ON u.id = b.blocked_id
           WHERE b.blocker_id = $1
             AND (b.created_at, b.id) < (coalesce($2::timestamptz, 'infinity'), $3)
           ORDER BY b.created_at DESC, b.id DESC
           LIMIT $4"#,
        blocker_id.0,
        cursor.map(|(created_at, _)| created_at.0),
        cursor.map(|(_, id)| id).unwrap_or_default(),
        page.get_row_limit(),
    )
    .fetch_all(db)
    .await?;
    Ok(page.build_page(blocks, |block| (block.created_at, block.id)))
}

/// Returns the unblocked user, or `None` when `blocker_id` has no such block.
pub async fn delete_block_row(
    db: impl PgExecutor<'_>,
    blocker_id: UserId,
    block_id: Uuid,
) -> sqlx::Result<Option<UserId>> {
    sqlx::query_scalar!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND id = $2 RETURNING blocked_id",
        blocker_id.0,
        block_id,
    )
    .fetch_optional(db)
    .await
}
