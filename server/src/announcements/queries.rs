use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgExecutor;

use super::models::Announcement;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::{Page, PageQuery};
use crate::notices::AnnouncementAudience;
use crate::values::{AnnouncementId, EventId, Timestamp};

const MAX_ANNOUNCEMENTS_PER_EVENT: i64 = 10;
const LIMIT_WINDOW: TimeDelta = TimeDelta::hours(24);

pub async fn find_announcement(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    id: AnnouncementId,
) -> sqlx::Result<Option<Announcement>> {
    sqlx::query_as!(
        Announcement,
        "SELECT id, audience, message, recipient_count, created_at
         FROM announcements WHERE event_id = $1 AND id = $2",
        event_id.0,
        id.0,
    )
    .fetch_optional(db)
    .await
}

pub async fn insert_announcement(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    announcement: &Announcement,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO announcements (event_id, id, audience, message, recipient_count, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        event_id.0,
        announcement.id.0,
        announcement.audience as AnnouncementAudience,
        announcement.message,
        announcement.recipient_count,
        announcement.created_at,
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn load_announcement_page(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    page: &PageQuery,
) -> ApiResult<Page<Announcement>> {
    let cursor = page.decode_cursor::<(Timestamp, AnnouncementId)>()?;
    let announcements = sqlx::query_as!(
        Announcement,
        "SELECT id, audience, message, recipient_count, created_at
         FROM announcements
         WHERE event_id = $1 AND (created_at, id) < (coalesce($2, timestamptz 'infinity'), $3)
         ORDER BY created_at DESC, id DESC
         LIMIT $4",
        event_id.0,
        cursor.map(|(created_at, _)| created_at.0),
        cursor.map(|(_, id)| id.0),
        page.get_row_limit(),
    )
    .fetch_all(db)
    .await?;
    Ok(page.build_page(announcements, |announcement| (announcement.created_at, announcement.id)))
}

/// Fails when the event has reached its limit. The caller holds the event's lock.
pub async fn enforce_announcement_limit(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let oldest_counted_at = sqlx::query_scalar!(
        "SELECT created_at FROM announcements WHERE event_id = $1 AND created_at > $2
         ORDER BY created_at DESC
         OFFSET $3 LIMIT 1",
        event_id.0,
        now - LIMIT_WINDOW,
        MAX_ANNOUNCEMENTS_PER_EVENT - 1,
    )
    .fetch_optional(db)
    .await?;
    let Some(created_at) = oldest_counted_at else { return Ok(()) };
    let message =
        format!("an event allows {MAX_ANNOUNCEMENTS_PER_EVENT} announcements in 24 hours");
    Err(ApiError::rate_limited(ErrorCode::RateLimited, message, created_at + LIMIT_WINDOW - now))
}
