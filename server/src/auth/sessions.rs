use chrono::TimeDelta;
use sqlx::PgExecutor;

use super::CurrentUser;
use super::models::Session;
use super::queries::Credentials;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::users::get_user;
use crate::values::{SessionId, UserId};

const IDLE_TIMEOUT: TimeDelta = TimeDelta::days(730);
/// `last_used_at` is written at most this often, so that a read request stays read-only.
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

/// Starts a session for `credentials`, which the caller has checked.
pub async fn create_session(state: &AppState, credentials: &Credentials) -> ApiResult<Session> {
    if credentials.suspended_at.is_some() {
        return Err(ApiError::new(ErrorCode::AccountSuspended, "the account is suspended"));
    }
    let session_id = SessionId::generate();
    // A sign-in that races a password change must not leave a session of the old password.
    let result = sqlx::query!(
        "INSERT INTO sessions (id, user_id, last_used_at)
         SELECT $1, id, $4 FROM users WHERE id = $2 AND password_hash = $3 FOR SHARE",
        session_id.0,
        credentials.user_id.0,
        credentials.password_hash,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::new(ErrorCode::InvalidCredentials, "the password has changed"));
    }
    Ok(Session {
        token: state.token_codec.encode_token(session_id)?,
        user: get_user(&state.pool, credentials.user_id).await?,
    })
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

pub async fn delete_user_sessions(
    db: impl PgExecutor<'_>,
    user_id: UserId,
    kept_session_id: Option<SessionId>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id.0,
        kept_session_id.map(|id| id.0),
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn delete_expired_sessions(state: &AppState) -> ApiResult<u64> {
    let cutoff = state.clock.now() - IDLE_TIMEOUT;
    let query = sqlx::query!("DELETE FROM sessions WHERE last_used_at <= $1", cutoff);
    Ok(query.execute(&state.pool).await?.rows_affected())
}
