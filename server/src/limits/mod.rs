//! Limits on how often an action can happen.

mod quota;

pub use quota::{
    Quota, UsageId, Window, delete_expired_usage, delete_usage, lock_subject, release_usage,
};
