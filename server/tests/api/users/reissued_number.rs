use super::fixture::{Fixture, create_fixture};
use crate::support::*;

const LIST_PATHS: [&str; 3] = ["/gifts", "/events?tab=mine", "/events?tab=invited"];

/// Returns the fixture, and the next owner of the member's number.
async fn reissue_number() -> (Fixture, TestUser) {
    let fixture = create_fixture().await;
    let new_owner =
        create_user_with_number(&fixture.server, "next", &fixture.member.phone_e164).await;
    verify_phone_number(&fixture.server, &new_owner).await;
    sync_contacts(&new_owner, &[&fixture.friend]).await;
    (fixture, new_owner)
}

async fn count_items(user: &TestUser, path: &str) -> usize {
    user.client.get(path).await.expect_success()["items"].as_array().unwrap().len()
}

#[tokio::test]
async fn new_owner_gets_nothing_of_the_member() {
    let (_fixture, new_owner) = reissue_number().await;

    for path in
        LIST_PATHS.into_iter().chain(["/events?tab=contacts", "/notifications", "/reminders"])
    {
        assert_eq!(count_items(&new_owner, path).await, 0, "{path}");
    }
}

#[tokio::test]
async fn new_owner_cannot_open_the_events_of_the_member() {
    let (fixture, new_owner) = reissue_number().await;

    assert_eq!(get_event(&new_owner, &fixture.member_event).await.status, 404);
    assert_eq!(get_event(&new_owner, &fixture.friend_event).await.status, 404);
}

#[tokio::test]
async fn new_owner_gets_no_text_about_an_invitation_of_the_member() {
    let (Fixture { server, friend, friend_event, .. }, new_owner) = reissue_number().await;
    let messages = server.list_sms_bodies(&new_owner.phone_e164).await;

    friend.client.delete(&build_event_path(&friend_event, "")).await.expect_success();
    server.clock.advance_by(chrono::TimeDelta::hours(1));
    server.run_jobs().await;

    assert_eq!(server.list_sms_bodies(&new_owner.phone_e164).await, messages);
}

#[tokio::test]
async fn member_keeps_their_ledger_events_and_invitations() {
    let (fixture, _) = reissue_number().await;

    for path in LIST_PATHS {
        assert_eq!(count_items(&fixture.member, path).await, 1, "{path}");
    }
}

#[tokio::test]
async fn member_keeps_their_answer() {
    let (fixture, _) = reissue_number().await;

    assert_eq!(get_event(&fixture.member, &fixture.friend_event).await.json["rsvpStatus"], "yes");
}

#[tokio::test]
async fn invitee_sees_the_event_of_the_member_without_the_verified_mark() {
    let (fixture, _) = reissue_number().await;

    let event = get_event(&fixture.friend, &fixture.member_event).await.expect_success();

    assert_eq!(event["host"]["verified"], false);
}

#[tokio::test]
async fn public_event_of_the_member_no_longer_reaches_holders_of_the_number() {
    let (fixture, new_owner) = reissue_number().await;
    let holder = create_user(&fixture.server, "holder").await;

    sync_contacts(&holder, &[&new_owner]).await;

    assert_eq!(get_event(&holder, &fixture.member_event).await.status, 404);
}
