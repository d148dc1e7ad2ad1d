use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::*;

#[tokio::test]
async fn create_event_stores_every_field() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let input = build_event_input(json!({
        "title": "15학번 신년 모임",
        "place": "을지로 3가 4번 출구",
        "meetingUrl": "https://meet.example.com/abc?code=1",
        "description": "회비는 3만 원\n늦지 마세요 🎉",
        "reminderOffsetsMin": [120, 10],
        "smsReminderEnabled": false,
    }));

    let event = create_event(&host, input.clone()).await;

    let stored = get_event(&host, &event).await.expect_success();
    assert_eq!(merge_objects(stored.clone(), input), stored);
}

#[tokio::test]
async fn reminder_offsets_default_to_one_day_and_one_hour() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;

    let event = create_event(&host, json!({})).await;

    assert_eq!(event["reminderOffsetsMin"], json!([1440, 60]));
}

#[tokio::test]
async fn create_event_names_the_invalid_field() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;

    for (field, value) in [
        ("title", json!("  ")),
        ("title", json!("가".repeat(81))),
        ("title", json!("a\0b")),
        ("description", json!("가".repeat(2001))),
        ("category", json!("party")),
        ("timeZone", json!("Asia/Atlantis")),
        ("startAt", json!("1899-12-31T23:00:00Z")),
        ("endAt", json!("2000-01-01T00:00:00Z")),
        ("meetingUrl", json!("http://meet.example.com")),
        ("meetingUrl", json!("javascript:alert(1)")),
        ("meetingUrl", json!("https://")),
        ("coverUrl", json!("https://example.com/cover.jpg")),
        ("reminderOffsetsMin", json!([1, 2, 3, 4])),
    ] {
        post_event(&host, json!({ field: value })).await.assert_invalid_field(field);
    }
    assert_eq!(server.count_rows("events").await, 0);
}

#[tokio::test]
async fn create_event_rejects_a_negative_reminder_offset() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;

    let response = post_event(&host, json!({ "reminderOffsetsMin": [60, -1] })).await;

    response.assert_invalid_field("reminderOffsetsMin[1]");
}

#[tokio::test]
async fn unverified_user_cannot_share_or_invite() {
    let server = spawn_test_server().await;
    let host = create_user(&server, "host").await;

    for overrides in [
        json!({ "visibility": "public" }),
        json!({ "visibility": "contacts" }),
        json!({ "visibility": "selected" }),
        json!({ "visibility": "private", "inviteList": ["a".repeat(64)] }),
    ] {
        post_event(&host, overrides).await.assert_error(403, "verification_required");
    }
    assert_eq!(server.count_rows("events").await, 0);
}

#[tokio::test]
async fn unverified_user_can_keep_a_private_event() {
    let server = spawn_test_server().await;
    let host = create_user(&server, "host").await;

    create_event(&host, json!({ "title": "Dentist", "visibility": "private" })).await;

    assert_eq!(list_event_titles(&host, "/events?tab=mine").await, ["Dentist"]);
}

#[tokio::test]
async fn all_day_event_spans_whole_days_in_its_zone() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let (start_at, end_at) = ("2090-05-05T08:00:00+09:00", "2090-05-06T03:00:00+09:00");

    let event =
        create_event(&host, json!({ "allDay": true, "startAt": start_at, "endAt": end_at })).await;

    assert_eq!(event["startAt"], "2090-05-04T15:00:00Z");
    assert_eq!(event["endAt"], "2090-05-06T14:59:59Z");
}

#[tokio::test]
async fn concurrent_requests_with_one_id_create_one_event() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let input = build_event_input(json!({ "id": Uuid::new_v4() }));

    let events = join_all((0..8).map(|_| create_event(&host, input.clone()))).await;

    assert!(events.iter().all(|event| event["id"] == input["id"] && event["version"] == 1));
    assert_eq!(server.count_rows("events").await, 1);
}

#[tokio::test]
async fn retried_request_applies_a_correction() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let id = Uuid::new_v4();
    create_event(&host, json!({ "id": id, "title": "Diner" })).await;

    create_event(&host, json!({ "id": id, "title": "Dinner" })).await;

    assert_eq!(list_event_titles(&host, "/events?tab=mine").await, ["Dinner"]);
}

#[tokio::test]
async fn repeated_request_keeps_a_later_edit() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let input = build_event_input(json!({ "id": Uuid::new_v4() }));
    let event = create_event(&host, input.clone()).await;
    update_event(&host, &event, json!({ "title": "Edited" })).await.expect_success();

    let repeated = create_event(&host, input).await;

    assert_eq!(repeated["title"], "Edited");
}

#[tokio::test]
async fn create_event_rejects_the_id_of_another_hosts_event() {
    let server = spawn_test_server().await;
    let event = create_event(&create_verified_user(&server, "host").await, json!({})).await;
    let other_user = create_verified_user(&server, "other").await;

    let response = post_event(&other_user, json!({ "id": event["id"] })).await;

    response.assert_invalid_field("id");
}

#[tokio::test]
async fn create_event_rejects_the_id_of_a_deleted_event() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let id = Uuid::new_v4();
    create_event(&host, json!({ "id": id })).await;
    host.client.delete(&format!("/events/{id}")).await.expect_success();

    let response = post_event(&host, json!({ "id": id })).await;

    response.assert_invalid_field("id");
    assert_eq!(server.count_rows("events").await, 0);
}

#[tokio::test]
async fn create_event_rejects_the_id_of_a_deleted_accounts_event() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_event(&host, json!({})).await;
    delete_account(&host, PASSWORD).await.expect_success();
    let other_user = create_verified_user(&server, "other").await;

    let response = post_event(&other_user, json!({ "id": event["id"] })).await;

    response.assert_invalid_field("id");
}
