//! One query per page. `OFFSET 0` keeps an access check correlated, so that it runs only for the
//! rows that a page reads and not for every event that the viewer can see. `ANY(ARRAY(...))`
//! makes the planner look events up by ID; with a join it can choose to hash the whole table.

use std::ops::Range;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::{Event, EventContent, select_event_contents};
use crate::http::{Page, PageQuery};
use crate::state::AppState;
use crate::values::{EventId, Timestamp, UserId};

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FeedTab {
    Contacts,
    Invited,
    Mine,
}

pub enum EventFilter {
    /// Events that have not ended, soonest first.
    Upcoming(FeedTab),
    /// Events that have ended, latest first.
    Past(FeedTab),
    /// Events of all tabs that overlap the range, soonest first.
    Overlapping(Range<DateTime<Utc>>),
    /// Events of all tabs that contain every word, latest first.
    Containing(Vec<String>),
}

pub async fn list_event_page(
    state: &AppState,
    viewer: &CurrentUser,
    filter: EventFilter,
    page: &PageQuery,
) -> ApiResult<Page<Event>> {
    let cursor: Option<(Timestamp, EventId)> = page.decode_cursor()?;
    let reader = PageReader {
        pool: &state.pool,
        viewer_id: viewer.id.0,
        now: state.clock.now(),
        cursor_start_at: cursor.map(|(start_at, _)| start_at.0),
        cursor_event_id: cursor.map(|(_, event_id)| event_id.0).unwrap_or_default(),
        row_limit: page.get_row_limit(),
    };
    let rows = match filter {
        EventFilter::Upcoming(FeedTab::Contacts) => reader.list_upcoming_shared().await,
        EventFilter::Upcoming(FeedTab::Invited) => reader.list_upcoming_invited().await,
        EventFilter::Upcoming(FeedTab::Mine) => reader.list_upcoming_hosted().await,
        EventFilter::Past(tab) => reader.list_past(tab).await,
        EventFilter::Overlapping(range) => reader.list_overlapping(range).await,
        EventFilter::Containing(words) => reader.list_containing(&words).await,
    }?;
    let contents = page.build_page(rows, |content| (content.start_at, content.id));
    Ok(contents.map(|content| Event::from_content(content, viewer, &state.config)))
}

/// Counts the upcoming events that the user is invited to and that are not cancelled.
pub async fn count_invited_events(state: &AppState, viewer_id: UserId) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(DISTINCT e.id) AS "event_count!"
           FROM event_access a
           JOIN events e ON e.id = a.event_id
           WHERE a.viewer_id = $1 AND a.access_reason = 'invited'
             AND e.end_at >= $2 AND e.status = 'active'"#,
        viewer_id.0,
        state.clock.now(),
    )
    .fetch_one(&state.pool)
    .await
}

struct PageReader<'a> {
    pool: &'a PgPool,
    viewer_id: Uuid,
    now: DateTime<Utc>,
    cursor_start_at: Option<DateTime<Utc>>,
    cursor_event_id: Uuid,
    row_limit: i64,
}

/// Runs a page query with the viewer as $1, the time as $2, the cursor as $3 and $4, and the row
/// limit as $5.
macro_rules! fetch_page {
    ($reader:ident, $clauses:tt $(+ $more_clauses:tt)* $(, $argument:expr)*) => {
        select_event_contents!(
            $clauses $(+ $more_clauses)* + " LIMIT $5",
            $reader.viewer_id,
            $reader.now,
            $reader.cursor_start_at,
            $reader.cursor_event_id,
            $reader.row_limit,
            $($argument),*
        )
        .fetch_all($reader.pool)
        .await
    };
}

/// Runs `fetch_page` over the events of all three tabs. An ended event from contacts is included
/// only when the viewer opened it, answered it or is on one of its lists. `$feed_conditions` narrow
/// the feed entries before their events are read.
macro_rules! fetch_page_of_all_tabs {
    ($reader:ident, $feed_conditions:tt, $conditions:tt, $($argument:expr),*) => {
        fetch_page!(
            $reader,
            "WHERE e.id = ANY(ARRAY(
                 SELECT id FROM events WHERE host_id = $1
                 UNION SELECT event_id FROM audience_entries WHERE user_id = $1
                 UNION SELECT event_id FROM guests WHERE user_id = $1
                 UNION SELECT event_id FROM feed_entries
                 WHERE user_id = $1 AND end_at >= $2 " + $feed_conditions + "
             ))
             AND EXISTS (
                 SELECT FROM event_access a
                 WHERE a.event_id = e.id AND a.host_id = host.id AND a.viewer_id = $1
                 OFFSET 0
             ) AND " + $conditions,
            $($argument),*
        )
    };
}

/// Runs `fetch_page` over the ended events in `$access_rows`. Each tab is its own statement, so that
/// its plan holds only that tab's rules.
macro_rules! fetch_past_page {
    ($reader:ident, $access_rows:tt) => {
        fetch_page!(
            $reader,
            "WHERE e.id = ANY(ARRAY(
                 SELECT event_id FROM (SELECT * FROM "
                + $access_rows
                + ") a
                 WHERE viewer_id = $1 AND end_at < $2
                   AND (start_at, event_id) < (coalesce($3, 'infinity'::timestamptz), $4)
                 GROUP BY start_at, event_id
                 ORDER BY start_at DESC, event_id DESC
                 LIMIT $5
             ))
             ORDER BY e.start_at DESC, e.id DESC"
        )
    };
}

impl PageReader<'_> {
    async fn list_upcoming_shared(&self) -> sqlx::Result<Vec<EventContent>> {
        fetch_page!(
            self,
            "WHERE e.id = ANY(ARRAY(
                 SELECT f.event_id FROM feed_entries f
                 WHERE f.user_id = $1
                   AND (f.start_at, f.event_id) > (coalesce($3, '-infinity'::timestamptz), $4)
                   AND EXISTS (
                       SELECT FROM shared_event_access a
                       WHERE a.event_id = f.event_id AND a.viewer_id = $1
                         AND a.start_at = f.start_at AND a.end_at >= $2
                       OFFSET 0
                   )
                 ORDER BY f.start_at, f.event_id
                 LIMIT $5
             ))
             ORDER BY e.start_at, e.id"
        )
    }

    async fn list_upcoming_invited(&self) -> sqlx::Result<Vec<EventContent>> {
        fetch_page!(
            self,
            "WHERE e.id IN (
                   SELECT event_id FROM event_access
                   WHERE viewer_id = $1 AND access_reason = 'invited'
               )
               AND e.end_at >= $2
               AND (e.start_at, e.id) > (coalesce($3, '-infinity'::timestamptz), $4)
             ORDER BY e.start_at, e.id"
        )
    }

    async fn list_upcoming_hosted(&self) -> sqlx::Result<Vec<EventContent>> {
        fetch_page!(
            self,
            "WHERE e.host_id = $1 AND e.end_at >= $2
               AND (e.start_at, e.id) > (coalesce($3, '-infinity'::timestamptz), $4)
             ORDER BY e.start_at, e.id"
        )
    }

    async fn list_past(&self, tab: FeedTab) -> sqlx::Result<Vec<EventContent>> {
        match tab {
            FeedTab::Contacts => fetch_past_page!(self, "shared_event_access"),
            FeedTab::Invited => {
                fetch_past_page!(self, "event_access WHERE access_reason = 'invited'")
            }
            FeedTab::Mine => fetch_past_page!(self, "event_access WHERE access_reason = 'host'"),
        }
    }

    async fn list_overlapping(
        &self,
        range: Range<DateTime<Utc>>,
    ) -> sqlx::Result<Vec<EventContent>> {
        fetch_page_of_all_tabs!(
            self,
            "AND end_at >= $6 AND start_at < $7",
            "e.end_at >= $6 AND e.start_at < $7
             AND (e.start_at, e.id) > (coalesce($3, '-infinity'::timestamptz), $4)
             ORDER BY e.start_at, e.id",
            range.start,
            range.end
        )
    }

    async fn list_containing(&self, words: &[String]) -> sqlx::Result<Vec<EventContent>> {
        // After `***=`, a pattern is literal text. ILIKE would first lowercase every event's text.
        let patterns: Vec<_> = words.iter().map(|word| format!("***={word}")).collect();
        fetch_page_of_all_tabs!(
            self,
            "",
            "concat_ws(' ', e.title, e.place, e.description, host.display_name) ~* ALL($6)
             AND (e.start_at, e.id) < (coalesce($3, 'infinity'::timestamptz), $4)
             ORDER BY e.start_at DESC, e.id DESC",
            &patterns
        )
    }
}
