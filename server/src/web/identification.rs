//! Decides from the phone number in a form whether the recipient or a web guest submitted it.

use chrono::TimeDelta;

use super::form::FormState;
use super::visitor::{Role, Visitor, get_recipient_identity};
use crate::error::{ApiResult, ErrorCode};
use crate::guests::GuestIdentity;
use crate::invitations::{EventLink, LinkedInvitation};
use crate::limits::{Quota, Window};
use crate::state::AppState;
use crate::values::PhoneNumber;

/// Enough for a link that is forwarded to a group, and too few to guess the recipient's number.
const PHONE_MISMATCH_QUOTA: Quota = Quota {
    name: "mismatched numbers per invitation",
    error_code: ErrorCode::RateLimited,
    windows: &[Window { max_amount: 60, duration: TimeDelta::hours(1) }],
};

pub struct Submitter {
    pub role: Role,
    pub identity: GuestIdentity,
}

/// Returns `None` after adding an error to `form`.
pub async fn identify_submitter(
    state: &AppState,
    visitor: &Visitor,
    link: &EventLink,
    form: &mut FormState,
) -> ApiResult<Option<Submitter>> {
    if form.get_value("phoneNumber").is_empty()
        && let Some((role, identity)) = visitor.role.zip(visitor.get_identity(link))
    {
        return Ok(Some(Submitter { role, identity }));
    }
    let Some(phone_number) = form.parse_phone_number() else { return Ok(None) };

    if let Some(invitation) = &link.invitation {
        if matches_recipient(state, invitation, &phone_number).await? {
            let identity = get_recipient_identity(invitation);
            return Ok(Some(Submitter { role: Role::Recipient, identity }));
        }
        if !form.confirm_phone_number(&phone_number) {
            return Ok(None);
        }
    }
    let identity = visitor.get_browser_identity(link, Some(phone_number));
    Ok(Some(Submitter { role: Role::WebGuest, identity }))
}

pub async fn matches_recipient(
    state: &AppState,
    invitation: &LinkedInvitation,
    phone_number: &PhoneNumber,
) -> ApiResult<bool> {
    let is_match = invitation.is_recipient(phone_number.to_hash(&state.config.phone_hash_salt));
    PHONE_MISMATCH_QUOTA.limit_guess(state, invitation.id.0.as_bytes(), is_match).await?;
    Ok(is_match)
}
