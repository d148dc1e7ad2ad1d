//! Corrects the queue when the content or the number of a waiting text becomes stale.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use crate::values::{EventId, PhoneHash, PhoneNumber, UserId};

/// Deletes the reminder texts that still hold the event's previous time and place.
pub async fn delete_queued_reminders(
    db: impl PgExecutor<'_>,
    event_id: EventId,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sms_messages WHERE event_id = $1 AND kind = 'reminder'", event_id.0)
        .execute(db)
        .await?;
    Ok(())
}

/// Makes the worker discard every text to `phone_hash` and record its invitation as failed.
pub async fn expire_queued_sms(
    db: impl PgExecutor<'_>,
    phone_hash: PhoneHash,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sms_messages SET expires_at = $2 WHERE recipient_hash = $1",
        phone_hash.as_bytes(),
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Sends the texts that wait for the user's stored number to `phone_number` instead.
pub async fn redirect_queued_sms(
    db: impl PgExecutor<'_>,
    user_id: UserId,
    phone_number: &PhoneNumber,
    phone_hash: PhoneHash,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sms_messages SET recipient_phone_e164 = $2, recipient_hash = $3
         WHERE recipient_hash = (SELECT phone_hash FROM users WHERE id = $1)",
        user_id.0,
        phone_number.as_str(),
        phone_hash.as_bytes(),
    )
    .execute(db)
    .await?;
    Ok(())
}
