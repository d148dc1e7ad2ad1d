//! The host's requests to send. Each runs in one transaction, so a refusal saves nothing.

use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgTransaction};

use super::generate_token;
use super::models::{
    InvitationAction, InvitationChannel, InvitationRecipient, MAX_RETRY_COUNT, PendingInvitee,
    SendInvitationsRequest,
};
use super::queries::{list_invitation_records, list_pending_invitees};
use super::sms_delivery::{enqueue_invitation_sms, reset_for_retry, switch_to_sms_channel};
use crate::audience::{Audience, add_invitees};
use crate::contacts::consume_new_hash_quota;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{HostedEvent, find_visible_event, lock_event};
use crate::live::LiveUpdate;
use crate::reminders::{ReminderScope, sync_reminders};
use crate::sms::enforce_sms_limits;
use crate::state::AppState;
use crate::values::{EventId, InvitationId, PhoneHash};

const MAX_SEND_DELAY: TimeDelta = TimeDelta::hours(24);

#[derive(Default)]
struct InvitationColumns<'a> {
    ids: Vec<InvitationId>,
    phone_hashes: Vec<PhoneHash>,
    /// `None` for a member.
    phone_numbers: Vec<Option<&'a str>>,
    tokens: Vec<String>,
}

/// Adds the recipients to the invite list and queues an invitation for each who has none.
pub async fn create_invitations(
    state: &AppState,
    event: &HostedEvent,
    request: &SendInvitationsRequest,
) -> ApiResult<()> {
    let now = state.clock.now();
    let send_at = resolve_send_time(request, now)?;
    check_phone_hashes(&request.recipients, &state.config.phone_hash_salt)?;
    let hashes: Vec<_> = request.recipients.iter().map(|recipient| recipient.phone_hash).collect();
    // A request that exceeds the invitee limit by itself consumes no quota.
    Audience { invite_list: hashes.iter().copied().collect(), ..Audience::default() }.validate()?;
    consume_new_hash_quota(state, event.host_id, &hashes).await?;

    let mut transaction = begin_sending(state, event).await?;
    add_invitees(&mut transaction, event.id, &hashes, now).await?;
    let invitees = list_pending_invitees(&mut *transaction, event.id, event.host_id).await?;
    let columns = build_invitation_columns(&request.recipients, invitees)?;
    insert_invitations(&mut transaction, event.id, &columns, send_at).await?;
    let user_ids = sync_reminders(&mut transaction, ReminderScope::Event(event.id), now).await?;
    commit_sms_messages(transaction, state, event, &columns.ids).await?;

    state.live.publish(LiveUpdate::Event(event.id));
    state.live.publish_feeds(user_ids);
    Ok(())
}

/// Queues failed texts again. An invitation that has not failed is left as it is.
pub async fn retry_failed_sms(
    state: &AppState,
    event: &HostedEvent,
    invitation_ids: &[InvitationId],
) -> ApiResult<()> {
    let mut transaction = begin_sending(state, event).await?;
    let records = list_invitation_records(&mut *transaction, event.id).await?;
    let mut retry_ids = Vec::new();
    for record in records.iter().filter(|record| invitation_ids.contains(&record.id)) {
        match record.get_action(state.clock.now()) {
            Some(InvitationAction::Retry) => retry_ids.push(record.id),
            Some(InvitationAction::SendFromPhone) => {
                let message = format!(
                    "invitation {} has no retry left; the maximum is {MAX_RETRY_COUNT}",
                    record.id
                );
                return Err(ApiError::new(ErrorCode::RetryLimitReached, message));
            }
            Some(InvitationAction::SendAsText) | None => {}
        }
    }
    reset_for_retry(&mut transaction, &retry_ids).await?;
    commit_sms_messages(transaction, state, event, &retry_ids).await
}

/// Texts members whose push invitation has not arrived. Other invitations are left as they are.
pub async fn send_as_sms(
    state: &AppState,
    event: &HostedEvent,
    invitation_ids: &[InvitationId],
) -> ApiResult<()> {
    let mut transaction = begin_sending(state, event).await?;
    let push_ids: Vec<_> = list_invitation_records(&mut *transaction, event.id)
        .await?
        .iter()
        .filter(|record| record.get_action(state.clock.now()) == Some(InvitationAction::SendAsText))
        .map(|record| record.id)
        .filter(|id| invitation_ids.contains(id))
        .collect();
    let sms_ids = switch_to_sms_channel(&mut transaction, &push_ids).await?;
    commit_sms_messages(transaction, state, event, &sms_ids).await
}

/// Makes the event's scheduled invitations due. The SMS limits have counted them since scheduling.
pub async fn release_scheduled_invitations(state: &AppState, event: &HostedEvent) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = begin_sending(state, event).await?;
    sqlx::query!(
        "WITH released AS (
             UPDATE invitations
             SET send_at = $2,
                 next_attempt_at = CASE WHEN next_attempt_at IS NOT NULL THEN $2::timestamptz END
             WHERE event_id = $1 AND send_at > $2
             RETURNING id
         )
         UPDATE sms_messages SET send_at = $2
         WHERE kind = 'invitation' AND invitation_id IN (SELECT id FROM released)",
        event.id.0,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    let user_ids = sync_reminders(&mut transaction, ReminderScope::Event(event.id), now).await?;
    transaction.commit().await?;

    state.live.publish(LiveUpdate::Invitations { event_id: event.id, host_id: event.host_id });
    state.live.publish_feeds(user_ids);
    Ok(())
}

/// Locks the event and checks it again, so that no invitation follows its cancellation.
async fn begin_sending(state: &AppState, event: &HostedEvent) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = state.pool.begin().await?;
    lock_event(&mut transaction, event.id).await?;
    find_visible_event(&mut *transaction, event.id, event.viewer)
        .await?
        .ok_or_else(|| ApiError::not_found("event"))?
        .require_active()?;
    Ok(transaction)
}

/// Queues the texts of `invitation_ids` and commits, unless they exceed an SMS limit.
async fn commit_sms_messages(
    mut transaction: PgTransaction<'_>,
    state: &AppState,
    event: &HostedEvent,
    invitation_ids: &[InvitationId],
) -> ApiResult<()> {
    if enqueue_invitation_sms(&mut transaction, state, invitation_ids).await? > 0 {
        enforce_sms_limits(&mut transaction, state, event.host_id).await?;
    }
    transaction.commit().await?;
    state.live.publish(LiveUpdate::Invitations { event_id: event.id, host_id: event.host_id });
    Ok(())
}

fn resolve_send_time(
    request: &SendInvitationsRequest,
    now: DateTime<Utc>,
) -> ApiResult<DateTime<Utc>> {
    let send_at = request.send_at.map_or(now, |send_at| send_at.0.max(now));
    if send_at - now > MAX_SEND_DELAY {
        let problem = format!("is more than {} hours ahead", MAX_SEND_DELAY.num_hours());
        return Err(ApiError::invalid_field("sendAt", problem));
    }
    Ok(send_at)
}

fn check_phone_hashes(recipients: &[InvitationRecipient], salt: &str) -> ApiResult<()> {
    let is_mismatch = |InvitationRecipient { phone_hash, phone_e164 }: &InvitationRecipient| {
        phone_e164.as_ref().is_some_and(|phone_number| phone_number.to_hash(salt) != *phone_hash)
    };
    match recipients.iter().position(is_mismatch) {
        Some(index) => Err(create_number_error(index, "does not match phoneHash")),
        None => Ok(()),
    }
}

fn create_number_error(recipient_index: usize, problem: &str) -> ApiError {
    ApiError::invalid_field(&format!("recipients[{recipient_index}].phoneE164"), problem)
}

fn build_invitation_columns(
    recipients: &[InvitationRecipient],
    pending_invitees: Vec<PendingInvitee>,
) -> ApiResult<InvitationColumns<'_>> {
    let mut channels: HashMap<_, _> =
        pending_invitees.into_iter().map(|invitee| (invitee.phone_hash, invitee.channel)).collect();
    let mut columns = InvitationColumns::default();
    for (index, recipient) in recipients.iter().enumerate() {
        let phone_number = match (channels.remove(&recipient.phone_hash), &recipient.phone_e164) {
            (None, _) => continue,
            (Some(InvitationChannel::Push), _) => None,
            (Some(InvitationChannel::Sms), Some(phone_number)) => Some(phone_number.as_str()),
            (Some(InvitationChannel::Sms), None) => {
                return Err(create_number_error(index, "is required for a non-member"));
            }
        };
        columns.ids.push(InvitationId::generate());
        columns.phone_hashes.push(recipient.phone_hash);
        columns.phone_numbers.push(phone_number);
        columns.tokens.push(generate_token());
    }
    Ok(columns)
}

async fn insert_invitations(
    connection: &mut PgConnection,
    event_id: EventId,
    columns: &InvitationColumns<'_>,
    send_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO invitations (
             id, event_id, recipient_hash, recipient_phone_e164, token, send_at, channel,
             next_attempt_at
         )
         SELECT r.id, $1, r.phone_hash, r.phone_e164, r.token, $2::timestamptz,
             CASE WHEN r.phone_e164 IS NULL THEN 'push'::invitation_channel ELSE 'sms' END,
             CASE WHEN r.phone_e164 IS NULL THEN $2 END
         FROM unnest($3::uuid[], $4::bytea[], $5::text[], $6::text[])
             AS r (id, phone_hash, phone_e164, token)",
        event_id.0,
        send_at,
        &columns.ids as &[InvitationId],
        &columns.phone_hashes as &[PhoneHash],
        &columns.phone_numbers as &[Option<&str>],
        &columns.tokens,
    )
    .execute(connection)
    .await?;
    Ok(())
}
