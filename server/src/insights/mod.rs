//! What a host learns about an event: views, answers and the attendee list.

mod attendees;
mod export;
mod models;
mod routes;
mod views;

pub use routes::configure_routes;
pub use views::{ViewSource, record_view};
