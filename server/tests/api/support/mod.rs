mod client;
mod server;
mod users;

pub use client::*;
pub use server::*;
pub use users::*;
