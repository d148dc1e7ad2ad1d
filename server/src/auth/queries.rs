use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use crate::values::{Language, PhoneHash, UserId};

pub struct NewUser<'a> {
    pub username: &'a str,
    pub password_hash: &'a str,
    pub display_name: &'a str,
    pub language: Language,
}

pub struct Credentials {
    pub user_id: UserId,
    pub username: String,
    pub password_hash: String,
    pub suspended_at: Option<DateTime<Utc>>,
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
        user.username,
        user.password_hash,
        user.display_name,
        user.language,
        now,
    )
    .fetch_optional(db)
    .await
}

pub async fn get_credentials(
    db: impl PgExecutor<'_>,
    user_id: UserId,
) -> sqlx::Result<Credentials> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS user_id, username, password_hash, suspended_at FROM users WHERE id = $1",
        user_id.0,
    )
    .fetch_one(db)
    .await
}

pub async fn find_credentials_by_username(
    db: impl PgExecutor<'_>,
    username: &str,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS user_id, username, password_hash, suspended_at
         FROM users WHERE username = $1",
        username,
    )
    .fetch_optional(db)
    .await
}

pub async fn find_credentials_by_number(
    db: impl PgExecutor<'_>,
    phone_hash: PhoneHash,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS user_id, username, password_hash, suspended_at
         FROM users WHERE phone_hash = $1",
        phone_hash.as_bytes(),
    )
    .fetch_optional(db)
    .await
}

pub async fn update_password_hash(
    db: impl PgExecutor<'_>,
    user_id: UserId,
    password_hash: &str,
) -> sqlx::Result<Credentials> {
    sqlx::query_as!(
        Credentials,
        "UPDATE users SET password_hash = $2, recovery_code_hash = NULL
         WHERE id = $1
         RETURNING id AS user_id, username, password_hash, suspended_at",
        user_id.0,
        password_hash,
    )
    .fetch_one(db)
    .await
}

pub async fn save_recovery_code_hash(
    db: impl PgExecutor<'_>,
    user_id: UserId,
    code_hash: &[u8],
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE users SET recovery_code_hash = $2 WHERE id = $1", user_id.0, code_hash)
        .execute(db)
        .await?;
    Ok(())
}

/// Revokes the recovery code and returns its user.
pub async fn redeem_recovery_code(
    db: impl PgExecutor<'_>,
    code_hash: &[u8],
) -> sqlx::Result<Option<UserId>> {
    sqlx::query_scalar!(
        "UPDATE users SET recovery_code_hash = NULL WHERE recovery_code_hash = $1 RETURNING id",
        code_hash,
    )
    .fetch_optional(db)
    .await
}
