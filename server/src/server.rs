//! Assembles the Actix application and stops it without interrupting work.

use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{Server, ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::http::header::CACHE_CONTROL;
use actix_web::middleware::{DefaultHeaders, Next, from_fn};
use actix_web::web::{self, Data, PathConfig};
use actix_web::{App, Error, HttpResponse};
use tokio::time::timeout;
use utoipa_actix_web::AppExt;

use crate::error::{ApiError, ErrorCode};
use crate::http::log_request;
use crate::limits::limit_request_rate;
use crate::live::flush_updates;
use crate::routes::configure_routes;
use crate::state::AppState;
use crate::web::render_page_errors;

/// Longer than the idle timeout of common proxies, which would otherwise reuse a closing connection.
pub const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);

pub fn create_app(
    state: Data<AppState>,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = Error,
        InitError = (),
    >,
> {
    App::new()
        .into_utoipa_app()
        .configure(configure_routes)
        .into_app()
        .app_data(state)
        .app_data(PathConfig::default().error_handler(|_, _| ApiError::not_found("route").into()))
        .default_service(web::to(async || HttpResponse::from_error(ApiError::not_found("route"))))
        .wrap(from_fn(limit_request_rate))
        .wrap(from_fn(track_request))
        .wrap(from_fn(log_request))
        .wrap(from_fn(render_page_errors))
        // A phone's HTTP cache would otherwise keep responses on disk after sign-out.
        .wrap(DefaultHeaders::new().add((CACHE_CONTROL, "no-store")))
}

/// Serves until SIGTERM or Ctrl-C, then waits for the requests and job steps in progress.
///
/// A pooled connection stops working when the Actix worker that opened it exits, so all work must
/// end before any worker does. Build `server` with `disable_signals`.
pub async fn serve_until_signal(server: Server, state: &AppState) -> anyhow::Result<()> {
    let handle = server.handle();
    let stop_on_signal = async {
        wait_for_signal().await?;
        let is_drained = timeout(state.config.shutdown_timeout, drain_tasks(state)).await.is_ok();
        if !is_drained {
            tracing::warn!(task_count = state.tasks.len(), "SHUTDOWN_TIMEOUT_MS has elapsed");
        }
        // The publisher has stopped, and other instances need the updates of the drained tasks.
        if let Err(error) = flush_updates(state).await {
            tracing::warn!(%error, "cannot publish the last live updates");
        }
        handle.stop(is_drained).await;
        Ok(())
    };
    tokio::try_join!(server, stop_on_signal)?;
    Ok(())
}

async fn drain_tasks(state: &AppState) {
    state.shutdown.cancel();
    tracing::info!("shutting down");
    state.tasks.close();
    state.tasks.wait().await;
}

async fn track_request(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let _task_token = state.tasks.token();
    if state.shutdown.is_cancelled() {
        let error = ApiError::new(ErrorCode::ServiceUnavailable, "the server is shutting down");
        return Err(error.into());
    }
    next.call(request).await
}

#[cfg(unix)]
async fn wait_for_signal() -> std::io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        _ = terminate.recv() => Ok(()),
        result = tokio::signal::ctrl_c() => result,
    }
}

#[cfg(not(unix))]
async fn wait_for_signal() -> std::io::Result<()> {
    tokio::signal::ctrl_c().await
}
