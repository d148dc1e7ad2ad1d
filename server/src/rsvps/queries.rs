use sqlx::{PgExecutor, PgPool};

use super::{Rsvp, RsvpAnswer};
use crate::guests::{GuestIdentity, find_guest_id};
use crate::values::{EventId, GuestId};

pub async fn find_rsvp(
    pool: &PgPool,
    event_id: EventId,
    identity: &GuestIdentity,
) -> sqlx::Result<Option<Rsvp>> {
    let Some(guest_id) = find_guest_id(pool, event_id, identity).await? else { return Ok(None) };
    sqlx::query!(
        "SELECT name, status, additional_guest_count, side, has_meal, source, updated_at
         FROM rsvps
         WHERE guest_id = $1",
        guest_id.0,
    )
    .map(|row| Rsvp {
        name: row.name,
        answer: RsvpAnswer {
            status: row.status,
            additional_guest_count: row.additional_guest_count,
            side: row.side,
            has_meal: row.has_meal,
        },
        source: row.source,
        updated_at: row.updated_at,
    })
    .fetch_optional(pool)
    .await
}

pub async fn upsert_rsvp(
    db: impl PgExecutor<'_>,
    guest_id: GuestId,
    rsvp: &Rsvp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO rsvps
             (guest_id, name, status, additional_guest_count, side, has_meal, source, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (guest_id) DO UPDATE
         SET name = coalesce($2, rsvps.name), status = $3, additional_guest_count = $4, side = $5,
             has_meal = $6, source = $7, updated_at = $8",
        guest_id.0,
        rsvp.name,
        rsvp.answer.status,
        rsvp.answer.additional_guest_count,
        rsvp.answer.side,
        rsvp.answer.has_meal,
        rsvp.source,
        rsvp.updated_at,
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn delete_rsvp(db: impl PgExecutor<'_>, guest_id: GuestId) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM rsvps WHERE guest_id = $1", guest_id.0).execute(db).await?;
    Ok(())
}
