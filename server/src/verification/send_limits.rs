use chrono::TimeDelta;

use super::lockout::require_unlocked_number;
use crate::error::{ApiResult, ErrorCode};
use crate::limits::{Quota, UsageId, Window};
use crate::state::AppState;
use crate::values::{PhoneHash, UserId};

/// Applies to each number and to each account.
const CODE_QUOTA: Quota = Quota {
    name: "verification codes",
    error_code: ErrorCode::CodeLimitReached,
    windows: &[
        Window { max_amount: 3, duration: TimeDelta::minutes(10) },
        Window { max_amount: 10, duration: TimeDelta::days(1) },
    ],
};

/// Counts one code against the number, the requesting account and the server, or against none.
pub async fn reserve_code_quota(
    state: &AppState,
    phone_hash: PhoneHash,
    requester_id: Option<UserId>,
) -> ApiResult<Vec<UsageId>> {
    let server_quota = Quota {
        name: "verification codes of all users",
        error_code: ErrorCode::CodeLimitReached,
        windows: &[Window {
            max_amount: state.config.verification_sms_daily_limit.into(),
            duration: TimeDelta::days(1),
        }],
    };
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    require_unlocked_number(&mut *transaction, phone_hash, now).await?;

    let mut usage_ids =
        vec![CODE_QUOTA.consume(&mut transaction, phone_hash.as_bytes(), 1, now).await?];
    if let Some(user_id) = requester_id {
        usage_ids.push(CODE_QUOTA.consume(&mut transaction, user_id.0.as_bytes(), 1, now).await?);
    }
    usage_ids.push(server_quota.consume(&mut transaction, b"", 1, now).await?);
    transaction.commit().await?;
    Ok(usage_ids)
}
