use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::{
    AnnouncementAudience, HostMessage, enqueue_non_member_sms, list_recipients, notify_members,
};
use crate::error::ApiResult;
use crate::events::EventDraft;
use crate::invitations::lock_queued_sms;
use crate::notifications::NotificationKind;
use crate::sms::{SmsTopic, delete_queued_reminders};
use crate::state::AppState;
use crate::values::{EventId, UserId};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum NoticeKind {
    TimeChanged,
    PlaceChanged,
    TimeAndPlaceChanged,
    Cancelled,
    Deleted,
}

impl NoticeKind {
    /// Returns the notice that an edit needs, if any.
    pub fn from_edit(old: &EventDraft, new: &EventDraft) -> Option<Self> {
        match (get_times(old) != get_times(new), get_places(old) != get_places(new)) {
            (true, true) => Some(Self::TimeAndPlaceChanged),
            (true, false) => Some(Self::TimeChanged),
            (false, true) => Some(Self::PlaceChanged),
            (false, false) => None,
        }
    }

    /// A deletion removes every invitation, and a cancellation the unsent ones.
    fn revokes_link(self, is_invitation_sent: bool) -> bool {
        self == Self::Deleted || (self == Self::Cancelled && !is_invitation_sent)
    }
}

fn get_times(draft: &EventDraft) -> [Option<DateTime<Utc>>; 3] {
    let departure_at = draft.occasion.funeral.as_ref().and_then(|funeral| funeral.departure_at);
    [Some(draft.schedule.start_at), Some(draft.schedule.end_at), departure_at.map(|time| time.0)]
}

fn get_places(draft: &EventDraft) -> [Option<&str>; 2] {
    [draft.place.as_deref(), draft.occasion.get_funeral_room()]
}

/// Queues a notice for the event's guests, unless the event has ended or is already cancelled.
/// Call it after an edit, and before a cancellation or a deletion, in the same transaction.
pub async fn send_notice(
    connection: &mut PgConnection,
    state: &AppState,
    event_id: EventId,
    notice_kind: NoticeKind,
) -> ApiResult<()> {
    let event = sqlx::query!(
        "SELECT place, end_at FROM events WHERE id = $1 AND status = 'active' AND end_at >= $2",
        event_id.0,
        state.clock.now(),
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(event) = event else { return Ok(()) };

    let place = event.place.as_deref();
    let (kind, text, sms_topic) = match notice_kind {
        NoticeKind::TimeChanged => (NotificationKind::TimeChanged, None, SmsTopic::Change),
        NoticeKind::PlaceChanged => (NotificationKind::PlaceChanged, place, SmsTopic::Change),
        NoticeKind::TimeAndPlaceChanged => {
            (NotificationKind::TimeAndPlaceChanged, place, SmsTopic::Change)
        }
        NoticeKind::Cancelled => (NotificationKind::Cancelled, None, SmsTopic::Cancellation),
        NoticeKind::Deleted => (NotificationKind::Deleted, None, SmsTopic::Cancellation),
    };
    delete_queued_reminders(&mut *connection, event_id).await?;
    lock_queued_sms(connection, event_id).await?;
    let mut recipients =
        list_recipients(&mut *connection, state, event_id, AnnouncementAudience::Everyone).await?;
    for recipient in &mut recipients {
        if notice_kind.revokes_link(recipient.is_invitation_sent) {
            recipient.invitation_token = None;
        }
    }
    let message = HostMessage {
        event_id,
        recipients: &recipients,
        kind,
        text,
        sms_topic,
        sms_expires_at: Some(event.end_at),
    };
    enqueue_non_member_sms(connection, state, &message).await?;
    notify_members(connection, state, &message).await
}

/// Tells the guests of the user's upcoming events. Call it before the user's row is deleted.
pub async fn send_account_deletion_notices(
    connection: &mut PgConnection,
    state: &AppState,
    host_id: UserId,
) -> ApiResult<()> {
    let event_ids = sqlx::query_scalar!(
        "SELECT id FROM events WHERE host_id = $1 AND end_at >= $2 FOR UPDATE",
        host_id.0,
        state.clock.now(),
    )
    .fetch_all(&mut *connection)
    .await?;
    for event_id in event_ids {
        send_notice(connection, state, event_id, NoticeKind::Deleted).await?;
    }
    // The deletion cascades to every notification that still names the host.
    sqlx::query!(
        "UPDATE inbox SET host_id = NULL
         WHERE host_id = $1 AND kind IN ('cancelled', 'deleted') AND read_at IS NULL",
        host_id.0,
    )
    .execute(connection)
    .await?;
    Ok(())
}
