use sqlx::PgConnection;

use crate::values::{GuestId, UserId};

/// Moves to a newly verified user what they did on the web as an invitee. It follows the
/// invite-list entries, so it runs after `bind_audience_entries`.
pub async fn bind_guests(connection: &mut PgConnection, user_id: UserId) -> sqlx::Result<()> {
    let recipients = sqlx::query!(
        "SELECT g.id, g.event_id
         FROM audience_entries entry
         JOIN guests g ON g.event_id = entry.event_id AND g.recipient_hash = entry.phone_hash
         WHERE entry.user_id = $1 AND entry.list = 'invite'
         FOR UPDATE OF g",
        user_id.0,
    )
    .fetch_all(&mut *connection)
    .await?;

    for recipient in recipients {
        // The no-op update makes RETURNING yield an existing row.
        let member_guest_id = sqlx::query_scalar!(
            "INSERT INTO guests (id, event_id, user_id) VALUES ($1, $2, $3)
             ON CONFLICT (event_id, user_id) DO UPDATE SET user_id = excluded.user_id
             RETURNING id",
            GuestId::generate().0,
            recipient.event_id.0,
            user_id.0,
        )
        .fetch_one(&mut *connection)
        .await?;
        merge_guests(connection, recipient.id, member_guest_id).await?;
    }
    Ok(())
}

/// Keeps the later RSVP, one view and all guestbook entries, then deletes the source guest.
async fn merge_guests(
    connection: &mut PgConnection,
    source_id: GuestId,
    target_id: GuestId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH duplicate_view AS (
             DELETE FROM views WHERE guest_id = (
                 SELECT guest_id FROM views WHERE guest_id IN ($1, $2)
                 ORDER BY first_viewed_at OFFSET 1
             )
         )
         DELETE FROM rsvps WHERE guest_id = (
             SELECT guest_id FROM rsvps WHERE guest_id IN ($1, $2) ORDER BY updated_at DESC OFFSET 1
         )",
        source_id.0,
        target_id.0,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "WITH moved_rsvp AS (UPDATE rsvps SET guest_id = $2 WHERE guest_id = $1),
              moved_view AS (UPDATE views SET guest_id = $2 WHERE guest_id = $1)
         UPDATE guestbook_entries SET guest_id = $2 WHERE guest_id = $1",
        source_id.0,
        target_id.0,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM guests WHERE id = $1", source_id.0).execute(connection).await?;
    Ok(())
}
