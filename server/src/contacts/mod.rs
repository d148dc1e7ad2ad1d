//! The hashed contact lists that decide whom an event reaches.

mod queries;
mod quota;
mod routes;

pub use quota::consume_new_hash_quota;
pub use routes::configure_routes;
