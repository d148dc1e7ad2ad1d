use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::EventContent;
use crate::audience::Reach;
use crate::auth::CurrentUser;
use crate::config::Config;
use crate::images::{Image, build_image_url, build_thumbnail_url};
use crate::occasions::{FamilyMember, Funeral, GiftAccount};
use crate::recurrence::Recurrence;
use crate::values::{Category, EventId, PhoneHash, RsvpStatus, TimeZone, UserId};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "visibility", rename_all = "snake_case")]
pub enum Visibility {
    Public,
    Contacts,
    Selected,
    Private,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "event_status", rename_all = "snake_case")]
pub enum EventStatus {
    Active,
    Cancelled,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventHost {
    pub display_name: String,
    pub verified: bool,
    /// Null for an unverified viewer.
    #[schema(required)]
    pub phone_hash: Option<PhoneHash>,
}

/// An event as one viewer may see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Event {
    pub id: EventId,
    pub host_id: UserId,
    pub host: EventHost,
    pub is_host: bool,
    pub is_invited: bool,
    #[schema(required)]
    pub rsvp_status: Option<RsvpStatus>,
    pub title: String,
    pub category: Category,
    pub start_at: DateTime<Utc>,
    pub end_at: DateTime<Utc>,
    pub time_zone: TimeZone,
    pub all_day: bool,
    #[schema(required)]
    pub place: Option<String>,
    #[schema(required)]
    pub meeting_url: Option<String>,
    pub description: String,
    #[schema(required)]
    pub cover_url: Option<String>,
    #[schema(required)]
    pub cover_thumbnail_url: Option<String>,
    pub photos: Vec<Image>,
    pub visibility: Visibility,
    pub reminder_offsets_min: Vec<i32>,
    pub sms_reminder_enabled: bool,
    pub family_members: Vec<FamilyMember>,
    pub gift_accounts: Vec<GiftAccount>,
    /// Whether phone numbers or gift accounts were withheld because the viewer is unverified.
    pub has_hidden_details: bool,
    #[schema(required)]
    pub funeral: Option<Funeral>,
    #[schema(required)]
    pub recurrence: Option<Recurrence>,
    pub status: EventStatus,
    pub version: i32,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    /// Only for the host, and not in a list of events.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub share_list: Option<Vec<PhoneHash>>,
    /// Only for the host, and not in a list of events.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub invite_list: Option<Vec<PhoneHash>>,
    /// Only for the host, and not in a list of events.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub view_count: Option<i64>,
    /// Only for the host, and not in a list of events.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub has_share_link: Option<bool>,
}

#[derive(Serialize, ToSchema)]
pub struct SavedEvent {
    #[serde(flatten)]
    pub event: Event,
    pub reach: Reach,
}

impl Event {
    pub fn from_content(content: EventContent, viewer: &CurrentUser, config: &Config) -> Self {
        let is_host = content.host_id == viewer.id;
        let mut occasion = content.occasion.0;
        let has_hidden_details =
            !is_host && !viewer.is_verified() && occasion.has_sensitive_details();
        if has_hidden_details {
            occasion.remove_sensitive_details();
        }
        Self {
            id: content.id,
            host_id: content.host_id,
            host: EventHost {
                display_name: content.host_display_name,
                verified: content.host_phone_hash.is_some(),
                phone_hash: content.host_phone_hash.filter(|_| viewer.is_verified()),
            },
            is_host,
            is_invited: content.is_viewer_invited && !is_host,
            rsvp_status: content.viewer_rsvp_status,
            title: content.title,
            category: content.category,
            start_at: content.start_at,
            end_at: content.end_at,
            time_zone: content.time_zone,
            all_day: content.all_day,
            place: content.place,
            meeting_url: content.meeting_url,
            description: content.description,
            cover_url: content.cover_image_id.map(|id| build_image_url(config, id)),
            cover_thumbnail_url: content.cover_image_id.map(|id| build_thumbnail_url(config, id)),
            photos: content.photo_image_ids.iter().map(|id| Image::new(config, *id)).collect(),
            visibility: content.visibility,
            reminder_offsets_min: content.reminder_offsets_min,
            sms_reminder_enabled: content.sms_reminder_enabled,
            family_members: occasion.family_members,
            gift_accounts: occasion.gift_accounts,
            has_hidden_details,
            funeral: occasion.funeral,
            recurrence: content.recurrence.map(|recurrence| recurrence.0),
            status: content.status,
            version: content.version,
            created_at: content.created_at,
            updated_at: content.updated_at,
            share_list: None,
            invite_list: None,
            view_count: None,
            has_share_link: None,
        }
    }
}
