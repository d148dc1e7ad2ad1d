//! A host's message to the guests. After an event that took place, it is worded as a thank-you.

mod models;
mod queries;
mod routes;

pub use routes::configure_routes;
