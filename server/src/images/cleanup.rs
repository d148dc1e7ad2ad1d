use chrono::TimeDelta;

use crate::error::ApiResult;
use crate::state::AppState;

/// How long an upload waits for the form that will reference it.
const UPLOAD_GRACE_PERIOD: TimeDelta = TimeDelta::days(1);
const BATCH_SIZE: i64 = 100;

/// Deletes the images that nothing references. Those of a deleted account get no grace period.
pub async fn delete_unused_images(state: &AppState) -> ApiResult<u64> {
    let mut transaction = state.pool.begin().await?;
    let image_ids = sqlx::query_scalar!(
        "DELETE FROM images
         WHERE id IN (
             SELECT i.id FROM images i
             WHERE (i.owner_id IS NULL OR i.created_at < $1)
               AND NOT EXISTS (SELECT FROM events e WHERE e.cover_image_id = i.id)
               AND NOT EXISTS (SELECT FROM event_photos p WHERE p.image_id = i.id)
               AND NOT EXISTS (SELECT FROM invitation_cards c WHERE c.image_id = i.id)
             LIMIT $2
             FOR UPDATE SKIP LOCKED
         )
         RETURNING id",
        state.clock.now() - UPLOAD_GRACE_PERIOD,
        BATCH_SIZE,
    )
    .fetch_all(&mut *transaction)
    .await?;
    // The rows go only after their files, so that a failed deletion is repeated.
    for image_id in &image_ids {
        state.image_store.delete_image(*image_id).await?;
    }
    transaction.commit().await?;
    Ok(image_ids.len() as u64)
}
