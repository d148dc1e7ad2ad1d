use sqlx::PgExecutor;

use super::models::{UpdateUserRequest, User};
use crate::values::UserId;

/// An opt-out of the number from all hosts, which can be older than the account or come from the
/// previous owner of the number, shows as `sms_fallback_enabled` being off.
pub async fn get_user(db: impl PgExecutor<'_>, user_id: UserId) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, username, display_name, phone_e164, phone_hash,
                  verified_at IS NOT NULL AS "verified!", verified_at, phone_number_moved_at,
                  recovery_code_hash IS NOT NULL AS "has_recovery_code!", language, push_enabled,
                  default_reminder_offsets_min, created_at,
               sms_fallback_enabled AND NOT EXISTS (
                   SELECT FROM sms_opt_outs WHERE phone_hash = users.phone_hash AND host_id IS NULL
               ) AS "sms_fallback_enabled!"
           FROM users
           WHERE id = $1"#,
        user_id.0,
    )
    .fetch_one(db)
    .await
}

/// Turning `sms_fallback_enabled` on also ends the opt-out of the number from all hosts.
pub async fn update_user(
    db: impl PgExecutor<'_>,
    user_id: UserId,
    changes: &UpdateUserRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH ended_opt_out AS (
             DELETE FROM sms_opt_outs
             WHERE $5 AND host_id IS NULL
                 AND phone_hash = (SELECT phone_hash FROM users WHERE id = $1)
         )
         UPDATE users
         SET display_name = coalesce($2, display_name),
             language = coalesce($3, language),
             push_enabled = coalesce($4, push_enabled),
             sms_fallback_enabled = coalesce($5, sms_fallback_enabled),
             default_reminder_offsets_min = coalesce($6, default_reminder_offsets_min)
         WHERE id = $1",
        user_id.0,
        changes.display_name.as_deref(),
        changes.language,
        changes.push_enabled,
        changes.sms_fallback_enabled,
        changes.default_reminder_offsets_min.as_deref(),
    )
    .execute(db)
    .await?;
    Ok(())
}
