//! The transactions that change an event.

use sqlx::PgConnection;

use super::input::EventInput;
use super::queries::{delete_event_row, is_event_deleted, mark_event_cancelled};
use super::{
    EventDraft, FIRST_VERSION, HostedEvent, Visibility, get_viewer_content, lock_event,
    save_event_version,
};
use crate::audience::{Audience, get_audience, save_audience};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::feed::{delete_event_feed_entries, fan_out_event, refresh_event_feed_entries};
use crate::images::require_own_images;
use crate::invitations::{delete_unsent_invitations, rewrite_queued_sms};
use crate::live::{LiveUpdate, list_viewer_ids};
use crate::notices::{NoticeKind, send_notice};
use crate::reminders::{ReminderScope, sync_reminders};
use crate::state::AppState;
use crate::values::{EventId, UserId};

pub enum EditOutcome {
    /// The stored event equals the input, whether or not that took a write.
    Saved,
    VersionConflict {
        stored_version: i32,
    },
}

/// Returns false, and writes nothing, when an event has `event_id` already.
pub async fn create_event(
    state: &AppState,
    host: &CurrentUser,
    event_id: EventId,
    input: &EventInput,
) -> ApiResult<bool> {
    let now = state.clock.now();
    let draft = EventDraft::from_input(input, None, now)?;
    let empty_audience = Audience::default();
    let audience = input.resolve_audience(&empty_audience)?;
    if reaches_new_people((Visibility::Private, &empty_audience), (draft.visibility, &audience)) {
        host.require_verification()?;
    }

    let mut transaction = state.pool.begin().await?;
    require_draft_images(&mut transaction, host.id, &draft).await?;
    if !save_event_version(&mut transaction, event_id, host.id, FIRST_VERSION, &draft, now).await? {
        return Ok(false);
    }
    // The insert waits for a concurrent deletion of `event_id`, so this check follows it.
    if is_event_deleted(&mut *transaction, event_id).await? {
        return Err(ApiError::invalid_field("id", "is in use"));
    }
    save_audience(&mut transaction, event_id, &empty_audience, &audience, now).await?;
    fan_out_event(&mut *transaction, event_id, now).await?;
    sync_reminders(&mut transaction, ReminderScope::Event(event_id), now).await?;
    transaction.commit().await?;

    state.live.publish(LiveUpdate::Event(event_id));
    Ok(true)
}

pub async fn edit_event(
    state: &AppState,
    host: &CurrentUser,
    event_id: EventId,
    base_version: i32,
    input: &EventInput,
) -> ApiResult<EditOutcome> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    lock_event(&mut transaction, event_id).await?;
    let stored = get_viewer_content(&mut *transaction, event_id, host.id).await?;
    if stored.host_id != host.id {
        return Err(ApiError::invalid_field("id", "is in use"));
    }
    let stored_draft = EventDraft::from(stored.clone());
    let stored_audience = get_audience(&mut *transaction, event_id).await?;

    let draft = EventDraft::from_input(input, Some(&stored_draft), now)?;
    let audience = input.resolve_audience(&stored_audience)?;
    if draft == stored_draft && audience == stored_audience {
        return Ok(EditOutcome::Saved);
    }
    if base_version != stored.version {
        return Ok(EditOutcome::VersionConflict { stored_version: stored.version });
    }
    if reaches_new_people((stored.visibility, &stored_audience), (draft.visibility, &audience)) {
        host.require_verification()?;
    }

    require_draft_images(&mut transaction, host.id, &draft).await?;
    let previous_viewer_ids = list_viewer_ids(&mut *transaction, event_id).await?;
    let has_new_schedule = draft.schedule != stored_draft.schedule;
    let has_new_audience = draft.visibility != stored.visibility || audience != stored_audience;
    if has_new_schedule || draft.visibility != stored.visibility {
        delete_event_feed_entries(&mut *transaction, event_id).await?;
    }
    save_event_version(&mut transaction, event_id, host.id, stored.version + 1, &draft, now)
        .await?;
    save_audience(&mut transaction, event_id, &stored_audience, &audience, now).await?;
    rewrite_queued_sms(&mut transaction, state, event_id).await?;
    if has_new_schedule || has_new_audience {
        refresh_event_feed_entries(&mut *transaction, event_id, now).await?;
    }
    sync_reminders(&mut transaction, ReminderScope::Event(event_id), now).await?;
    if let Some(notice_kind) = NoticeKind::from_edit(&stored_draft, &draft) {
        send_notice(&mut transaction, state, event_id, notice_kind).await?;
    }
    transaction.commit().await?;

    state.live.publish(LiveUpdate::Event(event_id));
    if has_new_audience {
        state.live.publish_feeds(previous_viewer_ids);
    }
    Ok(EditOutcome::Saved)
}

pub async fn cancel_event(state: &AppState, event: &HostedEvent) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    lock_event(&mut transaction, event.id).await?;
    send_notice(&mut transaction, state, event.id, NoticeKind::Cancelled).await?;
    if !mark_event_cancelled(&mut *transaction, event.id, now).await? {
        return Ok(());
    }
    delete_unsent_invitations(&mut *transaction, event.id).await?;
    sync_reminders(&mut transaction, ReminderScope::Event(event.id), now).await?;
    transaction.commit().await?;

    state.live.publish(LiveUpdate::Event(event.id));
    Ok(())
}

pub async fn delete_event(state: &AppState, event: &HostedEvent) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_event(&mut transaction, event.id).await?;
    send_notice(&mut transaction, state, event.id, NoticeKind::Deleted).await?;
    let viewer_ids = list_viewer_ids(&mut *transaction, event.id).await?;
    delete_event_feed_entries(&mut *transaction, event.id).await?;
    delete_event_row(&mut *transaction, event.id).await?;
    transaction.commit().await?;

    state.live.publish_feeds(viewer_ids);
    Ok(())
}

/// Whether a save shares the event further. Other edits stay open to a host who lost their number.
fn reaches_new_people(
    (old_visibility, old_audience): (Visibility, &Audience),
    (visibility, audience): (Visibility, &Audience),
) -> bool {
    let has_new_visibility = visibility != old_visibility && visibility != Visibility::Private;
    let has_new_recipients = visibility == Visibility::Selected
        && !audience.share_list.is_subset(&old_audience.share_list);
    let has_new_invitees = !audience.invite_list.is_subset(&old_audience.invite_list);
    has_new_visibility || has_new_recipients || has_new_invitees
}

async fn require_draft_images(
    connection: &mut PgConnection,
    host_id: UserId,
    draft: &EventDraft,
) -> ApiResult<()> {
    let cover_ids = draft.cover_image_id.as_slice();
    require_own_images(&mut *connection, host_id, cover_ids, "coverUrl").await?;
    require_own_images(connection, host_id, &draft.photo_image_ids, "photoUrls").await
}
