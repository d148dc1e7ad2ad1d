//! Development entry point: the server with stand-ins, CORS and the `/dev` routes.

mod routes;
mod sms_log_file;
mod stand_ins;

use std::net::{SocketAddr, TcpListener};
use std::path::Path;
use std::sync::Arc;

use actix_cors::Cors;
use actix_web::HttpServer;
use actix_web::web::Data;
use clap::Parser;
use gibyeol_server::config::Config;
use gibyeol_server::http::build_openapi;
use gibyeol_server::jobs::spawn_jobs;
use gibyeol_server::logging::init_logging;
use gibyeol_server::server::{KEEP_ALIVE_TIMEOUT, create_app, serve_until_signal};
use gibyeol_server::state::AppState;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

use crate::sms_log_file::FileLoggingSmsSender;
use crate::stand_ins::{
    AdjustableClock, DisposableDatabase, RecordingSmsSender, create_default_variables,
    get_database_url,
};

#[derive(Parser)]
struct Arguments {
    /// Print the OpenAPI document and exit.
    #[arg(long)]
    print_openapi: bool,
    /// Use a new database and data directory, and remove both on exit.
    #[arg(long)]
    disposable: bool,
    /// Run the background jobs only on `POST /dev/jobs`.
    #[arg(long)]
    manual_jobs: bool,
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    bind_address: SocketAddr,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    if arguments.print_openapi {
        println!("{}", build_openapi().to_pretty_json()?);
        return Ok(());
    }

    init_logging();
    if arguments.disposable {
        let database = DisposableDatabase::create().await?;
        let data_directory = tempfile::tempdir()?;
        return run_server(&arguments, &database.url, data_directory.path()).await;
    }
    let database_url = get_database_url();
    if !Postgres::database_exists(&database_url).await? {
        Postgres::create_database(&database_url).await?;
    }
    let data_directory = Path::new(env!("CARGO_MANIFEST_DIR")).join(".data");
    run_server(&arguments, &database_url, &data_directory).await
}

async fn run_server(
    arguments: &Arguments,
    database_url: &str,
    data_directory: &Path,
) -> anyhow::Result<()> {
    let listener = TcpListener::bind(arguments.bind_address)?;
    let address = listener.local_addr()?;
    let media_directory = data_directory.join("media");
    std::fs::create_dir_all(&media_directory)?;

    let mut variables = create_default_variables(database_url, address, &media_directory);
    variables.extend(std::env::vars().filter(|(name, _)| name != "DATABASE_URL"));
    let config = Config::from_variables(&variables)?;
    let clock = Arc::new(AdjustableClock::default());
    let sms_recorder = Arc::new(RecordingSmsSender::from_variables(&variables)?);
    let sms_sender =
        FileLoggingSmsSender::new(sms_recorder.clone(), &data_directory.join("sms.log"))?;
    let state = AppState::connect(config, Arc::new(sms_sender), clock.clone()).await?;

    let app_state = state.clone();
    let server = HttpServer::new(move || {
        create_app(app_state.clone())
            .app_data(Data::from(clock.clone()))
            .app_data(Data::from(sms_recorder.clone()))
            .configure(routes::configure_routes)
            .wrap(Cors::permissive())
    })
    .workers(2)
    .shutdown_timeout(0)
    .keep_alive(KEEP_ALIVE_TIMEOUT)
    .disable_signals()
    .listen(listener)?
    .run();
    if !arguments.manual_jobs {
        spawn_jobs(&state);
    }
    // Scripts wait for this line and read the port from it.
    println!("listening on http://{address}");
    serve_until_signal(server, &state).await
}
