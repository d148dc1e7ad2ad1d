use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::*;

const MESSAGE: &str = "Parking is on level B2";

async fn post_announcement(fixture: &Fixture, overrides: Value) -> TestResponse {
    let body = merge_objects(json!({ "audience": "everyone", "message": MESSAGE }), overrides);
    fixture.host.client.post(&fixture.build_path("/announcements"), body).await
}

/// Returns whether the announcement reaches an invitee who is going, declined, and has not replied.
async fn measure_reach(audience: &str) -> Vec<bool> {
    let fixture = Fixture::create().await;
    let mut invitees = Vec::new();
    for (name, status) in [("going", Some("yes")), ("declined", Some("no")), ("silent", None)] {
        let invitee = fixture.add_viewer(name).await;
        fixture.invite_member(&invitee).await;
        if let Some(status) = status {
            fixture.save_rsvp(&invitee, status).await;
        }
        invitees.push(invitee);
    }
    post_announcement(&fixture, json!({ "audience": audience })).await.expect_success();

    let mut results = Vec::new();
    for invitee in &invitees {
        results.push(list_notifications(invitee).await[0]["message"] == MESSAGE);
    }
    results
}

#[tokio::test]
async fn everyone_reaches_all_invitees() {
    assert_eq!(measure_reach("everyone").await, [true, true, true]);
}

#[tokio::test]
async fn going_reaches_those_who_answered_yes() {
    assert_eq!(measure_reach("going").await, [true, false, false]);
}

#[tokio::test]
async fn no_reply_reaches_those_without_an_answer() {
    assert_eq!(measure_reach("no_reply").await, [false, false, true]);
}

#[tokio::test]
async fn non_member_gets_the_message_by_text() {
    let fixture = Fixture::create().await;
    let (phone_e164, _) = fixture.invite_non_member().await;

    post_announcement(&fixture, json!({})).await.expect_success();
    fixture.server.run_jobs().await;

    assert!(fixture.list_texts(&phone_e164, "[안내]").await[0].contains(MESSAGE));
}

#[tokio::test]
async fn message_after_the_end_is_a_thank_you() {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    fixture.set_clock(fixture.get_start_time() + TimeDelta::days(1));

    post_announcement(&fixture, json!({})).await.expect_success();

    assert_eq!(list_kinds(&fixture.member).await, ["thank_you"]);
}

#[tokio::test]
async fn message_after_a_cancelled_event_is_not_a_thank_you() {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    fixture.cancel_event().await;
    fixture.set_clock(fixture.get_start_time() + TimeDelta::days(1));

    post_announcement(&fixture, json!({})).await.expect_success();

    assert_eq!(list_kinds(&fixture.member).await, ["announcement", "cancelled"]);
}

#[tokio::test]
async fn repeated_id_sends_once() {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    let overrides = json!({ "id": uuid::Uuid::new_v4() });
    let announcement = post_announcement(&fixture, overrides.clone()).await.expect_success();

    post_announcement(&fixture, overrides).await.expect_success();

    assert_eq!(list_kinds(&fixture.member).await, ["announcement"]);
    let path = fixture.build_path("/announcements");
    assert_eq!(list_items(&fixture.host.client, &path).await, [announcement]);
}

#[tokio::test]
async fn announcement_past_the_sms_limit_is_refused_and_reaches_nobody() {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    fixture.invite_non_member().await;
    fixture.exhaust_sms_limit().await;

    post_announcement(&fixture, json!({})).await.assert_error(429, "sms_limit_reached");

    assert_eq!(list_kinds(&fixture.member).await, NO_ITEMS);
}

#[tokio::test]
async fn eleventh_announcement_in_a_day_is_refused() {
    let fixture = Fixture::create().await;
    for _ in 0..10 {
        post_announcement(&fixture, json!({})).await.expect_success();
    }

    post_announcement(&fixture, json!({})).await.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn blank_message_is_refused() {
    let fixture = Fixture::create().await;

    post_announcement(&fixture, json!({ "message": " " })).await.assert_invalid_field("message");
}
