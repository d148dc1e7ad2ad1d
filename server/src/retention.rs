//! Deletes expired account records. Images, invitations and notifications have their own jobs.

use crate::error::ApiResult;
use crate::state::AppState;
use crate::{auth, limits, reports, verification};

pub async fn delete_expired_records(state: &AppState) -> ApiResult<u64> {
    Ok(auth::delete_expired_sessions(state).await?
        + verification::delete_expired_codes(state).await?
        + verification::delete_expired_failures(state).await?
        + limits::delete_expired_usage(state).await?
        + reports::delete_expired_reports(state).await?)
}
