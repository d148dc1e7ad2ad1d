use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use crate::error::ApiResult;
use crate::live::LiveUpdate;
use crate::notifications::{NewNotification, NotificationKind, insert_notifications};
use crate::sms::{SmsBatch, SmsRecipient, SmsTopic, enqueue_sms_messages};
use crate::state::AppState;
use crate::values::{EventId, NotificationId, PhoneNumber, UserId};

const BATCH_SIZE: i64 = 1000;

struct DueReminder {
    id: NotificationId,
    event_id: EventId,
    user_id: Option<UserId>,
    recipient_phone_e164: Option<PhoneNumber>,
    token: Option<String>,
    expires_at: DateTime<Utc>,
    is_deliverable: bool,
}

/// Delivers one batch: to the inbox for members, and to the SMS queue for other invitees. Claiming
/// and delivering share a transaction, so each reminder is delivered exactly once.
pub async fn deliver_due_reminders(state: &AppState) -> ApiResult<u64> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let mut reminders = claim_due_reminders(&mut transaction, now).await?;
    let claimed_count = reminders.len() as u64;
    reminders.retain(|reminder| reminder.is_deliverable && reminder.expires_at > now);

    let notifications: Vec<_> = reminders.iter().filter_map(DueReminder::to_notification).collect();
    insert_notifications(&mut *transaction, &notifications, now).await?;
    for group in reminders.chunk_by(|left, right| left.event_id == right.event_id) {
        let recipients: Vec<_> = group.iter().filter_map(DueReminder::to_sms_recipient).collect();
        let batch = SmsBatch {
            event_id: group[0].event_id,
            topic: SmsTopic::Reminder,
            send_at: now,
            expires_at: Some(group[0].expires_at),
            recipients: &recipients,
        };
        enqueue_sms_messages(&mut transaction, state, batch).await?;
    }
    transaction.commit().await?;

    let user_ids = reminders.iter().filter_map(|reminder| reminder.user_id);
    state.live.publish_all(user_ids.map(LiveUpdate::Notifications));
    Ok(claimed_count)
}

/// Returns the claimed rows grouped by event.
///
/// Of a member's overdue reminders only the latest is deliverable. Of a non-member's reminders for
/// one start time, only the first after the invitation is.
async fn claim_due_reminders(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<DueReminder>> {
    // Skipping an event that is being edited avoids a deadlock with that edit's sync_reminders.
    sqlx::query_as!(
        DueReminder,
        r#"WITH due AS (
               UPDATE reminders SET delivered = true
               WHERE id = ANY (ARRAY(
                   SELECT r.id FROM reminders r
                   JOIN events e ON e.id = r.event_id
                   WHERE NOT r.delivered AND r.fire_at <= $1
                   ORDER BY r.fire_at
                   LIMIT $2
                   FOR UPDATE OF r SKIP LOCKED FOR KEY SHARE OF e SKIP LOCKED
               ))
               RETURNING *
           )
           SELECT due.id, due.event_id, due.user_id, i.recipient_phone_e164, i.token AS "token?",
               greatest(e.end_at, due.fire_at + interval '15 minutes') AS "expires_at!",
               CASE WHEN due.user_id IS NOT NULL THEN
                   EXISTS (
                       SELECT FROM event_access a
                       WHERE a.event_id = e.id AND a.host_id = e.host_id
                           AND a.viewer_id = due.user_id
                       OFFSET 0
                   ) AND NOT EXISTS (
                       SELECT FROM reminders later
                       WHERE later.event_id = e.id AND later.user_id = due.user_id
                           AND later.fire_at > due.fire_at AND later.fire_at <= $1
                   )
               ELSE
                   due.fire_at IS NOT DISTINCT FROM (
                       SELECT min(r.fire_at) FROM reminders r
                       WHERE r.event_id = e.id AND r.recipient_hash = due.recipient_hash
                           AND r.fire_at > i.sent_at
                           AND r.fire_at + make_interval(mins => r.offset_min)
                               = due.fire_at + make_interval(mins => due.offset_min)
                   )
               END AND EXISTS (SELECT FROM current_reminders WHERE id = due.id)
                   AS "is_deliverable!"
           FROM due
           JOIN events e ON e.id = due.event_id
           LEFT JOIN invitations i ON i.event_id = e.id AND i.recipient_hash = due.recipient_hash
           ORDER BY due.event_id"#,
        now,
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await
}

impl DueReminder {
    fn to_notification(&self) -> Option<NewNotification<'static>> {
        let notification =
            NewNotification::new(self.user_id?, self.event_id, NotificationKind::Reminder);
        Some(NewNotification { id: self.id, ..notification })
    }

    fn to_sms_recipient(&self) -> Option<SmsRecipient> {
        Some(SmsRecipient {
            phone_number: self.recipient_phone_e164.clone()?,
            token: self.token.clone(),
            notification_id: None,
        })
    }
}
