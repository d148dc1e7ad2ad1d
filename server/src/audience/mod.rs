//! The share list and the invite list of an event, and whom they reach.

mod lists;
mod reach;

pub use lists::{
    Audience, add_invitees, bind_audience_entries, copy_audience, get_audience, save_audience,
};
pub use reach::{Reach, count_reached_members, list_share_results};

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "audience_list", rename_all = "snake_case")]
pub enum AudienceList {
    Share,
    Invite,
}
