//! Blocks between members. The view `blocked_pairs` applies them wherever access is decided.

mod queries;
mod routes;

pub use routes::configure_routes;
