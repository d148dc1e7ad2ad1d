mod client;
mod events;
mod server;
mod users;

pub use client::*;
pub use events::*;
pub use server::*;
pub use users::*;
