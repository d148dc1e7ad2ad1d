//! What the host is told after a save. A member who blocked the host counts as reached, because
//! any other answer would reveal the block.

use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;

use crate::values::{EventId, PhoneHash, UserId};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reach {
    /// The members whom the visibility or the invite list reaches, without the host.
    pub member_count: i64,
    /// One result per share-list entry. Empty unless the visibility is `selected`.
    pub recipients: Vec<ShareRecipient>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShareRecipient {
    pub phone_hash: PhoneHash,
    pub result: ShareResult,
}

/// `blocked` means that the host blocked the recipient.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ShareResult {
    Shared,
    NotMember,
    Blocked,
}

pub async fn count_reached_members(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    host_id: UserId,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(DISTINCT viewer_id) AS "member_count!"
           FROM visibility_matches
           WHERE event_id = $1 AND access_reason <> 'host'
             AND viewer_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = $2)"#,
        event_id.0,
        host_id.0,
    )
    .fetch_one(db)
    .await
}

pub async fn list_share_results(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    host_id: UserId,
) -> sqlx::Result<Vec<ShareRecipient>> {
    sqlx::query!(
        r#"SELECT entry.phone_hash, entry.user_id,
                  EXISTS (
                      SELECT FROM blocks b WHERE b.blocker_id = $2 AND b.blocked_id = entry.user_id
                  ) AS "is_blocked!"
           FROM audience_entries entry
           WHERE entry.event_id = $1 AND entry.list = 'share'"#,
        event_id.0,
        host_id.0,
    )
    .map(|entry| ShareRecipient {
        phone_hash: entry.phone_hash,
        result: match entry.user_id {
            None => ShareResult::NotMember,
            Some(_) if entry.is_blocked => ShareResult::Blocked,
            Some(_) => ShareResult::Shared,
        },
    })
    .fetch_all(db)
    .await
}
