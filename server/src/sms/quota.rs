//! The limits on texts in any 24 hours: one per host and one for the whole server.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::notifications::SMS_FALLBACK_DELAY;
use crate::state::AppState;
use crate::values::UserId;

const MAX_SMS_PER_HOST: usize = 500;
const LIMIT_WINDOW: TimeDelta = TimeDelta::hours(24);
const SERVER_LIMIT_RETRY_DELAY: TimeDelta = TimeDelta::hours(1);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SmsQuota {
    /// How many more texts the host can queue without a delay.
    pub remaining_count: i64,
    /// How many queued texts wait for the limit.
    pub delayed_count: i64,
    /// When the oldest counted text leaves the 24-hour window.
    #[schema(required)]
    pub next_release_at: Option<DateTime<Utc>>,
}

pub(super) struct HostUsage {
    /// The attempts within `LIMIT_WINDOW`, oldest first.
    attempt_times: Vec<DateTime<Utc>>,
    queued_count: i64,
}

impl HostUsage {
    /// Counts one attempt, or returns the time from which the limit allows it.
    pub fn reserve_attempt(&mut self, now: DateTime<Utc>) -> Result<(), DateTime<Utc>> {
        match self.get_release_time(0) {
            Some(release_at) if self.attempt_times.len() >= MAX_SMS_PER_HOST => Err(release_at),
            _ => {
                self.attempt_times.push(now);
                Ok(())
            }
        }
    }

    /// Negative while the host is below the limit.
    fn get_excess_count(&self) -> i64 {
        self.attempt_times.len() as i64 + self.queued_count - MAX_SMS_PER_HOST as i64
    }

    fn get_release_time(&self, attempt_index: usize) -> Option<DateTime<Utc>> {
        self.attempt_times.get(attempt_index).map(|&attempted_at| attempted_at + LIMIT_WINDOW)
    }
}

pub(super) async fn get_host_usage(
    db: impl PgExecutor<'_>,
    host_id: UserId,
    now: DateTime<Utc>,
) -> sqlx::Result<HostUsage> {
    // A leased message already has its row in sms_attempts, and most fallback texts are deleted
    // before they are due.
    sqlx::query_as!(
        HostUsage,
        r#"SELECT
               ARRAY(
                   SELECT attempted_at FROM sms_attempts
                   WHERE host_id = $1 AND attempted_at > $2 ORDER BY attempted_at
               ) AS "attempt_times!",
               (
                   SELECT count(*) FROM sms_messages
                   WHERE host_id = $1 AND lease_expires_at IS NULL
                       AND NOT EXISTS (
                         SELECT FROM notifications n
                         WHERE n.id = notification_id AND n.created_at > $3
                     )
               ) AS "queued_count!""#,
        host_id.0,
        now - LIMIT_WINDOW,
        now - SMS_FALLBACK_DELAY,
    )
    .fetch_one(db)
    .await
}

/// Returns how many more attempts `EVENT_SMS_DAILY_LIMIT` allows.
pub(super) async fn get_server_capacity(
    db: impl PgExecutor<'_>,
    state: &AppState,
) -> sqlx::Result<i64> {
    let attempt_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM sms_attempts WHERE attempted_at > $1"#,
        state.clock.now() - LIMIT_WINDOW,
    )
    .fetch_one(db)
    .await?;
    Ok((i64::from(state.config.event_sms_daily_limit) - attempt_count).max(0))
}

pub async fn get_sms_quota(
    db: impl PgExecutor<'_>,
    host_id: UserId,
    now: DateTime<Utc>,
) -> sqlx::Result<SmsQuota> {
    let usage = get_host_usage(db, host_id, now).await?;
    Ok(SmsQuota {
        remaining_count: (-usage.get_excess_count()).max(0),
        delayed_count: usage.get_excess_count().max(0),
        next_release_at: usage.get_release_time(0),
    })
}

/// Fails when the messages that this transaction queued exceed a limit. Call it just before the
/// commit: its lock orders the host's transactions, so each counts the messages of those before it.
pub async fn enforce_sms_limits(
    connection: &mut PgConnection,
    state: &AppState,
    host_id: UserId,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT pg_advisory_xact_lock(hashtextextended('sms:' || $1::uuid, 0))",
        host_id.0
    )
    .execute(&mut *connection)
    .await?;
    enforce_host_limit(connection, host_id, state.clock.now()).await?;
    enforce_server_limit(connection, state).await
}

async fn enforce_host_limit(
    connection: &mut PgConnection,
    host_id: UserId,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let usage = get_host_usage(connection, host_id, now).await?;
    let Ok(excess_count @ 1..) = usize::try_from(usage.get_excess_count()) else { return Ok(()) };
    let delay = usage.get_release_time(excess_count - 1).map_or(LIMIT_WINDOW, |time| time - now);
    let message = format!(
        "the request exceeds the limit of {MAX_SMS_PER_HOST} SMS in 24 hours by {excess_count}"
    );
    Err(ApiError::rate_limited(ErrorCode::SmsLimitReached, message, delay))
}

async fn enforce_server_limit(connection: &mut PgConnection, state: &AppState) -> ApiResult<()> {
    let capacity = get_server_capacity(&mut *connection, state).await?;
    let queued_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM sms_messages WHERE lease_expires_at IS NULL"#
    )
    .fetch_one(connection)
    .await?;
    if queued_count <= capacity {
        return Ok(());
    }
    let limit = state.config.event_sms_daily_limit;
    let message = format!("the request exceeds the server-wide limit of {limit} SMS in 24 hours");
    Err(ApiError::rate_limited(ErrorCode::RateLimited, message, SERVER_LIMIT_RETRY_DELAY))
}

pub async fn delete_old_sms_attempts(state: &AppState) -> ApiResult<u64> {
    let cutoff = state.clock.now() - LIMIT_WINDOW;
    let query = sqlx::query!("DELETE FROM sms_attempts WHERE attempted_at <= $1", cutoff);
    Ok(query.execute(&state.pool).await?.rows_affected())
}
