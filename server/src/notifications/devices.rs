//! Installations of the app. A device belongs to a session and is removed with it.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy)]
pub struct Device {
    pub token: Uuid,
    pub registered_at: DateTime<Utc>,
}

pub async fn upsert_device(
    db: impl PgExecutor<'_>,
    user: CurrentUser,
    token: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO devices (session_id, token, registered_at)
         SELECT id, $2, $3 FROM sessions WHERE id = $1 FOR KEY SHARE
         ON CONFLICT (session_id) DO UPDATE SET token = excluded.token",
        user.session_id.0,
        token,
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Returns the device of the user's session.
pub async fn get_device(db: impl PgExecutor<'_>, user: CurrentUser) -> ApiResult<Device> {
    sqlx::query_as!(
        Device,
        "SELECT token, registered_at FROM devices WHERE session_id = $1",
        user.session_id.0,
    )
    .fetch_optional(db)
    .await?
    .ok_or_else(|| ApiError::not_found("device"))
}
