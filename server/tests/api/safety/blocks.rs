use serde_json::{Value, json};

use super::{create_fixture, sign_guestbook};
use crate::support::*;

const FEED_PATH: &str = "/events?tab=contacts";

async fn block_host(blocker: &TestUser, event: &Value) -> TestResponse {
    blocker.client.post(&build_event_path(event, "/blocks"), json!({})).await
}

async fn block_author(blocker: &TestUser, event: &Value, entry_id: &str) -> TestResponse {
    let body = json!({ "guestbookEntryId": entry_id });
    blocker.client.post(&build_event_path(event, "/blocks"), body).await
}

async fn list_items(user: &TestUser, path: &str) -> Value {
    user.client.get(path).await.expect_success()["items"].take()
}

async fn get_first_block_path(blocker: &TestUser) -> String {
    format!("/blocks/{}", list_items(blocker, "/blocks").await[0]["id"].as_str().unwrap())
}

#[tokio::test]
async fn block_hides_the_events_of_both_people() {
    let EventFixture { server: _server, host, member, event } = create_fixture().await;
    let member_event = create_event(&member, json!({})).await;

    block_host(&member, &event).await.expect_success();

    assert_eq!(get_event(&member, &event).await.status, 404);
    assert_eq!(get_event(&host, &member_event).await.status, 404);
}

#[tokio::test]
async fn block_does_not_tell_the_blocked_person() {
    let EventFixture { server: _server, host, member, event } = create_fixture().await;

    block_host(&member, &event).await.expect_success();

    assert_eq!(list_items(&host, "/blocks").await, json!([]));
    assert_eq!(sync_contacts(&host, &[&member]).await["memberHashes"], json!([member.phone_hash]));
}

#[tokio::test]
async fn block_removes_the_reminders_of_the_blocked_guest() {
    let EventFixture { server, host, member, event } = create_fixture().await;
    let host_reminder_count = server.count_rows("reminders").await;
    let rsvp_path = build_event_path(&event, "/rsvp");
    member.client.put(&rsvp_path, json!({ "status": "yes" })).await.expect_success();

    block_author(&host, &event, &sign_guestbook(&member, &event).await).await.expect_success();

    assert_eq!(server.count_rows("reminders").await, host_reminder_count);
}

#[tokio::test]
async fn block_of_an_author_hides_their_entries() {
    let EventFixture { server: _server, host, member, event } = create_fixture().await;
    let entry_id = sign_guestbook(&member, &event).await;

    block_author(&host, &event, &entry_id).await.expect_success();

    assert_eq!(list_items(&host, &build_event_path(&event, "/guestbook")).await, json!([]));
}

#[tokio::test]
async fn block_of_an_author_reveals_only_their_signature() {
    let EventFixture { server: _server, host, member, event } = create_fixture().await;
    let entry_id = sign_guestbook(&member, &event).await;

    block_author(&host, &event, &entry_id).await.expect_success();

    let blocks = list_items(&host, "/blocks").await;
    assert_eq!(blocks[0]["name"], "A friend");
    for identifier in ["member", &member.id, &member.phone_hash] {
        assert!(!blocks.to_string().contains(identifier), "{blocks}");
    }
}

#[tokio::test]
async fn block_returns_422_for_an_entry_of_another_event() {
    let EventFixture { server: _server, host, member, event } = create_fixture().await;
    let entry_id = sign_guestbook(&member, &create_event(&host, json!({})).await).await;

    block_author(&host, &event, &entry_id).await.assert_invalid_field("guestbookEntryId");
}

#[tokio::test]
async fn block_of_the_own_account_returns_403() {
    let EventFixture { server: _server, host, event, .. } = create_fixture().await;

    block_host(&host, &event).await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn unblock_restores_events_created_during_the_block_to_both_feeds() {
    let EventFixture { server: _server, host, member, event } = create_fixture().await;
    block_host(&member, &event).await.expect_success();
    create_event(&host, json!({ "title": "Picnic" })).await;
    create_event(&member, json!({ "title": "Dinner" })).await;

    member.client.delete(&get_first_block_path(&member).await).await.expect_success();

    assert_eq!(list_event_titles(&member, FEED_PATH).await, ["Class reunion", "Picnic"]);
    assert_eq!(list_event_titles(&host, FEED_PATH).await, ["Dinner"]);
}

#[tokio::test]
async fn blocked_person_cannot_delete_the_block() {
    let EventFixture { server: _server, host, member, event } = create_fixture().await;
    block_host(&member, &event).await.expect_success();

    let response = host.client.delete(&get_first_block_path(&member).await).await;

    response.assert_error(404, "not_found");
}
