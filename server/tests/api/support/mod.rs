mod binary;
mod client;
mod events;
mod images;
mod invitations;
mod limits;
mod server;
mod smtp;
mod users;

pub use binary::*;
pub use client::*;
pub use events::*;
pub use images::*;
pub use invitations::*;
pub use limits::*;
pub use server::*;
pub use smtp::*;
pub use users::*;
