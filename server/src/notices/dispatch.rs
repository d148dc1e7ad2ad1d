use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::recipients::Recipient;
use crate::error::ApiResult;
use crate::notifications::{
    NewNotification, NotificationKind, SMS_FALLBACK_DELAY, insert_notifications,
};
use crate::sms::{SmsBatch, SmsRecipient, SmsTopic, enqueue_sms_messages};
use crate::state::AppState;
use crate::values::{EventId, NotificationId};

/// A notice or an announcement, in its forms for the inbox and for SMS.
pub struct HostMessage<'a> {
    pub event_id: EventId,
    pub recipients: &'a [Recipient],
    pub kind: NotificationKind,
    pub text: Option<&'a str>,
    pub sms_topic: SmsTopic<'a>,
    pub sms_expires_at: Option<DateTime<Utc>>,
}

pub async fn enqueue_non_member_sms(
    connection: &mut PgConnection,
    state: &AppState,
    message: &HostMessage<'_>,
) -> ApiResult<()> {
    let non_members = message.recipients.iter().filter(|recipient| recipient.user_id.is_none());
    let recipients: Vec<_> =
        non_members.filter_map(|recipient| to_sms_recipient(recipient, None)).collect();
    let batch = message.to_sms_batch(&recipients, state.clock.now());
    enqueue_sms_messages(connection, state, batch).await
}

/// Adds the message to each member's inbox and queues a delayed text, which an acknowledgement
/// withdraws.
pub async fn notify_members(
    connection: &mut PgConnection,
    state: &AppState,
    message: &HostMessage<'_>,
) -> ApiResult<()> {
    let now = state.clock.now();
    let mut notifications = Vec::new();
    let mut fallback_recipients = Vec::new();
    for recipient in message.recipients.iter().filter(|recipient| !recipient.has_blocked_host) {
        let Some(user_id) = recipient.user_id else { continue };
        let notification = NewNotification {
            message: message.text,
            next_attempt_at: Some(now),
            ..NewNotification::new(user_id, message.event_id, message.kind)
        };
        fallback_recipients.extend(to_sms_recipient(recipient, Some(notification.id)));
        notifications.push(notification);
    }
    insert_notifications(&mut *connection, &notifications, now).await?;
    let batch = message.to_sms_batch(&fallback_recipients, now + SMS_FALLBACK_DELAY);
    enqueue_sms_messages(connection, state, batch).await
}

impl<'a> HostMessage<'a> {
    fn to_sms_batch(&self, recipients: &'a [SmsRecipient], send_at: DateTime<Utc>) -> SmsBatch<'a> {
        SmsBatch {
            event_id: self.event_id,
            topic: self.sms_topic,
            send_at,
            expires_at: self.sms_expires_at,
            recipients,
        }
    }
}

fn to_sms_recipient(
    recipient: &Recipient,
    notification_id: Option<NotificationId>,
) -> Option<SmsRecipient> {
    Some(SmsRecipient {
        phone_number: recipient.phone_number.clone()?,
        token: recipient.invitation_token.clone(),
        notification_id,
    })
}
