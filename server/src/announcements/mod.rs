//! A host's message to the guests. Once the event has ended, it is worded as a thank-you message.

mod models;
mod queries;
mod routes;

pub use routes::configure_routes;
