//! SMS codes, and the verification of an account's phone number.

mod codes;
mod lockout;
mod phone_assignment;
mod routes;
mod send_limits;

pub use codes::{
    CodeAttempt, CodePurpose, CodeRequest, delete_expired_codes, redeem_code, send_code,
};
pub use lockout::{delete_expired_failures, reset_failures};
pub use routes::configure_routes;
