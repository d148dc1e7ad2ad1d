use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::values::{EventId, GuestbookEntryId, Text, UserId};

pub type ReportDetails = Text<0, 500>;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_reason", rename_all = "snake_case")]
pub enum ReportReason {
    Fraud,
    Spam,
    Abuse,
    Other,
}

#[derive(Clone, Copy, Serialize)]
pub enum Reporter<'a> {
    Member(UserId),
    /// Whoever holds this invitation or share link token.
    Link(&'a str),
}

#[derive(Serialize)]
pub struct NewReport<'a> {
    pub event_id: EventId,
    /// `None` reports the event itself.
    pub guestbook_entry_id: Option<GuestbookEntryId>,
    pub reporter: Reporter<'a>,
    pub reason: ReportReason,
    pub details: Option<&'a str>,
}

/// A report as the operator sees it.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    pub created_at: DateTime<Utc>,
    pub reason: ReportReason,
    pub details: Option<String>,
    pub content: String,
    pub event_id: Option<EventId>,
    pub guestbook_entry_id: Option<GuestbookEntryId>,
    pub reported_user_id: Option<UserId>,
    pub reported_user_suspended_at: Option<DateTime<Utc>>,
    pub reporter_id: Option<UserId>,
}
