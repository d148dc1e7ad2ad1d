use chrono::{DateTime, Utc};
use chrono_tz::Asia::Seoul;
use serde_json::{Value, json};
use uuid::Uuid;

use super::Fixture;
use crate::support::{TestResponse, TestUser};

async fn delete_entry(fixture: &Fixture, user: &TestUser, entry: &Value) -> TestResponse {
    let suffix = format!("/guestbook/{}", entry["id"].as_str().unwrap());
    user.client.delete(&fixture.build_path(&suffix)).await
}

async fn export_guestbook(fixture: &Fixture) -> String {
    fixture.host.client.get(&fixture.build_path("/guestbook.csv")).await.text
}

#[tokio::test]
async fn list_entries_continues_with_older_entries_after_the_cursor() {
    let fixture = Fixture::create().await;
    for message in ["first", "second", "third"] {
        fixture.post_entry(&fixture.member, message).await.expect_success();
    }
    let path = fixture.build_path("/guestbook?limit=2");
    let first_page = fixture.host.client.get(&path).await.expect_success();

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = fixture.host.client.get(&format!("{path}&cursor={cursor}")).await;

    assert_eq!(second_page.json["items"][0]["message"], "first");
}

#[tokio::test]
async fn create_entry_stores_a_repeated_request_once() {
    let fixture = Fixture::create().await;
    let path = fixture.build_path("/guestbook");
    let body = json!({ "id": Uuid::new_v4(), "name": "민지", "message": "축하해요" });

    fixture.member.client.post(&path, body.clone()).await.expect_success();
    fixture.member.client.post(&path, body).await.expect_success();

    assert_eq!(fixture.server.count_rows("guestbook_entries").await, 1);
}

#[tokio::test]
async fn create_entry_returns_422_when_id_belongs_to_another_author() {
    let fixture = Fixture::create().await;
    let entry = fixture.post_entry(&fixture.member, "축하해요").await.expect_success();

    let response = fixture.host.client.post(&fixture.build_path("/guestbook"), entry).await;

    response.assert_invalid_field("id");
}

#[tokio::test]
async fn create_entry_accepts_300_characters() {
    let fixture = Fixture::create().await;

    let response = fixture.post_entry(&fixture.member, &"🎉".repeat(300)).await;

    assert_eq!(response.status, 201);
}

#[tokio::test]
async fn create_entry_returns_422_when_message_has_301_characters() {
    let fixture = Fixture::create().await;

    let response = fixture.post_entry(&fixture.member, &"축".repeat(301)).await;

    response.assert_invalid_field("message");
}

#[tokio::test]
async fn delete_entry_lets_the_author_delete() {
    let fixture = Fixture::create().await;
    let entry = fixture.post_entry(&fixture.member, "축하해요").await.expect_success();

    delete_entry(&fixture, &fixture.member, &entry).await.expect_success();

    assert_eq!(fixture.server.count_rows("guestbook_entries").await, 0);
}

#[tokio::test]
async fn delete_entry_lets_the_host_delete_any_entry() {
    let fixture = Fixture::create().await;
    let entry = fixture.post_entry(&fixture.member, "축하해요").await.expect_success();

    delete_entry(&fixture, &fixture.host, &entry).await.expect_success();

    assert_eq!(fixture.server.count_rows("guestbook_entries").await, 0);
}

#[tokio::test]
async fn delete_entry_returns_403_for_another_viewer() {
    let fixture = Fixture::create().await;
    let entry = fixture.post_entry(&fixture.member, "축하해요").await.expect_success();
    let other_viewer = fixture.add_viewer("other").await;

    let response = delete_entry(&fixture, &other_viewer, &entry).await;

    response.assert_error(403, "forbidden");
}

#[tokio::test]
async fn export_guestbook_starts_with_a_byte_order_mark() {
    let fixture = Fixture::create().await;

    assert!(export_guestbook(&fixture).await.starts_with("\u{feff}\"이름\","));
}

#[tokio::test]
async fn export_guestbook_keeps_a_formula_with_a_line_break_as_one_text_cell() {
    let fixture = Fixture::create().await;

    fixture.post_entry(&fixture.member, "=1+1\n<b>\"hi\"</b>").await.expect_success();

    assert!(export_guestbook(&fixture).await.contains(",\"'=1+1\n<b>\"\"hi\"\"</b>\","));
}

#[tokio::test]
async fn export_guestbook_writes_times_in_the_event_time_zone() {
    let fixture = Fixture::create_with(json!({ "timeZone": "Asia/Seoul" })).await;

    let entry = fixture.post_entry(&fixture.member, "축하해요").await.expect_success();

    let created_at: DateTime<Utc> = serde_json::from_value(entry["createdAt"].clone()).unwrap();
    let expected_time = created_at.with_timezone(&Seoul).format("%F %R").to_string();
    assert!(export_guestbook(&fixture).await.contains(&expected_time));
}
