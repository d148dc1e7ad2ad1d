use chrono::{TimeDelta, Utc};
use futures_util::future::join_all;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn update_event_stores_the_change_as_the_next_version() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_event(&host, json!({})).await;

    update_event(&host, &event, json!({ "place": "Mapo" })).await.expect_success();

    let stored = get_event(&host, &event).await.json;
    assert_eq!((&stored["place"], &stored["version"]), (&json!("Mapo"), &json!(2)));
}

#[tokio::test]
async fn only_one_of_several_concurrent_edits_succeeds() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_event(&host, json!({})).await;

    let edit_title = |title| update_event(&host, &event, json!({ "title": title }));
    let responses = join_all(["A", "B", "C", "D"].map(edit_title)).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 409, 409, 409]);
}

#[tokio::test]
async fn repeated_edit_succeeds_without_a_new_version() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_event(&host, json!({})).await;
    update_event(&host, &event, json!({ "title": "Edited" })).await.expect_success();

    let repeated = update_event(&host, &event, json!({ "title": "Edited" })).await;

    assert_eq!(repeated.expect_success()["version"], 2);
}

#[tokio::test]
async fn update_event_requires_a_version() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_event(&host, json!({})).await;

    let response = update_event(&host, &event, json!({ "version": null })).await;

    response.assert_invalid_field("version");
}

#[tokio::test]
async fn omitted_lists_stay_unchanged() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let lists = json!({
        "shareList": ["a".repeat(64)],
        "inviteList": ["b".repeat(64)],
        "reminderOffsetsMin": [10],
        "familyMembers": [{ "name": "김도현", "relation": "아들", "side": null, "phoneE164": null }],
    });
    let event = create_event(&host, lists.clone()).await;

    let input = build_event_input(json!({ "title": "Edited", "version": 1 }));
    let edited = host.client.put(&build_event_path(&event, ""), input).await.expect_success();

    assert_eq!(merge_objects(edited.clone(), lists), edited);
}

#[tokio::test]
async fn start_cannot_move_more_than_a_year_into_the_past() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_event(&host, json!({})).await;

    let start_at = Utc::now() - TimeDelta::days(367);
    let response = update_event(&host, &event, json!({ "startAt": start_at })).await;

    response.assert_invalid_field("startAt");
}

#[tokio::test]
async fn old_event_stays_editable_while_its_start_is_unchanged() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_event(&host, json!({})).await;
    server.clock.advance_by(TimeDelta::days(400));

    let response = update_event(&host, &event, json!({ "title": "Edited" })).await;

    assert_eq!(response.expect_success()["title"], "Edited");
}

#[tokio::test]
async fn viewer_cannot_edit_cancel_or_delete() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let viewer = create_verified_user(&server, "viewer").await;
    let event = create_event(&host, json!({ "inviteList": [viewer.phone_hash] })).await;

    for response in [
        update_event(&viewer, &event, json!({ "title": "Edited" })).await,
        viewer.client.post(&build_event_path(&event, "/cancel"), json!({})).await,
        viewer.client.delete(&build_event_path(&event, "")).await,
    ] {
        response.assert_error(403, "forbidden");
    }
}

#[tokio::test]
async fn host_who_lost_their_number_can_edit_but_not_invite() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_event(&host, json!({})).await;
    let next_owner = create_user_with_number(&server, "next", &host.phone_e164).await;
    verify_phone_number(&server, &next_owner).await;

    let invitation = update_event(&host, &event, json!({ "inviteList": ["a".repeat(64)] })).await;
    let edit = update_event(&host, &event, json!({ "title": "Edited" })).await;

    invitation.assert_error(403, "verification_required");
    assert_eq!(edit.status, 200);
}

#[tokio::test]
async fn cancelled_event_stays_in_the_feed() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let viewer = create_user(&server, "viewer").await;
    sync_contacts(&viewer, &[&host]).await;
    let event = create_event(&host, json!({})).await;

    host.client.post(&build_event_path(&event, "/cancel"), json!({})).await.expect_success();

    assert_eq!(list_events(&viewer, "/events?tab=contacts").await[0]["status"], "cancelled");
}

#[tokio::test]
async fn deleted_event_is_not_found() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_event(&host, json!({})).await;

    host.client.delete(&build_event_path(&event, "")).await.expect_success();

    get_event(&host, &event).await.assert_error(404, "not_found");
}
