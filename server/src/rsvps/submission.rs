//! Changes an RSVP together with everything that follows from it.

use sqlx::{Connection, PgConnection};

use super::queries::{delete_rsvp, upsert_rsvp};
use super::{Rsvp, RsvpAnswer, RsvpSource};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::EventStatus;
use crate::guests::{GuestIdentity, find_or_create_guest};
use crate::live::LiveUpdate;
use crate::notifications::{HostActivity, record_host_activity};
use crate::reminders::{ReminderScope, sync_reminders};
use crate::state::AppState;
use crate::values::{EventId, GuestId, PhoneHash, UserId};

pub struct RsvpSubmission<'a> {
    pub event_id: EventId,
    pub identity: &'a GuestIdentity,
    pub name: Option<&'a str>,
    pub answer: RsvpAnswer,
    pub source: RsvpSource,
}

struct Responder {
    user_id: Option<UserId>,
    recipient_hash: Option<PhoneHash>,
    host_id: UserId,
    event_status: EventStatus,
}

pub async fn save_rsvp(state: &AppState, submission: RsvpSubmission<'_>) -> ApiResult<Rsvp> {
    let RsvpSubmission { event_id, identity, name, answer, source } = submission;
    // Each release of a pooled connection costs a round trip, so both steps share one.
    let mut connection = state.pool.acquire().await?;
    let guest_id = find_or_create_guest(&mut connection, event_id, identity).await?;
    let rsvp = Rsvp::new(name, answer, source, state.clock.now());
    replace_rsvp(&mut connection, state, event_id, guest_id, Some(&rsvp)).await?;
    Ok(rsvp)
}

/// Stores the guest's RSVP, or removes it when `rsvp` is `None`.
pub async fn replace_rsvp(
    connection: &mut PgConnection,
    state: &AppState,
    event_id: EventId,
    guest_id: GuestId,
    rsvp: Option<&Rsvp>,
) -> ApiResult<()> {
    let mut transaction = connection.begin().await?;
    let responder = lock_responder(&mut transaction, event_id, guest_id).await?;
    if responder.event_status == EventStatus::Cancelled {
        return Err(ApiError::new(ErrorCode::EventCancelled, "a cancelled event takes no RSVP"));
    }

    match rsvp {
        Some(rsvp) => upsert_rsvp(&mut *transaction, guest_id, rsvp).await?,
        None => delete_rsvp(&mut *transaction, guest_id).await?,
    }
    if rsvp.is_some_and(|rsvp| rsvp.source != RsvpSource::Host) {
        record_host_activity(&mut *transaction, guest_id, HostActivity::Rsvp).await?;
    }
    if let Some(scope) = responder.get_reminder_scope(event_id) {
        sync_reminders(&mut transaction, scope, state.clock.now()).await?;
    }
    transaction.commit().await?;

    state.live.publish(LiveUpdate::Insights { event_id, host_id: responder.host_id });
    state.live.publish_feeds(responder.user_id);
    Ok(())
}

/// The shared lock lets RSVPs run in parallel and orders them against an edit or a cancellation.
async fn lock_responder(
    connection: &mut PgConnection,
    event_id: EventId,
    guest_id: GuestId,
) -> ApiResult<Responder> {
    sqlx::query_as!(
        Responder,
        "SELECT g.user_id, g.recipient_hash, e.host_id, e.status AS event_status
         FROM guests g
         JOIN events e ON e.id = g.event_id
         WHERE g.id = $2 AND e.id = $1
         FOR KEY SHARE OF e",
        event_id.0,
        guest_id.0,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("guest"))
}

impl Responder {
    /// Web guests and recorded names get no reminders.
    fn get_reminder_scope(&self, event_id: EventId) -> Option<ReminderScope> {
        match (self.user_id, self.recipient_hash) {
            (Some(user_id), _) => Some(ReminderScope::Member { event_id, user_id }),
            (None, Some(phone_hash)) => Some(ReminderScope::Recipient { event_id, phone_hash }),
            (None, None) => None,
        }
    }
}
