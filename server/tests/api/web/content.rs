use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;

use super::fixture::*;
use crate::support::*;

#[tokio::test]
async fn page_shows_the_event_in_its_own_time_zone() {
    let fixture = Fixture::with_event(json!({
        "startAt": "2090-05-20T09:30:00Z",
        "place": "Euljiro 3-ga",
        "description": "Bring an old photo",
    }))
    .await;

    let page = fixture.open_invitation().await.get("").await;

    for text in [
        "Hosted by Mina",
        "May 20, 2090<br>6:30 PM – 8:30 PM",
        "Euljiro 3-ga",
        "Bring an old photo",
    ] {
        page.assert_page(200, text);
    }
}

#[tokio::test]
async fn all_day_event_shows_its_dates_without_times() {
    let overrides = json!({ "startAt": "2090-05-20T09:00:00Z", "endAt": "2090-05-22T09:00:00Z", "allDay": true });
    let fixture = Fixture::with_event(overrides).await;

    let page = fixture.open_invitation().await.get("").await;

    page.assert_page(200, "May 20, 2090<br>– Mon, May 22<");
}

#[tokio::test]
async fn language_follows_accept_language() {
    let fixture = Fixture::new().await;

    for (accept_language, expected_language) in [
        ("ko-KR,ko;q=0.9,en;q=0.8", "ko"),
        ("en-US,en;q=0.9,ko;q=0.8", "en"),
        ("en;q=0.5,ja,ko;q=0.7", "ko"),
        ("ja", "en"),
        ("*", "ko"),
    ] {
        let request = fixture.server.anonymous.build_request(Method::GET, &fixture.invitation_path);

        let page = send_request(request.header("accept-language", accept_language)).await;

        page.assert_page(200, &format!(r#"<html lang="{expected_language}""#));
    }
}

#[tokio::test]
async fn sender_line_names_the_last_four_digits_of_the_verified_number() {
    let fixture = Fixture::new().await;
    let (_, last_digits) = fixture.host.phone_e164.split_at(fixture.host.phone_e164.len() - 4);

    let page = fixture.open_invitation().await.get("").await;

    page.assert_page(200, &format!("verified number ending in {last_digits}"));
}

#[tokio::test]
async fn sender_line_drops_the_verified_mark_when_the_number_moves_to_another_account() {
    let fixture = Fixture::new().await;
    let new_owner =
        create_user_with_number(&fixture.server, "Hana", &fixture.host.phone_e164).await;
    verify_phone_number(&fixture.server, &new_owner).await;

    let page = fixture.open_invitation().await.get("").await;

    page.assert_page(200, "no longer verified");
    page.assert_text_absent("verified number ending");
}

#[tokio::test]
async fn meeting_link_names_its_host() {
    let fixture = Fixture::with_event(json!({ "meetingUrl": "https://meet.example.com/a" })).await;

    let page = fixture.open_invitation().await.get("").await;

    assert_eq!(
        page.list_captures(r#"href="([^"]+)"[^>]*>Join meeting"#),
        ["https://meet.example.com/a"]
    );
    page.assert_page(200, "Opens meet.example.com");
}

#[tokio::test]
async fn map_links_encode_the_place() {
    let fixture = Fixture::with_event(json!({ "place": "A/B #3 & 홀?" })).await;

    let page = fixture.open_invitation().await.get("").await;

    let queries = page.list_captures(r#"class="map-\w+" href="https://[^"]+[/=]([^"/=]+)""#);
    assert_eq!(queries, ["A%2FB%20%233%20%26%20%ED%99%80%3F"; 3]);
}

#[tokio::test]
async fn card_message_is_shown_with_its_sender() {
    let fixture = Fixture::new().await;
    let path = build_event_path(&fixture.event, "/invitation-card");
    fixture.host.client.put(&path, json!({ "message": "Please come!" })).await.expect_success();

    let page = fixture.open_invitation().await.get("").await;

    page.assert_page(200, "Please come!");
    page.assert_page(200, "From Mina");
}

#[tokio::test]
async fn countdown_follows_the_clock() {
    let fixture = Fixture::with_event(json!({ "startAt": "2090-05-20T00:30:00+09:00" })).await;
    let browser = fixture.open_invitation().await;
    let evening: chrono::DateTime<chrono::Utc> = "2090-05-18T23:00:00+09:00".parse().unwrap();
    fixture.server.clock.advance_by(evening - fixture.server.state.clock.now());

    for expected_text in [">In 2 days<", ">Tomorrow<", ">Today<", ">This event has ended<"] {
        browser.get("").await.assert_page(200, expected_text);
        fixture.server.clock.advance_by(TimeDelta::days(1));
    }
}

#[tokio::test]
async fn preview_tags_hold_the_title_and_date_and_no_place() {
    let overrides = json!({ "startAt": "2090-05-20T09:30:00Z", "place": "Euljiro 3-ga" });
    let fixture = Fixture::with_event(overrides).await;

    let page = fixture.open_invitation().await.get("").await;

    let contents = page.list_captures(r#""og:(?:title|description)" content="([^"]*)""#);
    assert_eq!(contents, ["Class reunion", "Sat, May 20, 6:30 PM"]);
}

#[tokio::test]
async fn calendar_file_holds_the_event() {
    let fixture = Fixture::new().await;

    let response = fixture.open_invitation().await.get("/calendar.ics").await;

    assert!(response.text.contains("SUMMARY:Class reunion"), "{}", response.text);
}
