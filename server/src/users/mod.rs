//! The signed-in user's profile, settings, data export and deletion.

mod access;
mod deletion;
mod export;
mod models;
mod queries;
mod routes;

pub use access::{list_host_viewer_ids, refresh_feed_and_reminders};
pub use models::{DisplayName, User};
pub use queries::get_user;
pub use routes::configure_routes;
