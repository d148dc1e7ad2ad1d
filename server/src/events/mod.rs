//! Events: access checks, content, and the routes that create, edit, cancel and delete them.

mod access;
mod commands;
mod content;
mod draft;
mod input;
mod models;
mod queries;
mod routes;
mod schedule;
mod time_format;

pub use access::{HostedEvent, VisibleEvent, find_visible_event};
pub(crate) use content::select_event_contents;
pub use content::{EventContent, find_event_content, get_viewer_content};
pub use draft::EventDraft;
pub use models::{Event, EventStatus, Visibility};
pub use queries::{FIRST_VERSION, lock_event, save_event_version};
pub use routes::configure_routes;
pub use schedule::Schedule;
pub use time_format::{format_date, format_date_time, format_full_date, format_time};
