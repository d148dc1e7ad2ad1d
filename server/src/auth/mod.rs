//! Credentials and sessions.

mod credentials;
mod current_user;
mod models;
mod password;
mod password_routes;
mod queries;
mod recovery_code;
mod routes;
mod sessions;
mod token;

use utoipa_actix_web::service_config::ServiceConfig;

pub use credentials::confirm_password;
pub use current_user::{CurrentUser, get_bearer_token};
pub use models::PasswordConfirmation;
pub use password::{Password, PasswordHasher};
pub use sessions::{authenticate_token, delete_expired_sessions};
pub use token::TokenCodec;

pub fn configure_routes(config: &mut ServiceConfig) {
    routes::configure_routes(config);
    password_routes::configure_routes(config);
}
