//! Tells hosts of new RSVPs and guestbook entries, with one unread notification per event and kind.

use sqlx::PgExecutor;

use super::{NewNotification, NotificationKind, insert_notifications};
use crate::error::ApiResult;
use crate::live::LiveUpdate;
use crate::state::AppState;
use crate::values::GuestId;

const BATCH_SIZE: i64 = 5000;

#[derive(Clone, Copy)]
pub enum HostActivity {
    Rsvp,
    GuestbookEntry,
}

pub async fn record_host_activity(
    db: impl PgExecutor<'_>,
    guest_id: GuestId,
    activity: HostActivity,
) -> sqlx::Result<()> {
    let kind = match activity {
        HostActivity::Rsvp => NotificationKind::Rsvps,
        HostActivity::GuestbookEntry => NotificationKind::GuestbookEntries,
    };
    sqlx::query!(
        "INSERT INTO host_activities (guest_id, kind) VALUES ($1, $2)",
        guest_id.0,
        kind as NotificationKind,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Moves one batch of recorded activities into notifications. A host's own activity is dropped.
pub async fn group_host_activities(state: &AppState) -> ApiResult<u64> {
    let mut transaction = state.pool.begin().await?;
    // A guest who changes their answer within a batch counts once.
    let groups = sqlx::query!(
        r#"WITH claimed AS (
               DELETE FROM host_activities
               WHERE id = ANY (ARRAY(
                   SELECT id FROM host_activities ORDER BY id LIMIT $1 FOR UPDATE SKIP LOCKED
               ))
               RETURNING guest_id, kind
           )
           SELECT e.id AS event_id, e.host_id, claimed.kind,
               CASE claimed.kind WHEN 'rsvps' THEN count(DISTINCT g.id) ELSE count(*) END
                   AS activity_count
           FROM claimed
           JOIN guests g ON g.id = claimed.guest_id
           JOIN events e ON e.id = g.event_id
           WHERE g.user_id IS DISTINCT FROM e.host_id
           GROUP BY e.id, claimed.kind
           ORDER BY e.id, claimed.kind"#,
        BATCH_SIZE,
    )
    .fetch_all(&mut *transaction)
    .await?;

    let notifications: Vec<_> = groups
        .iter()
        .map(|group| NewNotification {
            activity_count: group.activity_count,
            ..NewNotification::new(group.host_id, group.event_id, group.kind)
        })
        .collect();
    insert_notifications(&mut *transaction, &notifications, state.clock.now()).await?;
    transaction.commit().await?;

    state.live.publish_all(groups.iter().map(|group| LiveUpdate::Notifications(group.host_id)));
    Ok(groups.len() as u64)
}
