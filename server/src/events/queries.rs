use chrono::{DateTime, Utc};
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};

use super::EventDraft;
use crate::error::{ApiError, ApiResult};
use crate::values::{EventId, ImageId, UserId};

pub struct HostStatistics {
    pub view_count: i64,
    pub has_share_link: bool,
}

/// Serializes the transactions that change the event or its audience. An RSVP waits for them too.
pub async fn lock_event(connection: &mut PgConnection, event_id: EventId) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM events WHERE id = $1 FOR UPDATE", event_id.0)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| ApiError::not_found("event"))?;
    Ok(())
}

/// Returns false, and writes nothing, when an event has `event_id` already.
pub async fn insert_event(
    connection: &mut PgConnection,
    event_id: EventId,
    host_id: UserId,
    draft: &EventDraft,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO events (
             id, host_id, title, category, start_at, end_at, time_zone, all_day, place, meeting_url,
             description, cover_image_id, visibility, reminder_offsets_min, sms_reminder_enabled,
             occasion, recurrence, created_at, updated_at, reminder_base_at
         )
         VALUES (
             $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $18, $19
         )
         ON CONFLICT (id) DO NOTHING",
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
        now,
        draft.schedule.get_reminder_base_time(),
    )
    .execute(&mut *connection)
    .await?;
    let is_inserted = result.rows_affected() == 1;
    if is_inserted && !draft.photo_image_ids.is_empty() {
        replace_photos(connection, event_id, &draft.photo_image_ids).await?;
    }
    Ok(is_inserted)
}

/// Stores `draft` as the next version of the event.
pub async fn update_event_row(
    connection: &mut PgConnection,
    event_id: EventId,
    draft: &EventDraft,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let schedule = draft.schedule;
    sqlx::query!(
        "UPDATE events
         SET title = $2, category = $3, start_at = $4, end_at = $5, time_zone = $6, all_day = $7,
             place = $8, meeting_url = $9, description = $10, cover_image_id = $11,
             visibility = $12, reminder_offsets_min = $13, sms_reminder_enabled = $14,
             occasion = $15, recurrence = $16, updated_at = $17, reminder_base_at = $18,
             version = version + 1
         WHERE id = $1",
        event_id.0,
        draft.title,
        draft.category,
        schedule.start_at,
        schedule.end_at,
        schedule.time_zone.0.name(),
        schedule.all_day,
        draft.place,
        draft.meeting_url,
        draft.description,
        draft.cover_image_id.map(|id| id.0),
        draft.visibility,
        &draft.reminder_offsets_min,
        draft.sms_reminder_enabled,
        Json(&draft.occasion) as _,
        draft.recurrence.map(Json) as _,
        now,
        draft.schedule.get_reminder_base_time(),
    )
    .execute(&mut *connection)
    .await?;
    replace_photos(connection, event_id, &draft.photo_image_ids).await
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
