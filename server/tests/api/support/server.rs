use std::net::TcpListener;
use std::sync::Arc;

use actix_web::HttpServer;
use actix_web::web::Data;
use gibyeol_server::config::Config;
use gibyeol_server::jobs::run_due_jobs;
use gibyeol_server::server::{KEEP_ALIVE_TIMEOUT, create_app};
use gibyeol_server::state::AppState;
use tempfile::TempDir;

use super::ApiClient;
use crate::stand_ins::{
    AdjustableClock, DisposableDatabase, RecordedSms, RecordingSmsSender, create_default_variables,
};

/// The real application on a free port. Its jobs run only on `run_jobs`.
pub struct TestServer {
    /// A client without a bearer token.
    pub anonymous: ApiClient,
    pub state: Data<AppState>,
    pub clock: Arc<AdjustableClock>,
    pub sms: Arc<RecordingSmsSender>,
    pub media_directory: TempDir,
    pub database: DisposableDatabase,
}

pub async fn spawn_test_server() -> TestServer {
    spawn_test_server_with(&[]).await
}

/// `overrides` are environment variables.
pub async fn spawn_test_server_with(overrides: &[(&str, &str)]) -> TestServer {
    let database = DisposableDatabase::create().await.expect("DATABASE_URL is reachable");
    let media_directory = tempfile::tempdir().unwrap();
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let address = listener.local_addr().unwrap();

    let mut variables = create_default_variables(&database.url, address, media_directory.path());
    variables.extend(overrides.iter().copied());
    let config = Config::from_variables(&variables).unwrap();
    let clock = Arc::new(AdjustableClock::default());
    let sms = Arc::new(RecordingSmsSender::from_variables(&variables).unwrap());
    let state = AppState::connect(config, sms.clone(), clock.clone()).await.unwrap();

    spawn_server_thread(state.clone(), listener);

    let anonymous = ApiClient::new(format!("http://{address}"));
    TestServer { anonymous, state, clock, sms, media_directory, database }
}

/// The server has its own thread, so that it can release its sockets after the test's runtime ends.
fn spawn_server_thread(state: Data<AppState>, listener: TcpListener) {
    std::thread::spawn(move || {
        let shutdown = state.shutdown.clone().cancelled_owned();
        let server = HttpServer::new(move || create_app(state.clone()))
            .workers(1)
            .keep_alive(KEEP_ALIVE_TIMEOUT)
            .shutdown_signal(shutdown)
            .shutdown_timeout(0);
        actix_web::rt::System::new().block_on(async { server.listen(listener)?.run().await })
    });
}

impl TestServer {
    pub async fn run_jobs(&self) {
        run_due_jobs(&self.state).await.unwrap();
    }

    /// Returns the bodies of the messages sent to `phone_e164`, oldest first.
    pub async fn list_sms_bodies(&self, phone_e164: &str) -> Vec<String> {
        let is_match = |message: &RecordedSms| message.phone_e164 == phone_e164;
        let messages = self.sms.list_messages().await;
        messages.into_iter().filter(is_match).map(|message| message.body).collect()
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::query(sql).execute(&self.state.pool).await.unwrap();
    }

    pub async fn count_rows(&self, table_name: &'static str) -> i64 {
        let sql = sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table_name}"));
        sqlx::query_scalar(sql).fetch_one(&self.state.pool).await.unwrap()
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
