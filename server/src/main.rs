//! Release entry point: the server with the SMTP sender and the system clock.

use std::net::TcpListener;
use std::sync::Arc;

use actix_web::HttpServer;
use actix_web::web::Data;
use anyhow::Context;
use clap::Parser;
use gibyeol_server::clock::SystemClock;
use gibyeol_server::config::{Config, SmtpConfig, Variables};
use gibyeol_server::jobs::spawn_jobs;
use gibyeol_server::logging::init_logging;
use gibyeol_server::metrics::spawn_metrics_server;
use gibyeol_server::operator::{OperatorCommand, run_operator_command};
use gibyeol_server::server::{KEEP_ALIVE_TIMEOUT, create_app, serve_until_signal};
use gibyeol_server::sms::SmtpSmsSender;
use gibyeol_server::state::AppState;

// glibc's allocator does not return argon2's memory to the operating system.
#[cfg(target_os = "linux")]
#[global_allocator]
static ALLOCATOR: tikv_jemallocator::Jemalloc = tikv_jemallocator::Jemalloc;

/// The Gibyeol server. Without a command, it serves HTTP. Environment variables configure it.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<OperatorCommand>,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    init_logging();
    let variables = Variables::from_iter(std::env::vars());
    let config = Config::from_variables(&variables)?;
    let sms_sender = SmtpSmsSender::new(SmtpConfig::from_variables(&variables)?)?;
    let state = AppState::connect(config, Arc::new(sms_sender), Arc::new(SystemClock)).await?;

    match arguments.command {
        Some(command) => run_operator_command(&state, command, &mut std::io::stdout()).await,
        None => run_server(state).await,
    }
}

async fn run_server(state: Data<AppState>) -> anyhow::Result<()> {
    spawn_metrics_server(state.clone())?;
    let bind_address = state.config.bind_address;
    let listener = TcpListener::bind(bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    let app_state = state.clone();
    let server = HttpServer::new(move || create_app(app_state.clone()))
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .disable_signals()
        .listen(listener)?
        .run();
    spawn_jobs(&state);
    serve_until_signal(server, &state).await
}
