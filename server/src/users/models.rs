use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::values::{Language, PhoneHash, PhoneNumber, Text, UserId};

pub type DisplayName = Text<1, 30>;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: UserId,
    pub username: String,
    pub display_name: String,
    pub phone_e164: Option<PhoneNumber>,
    pub phone_hash: Option<PhoneHash>,
    pub verified: bool,
    pub verified_at: Option<DateTime<Utc>>,
    /// The language of the user's exports and of the texts sent in their name.
    pub language: Language,
    pub push_enabled: bool,
    /// Whether a notification that no device acknowledges is sent by SMS.
    pub sms_fallback_enabled: bool,
    pub default_reminder_offsets_min: Vec<i32>,
    pub created_at: DateTime<Utc>,
}
