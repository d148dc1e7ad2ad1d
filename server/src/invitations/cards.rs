use sqlx::PgExecutor;

use super::models::InvitationCardInput;
use crate::values::{EventId, ImageId, to_optional_str};

#[derive(Default)]
pub struct CardRecord {
    pub message: Option<String>,
    pub image_id: Option<ImageId>,
    pub sender_relation: Option<String>,
}

/// Returns an empty card when the host has saved none.
pub async fn get_card(db: impl PgExecutor<'_>, event_id: EventId) -> sqlx::Result<CardRecord> {
    let query = sqlx::query_as!(
        CardRecord,
        "SELECT message, image_id, sender_relation FROM invitation_cards WHERE event_id = $1",
        event_id.0,
    );
    Ok(query.fetch_optional(db).await?.unwrap_or_default())
}

pub async fn save_card(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    card: &InvitationCardInput,
    image_id: Option<ImageId>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO invitation_cards (event_id, message, image_id, sender_relation)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (event_id) DO UPDATE SET message = $2, image_id = $3, sender_relation = $4",
        event_id.0,
        to_optional_str(&card.message),
        image_id.map(|image_id| image_id.0),
        to_optional_str(&card.sender_relation),
    )
    .execute(db)
    .await?;
    Ok(())
}
