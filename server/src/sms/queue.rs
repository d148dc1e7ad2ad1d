use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;

use super::{SmsTemplate, SmsTopic};
use crate::config::Config;
use crate::error::ApiResult;
use crate::events::find_event_content;
use crate::invitations::{build_link_url, get_card};
use crate::state::AppState;
use crate::values::{EventId, NotificationId, PhoneHash, PhoneNumber};

/// Bounds how long the queue keeps a number and a text.
const DEFAULT_TIME_TO_LIVE: TimeDelta = TimeDelta::days(30);

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "sms_kind", rename_all = "snake_case")]
pub enum SmsKind {
    Invitation,
    Notice,
    Reminder,
    Announcement,
}

impl From<SmsTopic<'_>> for SmsKind {
    fn from(topic: SmsTopic) -> Self {
        match topic {
            SmsTopic::Invitation => Self::Invitation,
            SmsTopic::Change | SmsTopic::Cancellation => Self::Notice,
            SmsTopic::Reminder => Self::Reminder,
            SmsTopic::Announcement(_) | SmsTopic::ThankYou(_) => Self::Announcement,
        }
    }
}

pub struct SmsBatch<'a> {
    pub event_id: EventId,
    pub topic: SmsTopic<'a>,
    pub send_at: DateTime<Utc>,
    /// A message that still waits at this time is discarded.
    pub expires_at: Option<DateTime<Utc>>,
    pub recipients: &'a [SmsRecipient],
}

pub struct SmsRecipient {
    pub phone_number: PhoneNumber,
    /// The token of the recipient's invitation. Without it the text has no link.
    pub token: Option<String>,
    /// The notification that this text is the fallback for.
    pub notification_id: Option<NotificationId>,
}

#[derive(Default)]
struct MessageColumns<'a> {
    phone_hashes: Vec<PhoneHash>,
    phone_numbers: Vec<&'a str>,
    tokens: Vec<Option<&'a str>>,
    notification_ids: Vec<Option<NotificationId>>,
    bodies: Vec<String>,
}

/// Queues one text per recipient, worded from the event as `connection` sees it.
///
/// It refuses nothing: a message past a limit waits. An invitation or notice replaces the one that
/// still waits for the same recipient. Only a cancellation outlives the recipient's invitation.
pub async fn enqueue_sms_messages(
    connection: &mut PgConnection,
    state: &AppState,
    batch: SmsBatch<'_>,
) -> ApiResult<()> {
    if batch.recipients.is_empty() {
        return Ok(());
    }
    let Some(event) = find_event_content(&mut *connection, batch.event_id).await? else {
        return Ok(());
    };
    // The worker checks the host and the suppressions too, but deleting the account erases both.
    // An invitation always reaches the worker, which records why it failed.
    let can_host_send = event.host_phone_e164.is_some() && !event.is_host_suspended;
    if !can_host_send && batch.topic != SmsTopic::Invitation {
        return Ok(());
    }
    let card = get_card(&mut *connection, event.id).await?;
    let template = SmsTemplate::new(&event, batch.topic, card.sender_relation.as_deref());
    let columns = build_message_columns(&state.config, &template, batch.recipients);

    sqlx::query!(
        "INSERT INTO sms_messages (
             kind, host_id, event_id, invitation_id, notification_id, replacement_key,
             recipient_hash, recipient_phone_e164, body, is_retry, send_at, expires_at
         )
         SELECT DISTINCT ON (coalesce(replacement_key, r.phone_hash))
             $1::sms_kind, $2::uuid, $3::uuid, i.id, r.notification_id, replacement_key,
             r.phone_hash, r.phone_e164, r.body,
             $1 = 'invitation' AND coalesce(i.retry_count, 0) > 0,
             $4::timestamptz, $5::timestamptz
         FROM unnest($6::bytea[], $7::text[], $8::text[], $9::uuid[], $10::text[])
             AS r (phone_hash, phone_e164, token, notification_id, body)
         LEFT JOIN invitations i ON i.token = r.token AND NOT $11
         CROSS JOIN LATERAL (
             SELECT CASE $1::sms_kind
                 WHEN 'invitation' THEN i.recipient_hash
                 WHEN 'notice' THEN r.phone_hash
             END
         ) AS computed (replacement_key)
         WHERE $1 = 'invitation' OR NOT EXISTS (
             SELECT FROM sms_suppressions s
             WHERE s.recipient_hash = r.phone_hash AND (s.host_id = $2 OR s.host_id IS NULL)
         )
         ON CONFLICT (event_id, kind, replacement_key) DO UPDATE
         SET body = excluded.body, invitation_id = excluded.invitation_id,
             notification_id = excluded.notification_id, is_retry = excluded.is_retry,
             expires_at = excluded.expires_at, recipient_hash = excluded.recipient_hash,
             recipient_phone_e164 = excluded.recipient_phone_e164",
        SmsKind::from(batch.topic),
        event.host_id.0,
        event.id.0,
        batch.send_at,
        batch.expires_at.unwrap_or(batch.send_at + DEFAULT_TIME_TO_LIVE),
        &columns.phone_hashes as &[PhoneHash],
        &columns.phone_numbers as &[&str],
        &columns.tokens as &[Option<&str>],
        &columns.notification_ids as &[Option<NotificationId>],
        &columns.bodies,
        batch.topic == SmsTopic::Cancellation,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn build_message_columns<'a>(
    config: &Config,
    template: &SmsTemplate,
    recipients: &'a [SmsRecipient],
) -> MessageColumns<'a> {
    let mut columns = MessageColumns::default();
    for SmsRecipient { phone_number, token, notification_id } in recipients {
        if config.sms_allowed_countries.allows_number(phone_number) {
            let link_url = token.as_deref().map(|token| build_link_url(config, token));
            columns.phone_hashes.push(phone_number.to_hash(&config.phone_hash_salt));
            columns.phone_numbers.push(phone_number.as_str());
            columns.tokens.push(token.as_deref());
            columns.notification_ids.push(*notification_id);
            columns.bodies.push(template.render_body(link_url.as_deref()));
        }
    }
    columns
}
