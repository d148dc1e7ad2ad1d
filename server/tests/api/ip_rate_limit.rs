use reqwest::Method;
use reqwest::header::RETRY_AFTER;
use serde_json::json;

use crate::support::*;

/// Returns a server behind one proxy, and a user whose sign-up used the peer's only request.
async fn spawn_server_at_limit() -> (TestServer, TestUser) {
    let variables = [("IP_RATE_LIMIT_PER_MINUTE", "1"), ("TRUSTED_PROXY_COUNT", "1")];
    let server = spawn_test_server_with(&variables).await;
    let user = create_user(&server, "minji").await;
    (server, user)
}

async fn get_status_through_proxy(server: &TestServer, forwarded_for: &str) -> u16 {
    let request = server.anonymous.build_request(Method::GET, "/config");
    send_request(request.header("x-forwarded-for", forwarded_for)).await.status
}

#[tokio::test]
async fn anonymous_request_past_the_limit_returns_429_with_retry_after() {
    let (server, _) = spawn_server_at_limit().await;

    let response = server.anonymous.get("/config").await;

    response.assert_error(429, "rate_limited");
    assert!(response.headers.contains_key(RETRY_AFTER));
}

#[tokio::test]
async fn signed_in_request_is_exempt() {
    let (_server, user) = spawn_server_at_limit().await;
    let event = create_event(&user, json!({ "visibility": "private" })).await;

    assert_eq!(user.client.get(&build_event_path(&event, "")).await.status, 200);
}

#[tokio::test]
async fn made_up_token_is_not_exempt() {
    let (server, _) = spawn_server_at_limit().await;

    assert_eq!(server.anonymous.with_token("made.up.token").get("/me").await.status, 429);
}

#[tokio::test]
async fn valid_token_does_not_exempt_an_anonymous_route() {
    let (_server, user) = spawn_server_at_limit().await;

    assert_eq!(user.client.post("/auth/sign-in", json!({})).await.status, 429);
}

#[tokio::test]
async fn valid_token_does_not_exempt_a_page() {
    let (_server, user) = spawn_server_at_limit().await;

    assert_eq!(user.client.get("/i/unknown").await.status, 429);
}

#[tokio::test]
async fn each_client_behind_the_proxy_has_its_own_limit() {
    let (server, _) = spawn_server_at_limit().await;
    get_status_through_proxy(&server, "198.51.100.1").await;

    assert_eq!(get_status_through_proxy(&server, "198.51.100.2").await, 200);
}

#[tokio::test]
async fn client_cannot_choose_its_address_with_a_header() {
    let (server, _) = spawn_server_at_limit().await;
    get_status_through_proxy(&server, "203.0.113.1, 198.51.100.1").await;

    assert_eq!(get_status_through_proxy(&server, "203.0.113.2, 198.51.100.1").await, 429);
}
