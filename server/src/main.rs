//! Release entry point: the server with the SMTP sender and the system clock.

use std::net::TcpListener;
use std::sync::Arc;

use actix_web::HttpServer;
use anyhow::Context;
use gibyeol_server::clock::SystemClock;
use gibyeol_server::config::{Config, SmtpConfig, Variables};
use gibyeol_server::jobs::spawn_jobs;
use gibyeol_server::logging::init_logging;
use gibyeol_server::server::{create_app, serve_until_signal};
use gibyeol_server::sms::SmtpSmsSender;
use gibyeol_server::state::AppState;

// glibc's allocator does not return argon2's memory to the operating system.
#[cfg(target_os = "linux")]
#[global_allocator]
static ALLOCATOR: tikv_jemallocator::Jemalloc = tikv_jemallocator::Jemalloc;

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    init_logging();
    let variables = Variables::from_iter(std::env::vars());
    let config = Config::from_variables(&variables)?;
    let sms_sender = SmtpSmsSender::new(SmtpConfig::from_variables(&variables)?)?;
    let listener = TcpListener::bind(config.bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;

    let state = AppState::connect(config, Arc::new(sms_sender), Arc::new(SystemClock)).await?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    let app_state = state.clone();
    let server = HttpServer::new(move || create_app(app_state.clone()))
        .disable_signals()
        .listen(listener)?
        .run();
    spawn_jobs(&state);
    serve_until_signal(server, &state).await
}
