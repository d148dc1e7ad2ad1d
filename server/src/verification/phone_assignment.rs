use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use crate::error::ApiResult;
use crate::values::{PhoneHash, PhoneNumber, UserId};

/// Takes the number from the other account that holds it, and returns that account.
pub async fn release_phone_number(
    transaction: &mut PgConnection,
    phone_hash: PhoneHash,
    new_owner_id: UserId,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<UserId>> {
    sqlx::query_scalar!(
        "UPDATE users
         SET phone_e164 = NULL, phone_hash = NULL, verified_at = NULL, phone_number_moved_at = $3
         WHERE phone_hash = $1 AND id <> $2
         RETURNING id",
        phone_hash.as_bytes(),
        new_owner_id.0,
        now,
    )
    .fetch_optional(transaction)
    .await
}

/// Marks the user as verified and hands them what was addressed to the number and is still unbound.
pub async fn assign_phone_number(
    transaction: &mut PgConnection,
    user_id: UserId,
    phone_number: &PhoneNumber,
    phone_hash: PhoneHash,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users
         SET phone_e164 = $2, phone_hash = $3, verified_at = $4, phone_number_moved_at = NULL
         WHERE id = $1",
        user_id.0,
        phone_number.as_str(),
        phone_hash.as_bytes(),
        now,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(())
}
