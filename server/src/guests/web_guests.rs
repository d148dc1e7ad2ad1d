use sqlx::{Connection, PgConnection};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::lock_event;
use crate::values::{EventId, GuestId, PhoneNumber};

const MAX_WEB_GUESTS: i64 = 2_000;

/// Stores the number that a browser submitted, within the event's limit of web guests.
pub async fn register_web_guest(
    connection: &mut PgConnection,
    event_id: EventId,
    guest_id: GuestId,
    phone_number: &PhoneNumber,
) -> ApiResult<()> {
    let stored_number =
        sqlx::query_scalar!("SELECT typed_phone_e164 FROM guests WHERE id = $1", guest_id.0)
            .fetch_optional(&mut *connection)
            .await?;
    if stored_number.flatten().as_ref() == Some(phone_number) {
        return Ok(());
    }

    let mut transaction = connection.begin().await?;
    lock_event(&mut transaction, event_id).await?;
    let result = sqlx::query!(
        "UPDATE guests SET typed_phone_e164 = $3
         WHERE id = $2
           AND $4 > (SELECT count(typed_phone_e164) FROM guests WHERE event_id = $1 AND id <> $2)",
        event_id.0,
        guest_id.0,
        phone_number.as_str(),
        MAX_WEB_GUESTS,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        let message = format!("the event has the maximum of {MAX_WEB_GUESTS} web guests");
        return Err(ApiError::new(ErrorCode::GuestLimitReached, message));
    }
    Ok(transaction.commit().await?)
}
