use serde_json::json;

use super::browser::Browser;
use super::fixture::*;
use crate::support::*;

async fn assert_link_unavailable(browser: &Browser) {
    let mut responses = vec![
        browser.submit_rsvp("yes", "Sunja", RECIPIENT_NUMBER).await,
        browser.sign_guestbook("Hello", RECIPIENT_NUMBER).await,
    ];
    for suffix in ["", "/guestbook", "/calendar.ics", "/opt-out", "/report", "/saved"] {
        responses.push(browser.get(suffix).await);
    }
    for suffix in ["/view", "/opt-out", "/report"] {
        responses.push(browser.post(suffix, &[]).await);
    }
    for response in responses {
        response.assert_page(404, "This event is no longer available");
        response.assert_text_absent("Class reunion");
    }
}

#[tokio::test]
async fn unknown_and_malformed_tokens_get_the_unavailable_page() {
    let server = spawn_test_server().await;

    for token in ["AAAAAAAAAAAAAAAAAAAAAA", "short", "%00"] {
        let browser = Browser::open_link(format!("{}/i/{token}", server.anonymous.base_url)).await;

        assert_link_unavailable(&browser).await;
    }
}

#[tokio::test]
async fn removing_the_invitee_revokes_the_link_in_a_recognized_browser() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_invitation().await;
    browser.submit_rsvp("yes", "Sunja", RECIPIENT_NUMBER).await;

    update_event(&fixture.host, &fixture.event, json!({ "inviteList": [] })).await.expect_success();

    assert_link_unavailable(&browser).await;
}

#[tokio::test]
async fn revoked_share_link_shows_nothing() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_share_link().await;

    fixture.host.client.delete(&build_event_path(&fixture.event, "/share-link")).await;

    assert_link_unavailable(&browser).await;
}

#[tokio::test]
async fn deleted_event_shows_nothing() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_invitation().await;

    fixture.host.client.delete(&build_event_path(&fixture.event, "")).await;

    assert_link_unavailable(&browser).await;
}

#[tokio::test]
async fn suspending_the_host_stops_both_kinds_of_link() {
    let fixture = Fixture::new().await;
    let browsers = [fixture.open_invitation().await, fixture.open_share_link().await];

    let suspension = sqlx::query("UPDATE users SET suspended_at = created_at");
    suspension.execute(&fixture.server.state.pool).await.unwrap();

    for browser in &browsers {
        assert_link_unavailable(browser).await;
    }
}

#[tokio::test]
async fn cancelled_event_shows_a_banner_and_no_rsvp_form() {
    let fixture = Fixture::new().await;
    fixture.cancel_event().await;

    let page = fixture.open_invitation().await.get("").await;

    page.assert_page(200, "This event has been cancelled.");
    page.assert_text_absent(r#"name="status""#);
}

#[tokio::test]
async fn cancelled_event_refuses_a_form_that_was_already_open() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_invitation().await;
    fixture.cancel_event().await;

    let page = browser.submit_rsvp("yes", "Sunja", RECIPIENT_NUMBER).await;

    page.assert_page(422, "Replies are closed");
    assert!(fixture.list_answers().await.is_empty());
}

#[tokio::test]
async fn form_action_and_trailing_slash_lead_to_the_invitation() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_invitation().await;

    for suffix in ["/rsvp", "/"] {
        browser.get(suffix).await.assert_page(200, "<h1>Class reunion</h1>");
    }
}
