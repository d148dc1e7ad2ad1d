use reqwest::Method;
use serde_json::json;

use super::fixture::*;
use crate::support::*;

const CHECKED_VALUE_PATTERN: &str = r#"value="(\w+)" checked"#;

const WEDDING_ANSWER: [(&str, &str); 6] = [
    ("status", "yes"),
    ("side", "bride"),
    ("hasMeal", "true"),
    ("additionalGuestCount", "2"),
    ("name", "Sunja"),
    ("phoneNumber", RECIPIENT_NUMBER),
];

#[tokio::test]
async fn recipients_answer_appears_in_insights() {
    let fixture = Fixture::new().await;

    let page = fixture.open_invitation().await.submit_rsvp("yes", " Sunja ", "010 5550 0170").await;

    page.assert_page(200, "You replied Yes.");
    assert_eq!(fixture.list_answers().await, ["Sunja: yes"]);
}

#[tokio::test]
async fn recognized_browser_changes_the_answer_without_the_number() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_invitation().await;
    let page = browser.submit_rsvp("yes", "Sunja", RECIPIENT_NUMBER).await;

    browser.post("/rsvp", &[("status", "no"), ("name", "Sunja")]).await;

    page.assert_text_absent(r#"name="phoneNumber""#);
    assert_eq!(fixture.list_answers().await, ["Sunja: no"]);
}

#[tokio::test]
async fn token_and_number_change_the_answer_from_another_browser() {
    let fixture = Fixture::new().await;
    fixture.open_invitation().await.submit_rsvp("yes", "Sunja", RECIPIENT_NUMBER).await;

    fixture.open_invitation().await.submit_rsvp("maybe", "Sunja", RECIPIENT_NUMBER).await;

    assert_eq!(fixture.list_answers().await, ["Sunja: maybe"]);
}

#[tokio::test]
async fn answer_of_a_recipient_who_joined_belongs_to_their_account() {
    let fixture = Fixture::new().await;
    let member = create_user_with_number(&fixture.server, "Sunja", RECIPIENT_NUMBER).await;
    verify_phone_number(&fixture.server, &member).await;

    fixture.open_invitation().await.submit_rsvp("maybe", "Sunja", RECIPIENT_NUMBER).await;

    assert_eq!(get_event(&member, &fixture.event).await.json["rsvpStatus"], "maybe");
}

#[tokio::test]
async fn wedding_answer_counts_toward_side_and_meal() {
    let fixture = Fixture::with_event(json!({ "category": "wedding" })).await;

    fixture.open_invitation().await.post("/rsvp", &WEDDING_ANSWER).await;

    let expected_headcounts = json!({ "total": 3, "groomSide": 0, "brideSide": 3, "meal": 3 });
    assert_eq!(fixture.get_as_host("/insights").await["headcounts"], expected_headcounts);
}

#[tokio::test]
async fn saved_answer_fills_the_form() {
    let fixture = Fixture::with_event(json!({ "category": "wedding" })).await;

    let page = fixture.open_invitation().await.post("/rsvp", &WEDDING_ANSWER).await;

    assert_eq!(page.list_captures(CHECKED_VALUE_PATTERN), ["yes", "bride", "true"]);
    page.assert_page(200, r#"value="2""#);
    page.assert_page(200, r#"value="Sunja""#);
}

#[tokio::test]
async fn every_invalid_field_gets_its_own_error() {
    let fixture = Fixture::new().await;
    let fields = [("status", "sure"), ("additionalGuestCount", "21"), ("phoneNumber", "010-55")];

    let page = fixture.open_invitation().await.post("/rsvp", &fields).await;

    let invalid_fields = page.list_captures(r#"id="(\w+)-error""#);
    assert_eq!(invalid_fields, ["status", "additionalGuestCount", "name", "phoneNumber"]);
    page.assert_page(422, "Enter a number from 0 to 20.");
}

#[tokio::test]
async fn refused_form_keeps_its_input() {
    let fixture = Fixture::new().await;

    let page = fixture.open_invitation().await.submit_rsvp("maybe", "Sunja", "010-55").await;

    assert_eq!(page.list_captures(CHECKED_VALUE_PATTERN), ["maybe"]);
    page.assert_page(422, r#"value="Sunja""#);
    page.assert_page(422, r#"value="010-55""#);
}

#[tokio::test]
async fn double_submission_on_a_share_link_adds_one_web_guest() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_share_link().await;

    tokio::join!(
        browser.submit_rsvp("yes", "Friend", OTHER_NUMBER),
        browser.submit_rsvp("yes", "Friend", OTHER_NUMBER),
    );

    assert_eq!(fixture.list_answers().await, ["Friend: yes (web guest)"]);
}

#[tokio::test]
async fn browser_that_refuses_cookies_gets_a_confirmation() {
    let fixture = Fixture::new().await;
    let path = format!("{}/rsvp", fixture.invitation_path);
    let request = fixture.server.anonymous.build_request(Method::POST, &path);

    let page = send_request(request.form(&WEDDING_ANSWER)).await;

    page.assert_page(200, "잘 전달했어요");
    assert_eq!(fixture.list_answers().await, ["Sunja: yes"]);
}

#[tokio::test]
async fn web_guest_past_the_limit_is_told_to_contact_the_host() {
    let fixture = Fixture::new().await;
    sqlx::query(
        "INSERT INTO guests (id, event_id, browser_secret_hash, typed_phone_e164)
         SELECT gen_random_uuid(), e.id, int4send(guest_index), $1
         FROM events e, generate_series(1, 2000) guest_index",
    )
    .bind(OTHER_NUMBER)
    .execute(&fixture.server.state.pool)
    .await
    .unwrap();

    let page = fixture.open_share_link().await.submit_rsvp("yes", "Friend", OTHER_NUMBER).await;

    page.assert_page(422, "This link has reached its limit of guests.");
}
