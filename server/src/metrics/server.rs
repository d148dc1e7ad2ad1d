use std::net::TcpListener;
use std::time::Duration;

use actix_web::web::Data;
use actix_web::{App, HttpResponse, HttpServer, get};
use anyhow::Context;
use prometheus_client::encoding::text::encode;
use prometheus_client::metrics::family::Family;
use prometheus_client::metrics::gauge::{ConstGauge, Gauge};
use tokio::time::timeout;

use crate::error::ApiResult;
use crate::sms::UNREACHABLE_GATEWAY_DELAY;
use crate::state::AppState;

const CONTENT_TYPE: &str = "application/openmetrics-text; version=1.0.0; charset=utf-8";
/// Below Prometheus's default scrape timeout of 10 seconds.
const QUERY_TIMEOUT: Duration = Duration::from_secs(5);

type QueueDepths = Family<[(&'static str, &'static str); 1], Gauge>;

/// Serves `GET /metrics` until the process exits. Does nothing without `METRICS_BIND_ADDRESS`.
pub fn spawn_metrics_server(state: Data<AppState>) -> anyhow::Result<()> {
    let Some(bind_address) = state.config.metrics_bind_address else { return Ok(()) };
    let listener = TcpListener::bind(bind_address)
        .with_context(|| format!("cannot listen on METRICS_BIND_ADDRESS {bind_address}"))?;
    tracing::info!("serving metrics on http://{}", listener.local_addr()?);
    let server = HttpServer::new(move || App::new().app_data(state.clone()).service(get_metrics))
        .workers(1)
        .disable_signals()
        .listen(listener)?
        .run();
    tokio::spawn(server);
    Ok(())
}

#[get("/metrics")]
async fn get_metrics(state: Data<AppState>) -> ApiResult<HttpResponse> {
    let mut registry = state.metrics.build_registry();
    let socket_count = ConstGauge::new(state.live.count_sockets() as i64);
    registry.register("open_sockets", "Authenticated WebSockets", socket_count);
    // The other metrics stay available during a database outage.
    match get_queue_depths(&state).await {
        Ok(depths) => registry.register("queue_depth", "Due rows of all instances", depths),
        Err(error) => tracing::warn!(%error, "cannot read the queue depths"),
    }

    let mut body = String::new();
    encode(&mut body, &registry).context("cannot encode the metrics")?;
    Ok(HttpResponse::Ok().content_type(CONTENT_TYPE).body(body))
}

async fn get_queue_depths(state: &AppState) -> anyhow::Result<QueueDepths> {
    let now = state.clock.now();
    // A text that waits for an unreachable gateway is rescheduled, and must still count as due.
    let query = sqlx::query!(
        r#"SELECT
               (SELECT count(*) FROM sms_messages WHERE send_at <= $2) AS "sms!",
               (SELECT count(*) FROM reminders WHERE NOT delivered AND fire_at <= $1) AS "reminders!",
               (SELECT count(*) FROM invitations WHERE next_attempt_at <= $1) AS "invitations!",
               (SELECT count(*) FROM notifications WHERE next_attempt_at <= $1) AS "notifications!""#,
        now,
        now + UNREACHABLE_GATEWAY_DELAY,
    );
    let counts = timeout(QUERY_TIMEOUT, query.fetch_one(&state.pool)).await??;

    let depths = QueueDepths::default();
    for (queue, row_count) in [
        ("sms", counts.sms),
        ("reminders", counts.reminders),
        ("push_invitations", counts.invitations),
        ("push_notifications", counts.notifications),
    ] {
        depths.get_or_create(&[("queue", queue)]).set(row_count);
    }
    Ok(depths)
}
