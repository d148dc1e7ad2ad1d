//! Tells an event's guests that it changed or will not take place. Announcements use the same
//! recipients and the same delivery.

mod changes;
mod dispatch;
mod preview;
mod recipients;

pub use changes::{NoticeKind, send_account_deletion_notices, send_notice};
pub use dispatch::{HostMessage, enqueue_non_member_sms, notify_members};
pub use preview::configure_routes;
pub use recipients::{AnnouncementAudience, list_recipients};
