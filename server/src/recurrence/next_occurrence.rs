use anyhow::Context;

use crate::audience::copy_audience;
use crate::error::ApiResult;
use crate::events::{EventDraft, FIRST_VERSION, find_event_content, save_event_version};
use crate::feed::fan_out_event;
use crate::live::LiveUpdate;
use crate::reminders::{ReminderScope, sync_reminders};
use crate::state::AppState;
use crate::values::EventId;

/// Continues one yearly event that has ended, with the same content and audience. RSVPs, the
/// guestbook, invitations and the share link are not copied, so no SMS is sent.
pub async fn create_next_occurrence(state: &AppState) -> ApiResult<u64> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    // The insert locks the host. Locking the event first would deadlock with a change of number.
    let ended_id = sqlx::query_scalar!(
        "UPDATE events SET has_next_occurrence = true
         WHERE id = (
             SELECT e.id FROM events e JOIN users host ON host.id = e.host_id
             WHERE recurrence IS NOT NULL AND NOT has_next_occurrence AND status = 'active'
               AND end_at < $1
             ORDER BY end_at
             LIMIT 1
             FOR KEY SHARE OF host SKIP LOCKED FOR NO KEY UPDATE OF e SKIP LOCKED
         )
         RETURNING id",
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(ended_id) = ended_id else { return Ok(0) };

    let ended = find_event_content(&mut *transaction, ended_id).await?;
    let ended = ended.context("the claimed event is missing")?;
    let host_id = ended.host_id;
    let mut draft = EventDraft::from(ended);
    let recurrence = draft.recurrence.context("the claimed event has no recurrence")?;
    draft.schedule = recurrence.get_next_schedule(draft.schedule, now);

    let event_id = EventId::generate();
    save_event_version(&mut transaction, event_id, host_id, FIRST_VERSION, &draft, now).await?;
    copy_audience(&mut *transaction, ended_id, event_id).await?;
    fan_out_event(&mut *transaction, event_id, now).await?;
    sync_reminders(&mut transaction, ReminderScope::Event(event_id), now).await?;
    transaction.commit().await?;

    state.live.publish(LiveUpdate::Event(event_id));
    Ok(1)
}
