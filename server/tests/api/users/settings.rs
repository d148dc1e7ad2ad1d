use serde_json::json;

use crate::support::{create_user, merge_objects, spawn_test_server};

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let account = user.client.get("/me").await.expect_success();

    let changes =
        json!({ "displayName": "민지", "pushEnabled": false, "defaultReminderOffsetsMin": [] });
    let response = user.client.patch("/me", changes.clone()).await;

    assert_eq!(response.expect_success(), merge_objects(account, changes));
}

#[tokio::test]
async fn update_returns_422_for_a_blank_display_name() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    let response = user.client.patch("/me", json!({ "displayName": "  " })).await;

    response.assert_invalid_field("displayName");
}

#[tokio::test]
async fn update_returns_422_for_4_reminder_offsets() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    let changes = json!({ "defaultReminderOffsetsMin": [10, 30, 60, 1440] });
    let response = user.client.patch("/me", changes).await;

    response.assert_invalid_field("defaultReminderOffsetsMin");
}
