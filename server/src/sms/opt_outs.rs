use serde::Deserialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;

use crate::values::{PhoneHash, UserId};

/// Whose texts a recipient has stopped.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OptOutScope {
    Host,
    All,
}

pub async fn add_opt_out(
    db: impl PgExecutor<'_>,
    phone_hash: PhoneHash,
    host_id: UserId,
    scope: OptOutScope,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sms_opt_outs (phone_hash, host_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        phone_hash.as_bytes(),
        (scope == OptOutScope::Host).then_some(host_id.0),
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Returns the widest opt-out that stops the texts of `host_id` to `phone_hash`.
pub async fn find_opt_out(
    db: impl PgExecutor<'_>,
    phone_hash: PhoneHash,
    host_id: UserId,
) -> sqlx::Result<Option<OptOutScope>> {
    let covers_all_hosts = sqlx::query_scalar!(
        "SELECT bool_or(host_id IS NULL) FROM sms_opt_outs
         WHERE phone_hash = $1 AND (host_id = $2 OR host_id IS NULL)",
        phone_hash.as_bytes(),
        host_id.0,
    )
    .fetch_one(db)
    .await?;
    Ok(covers_all_hosts.map(|is_all| if is_all { OptOutScope::All } else { OptOutScope::Host }))
}

/// Deletes every opt-out that stops the texts of `host_id` to `phone_hash`.
pub async fn delete_opt_outs(
    db: impl PgExecutor<'_>,
    phone_hash: PhoneHash,
    host_id: UserId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sms_opt_outs WHERE phone_hash = $1 AND (host_id = $2 OR host_id IS NULL)",
        phone_hash.as_bytes(),
        host_id.0,
    )
    .execute(db)
    .await?;
    Ok(())
}
