//! The moderation subcommands of the server binary.

mod actions;

use std::io::Write;

use clap::Subcommand;
use uuid::Uuid;

use crate::live::flush_updates;
use crate::reports::list_reports;
use crate::state::AppState;
use crate::values::{EventId, GuestbookEntryId, UserId};

#[derive(Subcommand)]
pub enum OperatorCommand {
    /// Print the newest reports, one JSON object per line.
    ListReports {
        /// The maximum number of reports.
        #[arg(long, default_value_t = 100)]
        limit: u32,
    },
    /// Delete an event and its unsent texts, without notifying its guests.
    RemoveEvent { event_id: Uuid },
    /// Delete a guestbook entry.
    RemoveGuestbookEntry { guestbook_entry_id: Uuid },
    /// Sign a user out, hide their events and entries, and stop their links and texts.
    SuspendUser { user_id: Uuid },
    /// End a suspension.
    UnsuspendUser { user_id: Uuid },
}

pub async fn run_operator_command(
    state: &AppState,
    command: OperatorCommand,
    output: &mut impl Write,
) -> anyhow::Result<()> {
    match command {
        OperatorCommand::ListReports { limit } => {
            // JSON escapes line breaks and terminal escape sequences in the reported text.
            for report in list_reports(&state.pool, limit).await? {
                writeln!(output, "{}", serde_json::to_string(&report)?)?;
            }
        }
        OperatorCommand::RemoveEvent { event_id } => {
            actions::remove_event(state, EventId(event_id)).await?;
            writeln!(output, "removed event {event_id}")?;
        }
        OperatorCommand::RemoveGuestbookEntry { guestbook_entry_id } => {
            actions::remove_guestbook_entry(state, GuestbookEntryId(guestbook_entry_id)).await?;
            writeln!(output, "removed guestbook entry {guestbook_entry_id}")?;
        }
        OperatorCommand::SuspendUser { user_id } => {
            actions::set_suspension(state, UserId(user_id), true).await?;
            writeln!(output, "suspended user {user_id}")?;
        }
        OperatorCommand::UnsuspendUser { user_id } => {
            actions::set_suspension(state, UserId(user_id), false).await?;
            writeln!(output, "unsuspended user {user_id}")?;
        }
    }
    flush_updates(state).await?;
    Ok(())
}
