use chrono::{DateTime, Utc};
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};

use super::EventDraft;
use crate::error::{ApiError, ApiResult};
use crate::values::{EventId, ImageId, UserId};

pub const FIRST_VERSION: i32 = 1;

pub struct HostStatistics {
    pub view_count: i64,
    pub has_share_link: bool,
}

/// Serializes the transactions that change the event or its audience. An RSVP waits for them too.
pub async fn lock_event(connection: &mut PgConnection, event_id: EventId) -> ApiResult<()> {
    // The subquery locks the host first, the order in which verification and account deletion lock.
    sqlx::query!(
        "SELECT id FROM events
         WHERE id = $1 AND host_id = (
             SELECT host.id FROM events e JOIN users host ON host.id = e.host_id
             WHERE e.id = $1
             FOR KEY SHARE OF host
         )
         FOR UPDATE",
        event_id.0,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("event"))?;
    Ok(())
}

/// Creates the event, or replaces its previous version. Returns false, and writes nothing, when
/// any other version is stored.
pub async fn save_event_version(
    connection: &mut PgConnection,
    event_id: EventId,
    host_id: UserId,
    version: i32,
    draft: &EventDraft,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO events (
             id, host_id, title, category, start_at, end_at, time_zone, all_day, place, meeting_url,
             description, cover_image_id, visibility, reminder_offsets_min, sms_reminder_enabled,
             occasion, recurrence, version, created_at, updated_at, reminder_base_at
         )
         VALUES (
             $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $19,
             $20
         )
         ON CONFLICT (id) DO UPDATE
         SET title = $3, category = $4, start_at = $5, end_at = $6, time_zone = $7, all_day = $8,
             place = $9, meeting_url = $10, description = $11, cover_image_id = $12,
             visibility = $13, reminder_offsets_min = $14, sms_reminder_enabled = $15,
             occasion = $16, recurrence = $17, version = $18, updated_at = $19,
             reminder_base_at = $20
         WHERE events.version = $18 - 1",
        event_id.0,
        host_id.0,
        draft.title,
        draft.category,
        draft.schedule.start_at,
        draft.schedule.end_at,
        draft.schedule.time_zone.0.name(),
        draft.schedule.all_day,
        draft.place,
        draft.meeting_url,
        draft.description,
        draft.cover_image_id.map(|id| id.0),
        draft.visibility,
        &draft.reminder_offsets_min,
        draft.sms_reminder_enabled,
        Json(&draft.occasion) as _,
        draft.recurrence.map(Json) as _,
        version,
        now,
        draft.schedule.get_reminder_base_time(),
    )
    .execute(&mut *connection)
    .await?;
    let is_saved = result.rows_affected() == 1;
    if is_saved {
        replace_photos(connection, event_id, &draft.photo_image_ids).await?;
    }
    Ok(is_saved)
}

async fn replace_photos(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    image_ids: &[ImageId],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH removed AS (
             DELETE FROM event_photos WHERE event_id = $1 AND position > cardinality($2::uuid[])
         )
         INSERT INTO event_photos (event_id, position, image_id)
         SELECT $1, photo.position, photo.image_id
         FROM unnest($2::uuid[]) WITH ORDINALITY AS photo (image_id, position)
         ON CONFLICT (event_id, position) DO UPDATE SET image_id = excluded.image_id",
        event_id.0,
        image_ids as &[ImageId],
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Returns false when the event was cancelled already.
pub async fn mark_event_cancelled(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let query = sqlx::query!(
        "UPDATE events SET status = 'cancelled', version = version + 1, updated_at = $2
         WHERE id = $1 AND status = 'active'",
        event_id.0,
        now,
    );
    Ok(query.execute(db).await?.rows_affected() == 1)
}

pub async fn delete_event_row(db: impl PgExecutor<'_>, event_id: EventId) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM events WHERE id = $1", event_id.0).execute(db).await?;
    Ok(())
}

pub async fn is_event_deleted(db: impl PgExecutor<'_>, event_id: EventId) -> sqlx::Result<bool> {
    let query = sqlx::query!("SELECT id FROM deleted_events WHERE id = $1", event_id.0);
    Ok(query.fetch_optional(db).await?.is_some())
}

pub async fn get_host_statistics(
    db: impl PgExecutor<'_>,
    event_id: EventId,
) -> sqlx::Result<HostStatistics> {
    sqlx::query_as!(
        HostStatistics,
        r#"SELECT (
                      SELECT count(*) FROM guests g JOIN views v ON v.guest_id = g.id
                      WHERE g.event_id = $1
                  ) AS "view_count!",
                  EXISTS (SELECT FROM share_links WHERE event_id = $1) AS "has_share_link!""#,
        event_id.0,
    )
    .fetch_one(db)
    .await
}
