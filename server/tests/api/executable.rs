//! Runs the `gibyeol-server` executable against a local SMTP server.

use std::io::{BufRead, BufReader, Read};
use std::process::{Child, ChildStderr, Stdio};

use serde_json::json;

use crate::support::*;

struct ServerProcess {
    child: Child,
    log_reader: BufReader<ChildStderr>,
    /// Sends the token of the user that `spawn` received.
    client: ApiClient,
}

impl ServerProcess {
    fn spawn(server: &TestServer, smtp_server: &TestSmtpServer, user: &TestUser) -> Self {
        let mut command = build_binary_command(server);
        let mut child =
            command.env("SMTP_URL", &smtp_server.url).stderr(Stdio::piped()).spawn().unwrap();
        let mut log_reader = BufReader::new(child.stderr.take().unwrap());
        let base_url = (&mut log_reader)
            .lines()
            .find_map(|line| Some(line.unwrap().split_once("listening on ")?.1.to_owned()))
            .expect("the server logs its address before it exits");
        let client = ApiClient::new(base_url).with_token(user.client.token.as_ref().unwrap());
        Self { child, log_reader, client }
    }

    fn stop_and_read_log(mut self) -> String {
        self.child.kill().unwrap();
        let mut log = String::new();
        self.log_reader.read_to_string(&mut log).unwrap();
        log
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().and_then(|()| self.child.wait()).unwrap();
    }
}

#[actix_web::test]
async fn code_that_arrives_over_smtp_verifies_the_number() {
    let server = spawn_test_server().await;
    let smtp_server = TestSmtpServer::start().await;
    let process = ServerProcess::spawn(&server, &smtp_server, &create_user(&server, "minji").await);
    let body = json!({ "phoneE164": "+821023456789" });
    process.client.post("/verify/start", body).await.expect_success();

    let mail = &smtp_server.list_messages()[0];
    let body = json!({ "code": extract_code(&mail.body) });
    let account = process.client.post("/verify/confirm", body).await.expect_success();

    assert_eq!(mail.recipient, "821023456789@sms.example.com");
    assert_eq!(account["verified"], true);
}

#[actix_web::test]
async fn log_holds_no_token_number_or_hash() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "minji").await;
    let event = create_event(&host, json!({})).await;
    let link_path = create_share_link(&host, event["id"].as_str().unwrap()).await;
    let link_token = link_path.trim_start_matches("/i/");
    let smtp_server = TestSmtpServer::start().await;
    smtp_server.set_behavior(SmtpBehavior::RefusePermanently);
    let process = ServerProcess::spawn(&server, &smtp_server, &host);

    process.client.post("/verify/start", json!({ "phoneE164": host.phone_e164 })).await;
    process.client.post("/contacts/sync", json!({ "contactHashes": [host.phone_hash] })).await;
    process.client.post("/contacts/sync", json!({ "contactHashes": host.phone_hash })).await;
    process.client.get(&link_path).await;
    process.client.get(&format!("{link_path}/unknown")).await;
    process.client.get(&format!("/links/{link_token}")).await;

    let log = process.stop_and_read_log();
    assert_eq!(log.matches("status=").count(), 6, "{log}");
    let subscriber_number = host.phone_e164.trim_start_matches("+8210");
    for secret in [link_token, subscriber_number, &host.phone_hash, &host.client.token.unwrap()] {
        assert!(!log.contains(secret), "{log}");
    }
}
