use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::devices::{get_device, upsert_device};
use super::inbox::{count_unread, load_inbox_page};
use super::models::{
    AcknowledgementRequest, DeviceRequest, MarkReadRequest, Notification, UnreadCount,
};
use super::receipts::{record_acknowledgements, record_reads};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::{Page, PageQuery, ValidJson, ValidQuery};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_notifications)
        .service(get_unread_count)
        .service(mark_notifications_read)
        .service(register_device)
        .service(list_device_notifications)
        .service(acknowledge_notifications);
}

/// Lists the user's notifications, newest first.
#[utoipa::path(
    tag = "notifications",
    params(PageQuery),
    responses((status = OK, body = Page<Notification>))
)]
#[get("/notifications")]
async fn list_notifications(
    state: Data<AppState>,
    user: CurrentUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Notification>>> {
    Ok(Json(load_inbox_page(&state, user, None, &page).await?))
}

/// Counts the user's unread notifications.
#[utoipa::path(tag = "notifications", responses((status = OK, body = UnreadCount)))]
#[get("/notifications/unread-count")]
async fn get_unread_count(
    state: Data<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<UnreadCount>> {
    Ok(Json(UnreadCount { unread_count: count_unread(&state.pool, user.id).await? }))
}

/// Marks notifications as read, which also acknowledges them.
#[utoipa::path(
    tag = "notifications",
    request_body = MarkReadRequest,
    responses((status = NO_CONTENT))
)]
#[post("/notifications/read")]
async fn mark_notifications_read(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<MarkReadRequest>,
) -> ApiResult<HttpResponse> {
    record_reads(&state, user.id, request.notification_ids.as_deref()).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Registers the device of the current session.
#[utoipa::path(
    tag = "notifications",
    request_body = DeviceRequest,
    responses((status = NO_CONTENT))
)]
#[put("/device")]
async fn register_device(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<DeviceRequest>,
) -> ApiResult<HttpResponse> {
    upsert_device(&state.pool, user, request.token, state.clock.now()).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists the unread notifications that the session's device has yet to show, newest first.
#[utoipa::path(
    tag = "notifications",
    params(PageQuery),
    responses((status = OK, body = Page<Notification>))
)]
#[get("/device/notifications")]
async fn list_device_notifications(
    state: Data<AppState>,
    user: CurrentUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Notification>>> {
    let device = get_device(&state.pool, user).await?;
    Ok(Json(load_inbox_page(&state, user, Some(device), &page).await?))
}

/// Records that the session's device has shown the notifications, so that no text follows them.
#[utoipa::path(
    tag = "notifications",
    request_body = AcknowledgementRequest,
    responses((status = NO_CONTENT))
)]
#[post("/device/acknowledgements")]
async fn acknowledge_notifications(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<AcknowledgementRequest>,
) -> ApiResult<HttpResponse> {
    let device = get_device(&state.pool, user).await?;
    record_acknowledgements(&state, user.id, device.token, &request.notification_ids).await?;
    Ok(HttpResponse::NoContent().finish())
}
