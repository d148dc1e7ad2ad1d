use std::process::Command;
use std::time::Duration;

use serde_json::json;
use tokio::io::AsyncWriteExt;
use tokio::net::tcp::OwnedWriteHalf;
use tokio::time::timeout;

use super::raw_request::{ResponseReader, start_post_request};
use crate::support::*;

/// A `POST /events` that the server has started and whose body it waits for.
struct PendingRequest {
    reader: ResponseReader,
    writer: OwnedWriteHalf,
    body: String,
}

impl PendingRequest {
    async fn start(host: &TestUser) -> Self {
        let body = build_event_input(json!({ "visibility": "private" })).to_string();
        let (mut reader, writer) =
            start_post_request(&host.client, "/events", "Expect: 100-continue", body.len()).await;
        assert_eq!(reader.read_status().await, 100);
        Self { reader, writer, body }
    }

    /// Returns the status of the response.
    async fn send_body(mut self) -> u16 {
        self.writer.write_all(self.body.as_bytes()).await.unwrap();
        self.reader.read_status().await
    }
}

async fn send_sigterm(process: &ServerProcess) {
    // The signal handler is installed before the first response.
    process.anonymous.get("/config").await.expect_success();
    let command = format!("kill -TERM {}", process.child.id());
    assert!(Command::new("sh").args(["-c", &command]).status().unwrap().success());
    process.wait_for_log("shutting down").await;
}

async fn assert_successful_exit(process: &mut ServerProcess) {
    wait_until(async || process.child.try_wait().unwrap().is_some()).await;
    assert_eq!(process.child.wait().unwrap().code(), Some(0));
}

#[tokio::test]
async fn sigterm_completes_the_request_in_progress_and_refuses_new_ones() {
    let server = spawn_test_server().await;
    let mut process = ServerProcess::spawn(&server, &[]).await;
    let host = process.connect_user(&create_user(&server, "minji").await);
    let request = PendingRequest::start(&host).await;

    send_sigterm(&process).await;

    host.client.get("/health").await.assert_error(503, "service_unavailable");
    assert_eq!(request.send_body().await, 201);
    assert_successful_exit(&mut process).await;
}

#[tokio::test]
async fn update_of_a_drained_request_reaches_a_socket_on_another_instance() {
    let server = spawn_test_server().await;
    let process = ServerProcess::spawn(&server, &[]).await;
    let host = create_user(&server, "minji").await;
    let mut socket = TestSocket::open(&server, &host).await;
    let request = PendingRequest::start(&process.connect_user(&host)).await;

    send_sigterm(&process).await;
    request.send_body().await;

    let events = list_events(&host, "/events?tab=mine").await;
    assert_eq!(socket.wait_for_topic("event").await["eventId"], events[0]["id"]);
}

#[tokio::test]
async fn sigterm_waits_until_the_job_has_recorded_a_sent_text() {
    let server = spawn_test_server().await;
    let smtp = TestSmtpServer::start().await;
    let host = create_verified_user(&server, "minji").await;
    let event = create_event(&host, json!({})).await;
    send_invitations(&server, &host, event["id"].as_str().unwrap(), &["+821023456789"]).await;
    // The row lock blocks the job between the send and its record.
    let mut transaction = server.state.pool.begin().await.unwrap();
    let lock_query = sqlx::query("SELECT FROM invitations FOR NO KEY UPDATE");
    lock_query.execute(&mut *transaction).await.unwrap();
    let mut process = ServerProcess::spawn(&server, &[("SMTP_URL", &smtp.url)]).await;
    wait_until(async || !smtp.list_messages().is_empty()).await;

    send_sigterm(&process).await;
    transaction.rollback().await.unwrap();

    assert_successful_exit(&mut process).await;
    assert_eq!(server.count_rows("sms_messages").await, 0);
}

#[tokio::test]
async fn sigterm_closes_a_socket_with_the_restart_code() {
    let server = spawn_test_server().await;
    let process = ServerProcess::spawn(&server, &[]).await;
    let user = process.connect_user(&create_user(&server, "minji").await);
    let mut socket = TestSocket::open(&server, &user).await;

    send_sigterm(&process).await;

    assert_eq!(socket.wait_for_close().await, 1012);
}

#[tokio::test]
async fn stalled_request_delays_the_exit_only_until_the_shutdown_timeout() {
    let server = spawn_test_server().await;
    let mut process = ServerProcess::spawn(&server, &[("SHUTDOWN_TIMEOUT_MS", "100")]).await;
    let host = process.connect_user(&create_user(&server, "minji").await);
    let _request = PendingRequest::start(&host).await;

    send_sigterm(&process).await;

    // The default of SHUTDOWN_TIMEOUT_MS is 20 seconds.
    timeout(Duration::from_secs(15), assert_successful_exit(&mut process)).await.unwrap();
}
