//! Yearly events. A series has one upcoming occurrence, and the next is created when it ends.

mod next_occurrence;
mod routes;
mod rule;

pub use next_occurrence::create_next_occurrence;
pub use routes::configure_routes;
pub use rule::{Recurrence, RecurrenceInput};
