use std::cell::{Cell, RefCell};
use std::collections::BTreeSet;

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::*;

const WRITER_COUNT: usize = 8;
const OUTAGE_COUNT: usize = 3;

struct Fixture {
    /// Reaches the database through `proxy`.
    process: ServerProcess,
    proxy: DatabaseProxy,
    smtp: TestSmtpServer,
    /// Reaches the database directly.
    server: TestServer,
    /// A user of `server`.
    host: TestUser,
}

impl Fixture {
    async fn create() -> Self {
        let server = spawn_test_server().await;
        let host = create_verified_user(&server, "minji").await;
        let proxy = DatabaseProxy::start(&server).await;
        let smtp = TestSmtpServer::start().await;
        let variables = [("DATABASE_URL", proxy.url.as_str()), ("SMTP_URL", &smtp.url)];
        let process = ServerProcess::spawn(&server, &variables).await;
        Self { process, proxy, smtp, server, host }
    }

    /// Creates events concurrently before, during and after each outage.
    async fn post_events_through_outages(&self) -> Vec<TestResponse> {
        let host = self.process.connect_user(&self.host);
        let responses = RefCell::new(Vec::new());
        let is_finished = Cell::new(false);
        let post_events = async || {
            while !is_finished.get() {
                let response = post_event(&host, json!({})).await;
                responses.borrow_mut().push(response);
            }
        };
        let wait_for_responses = async |status| {
            let expected_count = count_status(&responses.borrow(), status) + 2 * WRITER_COUNT;
            wait_until(async || count_status(&responses.borrow(), status) >= expected_count).await;
        };
        let run_outages = async {
            wait_for_responses(201).await;
            for _ in 0..OUTAGE_COUNT {
                self.proxy.start_outage();
                wait_for_responses(503).await;
                self.proxy.end_outage();
                wait_for_responses(201).await;
            }
            is_finished.set(true);
        };
        tokio::join!(join_all((0..WRITER_COUNT).map(|_| post_events())), run_outages);
        responses.take()
    }
}

fn collect_ids(events: impl IntoIterator<Item = Value>) -> BTreeSet<String> {
    events.into_iter().map(|event| event["id"].as_str().unwrap().to_owned()).collect()
}

#[tokio::test]
async fn every_write_is_either_stored_completely_or_refused_with_503() {
    let fixture = Fixture::create().await;
    let viewer = create_user(&fixture.server, "jiwoo").await;
    sync_contacts(&viewer, &[&fixture.host]).await;

    let responses = fixture.post_events_through_outages().await;

    let (successes, failures): (Vec<_>, Vec<_>) =
        responses.into_iter().partition(|response| response.status == 201);
    failures.iter().for_each(|response| response.assert_error(503, "service_unavailable"));
    let acknowledged_ids = collect_ids(successes.into_iter().map(|response| response.json));
    let stored_ids = collect_ids(list_events(&fixture.host, "/events?tab=mine").await);
    let shared_ids = collect_ids(list_events(&viewer, "/events?tab=contacts").await);
    assert!(acknowledged_ids.is_subset(&stored_ids));
    assert_eq!(shared_ids, stored_ids);
}

#[tokio::test]
async fn health_check_fails_only_until_the_outage_ends() {
    let fixture = Fixture::create().await;
    let client = &fixture.process.anonymous;

    fixture.proxy.start_outage();
    client.get("/health").await.assert_error(503, "service_unavailable");

    fixture.proxy.end_outage();
    wait_until(async || client.get("/health").await.status == 200).await;
}

#[tokio::test]
async fn socket_gets_a_resync_and_further_updates_after_an_outage() {
    let fixture = Fixture::create().await;
    let host = fixture.process.connect_user(&fixture.host);
    let mut socket = TestSocket::open(&fixture.server, &host).await;
    fixture.proxy.start_outage();
    // Each request discards one closed connection of the pool.
    for _ in 0..fixture.server.state.config.database_pool_size {
        host.client.get("/me").await.assert_error(503, "service_unavailable");
    }

    fixture.proxy.end_outage();
    socket.wait_for_topic("resync").await;
    let event = create_event(&host, json!({})).await;

    assert_eq!(socket.wait_for_topic("event").await["eventId"], event["id"]);
}

#[tokio::test]
async fn text_queued_during_an_outage_is_sent_after_it() {
    let fixture = Fixture::create().await;
    let event = create_event(&fixture.host, json!({})).await;
    let event_id = event["id"].as_str().unwrap();
    fixture.proxy.start_outage();
    fixture.process.wait_for_log(r#"job="send_due_sms_messages""#).await;
    send_invitations(&fixture.server, &fixture.host, event_id, &["+821023456789"]).await;

    fixture.proxy.end_outage();
    wait_until(async || fixture.server.count_rows("sms_messages").await == 0).await;

    assert_eq!(fixture.smtp.list_messages().len(), 1);
}
