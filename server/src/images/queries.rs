use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use super::parse_image_url;
use crate::error::{ApiError, ApiResult};
use crate::values::{ImageId, UserId};

pub async fn insert_image(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
    now: DateTime<Utc>,
) -> sqlx::Result<ImageId> {
    sqlx::query_scalar!(
        "INSERT INTO images (id, owner_id, created_at) VALUES ($1, $2, $3) RETURNING id",
        ImageId::generate().0,
        owner_id.0,
        now,
    )
    .fetch_one(db)
    .await
}

/// Fails unless `owner_id` uploaded every image. Within a transaction, the lock makes
/// `delete_unused_images` skip the images until they are referenced.
pub async fn require_own_images(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
    image_ids: &[ImageId],
    field: &str,
) -> ApiResult<()> {
    if image_ids.is_empty() {
        return Ok(());
    }
    let owned_ids = sqlx::query_scalar!(
        "SELECT id FROM images WHERE id = ANY($1) AND owner_id = $2 FOR KEY SHARE",
        image_ids as &[ImageId],
        owner_id.0,
    )
    .fetch_all(db)
    .await?;
    if image_ids.iter().all(|id| owned_ids.contains(id)) {
        return Ok(());
    }
    Err(ApiError::invalid_field(field, "names an image that expired or belongs to another user"))
}

/// Returns the ID behind `url`, which must name an image that `owner_id` uploaded.
pub async fn resolve_image_url(
    db: impl PgExecutor<'_>,
    owner_id: UserId,
    url: &str,
    field: &str,
) -> ApiResult<ImageId> {
    let image_id = parse_image_url(url, field)?;
    require_own_images(db, owner_id, &[image_id], field).await?;
    Ok(image_id)
}
