use serde_json::json;

use super::Fixture;
use crate::support::{sync_contacts, update_event};

/// A party of 3 for the bride with a meal, 1 for the groom without, and a Maybe.
async fn create_wedding_with_answers() -> Fixture {
    let fixture = Fixture::create_with(json!({ "category": "wedding" })).await;
    let answers = [
        json!({ "status": "yes", "additionalGuestCount": 2, "side": "bride", "hasMeal": true }),
        json!({ "status": "yes", "side": "groom", "hasMeal": false }),
        json!({ "status": "maybe", "additionalGuestCount": 5, "side": "groom", "hasMeal": true }),
    ];
    for (index, answer) in answers.into_iter().enumerate() {
        let viewer = fixture.add_viewer(&format!("guest{index}")).await;
        fixture.put_rsvp(&viewer, answer).await.expect_success();
    }
    fixture
}

async fn invite_viewer(fixture: &Fixture) {
    let changes = json!({ "inviteList": [fixture.member.phone_hash] });
    update_event(&fixture.host, &fixture.event, changes).await.expect_success();
}

#[tokio::test]
async fn get_insights_totals_the_confirmed_people_by_side_and_meal() {
    let fixture = create_wedding_with_answers().await;

    let insights = fixture.get_insights().await;

    let expected = json!({ "total": 4, "groomSide": 1, "brideSide": 3, "meal": 3 });
    assert_eq!(insights["headcounts"], expected);
}

#[tokio::test]
async fn export_insights_ends_with_the_wedding_totals() {
    let fixture = create_wedding_with_answers().await;

    let csv = fixture.host.client.get(&fixture.build_path("/insights.csv")).await.text;

    assert!(csv.ends_with("\"신랑측\",1\r\n\"신부측\",3\r\n\"식사\",3\r\n"), "{csv}");
}

#[tokio::test]
async fn get_insights_counts_a_silent_invitee_as_no_reply() {
    let fixture = Fixture::create().await;

    invite_viewer(&fixture).await;

    assert_eq!(fixture.get_insights().await["noReplyCount"], 1);
}

#[tokio::test]
async fn get_insights_lists_an_invitee_who_answered_once() {
    let fixture = Fixture::create().await;
    invite_viewer(&fixture).await;

    fixture.put_rsvp(&fixture.member, json!({ "status": "yes" })).await.expect_success();

    assert_eq!(fixture.get_insights().await["attendees"].as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn get_insights_omits_a_phone_hash_that_the_host_does_not_hold() {
    let fixture = Fixture::create().await;

    fixture.put_rsvp(&fixture.member, json!({ "status": "yes" })).await.expect_success();

    assert!(!fixture.get_insights().await.to_string().contains(&fixture.member.phone_hash));
}

#[tokio::test]
async fn get_insights_returns_the_phone_hash_of_a_contact_of_the_host() {
    let fixture = Fixture::create().await;
    sync_contacts(&fixture.host, &[&fixture.member]).await;

    fixture.put_rsvp(&fixture.member, json!({ "status": "yes" })).await.expect_success();

    let insights = fixture.get_insights().await;
    assert_eq!(insights["attendees"][0]["phoneHash"], fixture.member.phone_hash);
}

/// Returns an event whose invite list holds a member who does not have the host's number.
async fn create_event_with_invited_stranger() -> Fixture {
    let fixture = Fixture::create().await;
    sync_contacts(&fixture.member, &[]).await;
    invite_viewer(&fixture).await;
    fixture
}

#[tokio::test]
async fn get_insights_names_an_invitee_who_holds_the_number_of_the_host() {
    let fixture = Fixture::create().await;

    invite_viewer(&fixture).await;

    assert_eq!(fixture.get_insights().await["attendees"][0]["name"], "member");
}

#[tokio::test]
async fn get_insights_omits_the_name_of_an_invited_stranger() {
    let fixture = create_event_with_invited_stranger().await;

    assert!(!fixture.get_insights().await.to_string().contains("member"));
}

#[tokio::test]
async fn recording_an_rsvp_does_not_reveal_the_name_of_a_stranger() {
    let fixture = create_event_with_invited_stranger().await;

    let body = json!({ "phoneHash": fixture.member.phone_hash, "answer": { "status": "yes" } });
    fixture.host.client.post(&fixture.build_path("/rsvps"), body).await.expect_success();

    assert!(!fixture.get_insights().await.to_string().contains("member"));
}

#[tokio::test]
async fn get_insights_names_a_stranger_who_answered() {
    let fixture = create_event_with_invited_stranger().await;

    fixture.put_rsvp(&fixture.member, json!({ "status": "yes" })).await.expect_success();

    assert_eq!(fixture.get_insights().await["attendees"][0]["name"], "member");
}
