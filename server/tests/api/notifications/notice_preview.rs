use chrono::{TimeDelta, Utc};
use reqwest::Method;
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::*;

async fn get_preview(fixture: &Fixture, query: &str) -> Value {
    fixture.get_as_host(&format!("/notice-preview{query}")).await
}

#[tokio::test]
async fn preview_counts_members_texts_and_unreachable_guests() {
    let fixture = Fixture::create().await;
    fixture.invite_member(&fixture.member).await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    fixture.invite_non_member().await;
    let link_path = create_share_link(&fixture.host, fixture.get_event_id()).await;
    fixture.save_web_rsvp(&link_path, &generate_phone_number(), "yes").await;

    let expected = json!({
        "memberCount": 1,
        "fallbackTextCount": 1,
        "textCount": 1,
        "delayedTextCount": 0,
        "delayedUntil": null,
        "unreachableGuests": [{ "name": "Web guest", "recipientHash": null }],
    });
    assert_eq!(get_preview(&fixture, "").await, expected);
}

#[tokio::test]
async fn preview_reports_the_delay_at_the_daily_limit() {
    let fixture = Fixture::create().await;
    fixture.invite_non_member().await;
    fixture.exhaust_sms_limit().await;

    let preview = get_preview(&fixture, "").await;

    assert_eq!(preview["delayedTextCount"], 1);
    assert!(parse_time(&preview["delayedUntil"]) > Utc::now() + TimeDelta::hours(23));
}

#[tokio::test]
async fn ended_event_has_recipients_for_an_announcement_but_not_for_a_notice() {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;

    fixture.set_clock(fixture.get_start_time() + TimeDelta::days(1));

    assert_eq!(get_preview(&fixture, "").await["memberCount"], 0);
    assert_eq!(get_preview(&fixture, "?audience=going").await["memberCount"], 1);
}

#[tokio::test]
async fn host_who_lost_their_number_reaches_nobody() {
    let fixture = Fixture::create().await;
    fixture.invite_member(&fixture.member).await;
    let owner = create_user_with_number(&fixture.server, "owner", &fixture.host.phone_e164).await;

    verify_phone_number(&fixture.server, &owner).await;

    let expected = json!([{ "name": null, "recipientHash": fixture.member.phone_hash }]);
    assert_eq!(get_preview(&fixture, "").await["unreachableGuests"], expected);
}

#[tokio::test]
async fn invitee_whom_the_host_had_to_text_is_listed_as_unreachable() {
    let fixture = Fixture::create().await;
    let landline = "+8223456789";

    send_invitations(&fixture.server, &fixture.host, fixture.get_event_id(), &[landline]).await;

    let guest = &get_preview(&fixture, "").await["unreachableGuests"][0];
    assert_eq!(guest["recipientHash"], hash_phone_number(&fixture.server, landline));
}

#[tokio::test]
async fn invitees_who_stopped_texts_are_not_counted_as_texted() {
    let fixture = Fixture::create().await;

    for scope in ["host", "all"] {
        let (phone_e164, link_path) = fixture.invite_non_member().await;
        let path = format!("{link_path}/opt-out");
        let request = fixture.server.anonymous.build_request(Method::POST, &path);
        let form = [("scope", scope), ("phoneNumber", &phone_e164)];
        send_request(request.form(&form)).await.expect_success();
    }

    assert_eq!(get_preview(&fixture, "").await["textCount"], 0);
}

#[tokio::test]
async fn member_who_answered_and_then_lost_access_is_not_counted() {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;

    fixture.edit_event(json!({ "visibility": "private" })).await;

    assert_eq!(get_preview(&fixture, "").await["memberCount"], 0);
}
