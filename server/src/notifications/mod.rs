//! The inbox, and its delivery to devices.

mod creation;
mod host_activity;
mod models;

pub use creation::{NewNotification, insert_notifications, notify_phone_number_moved};
pub use host_activity::{HostActivity, group_host_activities, record_host_activity};
pub use models::NotificationKind;
