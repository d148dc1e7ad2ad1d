mod blocks;
mod operator;
mod reports;

use std::process::Output;

use serde_json::{Value, json};

use crate::support::*;

/// The host and the member hold each other's number.
async fn create_fixture() -> EventFixture {
    let fixture = EventFixture::create().await;
    sync_contacts(&fixture.host, &[&fixture.member]).await;
    fixture
}

/// Signs the guestbook as "A friend" and returns the entry's ID.
async fn sign_guestbook(author: &TestUser, event: &Value) -> String {
    let body = json!({ "name": "A friend", "message": "Send money here" });
    let entry = author.client.post(&build_event_path(event, "/guestbook"), body).await;
    entry.expect_success()["id"].as_str().unwrap().to_owned()
}

async fn run_operator_command(server: &TestServer, arguments: &[&str]) -> Output {
    let mut command = build_binary_command(server);
    command.args(arguments);
    tokio::task::spawn_blocking(move || command.output().unwrap()).await.unwrap()
}
