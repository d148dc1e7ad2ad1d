//! Runs the `gibyeol-server` executable against a local SMTP server.

use serde_json::json;

use crate::support::*;

#[actix_web::test]
async fn code_that_arrives_over_smtp_verifies_the_number() {
    let server = spawn_test_server().await;
    let smtp_server = TestSmtpServer::start().await;
    let process = ServerProcess::spawn(&server, &[("SMTP_URL", &smtp_server.url)]).await;
    let client = process.connect_user(&create_user(&server, "minji").await).client;
    let body = json!({ "phoneE164": "+821023456789" });
    client.post("/verify/start", body).await.expect_success();

    let mail = &smtp_server.list_messages()[0];
    let body = json!({ "code": extract_code(&mail.body) });
    let account = client.post("/verify/confirm", body).await.expect_success();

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
    let process = ServerProcess::spawn(&server, &[("SMTP_URL", &smtp_server.url)]).await;
    let client = process.connect_user(&host).client;

    client.post("/verify/start", json!({ "phoneE164": host.phone_e164 })).await;
    client.post("/contacts/sync", json!({ "contactHashes": [host.phone_hash] })).await;
    client.post("/contacts/sync", json!({ "contactHashes": host.phone_hash })).await;
    client.get(&link_path).await;
    client.get(&format!("{link_path}/unknown")).await;
    client.get(&format!("/links/{link_token}")).await;

    let log = process.read_log();
    assert_eq!(log.matches("status=").count(), 6, "{log}");
    let subscriber_number = host.phone_e164.trim_start_matches("+8210");
    for secret in [link_token, subscriber_number, &host.phone_hash, &host.client.token.unwrap()] {
        assert!(!log.contains(secret), "{log}");
    }
}
