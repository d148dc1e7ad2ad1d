//! The guestbook of an event, shared by the app and the web invitation.

mod entries;
mod export;
mod models;
mod queries;
mod routes;

pub use entries::{create_entry, delete_own_entry};
pub use models::{GuestbookEntry, NewGuestbookEntry};
pub use queries::{find_author_id, list_entries};
pub use routes::configure_routes;
