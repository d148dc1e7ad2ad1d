//! Routes that control the stand-ins.

use actix_web::web::{Data, Json, ServiceConfig};
use actix_web::{HttpResponse, get, post, put};
use chrono::{DateTime, TimeDelta, Utc};
use gibyeol_server::clock::Clock;
use gibyeol_server::error::ApiResult;
use gibyeol_server::jobs::run_due_jobs;
use gibyeol_server::sms::SmsSendError;
use gibyeol_server::state::AppState;
use serde::{Deserialize, Serialize};

use crate::stand_ins::{AdjustableClock, RecordedSms, RecordingSmsSender};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_sms_messages)
        .service(update_sms_gateway)
        .service(advance_clock)
        .service(run_jobs);
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SmsGatewayRequest {
    is_refusing: bool,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ClockRequest {
    advance_seconds: i32,
}

#[derive(Serialize)]
struct ClockResponse {
    now: DateTime<Utc>,
}

#[get("/dev/sms")]
async fn list_sms_messages(sender: Data<RecordingSmsSender>) -> Json<Vec<RecordedSms>> {
    Json(sender.list_messages().await)
}

#[put("/dev/sms-gateway")]
async fn update_sms_gateway(
    sender: Data<RecordingSmsSender>,
    request: Json<SmsGatewayRequest>,
) -> HttpResponse {
    sender.set_failure(request.is_refusing.then_some(SmsSendError::PermanentRefusal)).await;
    HttpResponse::NoContent().finish()
}

#[post("/dev/clock")]
async fn advance_clock(
    clock: Data<AdjustableClock>,
    request: Json<ClockRequest>,
) -> Json<ClockResponse> {
    clock.advance_by(TimeDelta::seconds(request.advance_seconds.into()));
    Json(ClockResponse { now: clock.now() })
}

#[post("/dev/jobs")]
async fn run_jobs(state: Data<AppState>) -> ApiResult<HttpResponse> {
    run_due_jobs(&state).await?;
    Ok(HttpResponse::NoContent().finish())
}
