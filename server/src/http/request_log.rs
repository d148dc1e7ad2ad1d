use std::time::Instant;

use actix_web::Error;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::web::Data;

use crate::state::AppState;

/// Logs and counts each request by its route pattern and not its path, which can contain an
/// invitation token. It never logs the message of a 4xx error, which can quote the input.
pub async fn log_request(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let started_at = Instant::now();
    let response = next.call(request).await?;

    let method = response.request().method().as_str();
    let route = response.request().match_pattern();
    let status = response.status().as_u16();
    let duration = started_at.elapsed();
    let duration_ms = duration.as_millis();
    match response.response().error().filter(|_| response.status().is_server_error()) {
        Some(error) => tracing::error!(method, route, status, duration_ms, %error),
        None => tracing::info!(method, route, status, duration_ms),
    }
    state.metrics.record_request(method, route, status, duration);
    Ok(response)
}
