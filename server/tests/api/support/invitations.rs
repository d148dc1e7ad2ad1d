use serde_json::{Value, json};
use url::Url;

use super::{TestServer, TestUser, hash_phone_number};

pub fn build_recipients(server: &TestServer, phone_numbers: &[impl AsRef<str>]) -> Value {
    let build_recipient =
        |number| json!({ "phoneHash": hash_phone_number(server, number), "phoneE164": number });
    phone_numbers.iter().map(AsRef::as_ref).map(build_recipient).collect()
}

/// Queues an invitation to each number and returns the response body. No job runs.
pub async fn send_invitations(
    server: &TestServer,
    host: &TestUser,
    event_id: &str,
    phone_numbers: &[impl AsRef<str>],
) -> Value {
    let body = json!({ "recipients": build_recipients(server, phone_numbers) });
    host.client.post(&format!("/events/{event_id}/invitations"), body).await.expect_success()
}

/// Texts an invitation to a non-member and returns the path of its link, `/i/{token}`.
pub async fn invite_by_sms(
    server: &TestServer,
    host: &TestUser,
    event_id: &str,
    phone_e164: &str,
) -> String {
    send_invitations(server, host, event_id, &[phone_e164]).await;
    server.run_jobs().await;
    let bodies = server.list_sms_bodies(phone_e164).await;
    get_url_path(bodies.last().unwrap().lines().last().unwrap())
}

/// Returns the path of the event's share link, `/i/{token}`.
pub async fn create_share_link(host: &TestUser, event_id: &str) -> String {
    let response = host.client.put(&format!("/events/{event_id}/share-link"), json!({})).await;
    get_url_path(response.expect_success()["url"].as_str().unwrap())
}

fn get_url_path(url: &str) -> String {
    Url::parse(url).unwrap().path().to_owned()
}
