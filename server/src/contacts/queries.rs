use std::collections::HashSet;

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use crate::values::{PhoneHash, UserId};

pub struct ContactChanges {
    pub added_hashes: Vec<PhoneHash>,
    pub removed_hashes: Vec<PhoneHash>,
}

pub async fn list_contact_hashes(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
) -> sqlx::Result<HashSet<PhoneHash>> {
    let query = sqlx::query_scalar!(
        "SELECT contact_hash FROM contact_links WHERE owner_id = $1",
        owner_id.0
    );
    Ok(query.fetch_all(db).await?.into_iter().collect())
}

pub async fn apply_contact_changes(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
    changes: &ContactChanges,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH removed AS (
             DELETE FROM contact_links WHERE owner_id = $1 AND contact_hash = ANY($2)
         )
         INSERT INTO contact_links (owner_id, contact_hash, synced_at)
         SELECT $1, unnest($3::bytea[]), $4",
        owner_id.0,
        &changes.removed_hashes as &[PhoneHash],
        &changes.added_hashes as &[PhoneHash],
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Returns those of `hashes` that belong to a verified account.
pub async fn filter_member_hashes(
    db: impl PgExecutor<'_>,
    hashes: &[PhoneHash],
) -> sqlx::Result<Vec<PhoneHash>> {
    sqlx::query_scalar!(
        r#"SELECT phone_hash AS "phone_hash!" FROM users WHERE phone_hash = ANY($1)"#,
        hashes as &[PhoneHash],
    )
    .fetch_all(db)
    .await
}
