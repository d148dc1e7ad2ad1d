//! Credentials and sessions.

mod current_user;
mod models;
mod password;
mod queries;
mod routes;
mod sessions;
mod token;

pub use current_user::CurrentUser;
pub use password::{Password, PasswordHasher};
pub use routes::configure_routes;
pub use sessions::{authenticate_token, delete_expired_sessions};
pub use token::TokenCodec;
