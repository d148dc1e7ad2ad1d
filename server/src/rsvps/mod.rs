//! Answers to an event, from the app, from the web invitation, or recorded by the host.

mod models;
mod queries;
mod recording;
mod routes;
mod submission;

pub use models::{MAX_ADDITIONAL_GUESTS, Rsvp, RsvpAnswer, RsvpSource};
pub use queries::find_rsvp;
pub use routes::configure_routes;
pub use submission::{RsvpSubmission, save_rsvp};
