use sqlx::PgExecutor;

use crate::error::ApiResult;
use crate::guests::{GuestIdentity, find_or_create_guest};
use crate::live::LiveUpdate;
use crate::state::AppState;
use crate::values::{EventId, UserId};

/// Where a guest first saw the event.
#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "view_source", rename_all = "snake_case")]
pub enum ViewSource {
    App,
    Web,
}

pub struct ViewCounts {
    pub app: i64,
    pub web: i64,
}

/// Counts the first view of each guest. The host's own views do not count.
pub async fn record_view(
    state: &AppState,
    event_id: EventId,
    host_id: UserId,
    viewer: &GuestIdentity,
    source: ViewSource,
) -> ApiResult<()> {
    if viewer.user_id() == Some(host_id) {
        return Ok(());
    }
    let mut connection = state.pool.acquire().await?;
    let guest_id = find_or_create_guest(&mut connection, event_id, viewer).await?;
    let result = sqlx::query!(
        "INSERT INTO views (guest_id, source, first_viewed_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        guest_id.0,
        source,
        state.clock.now(),
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() > 0 {
        state.live.publish(LiveUpdate::Insights { event_id, host_id });
    }
    Ok(())
}

pub async fn count_views(db: impl PgExecutor<'_>, event_id: EventId) -> sqlx::Result<ViewCounts> {
    sqlx::query_as!(
        ViewCounts,
        r#"SELECT count(*) FILTER (WHERE v.source = 'app') AS "app!",
                  count(*) FILTER (WHERE v.source = 'web') AS "web!"
           FROM guests g
           JOIN views v ON v.guest_id = g.id
           WHERE g.event_id = $1"#,
        event_id.0,
    )
    .fetch_one(db)
    .await
}
