use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get};
use chrono::{Months, NaiveDate, NaiveTime, TimeDelta};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{LunarDate, build_ics_response};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::events::{Event, VisibleEvent, get_viewer_content};
use crate::feed::{EventFilter, list_event_page};
use crate::http::{Page, PageQuery, ValidQuery};
use crate::state::AppState;
use crate::values::EventId;

const MAX_UTC_OFFSET: TimeDelta = TimeDelta::hours(14);

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct MonthQuery {
    #[garde(range(min = 1900, max = 2100))]
    #[param(minimum = 1900, maximum = 2100)]
    year: i32,
    #[garde(skip)]
    #[param(minimum = 1, maximum = 12)]
    month: u32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CalendarDay {
    date: NaiveDate,
    lunar_date: LunarDate,
}

#[derive(Serialize, ToSchema)]
struct CalendarMonth {
    days: Vec<CalendarDay>,
    events: Page<Event>,
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_calendar_month).service(export_event_ics);
}

/// Returns the days of a month, and the events of all tabs that overlap it in any time zone.
#[utoipa::path(
    tag = "calendar",
    params(MonthQuery, PageQuery),
    responses((status = OK, body = CalendarMonth))
)]
#[get("/calendar")]
async fn get_calendar_month(
    state: Data<AppState>,
    viewer: CurrentUser,
    ValidQuery(query): ValidQuery<MonthQuery>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<CalendarMonth>> {
    let start_date = NaiveDate::from_ymd_opt(query.year, query.month, 1)
        .ok_or_else(|| ApiError::invalid_field("month", "is not between 1 and 12"))?;
    let end_date = start_date + Months::new(1);
    let days = start_date
        .iter_days()
        .take_while(|date| *date < end_date)
        .map(|date| CalendarDay { date, lunar_date: LunarDate::from_solar(date) })
        .collect();

    let to_instant = |date: NaiveDate| date.and_time(NaiveTime::MIN).and_utc();
    let range = to_instant(start_date) - MAX_UTC_OFFSET..to_instant(end_date) + MAX_UTC_OFFSET;
    let events = list_event_page(&state, &viewer, EventFilter::Overlapping(range), &page).await?;
    Ok(Json(CalendarMonth { days, events }))
}

/// Returns the event as an iCalendar file.
#[utoipa::path(
    tag = "calendar",
    params(("id" = EventId, Path)),
    responses((status = OK, content_type = "text/calendar", body = String))
)]
#[get("/events/{id}/calendar.ics")]
async fn export_event_ics(state: Data<AppState>, event: VisibleEvent) -> ApiResult<HttpResponse> {
    Ok(build_ics_response(&get_viewer_content(&state.pool, event.id, event.viewer.id).await?))
}
