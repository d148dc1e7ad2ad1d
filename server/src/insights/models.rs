use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::views::ViewCounts;
use crate::rsvps::RsvpSource;
use crate::values::{GuestId, PhoneHash, PhoneNumber, RsvpStatus, WeddingSide};

/// Someone who answered, or an invitee who has not; the RSVP fields of the latter are null.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attendee {
    pub guest_id: Option<GuestId>,
    /// Present only when the host supplied it, in a list or in their contacts.
    pub phone_hash: Option<PhoneHash>,
    /// The number that a web guest typed, or that the host gave for an SMS invitation.
    pub phone_e164: Option<PhoneNumber>,
    pub name: Option<String>,
    pub is_invited: bool,
    /// Whether the person answered on the web with a number that is not verified.
    pub is_web_guest: bool,
    pub status: Option<RsvpStatus>,
    pub additional_guest_count: i32,
    pub side: Option<WeddingSide>,
    pub has_meal: Option<bool>,
    pub source: Option<RsvpSource>,
    pub updated_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Insights {
    pub view_count: i64,
    /// Equal to `viewCount`, because a viewer is counted once.
    pub unique_viewer_count: i64,
    pub app_viewer_count: i64,
    pub web_viewer_count: i64,
    pub invitee_count: usize,
    pub no_reply_count: usize,
    pub rsvp_counts: RsvpCounts,
    pub headcounts: Headcounts,
    pub attendees: Vec<Attendee>,
}

#[derive(Serialize, ToSchema)]
pub struct RsvpCounts {
    pub yes: usize,
    pub no: usize,
    pub maybe: usize,
}

/// The people who answered yes plus those who come with them.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Headcounts {
    pub total: i32,
    pub groom_side: i32,
    pub bride_side: i32,
    pub meal: i32,
}

impl Attendee {
    pub fn get_headcount(&self) -> i32 {
        if self.status == Some(RsvpStatus::Yes) { 1 + self.additional_guest_count } else { 0 }
    }
}

impl Insights {
    pub fn new(views: ViewCounts, attendees: Vec<Attendee>) -> Self {
        let count_status =
            |status| attendees.iter().filter(|attendee| attendee.status == status).count();
        let sum_headcount = |is_included: fn(&&Attendee) -> bool| {
            attendees.iter().filter(is_included).map(Attendee::get_headcount).sum()
        };
        Self {
            view_count: views.app + views.web,
            unique_viewer_count: views.app + views.web,
            app_viewer_count: views.app,
            web_viewer_count: views.web,
            invitee_count: attendees.iter().filter(|attendee| attendee.is_invited).count(),
            no_reply_count: count_status(None),
            rsvp_counts: RsvpCounts {
                yes: count_status(Some(RsvpStatus::Yes)),
                no: count_status(Some(RsvpStatus::No)),
                maybe: count_status(Some(RsvpStatus::Maybe)),
            },
            headcounts: Headcounts {
                total: sum_headcount(|_| true),
                groom_side: sum_headcount(|attendee| attendee.side == Some(WeddingSide::Groom)),
                bride_side: sum_headcount(|attendee| attendee.side == Some(WeddingSide::Bride)),
                meal: sum_headcount(|attendee| attendee.has_meal == Some(true)),
            },
            attendees,
        }
    }
}
