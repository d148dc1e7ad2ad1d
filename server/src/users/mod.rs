//! The signed-in user's profile and settings.

mod models;
mod queries;
mod routes;

pub use models::{DisplayName, User};
pub use queries::get_user;
pub use routes::configure_routes;
