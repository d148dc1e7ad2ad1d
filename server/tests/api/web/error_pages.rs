use serde_json::json;

use super::fixture::*;
use crate::support::*;

#[tokio::test]
async fn ip_limit_gives_a_page_that_says_when_to_retry() {
    let server = spawn_test_server_with(&[("IP_RATE_LIMIT_PER_MINUTE", "1")]).await;
    let fixture = Fixture::with_server(server, json!({})).await;

    let page = fixture.open_invitation().await.get("").await;

    page.assert_page(429, "Try again in 1 min.");
    assert!(page.headers.contains_key("retry-after"));
}

#[tokio::test]
async fn database_failure_gives_a_page_with_a_retry_link() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_invitation().await;
    fixture.server.state.pool.close().await;

    let page = browser.get("").await;

    page.assert_page(500, r#"href="">Try again"#);
}

#[tokio::test]
async fn database_failure_during_a_submission_says_how_to_resend_it() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_invitation().await;
    fixture.server.state.pool.close().await;

    let page = browser.submit_rsvp("yes", "Sunja", RECIPIENT_NUMBER).await;

    page.assert_page(500, "Reloading this page sends what you typed again.");
}

#[tokio::test]
async fn body_that_is_not_a_form_gives_a_page() {
    let fixture = Fixture::new().await;
    let path = format!("{}/rsvp", fixture.invitation_path);

    let page = fixture.server.anonymous.post(&path, json!({ "status": "yes" })).await;

    page.assert_page(415, "요청을 처리하지 못했어요");
}
