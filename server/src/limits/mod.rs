//! Limits on how often an action can happen.

mod client_address;
mod ip_rate_limit;
mod quota;

pub use ip_rate_limit::{IpRateLimiter, evict_idle_addresses, limit_request_rate};
pub use quota::{
    Quota, UsageId, Window, delete_expired_usage, delete_usage, lock_subject, release_usage,
};
