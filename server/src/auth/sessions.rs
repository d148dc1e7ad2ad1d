use chrono::TimeDelta;
use sqlx::PgExecutor;

use super::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::values::{SessionId, UserId};

const IDLE_TIMEOUT: TimeDelta = TimeDelta::days(730);
/// `last_used_at` is written at most this often, so that a read request stays read-only.
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

/// Starts a session and returns its bearer token.
pub async fn create_session(state: &AppState, user_id: UserId) -> ApiResult<String> {
    let session_id = SessionId::generate();
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, last_used_at) VALUES ($1, $2, $3)",
        session_id.0,
        user_id.0,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(state.token_codec.encode_token(session_id)?)
}

/// Resolves a bearer token to its user and renews the session.
pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<CurrentUser> {
    let create_error = || {
        ApiError::new(ErrorCode::Unauthorized, "the bearer token is missing, invalid or revoked")
    };
    let session_id = state.token_codec.decode_token(token).ok_or_else(create_error)?;
    let now = state.clock.now();
    let row = sqlx::query!(
        "SELECT u.id, u.phone_hash, u.language, s.last_used_at
         FROM sessions s
         JOIN users u ON u.id = s.user_id
         WHERE s.id = $1 AND s.last_used_at > $2 AND u.suspended_at IS NULL",
        session_id.0,
        now - IDLE_TIMEOUT,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_error)?;

    if now - row.last_used_at > RENEWAL_INTERVAL {
        sqlx::query!("UPDATE sessions SET last_used_at = $2 WHERE id = $1", session_id.0, now)
            .execute(&state.pool)
            .await?;
    }
    Ok(CurrentUser { id: row.id, session_id, phone_hash: row.phone_hash, language: row.language })
}

pub async fn delete_session(db: impl PgExecutor<'_>, session_id: SessionId) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id.0).execute(db).await?;
    Ok(())
}

pub async fn delete_expired_sessions(state: &AppState) -> ApiResult<u64> {
    let cutoff = state.clock.now() - IDLE_TIMEOUT;
    let query = sqlx::query!("DELETE FROM sessions WHERE last_used_at <= $1", cutoff);
    Ok(query.execute(&state.pool).await?.rows_affected())
}
