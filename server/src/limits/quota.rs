//! Sliding-window quotas in PostgreSQL, exact across concurrent requests, instances and restarts.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgExecutor};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

pub struct Quota<'a> {
    /// What is counted. It is the storage key and part of the error message.
    pub name: &'static str,
    pub error_code: ErrorCode,
    pub windows: &'a [Window],
}

pub struct Window {
    pub max_amount: i64,
    pub duration: TimeDelta,
}

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(transparent)]
pub struct UsageId(i64);

impl Quota<'_> {
    /// Counts `amount` against `subject`, or fails with the delay after which `amount` fits.
    pub async fn consume(
        &self,
        transaction: &mut PgConnection,
        subject: &[u8],
        amount: i64,
        now: DateTime<Utc>,
    ) -> ApiResult<UsageId> {
        lock_subject(transaction, subject).await?;
        self.check_windows(transaction, subject, amount, now).await?;

        let retention = self.windows.iter().map(|window| window.duration).max().unwrap_or_default();
        let id = sqlx::query_scalar!(
            "INSERT INTO quota_usage (quota_name, subject_hash, amount, created_at, expires_at)
             VALUES ($1, sha256($2), $3, $4, $5)
             RETURNING id",
            self.name,
            subject,
            amount,
            now,
            now + retention,
        )
        .fetch_one(transaction)
        .await?;
        Ok(UsageId(id))
    }

    /// Counts a guess against `subject` unless it is correct. Past the limit a correct guess fails
    /// too, so that the refusal reveals nothing.
    pub async fn limit_guess(
        &self,
        state: &AppState,
        subject: &[u8],
        is_correct: bool,
    ) -> ApiResult<()> {
        let now = state.clock.now();
        let mut transaction = state.pool.begin().await?;
        if is_correct {
            lock_subject(&mut transaction, subject).await?;
            self.check_windows(&mut transaction, subject, 1, now).await?;
        } else {
            self.consume(&mut transaction, subject, 1, now).await?;
        }
        Ok(transaction.commit().await?)
    }

    async fn check_windows(
        &self,
        transaction: &mut PgConnection,
        subject: &[u8],
        amount: i64,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let mut violations = Vec::new();
        for window in self.windows {
            // The newest usage that must leave the window before `amount` fits.
            let blocking_usage_time = sqlx::query_scalar!(
                "SELECT max(created_at)
                 FROM (
                     SELECT created_at, sum(amount) OVER (ORDER BY created_at DESC) AS total_amount
                     FROM quota_usage
                     WHERE subject_hash = sha256($1) AND quota_name = $2 AND created_at > $3
                 ) recent_usage
                 WHERE total_amount > $4::bigint",
                subject,
                self.name,
                now - window.duration,
                window.max_amount - amount,
            )
            .fetch_one(&mut *transaction)
            .await?;
            let exceeds_window_alone = (amount > window.max_amount).then_some(now);
            if let Some(time) = blocking_usage_time.or(exceeds_window_alone) {
                violations.push((window, time + window.duration - now));
            }
        }
        let Some((window, delay)) = violations.into_iter().max_by_key(|(_, delay)| *delay) else {
            return Ok(());
        };
        let message = format!(
            "the limit of {} {} in {} minutes is reached",
            window.max_amount,
            self.name,
            window.duration.num_minutes(),
        );
        Err(ApiError::rate_limited(self.error_code, message, delay))
    }
}

/// Serializes the transactions that concern `subject`. The lock ends with the transaction.
pub async fn lock_subject(transaction: &mut PgConnection, subject: &[u8]) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended(encode($1, 'hex'), 0))",
        subject
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Reverts `Quota::consume` for an action that turned out not to count.
pub async fn release_usage(db: impl PgExecutor<'_>, ids: &[UsageId]) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM quota_usage WHERE id = ANY($1)", ids as &[UsageId])
        .execute(db)
        .await?;
    Ok(())
}

/// Deletes the usage of `subject` in every quota.
pub async fn delete_usage(db: impl PgExecutor<'_>, subject: &[u8]) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM quota_usage WHERE subject_hash = sha256($1)", subject)
        .execute(db)
        .await?;
    Ok(())
}

pub async fn delete_expired_usage(state: &AppState) -> ApiResult<u64> {
    let query = sqlx::query!("DELETE FROM quota_usage WHERE expires_at <= $1", state.clock.now());
    Ok(query.execute(&state.pool).await?.rows_affected())
}
