//! The people who view, answer or sign an event, in the app or on the web.

mod binding;
mod identity;
mod web_guests;

pub use binding::bind_guests;
pub use identity::{GuestIdentity, GuestName, find_guest_id, find_or_create_guest};
