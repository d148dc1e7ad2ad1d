//! Locks a number after wrong codes.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgExecutor};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::values::PhoneHash;

const FAILURES_PER_SHORT_LOCKOUT: i32 = 5;
const SHORT_LOCKOUT: TimeDelta = TimeDelta::minutes(15);
const FAILURES_PER_LONG_LOCKOUT: i32 = 20;
/// Also the time without a failure after which the count restarts.
const LONG_LOCKOUT: TimeDelta = TimeDelta::days(1);

/// Returns the number's count of wrong codes, or fails while the number is locked.
pub async fn require_unlocked_number(
    db: impl PgExecutor<'_>,
    phone_hash: PhoneHash,
    now: DateTime<Utc>,
) -> ApiResult<i32> {
    let failures = sqlx::query!(
        "SELECT failure_count, last_failed_at
         FROM code_failures
         WHERE phone_hash = $1 AND last_failed_at > $2",
        phone_hash.as_bytes(),
        now - LONG_LOCKOUT,
    )
    .fetch_optional(db)
    .await?;
    let Some(failures) = failures else { return Ok(0) };

    if let Some(duration) = get_lockout_duration(failures.failure_count)
        && now < failures.last_failed_at + duration
    {
        let message = format!("the number is locked after {} wrong codes", failures.failure_count);
        let delay = failures.last_failed_at + duration - now;
        return Err(ApiError::rate_limited(ErrorCode::PhoneNumberLocked, message, delay));
    }
    Ok(failures.failure_count)
}

fn get_lockout_duration(failure_count: i32) -> Option<TimeDelta> {
    if failure_count >= FAILURES_PER_LONG_LOCKOUT {
        return Some(LONG_LOCKOUT);
    }
    (failure_count % FAILURES_PER_SHORT_LOCKOUT == 0).then_some(SHORT_LOCKOUT)
}

pub async fn save_failure_count(
    transaction: &mut PgConnection,
    phone_hash: PhoneHash,
    failure_count: i32,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO code_failures (phone_hash, failure_count, last_failed_at)
         VALUES ($1, $2, $3)
         ON CONFLICT (phone_hash) DO UPDATE SET failure_count = $2, last_failed_at = $3",
        phone_hash.as_bytes(),
        failure_count,
        now,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn reset_failures(db: impl PgExecutor<'_>, phone_hash: PhoneHash) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM code_failures WHERE phone_hash = $1", phone_hash.as_bytes())
        .execute(db)
        .await?;
    Ok(())
}

pub async fn delete_expired_failures(state: &AppState) -> ApiResult<u64> {
    let cutoff = state.clock.now() - LONG_LOCKOUT;
    let query = sqlx::query!("DELETE FROM code_failures WHERE last_failed_at <= $1", cutoff);
    Ok(query.execute(&state.pool).await?.rows_affected())
}
