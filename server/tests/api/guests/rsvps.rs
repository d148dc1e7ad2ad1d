use futures_util::future::join_all;
use serde_json::json;

use super::Fixture;
use crate::support::{create_user, sync_contacts};

#[tokio::test]
async fn put_rsvp_replaces_the_previous_answer() {
    let fixture = Fixture::create().await;
    fixture.put_rsvp(&fixture.member, json!({ "status": "yes" })).await.expect_success();

    fixture.put_rsvp(&fixture.member, json!({ "status": "maybe" })).await.expect_success();

    let expected_counts = json!({ "yes": 0, "no": 0, "maybe": 1 });
    assert_eq!(fixture.get_insights().await["rsvpCounts"], expected_counts);
}

#[tokio::test]
async fn get_rsvp_returns_the_callers_answer() {
    let fixture = Fixture::create().await;
    let answer = json!({ "status": "yes", "additionalGuestCount": 2 });
    fixture.put_rsvp(&fixture.member, answer).await.expect_success();

    let response = fixture.member.client.get(&fixture.build_path("/rsvp")).await;

    assert_eq!(response.json["rsvp"]["additionalGuestCount"], 2);
}

#[tokio::test]
async fn put_rsvp_drops_additional_guests_when_status_is_no() {
    let fixture = Fixture::create().await;

    let answer = json!({ "status": "no", "additionalGuestCount": 2 });
    let response = fixture.put_rsvp(&fixture.member, answer).await;

    assert_eq!(response.json["additionalGuestCount"], 0);
}

#[tokio::test]
async fn put_rsvp_returns_422_when_additional_guest_count_is_negative() {
    let fixture = Fixture::create().await;

    let answer = json!({ "status": "yes", "additionalGuestCount": -1 });
    let response = fixture.put_rsvp(&fixture.member, answer).await;

    response.assert_invalid_field("additionalGuestCount");
}

#[tokio::test]
async fn put_rsvp_returns_403_when_viewer_is_unverified() {
    let fixture = Fixture::create().await;
    let unverified_user = create_user(&fixture.server, "unverified").await;
    sync_contacts(&unverified_user, &[&fixture.host]).await;

    let response = fixture.put_rsvp(&unverified_user, json!({ "status": "yes" })).await;

    response.assert_error(403, "verification_required");
}

#[tokio::test]
async fn put_rsvp_returns_409_when_event_is_cancelled() {
    let fixture = Fixture::create().await;
    fixture.host.client.post(&fixture.build_path("/cancel"), json!({})).await.expect_success();

    let response = fixture.put_rsvp(&fixture.member, json!({ "status": "yes" })).await;

    response.assert_error(409, "event_cancelled");
}

#[tokio::test]
async fn put_rsvp_keeps_all_of_200_simultaneous_answers() {
    let fixture = Fixture::create().await;
    let mut viewers = Vec::new();
    for index in 0..200 {
        viewers.push(fixture.add_viewer(&format!("viewer{index}")).await);
    }

    // On a slow machine the wait for a database connection times out, which is a retryable 503.
    let fixture = &fixture;
    let answers = viewers.iter().map(|user| async move {
        while fixture.put_rsvp(user, json!({ "status": "yes" })).await.status == 503 {}
    });
    join_all(answers).await;

    assert_eq!(fixture.get_insights().await["rsvpCounts"]["yes"], 200);
}
