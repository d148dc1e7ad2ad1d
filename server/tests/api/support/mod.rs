mod client;
mod events;
mod invitations;
mod server;
mod smtp;
mod users;

pub use client::*;
pub use events::*;
pub use invitations::*;
pub use server::*;
pub use smtp::*;
pub use users::*;
