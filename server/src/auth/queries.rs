use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use crate::values::{Language, UserId};

pub struct NewUser<'a> {
    pub username: &'a str,
    pub password_hash: &'a str,
    pub display_name: &'a str,
    pub language: Language,
}

pub struct Credentials {
    pub user_id: UserId,
    pub password_hash: String,
}

/// Returns `None` when the username is taken.
pub async fn insert_user(
    db: impl PgExecutor<'_>,
    user: NewUser<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<UserId>> {
    sqlx::query_scalar!(
        "INSERT INTO users (id, username, password_hash, display_name, language, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (username) DO NOTHING
         RETURNING id",
        UserId::generate().0,
        user.username.to_lowercase(),
        user.password_hash,
        user.display_name,
        user.language,
        now,
    )
    .fetch_optional(db)
    .await
}

pub async fn find_credentials(
    db: impl PgExecutor<'_>,
    username: &str,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS user_id, password_hash FROM users WHERE username = $1",
        username.to_lowercase(),
    )
    .fetch_optional(db)
    .await
}
