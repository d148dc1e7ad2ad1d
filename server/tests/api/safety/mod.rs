mod blocks;
mod operator;
mod reports;

use std::process::Output;

use serde_json::{Value, json};

use crate::support::*;

/// A public event, and two members who hold each other's number.
struct Fixture {
    server: TestServer,
    host: TestUser,
    viewer: TestUser,
    event: Value,
}

async fn create_fixture() -> Fixture {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let viewer = create_verified_user(&server, "viewer").await;
    sync_contacts(&host, &[&viewer]).await;
    sync_contacts(&viewer, &[&host]).await;
    let event = create_event(&host, json!({})).await;
    Fixture { server, host, viewer, event }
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
