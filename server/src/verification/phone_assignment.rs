//! Gives a confirmed number to an account.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgTransaction};

use crate::audience::bind_audience_entries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::guests::bind_guests;
use crate::live::LiveUpdate;
use crate::notifications::notify_phone_number_moved;
use crate::sms::{expire_queued_sms, redirect_queued_sms};
use crate::state::AppState;
use crate::users::refresh_feed_and_reminders;
use crate::values::{PhoneHash, PhoneNumber, UserId};

/// How long a suspended account keeps its number. Without this, its owner could move the number to
/// a new account at once; without an end, the number's next owner could never verify.
const SUSPENDED_NUMBER_RETENTION: TimeDelta = TimeDelta::days(90);

pub struct PhoneAssignment {
    pub user_id: UserId,
    pub phone_number: PhoneNumber,
    /// Whether to take the number from another account that holds it.
    pub allows_transfer: bool,
}

/// Verifies the user, binds what is addressed to the number and still unbound, and commits.
pub async fn assign_phone_number(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    assignment: PhoneAssignment,
) -> ApiResult<()> {
    let user_id = assignment.user_id;
    let phone_hash = assignment.phone_number.to_hash(&state.config.phone_hash_salt);
    let now = state.clock.now();

    let previous_owner_id = release_number(&mut transaction, phone_hash, user_id, now).await?;
    if previous_owner_id.is_some() && !assignment.allows_transfer {
        let message = "another account holds the number; set allowPhoneNumberTransfer to move it";
        return Err(ApiError::new(ErrorCode::PhoneNumberInUse, message));
    }
    redirect_queued_sms(&mut *transaction, user_id, &assignment.phone_number, phone_hash).await?;
    sqlx::query!(
        "UPDATE users
         SET phone_e164 = $2, phone_hash = $3, verified_at = $4, phone_number_moved_at = NULL
         WHERE id = $1",
        user_id.0,
        assignment.phone_number.as_str(),
        phone_hash.as_bytes(),
        now,
    )
    .execute(&mut *transaction)
    .await?;
    bind_audience_entries(&mut *transaction, user_id, phone_hash, now).await?;
    bind_guests(&mut transaction, user_id).await?;

    let mut updates = Vec::new();
    for account_id in previous_owner_id.into_iter().chain([user_id]) {
        let reminded_user_ids =
            refresh_feed_and_reminders(&mut transaction, account_id, now).await?;
        updates.extend(reminded_user_ids.into_iter().map(LiveUpdate::Feed));
        updates.extend([LiveUpdate::Account(account_id), LiveUpdate::Feed(account_id)]);
    }
    transaction.commit().await?;
    state.live.publish_all(updates);
    Ok(())
}

/// Takes the number from the other account that holds it, and returns that account.
async fn release_number(
    transaction: &mut PgConnection,
    phone_hash: PhoneHash,
    new_owner_id: UserId,
    now: DateTime<Utc>,
) -> ApiResult<Option<UserId>> {
    let owner = sqlx::query!(
        "UPDATE users
         SET phone_e164 = NULL, phone_hash = NULL, verified_at = NULL, phone_number_moved_at = $3
         WHERE phone_hash = $1 AND id <> $2
         RETURNING id, suspended_at",
        phone_hash.as_bytes(),
        new_owner_id.0,
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(owner) = owner else { return Ok(None) };

    if owner.suspended_at.is_some_and(|time| now < time + SUSPENDED_NUMBER_RETENTION) {
        let message = "the number belongs to a suspended account";
        return Err(ApiError::new(ErrorCode::AccountSuspended, message));
    }
    expire_queued_sms(&mut *transaction, phone_hash, now).await?;
    notify_phone_number_moved(transaction, owner.id, now).await?;
    Ok(Some(owner.id))
}
