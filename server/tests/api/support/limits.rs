use chrono::TimeDelta;
use reqwest::header::RETRY_AFTER;

use super::{TestResponse, TestServer, spawn_test_server_with};

/// Starts a server that shares only the database with `server`, as after a restart.
pub async fn spawn_server_on_same_database(server: &TestServer) -> TestServer {
    spawn_test_server_with(&[("DATABASE_URL", &server.database.url)]).await
}

pub fn count_status(responses: &[TestResponse], status: u16) -> usize {
    responses.iter().filter(|response| response.status == status).count()
}

impl TestResponse {
    /// The clock keeps running during a test, so `Retry-After` may be somewhat shorter.
    #[track_caller]
    pub fn assert_rate_limited(&self, expected_code: &str, expected_delay: TimeDelta) {
        self.assert_error(429, expected_code);
        let delay =
            TimeDelta::seconds(self.headers[RETRY_AFTER].to_str().unwrap().parse().unwrap());
        assert!((expected_delay * 3 / 4..=expected_delay).contains(&delay), "Retry-After: {delay}");
    }
}
