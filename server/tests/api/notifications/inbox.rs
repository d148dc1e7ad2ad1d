use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::*;

const MEETING_URL: &str = "https://meet.example.com/reunion";

/// The member's inbox holds a change of place, and before it an invitation.
async fn create_fixture_with_notifications() -> Fixture {
    let fixture = Fixture::create_with(json!({ "meetingUrl": MEETING_URL })).await;
    fixture.invite_member(&fixture.member).await;
    fixture.edit_event(json!({ "place": "Raon Hall" })).await;
    fixture
}

async fn get_unread_count(user: &TestUser) -> Value {
    user.client.get("/notifications/unread-count").await.expect_success()["unreadCount"].take()
}

#[tokio::test]
async fn pages_run_from_newest_to_oldest() {
    let Fixture { member, server: _server, .. } = create_fixture_with_notifications().await;

    let first_page = member.client.get("/notifications?limit=1").await.expect_success();
    let path = format!("/notifications?cursor={}", first_page["nextCursor"].as_str().unwrap());
    let second_page = member.client.get(&path).await.expect_success();

    assert_eq!(first_page["items"][0]["kind"], "place_changed");
    assert_eq!(second_page["items"][0]["kind"], "invitation");
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn notification_names_its_host_and_event() {
    let fixture = create_fixture_with_notifications().await;

    let notification = &list_notifications(&fixture.member).await[0];

    let expected_host = json!({ "displayName": "host", "phoneHash": fixture.host.phone_hash });
    assert_eq!(notification["host"], expected_host);
    assert_eq!(notification["eventId"], fixture.event["id"]);
    assert_eq!(notification["event"]["meetingUrl"], MEETING_URL);
}

#[tokio::test]
async fn marking_one_notification_leaves_the_other_unread() {
    let fixture = create_fixture_with_notifications().await;
    let body = json!({ "notificationIds": [list_notifications(&fixture.member).await[0]["id"]] });

    fixture.member.client.post("/notifications/read", body).await.expect_success();

    assert_eq!(list_notifications(&fixture.member).await[0]["isRead"], true);
    assert_eq!(get_unread_count(&fixture.member).await, 1);
}

#[tokio::test]
async fn marking_without_ids_reads_everything() {
    let fixture = create_fixture_with_notifications().await;

    mark_all_read(&fixture.member).await;

    assert_eq!(get_unread_count(&fixture.member).await, 0);
}

#[tokio::test]
async fn member_who_lost_access_sees_nothing_current_of_the_event() {
    let fixture = create_fixture_with_notifications().await;

    fixture
        .edit_event(json!({ "title": "Secret", "visibility": "private", "inviteList": [] }))
        .await;

    let event = &list_notifications(&fixture.member).await[0]["event"];
    assert_eq!(event["title"], "Class reunion");
    assert_eq!(event["meetingUrl"], Value::Null);
}

#[tokio::test]
async fn block_hides_the_notifications_of_the_host() {
    let fixture = create_fixture_with_notifications().await;

    fixture.block_host().await;

    assert_eq!(list_kinds(&fixture.member).await, NO_ITEMS);
    assert_eq!(get_unread_count(&fixture.member).await, 0);
}

#[tokio::test]
async fn account_is_told_that_its_number_moved() {
    let Fixture { server, member, .. } = Fixture::create().await;
    let new_owner = create_user_with_number(&server, "owner", &member.phone_e164).await;

    verify_phone_number(&server, &new_owner).await;

    assert_eq!(list_kinds(&member).await, ["phone_number_moved"]);
}

#[tokio::test]
async fn notifications_and_reminders_are_deleted_after_90_days() {
    let fixture = create_fixture_with_notifications().await;
    fixture.run_jobs_after(TimeDelta::days(89)).await;
    assert_eq!(fixture.server.count_rows("notifications").await, 2);

    fixture.run_jobs_after(TimeDelta::days(8)).await;

    assert_eq!(fixture.server.count_rows("notifications").await, 0);
    assert_eq!(fixture.server.count_rows("reminders").await, 0);
}
