use sqlx::PgExecutor;

use super::User;
use crate::values::UserId;

pub async fn get_user(db: impl PgExecutor<'_>, user_id: UserId) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, username, display_name, phone_e164, phone_hash,
                  verified_at IS NOT NULL AS "verified!", verified_at, language, push_enabled,
                  sms_fallback_enabled, default_reminder_offsets_min, created_at
           FROM users
           WHERE id = $1"#,
        user_id.0,
    )
    .fetch_one(db)
    .await
}
