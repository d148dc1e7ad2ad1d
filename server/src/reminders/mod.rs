//! Reminders before an event starts. The view `expected_reminders` defines them, `sync_reminders`
//! stores them, and a job delivers them.

mod delivery;
mod routes;
mod sync;

pub use delivery::deliver_due_reminders;
pub use routes::configure_routes;
pub use sync::{ReminderScope, sync_reminders};
