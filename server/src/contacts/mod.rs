//! The hashed contact lists that decide whom an event reaches.

mod queries;
mod routes;

pub use routes::configure_routes;
