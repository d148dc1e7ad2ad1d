//! Bounds how many numbers one account can test for membership.

use chrono::TimeDelta;

use crate::error::{ApiResult, ErrorCode};
use crate::limits::{Quota, Window};
use crate::state::AppState;
use crate::values::{PhoneHash, UserId};

pub const NEW_HASH_QUOTA: Quota = Quota {
    name: "new contact hashes",
    error_code: ErrorCode::ContactLimitReached,
    windows: &[Window { max_amount: 20_000, duration: TimeDelta::days(10) }],
};

/// Counts those of `phone_hashes` that are neither in the host's contacts nor on one of their lists.
/// It commits by itself, because a refused request can reveal membership too.
pub async fn consume_new_hash_quota(
    state: &AppState,
    host_id: UserId,
    phone_hashes: &[PhoneHash],
) -> ApiResult<()> {
    if phone_hashes.is_empty() {
        return Ok(());
    }
    let new_hash_count = sqlx::query_scalar!(
        r#"SELECT count(DISTINCT requested.phone_hash) AS "count!"
           FROM unnest($2::bytea[]) AS requested (phone_hash)
           WHERE NOT EXISTS (
               SELECT FROM contact_links WHERE owner_id = $1 AND contact_hash = requested.phone_hash
           ) AND NOT EXISTS (
               SELECT FROM events e
               JOIN audience_entries entry ON entry.event_id = e.id
               WHERE e.host_id = $1 AND entry.list IN ('share', 'invite')
                   AND entry.phone_hash = requested.phone_hash
           )"#,
        host_id.0,
        phone_hashes as &[PhoneHash],
    )
    .fetch_one(&state.pool)
    .await?;
    if new_hash_count == 0 {
        return Ok(());
    }
    let mut transaction = state.pool.begin().await?;
    let subject = host_id.0.as_bytes();
    NEW_HASH_QUOTA.consume(&mut transaction, subject, new_hash_count, state.clock.now()).await?;
    Ok(transaction.commit().await?)
}
