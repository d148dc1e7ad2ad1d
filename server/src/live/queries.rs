use sqlx::PgExecutor;

use crate::values::{EventId, UserId};

/// Returns everyone who sees the event, its host included. A write that can end access calls this
/// first and passes the result to `publish_feeds`, because `LiveUpdate::Event` no longer reaches them.
pub async fn list_viewer_ids(
    db: impl PgExecutor<'_>,
    event_id: EventId,
) -> sqlx::Result<Vec<UserId>> {
    sqlx::query_scalar!(
        r#"SELECT DISTINCT viewer_id AS "viewer_id!" FROM event_access WHERE event_id = $1"#,
        event_id.0,
    )
    .fetch_all(db)
    .await
}
