use serde_json::{Value, json};
use uuid::Uuid;

use super::Fixture;
use crate::support::{TestResponse, build_event_path, create_event};

const INVITEE_HASH: &str = "abababababababababababababababababababababababababababababababab";

async fn record_yes(fixture: &Fixture, event: &Value, mut guest: Value) -> TestResponse {
    guest["answer"] = json!({ "status": "yes" });
    fixture.host.client.post(&build_event_path(event, "/rsvps"), guest).await
}

#[tokio::test]
async fn record_rsvp_answers_for_an_invitee() {
    let fixture = Fixture::create_with(json!({ "inviteList": [INVITEE_HASH] })).await;

    let guest = json!({ "phoneHash": INVITEE_HASH });
    record_yes(&fixture, &fixture.event, guest).await.expect_success();

    let insights = fixture.get_insights().await;
    assert_eq!((&insights["rsvpCounts"]["yes"], &insights["noReplyCount"]), (&json!(1), &json!(0)));
}

#[tokio::test]
async fn record_rsvp_returns_422_when_phone_hash_is_not_invited() {
    let fixture = Fixture::create().await;

    let guest = json!({ "phoneHash": fixture.member.phone_hash });
    let response = record_yes(&fixture, &fixture.event, guest).await;

    response.assert_invalid_field("phoneHash");
}

#[tokio::test]
async fn record_rsvp_adds_an_unlisted_person_once_when_repeated() {
    let fixture = Fixture::create().await;
    let guest = json!({ "guestId": Uuid::new_v4(), "name": "큰아버지" });

    record_yes(&fixture, &fixture.event, guest.clone()).await.expect_success();
    record_yes(&fixture, &fixture.event, guest).await.expect_success();

    assert_eq!(fixture.get_insights().await["rsvpCounts"]["yes"], 1);
}

#[tokio::test]
async fn record_rsvp_returns_404_when_guest_belongs_to_another_event() {
    let fixture = Fixture::create().await;
    let guest = json!({ "guestId": Uuid::new_v4(), "name": "큰아버지" });
    record_yes(&fixture, &fixture.event, guest.clone()).await.expect_success();
    let other_event = create_event(&fixture.host, json!({})).await;

    let response = record_yes(&fixture, &other_event, guest).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn remove_rsvp_returns_an_invitee_to_no_reply() {
    let fixture = Fixture::create_with(json!({ "inviteList": [INVITEE_HASH] })).await;
    let guest = json!({ "phoneHash": INVITEE_HASH });
    record_yes(&fixture, &fixture.event, guest).await.expect_success();
    let insights = fixture.get_insights().await;
    let guest_id = insights["attendees"][0]["guestId"].as_str().unwrap();

    let path = fixture.build_path(&format!("/rsvps/{guest_id}"));
    fixture.host.client.delete(&path).await.expect_success();

    assert_eq!(fixture.get_insights().await["noReplyCount"], 1);
}
