use actix_web::get;
use actix_web::web::{Data, Json};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::{Page, PageQuery, ValidQuery};
use crate::state::AppState;
use crate::values::{Category, EventId, NotificationId, TimeZone, Timestamp, UserId};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_reminders);
}

/// A reminder with what a device needs to show it offline.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Reminder {
    id: NotificationId,
    event_id: EventId,
    user_id: UserId,
    fire_at: DateTime<Utc>,
    delivered: bool,
    title: String,
    category: Category,
    start_at: DateTime<Utc>,
    time_zone: TimeZone,
    all_day: bool,
    #[schema(required)]
    place: Option<String>,
    #[schema(required)]
    meeting_url: Option<String>,
}

/// Lists the user's pending reminders, soonest first.
#[utoipa::path(
    tag = "notifications",
    params(PageQuery),
    responses((status = OK, body = Page<Reminder>))
)]
#[get("/reminders")]
async fn list_reminders(
    state: Data<AppState>,
    user: CurrentUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Reminder>>> {
    let cursor = page.decode_cursor::<(Timestamp, NotificationId)>()?;
    let reminders = sqlx::query_as!(
        Reminder,
        r#"SELECT r.id, r.event_id, r.user_id AS "user_id!", r.fire_at, r.delivered, e.title,
               e.category, e.start_at, e.time_zone, e.all_day, e.place, e.meeting_url
           FROM reminders r
           JOIN events e ON e.id = r.event_id
           WHERE r.user_id = $1 AND NOT r.delivered
               AND EXISTS (SELECT FROM current_reminders WHERE id = r.id)
               AND (r.fire_at, r.id) > (coalesce($2, timestamptz '-infinity'), $3)
               AND EXISTS (
                   SELECT FROM event_access a
                   WHERE a.event_id = e.id AND a.host_id = e.host_id AND a.viewer_id = $1
                   OFFSET 0
               )
           ORDER BY r.fire_at, r.id
           LIMIT $4"#,
        user.id.0,
        cursor.map(|(fire_at, _)| fire_at.0),
        cursor.map(|(_, id)| id.0),
        page.get_row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(page.build_page(reminders, |reminder| (reminder.fire_at, reminder.id))))
}
