use chrono::{DateTime, TimeDelta, Utc};
use serde_json::json;
use sha2::{Digest, Sha256};
use sqlx::{PgExecutor, PgPool};

use super::models::{NewReport, Report, Reporter};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::limits::{Quota, Window};
use crate::state::AppState;
use crate::values::UserId;

const REPORT_RETENTION: TimeDelta = TimeDelta::days(365);

const REPORT_QUOTA: Quota = Quota {
    name: "reports",
    error_code: ErrorCode::RateLimited,
    windows: &[Window { max_amount: 50, duration: TimeDelta::days(1) }],
};

struct ReportTarget {
    user_id: Option<UserId>,
    content: String,
}

/// Stores a report with a copy of its target. The caller checks that the reporter sees the event.
pub async fn create_report(
    pool: &PgPool,
    report: NewReport<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let target = find_target(pool, &report).await?.ok_or_else(|| ApiError::not_found("content"))?;
    let (reporter_id, quota_subject) = match &report.reporter {
        Reporter::Member(user_id) => (Some(user_id.0), user_id.0.as_ref()),
        Reporter::Link(token) => (None, token.as_bytes()),
    };

    let mut transaction = pool.begin().await?;
    REPORT_QUOTA.consume(&mut transaction, quota_subject, 1, now).await?;
    sqlx::query!(
        "INSERT INTO reports (request_hash, reporter_id, reported_user_id, event_id,
                              guestbook_entry_id, content, reason, details, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (request_hash) DO NOTHING",
        Sha256::digest(json!(report).to_string()).to_vec(),
        reporter_id,
        target.user_id.map(|id| id.0),
        report.event_id.0,
        report.guestbook_entry_id.map(|id| id.0),
        target.content,
        report.reason,
        report.details,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

async fn find_target(
    db: impl PgExecutor<'_>,
    report: &NewReport<'_>,
) -> sqlx::Result<Option<ReportTarget>> {
    sqlx::query_as!(
        ReportTarget,
        r#"SELECT e.host_id AS "user_id: UserId",
                  concat_ws(E'\n', e.title, e.place, e.meeting_url, nullif(e.description, ''),
                            card.message) AS "content!"
           FROM events e
           LEFT JOIN invitation_cards card ON card.event_id = e.id
           WHERE e.id = $1 AND $2::uuid IS NULL

           UNION ALL
           SELECT g.user_id, concat_ws(E'\n', entry.name, entry.message)
           FROM guestbook_entries entry
           JOIN guests g ON g.id = entry.guest_id
           WHERE entry.event_id = $1 AND entry.id = $2"#,
        report.event_id.0,
        report.guestbook_entry_id.map(|id| id.0),
    )
    .fetch_optional(db)
    .await
}

/// Returns the newest reports first.
pub async fn list_reports(db: impl PgExecutor<'_>, limit: u32) -> sqlx::Result<Vec<Report>> {
    sqlx::query_as!(
        Report,
        "SELECT r.created_at, r.reason, r.details, r.content, r.event_id, r.guestbook_entry_id,
                r.reported_user_id, r.reporter_id,
                (SELECT suspended_at FROM users WHERE id = r.reported_user_id)
                    AS reported_user_suspended_at
         FROM reports r
         ORDER BY r.id DESC
         LIMIT $1",
        i64::from(limit),
    )
    .fetch_all(db)
    .await
}

pub async fn delete_expired_reports(state: &AppState) -> ApiResult<u64> {
    let cutoff = state.clock.now() - REPORT_RETENTION;
    let query = sqlx::query!("DELETE FROM reports WHERE created_at <= $1", cutoff);
    Ok(query.execute(&state.pool).await?.rows_affected())
}
