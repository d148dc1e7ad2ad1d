use serde_json::{Value, json};

use super::{Fixture, create_fixture, sign_guestbook};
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

#[actix_web::test]
async fn block_hides_the_events_of_both_people() {
    let Fixture { server: _server, host, viewer, event } = create_fixture().await;
    let viewer_event = create_event(&viewer, json!({})).await;

    block_host(&viewer, &event).await.expect_success();

    assert_eq!(get_event(&viewer, &event).await.status, 404);
    assert_eq!(get_event(&host, &viewer_event).await.status, 404);
}

#[actix_web::test]
async fn block_does_not_tell_the_blocked_person() {
    let Fixture { server: _server, host, viewer, event } = create_fixture().await;

    block_host(&viewer, &event).await.expect_success();

    assert_eq!(list_items(&host, "/blocks").await, json!([]));
    assert_eq!(sync_contacts(&host, &[&viewer]).await["memberHashes"], json!([viewer.phone_hash]));
}

#[actix_web::test]
async fn block_removes_the_reminders_of_the_blocked_guest() {
    let Fixture { server, host, viewer, event } = create_fixture().await;
    let host_reminder_count = server.count_rows("reminders").await;
    let rsvp_path = build_event_path(&event, "/rsvp");
    viewer.client.put(&rsvp_path, json!({ "status": "yes" })).await.expect_success();

    block_author(&host, &event, &sign_guestbook(&viewer, &event).await).await.expect_success();

    assert_eq!(server.count_rows("reminders").await, host_reminder_count);
}

#[actix_web::test]
async fn block_of_an_author_hides_their_entries() {
    let Fixture { server: _server, host, viewer, event } = create_fixture().await;
    let entry_id = sign_guestbook(&viewer, &event).await;

    block_author(&host, &event, &entry_id).await.expect_success();

    assert_eq!(list_items(&host, &build_event_path(&event, "/guestbook")).await, json!([]));
}

#[actix_web::test]
async fn block_of_an_author_reveals_only_their_signature() {
    let Fixture { server: _server, host, viewer, event } = create_fixture().await;
    let entry_id = sign_guestbook(&viewer, &event).await;

    block_author(&host, &event, &entry_id).await.expect_success();

    let blocks = list_items(&host, "/blocks").await;
    assert_eq!(blocks[0]["name"], "A friend");
    for identifier in ["viewer", &viewer.id, &viewer.phone_hash] {
        assert!(!blocks.to_string().contains(identifier), "{blocks}");
    }
}

#[actix_web::test]
async fn block_returns_422_for_an_entry_of_another_event() {
    let Fixture { server: _server, host, viewer, event } = create_fixture().await;
    let entry_id = sign_guestbook(&viewer, &create_event(&host, json!({})).await).await;

    block_author(&host, &event, &entry_id).await.assert_invalid_field("guestbookEntryId");
}

#[actix_web::test]
async fn block_of_the_own_account_returns_403() {
    let Fixture { server: _server, host, event, .. } = create_fixture().await;

    block_host(&host, &event).await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn unblock_restores_events_created_during_the_block_to_both_feeds() {
    let Fixture { server: _server, host, viewer, event } = create_fixture().await;
    block_host(&viewer, &event).await.expect_success();
    create_event(&host, json!({ "title": "Picnic" })).await;
    create_event(&viewer, json!({ "title": "Dinner" })).await;

    viewer.client.delete(&get_first_block_path(&viewer).await).await.expect_success();

    assert_eq!(list_event_titles(&viewer, FEED_PATH).await, ["Class reunion", "Picnic"]);
    assert_eq!(list_event_titles(&host, FEED_PATH).await, ["Dinner"]);
}

#[actix_web::test]
async fn blocked_person_cannot_delete_the_block() {
    let Fixture { server: _server, host, viewer, event } = create_fixture().await;
    block_host(&viewer, &event).await.expect_success();

    let response = host.client.delete(&get_first_block_path(&viewer).await).await;

    response.assert_error(404, "not_found");
}
