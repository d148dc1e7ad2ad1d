//! Invitations: the card, sending by push or SMS, and the result per recipient.

mod cards;
mod lifecycle;
mod links;
mod models;
mod queries;
mod routes;
mod sending;
mod sms_delivery;

pub use cards::get_card;
pub use lifecycle::{
    delete_unsent_invitations, erase_expired_phone_numbers, mark_opened, mark_opened_by_member,
};
pub use links::{
    EventLink, LinkedInvitation, build_link_url, generate_token, is_well_formed_token, resolve_link,
};
pub use models::{FailureReason, InvitationChannel, InvitationState, MAX_RETRY_COUNT};
pub use routes::configure_routes;
pub use sms_delivery::{
    SmsOutcome, convert_to_sms, lock_queued_sms, record_sms_outcome, rewrite_queued_sms,
};
