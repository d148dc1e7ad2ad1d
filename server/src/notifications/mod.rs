//! The inbox, and its delivery to devices.

mod creation;
mod devices;
mod host_activity;
mod inbox;
mod models;
mod push_attempts;
mod receipts;
mod retention;
mod routes;

pub use creation::{NewNotification, insert_notifications, notify_phone_number_moved};
pub use host_activity::{HostActivity, group_host_activities, record_host_activity};
pub use models::NotificationKind;
pub use push_attempts::{SMS_FALLBACK_DELAY, attempt_push_invitations, attempt_push_notifications};
pub use retention::expire_notifications;
pub use routes::configure_routes;
