//! Reminders before an event starts. The view `expected_reminders` defines them, `sync_reminders`
//! stores them, and a job delivers them.

mod sync;

pub use sync::{ReminderScope, sync_reminders};
