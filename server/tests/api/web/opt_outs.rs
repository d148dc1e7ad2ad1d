use serde_json::json;

use super::fixture::*;
use crate::support::*;

async fn submit_opt_out(fixture: &Fixture, scope: &str, phone_number: &str) -> TestResponse {
    let browser = fixture.open_invitation().await;
    browser.post("/opt-out", &[("scope", scope), ("phoneNumber", phone_number)]).await
}

/// Invites the recipient to a new event of `host` and returns whether a text arrived.
async fn can_text_recipient(server: &TestServer, host: &TestUser) -> bool {
    let previous_count = server.list_sms_bodies(RECIPIENT_NUMBER).await.len();
    let event = create_event(host, json!({})).await;
    send_invitations(server, host, event["id"].as_str().unwrap(), &[RECIPIENT_NUMBER]).await;
    server.run_jobs().await;
    server.list_sms_bodies(RECIPIENT_NUMBER).await.len() > previous_count
}

#[tokio::test]
async fn stopping_one_host_leaves_the_others() {
    let fixture = Fixture::new().await;
    let other_host = create_verified_user(&fixture.server, "Hana").await;

    let page = submit_opt_out(&fixture, "host", RECIPIENT_NUMBER).await;

    page.assert_page(200, "Texts from this host are stopped.");
    assert!(!can_text_recipient(&fixture.server, &fixture.host).await);
    assert!(can_text_recipient(&fixture.server, &other_host).await);
}

#[tokio::test]
async fn stopping_all_covers_every_host() {
    let fixture = Fixture::new().await;
    let other_host = create_verified_user(&fixture.server, "Hana").await;

    let page = submit_opt_out(&fixture, "all", RECIPIENT_NUMBER).await;

    page.assert_page(200, "Texts from every host are stopped.");
    assert!(!can_text_recipient(&fixture.server, &other_host).await);
}

#[tokio::test]
async fn recipient_resumes_texts() {
    let fixture = Fixture::new().await;
    submit_opt_out(&fixture, "all", RECIPIENT_NUMBER).await;

    let page = submit_opt_out(&fixture, "none", RECIPIENT_NUMBER).await;

    page.assert_page(200, "You are receiving texts.");
    assert!(can_text_recipient(&fixture.server, &fixture.host).await);
}

#[tokio::test]
async fn another_number_stops_no_texts() {
    let fixture = Fixture::new().await;

    let page = submit_opt_out(&fixture, "all", OTHER_NUMBER).await;

    page.assert_page(422, "Enter the number that received the text.");
    assert_eq!(fixture.server.count_rows("sms_opt_outs").await, 0);
}

#[tokio::test]
async fn forwarded_link_does_not_show_the_recipients_choice() {
    let fixture = Fixture::new().await;
    submit_opt_out(&fixture, "all", RECIPIENT_NUMBER).await;

    let page = fixture.open_invitation().await.get("/opt-out").await;

    page.assert_page(200, "Which texts should stop?");
    page.assert_text_absent("are stopped");
    page.assert_text_absent(" checked");
}

#[tokio::test]
async fn only_an_invitation_offers_to_stop_texts() {
    let fixture = Fixture::new().await;

    fixture.open_invitation().await.get("").await.assert_page(200, "Stop texts");
    fixture.open_share_link().await.get("").await.assert_text_absent("Stop texts");
}

async fn create_member_after_opt_out(fixture: &Fixture) -> TestUser {
    submit_opt_out(fixture, "all", RECIPIENT_NUMBER).await;
    let member = create_user_with_number(&fixture.server, "member", RECIPIENT_NUMBER).await;
    verify_phone_number(&fixture.server, &member).await;
    member
}

#[tokio::test]
async fn opt_out_from_all_hosts_shows_in_the_settings_of_the_numbers_account() {
    let fixture = Fixture::new().await;

    let member = create_member_after_opt_out(&fixture).await;

    assert_eq!(member.client.get("/me").await.json["smsFallbackEnabled"], false);
}

#[tokio::test]
async fn turning_on_fallback_texts_ends_the_opt_out_from_all_hosts() {
    let fixture = Fixture::new().await;
    let member = create_member_after_opt_out(&fixture).await;

    member.client.patch("/me", json!({ "smsFallbackEnabled": true })).await.expect_success();

    assert_eq!(fixture.server.count_rows("sms_opt_outs").await, 0);
}
