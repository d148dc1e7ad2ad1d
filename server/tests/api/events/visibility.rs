//! What a response reveals. `model` covers who can see an event.

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

#[tokio::test]
async fn private_and_missing_events_give_the_same_response() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let viewer = create_verified_user(&server, "viewer").await;
    sync_contacts(&viewer, &[&host]).await;
    let event = create_event(&host, json!({ "visibility": "private" })).await;
    let missing = get_event(&viewer, &json!({ "id": Uuid::new_v4() })).await;

    for response in [
        get_event(&viewer, &event).await,
        update_event(&viewer, &event, json!({})).await,
        viewer.client.delete(&build_event_path(&event, "")).await,
        viewer.client.get(&build_event_path(&event, "/calendar.ics")).await,
    ] {
        assert_eq!((response.status, response.json), (404, missing.json.clone()));
    }
}

#[tokio::test]
async fn viewer_receives_no_host_only_field() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let viewer = create_verified_user(&server, "viewer").await;
    let event = create_event(&host, json!({ "inviteList": [viewer.phone_hash] })).await;

    let seen = get_event(&viewer, &event).await.expect_success();

    for field in ["shareList", "inviteList", "viewCount", "hasShareLink"] {
        assert!(event.get(field).is_some() && seen.get(field).is_none(), "{field}");
    }
}

#[tokio::test]
async fn only_a_verified_viewer_receives_the_hosts_phone_hash() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let viewer = create_user(&server, "viewer").await;
    sync_contacts(&viewer, &[&host]).await;
    let event = create_event(&host, json!({})).await;

    let before = get_event(&viewer, &event).await.expect_success();
    verify_phone_number(&server, &viewer).await;
    let after = get_event(&viewer, &event).await.expect_success();

    assert_eq!(before["host"]["phoneHash"], Value::Null);
    assert_eq!(after["host"]["phoneHash"], host.phone_hash);
}

#[tokio::test]
async fn host_loses_the_verified_mark_with_their_number() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let invitee = create_verified_user(&server, "invitee").await;
    let event = create_event(&host, json!({ "inviteList": [invitee.phone_hash] })).await;

    let next_owner = create_user_with_number(&server, "next", &host.phone_e164).await;
    verify_phone_number(&server, &next_owner).await;

    assert_eq!(get_event(&invitee, &event).await.json["host"]["verified"], false);
}
