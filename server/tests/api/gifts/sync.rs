use serde_json::{Value, json};

use super::{build_gift, build_gift_path, create_gift, select_fields, update_gift};
use crate::support::{TestResponse, TestUser, create_user, merge_objects, spawn_test_server};

async fn save_batch(owner: &TestUser, records: Vec<Value>) -> TestResponse {
    owner.client.post("/gifts/batch", json!({ "records": records })).await
}

async fn list_changes(owner: &TestUser, since: &Value) -> Value {
    owner.client.get(&format!("/gifts/changes?since={since}")).await.expect_success()
}

fn build_gifts(count: usize) -> Vec<Value> {
    (0..count).map(|_| build_gift(json!({}))).collect()
}

#[tokio::test]
async fn apply_gift_batch_saves_the_records_beside_a_conflict() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let gift = create_gift(&owner, json!({})).await;
    let stale_edit = merge_objects(gift.clone(), json!({ "version": 0, "amountKRW": 1 }));

    let response = save_batch(&owner, vec![stale_edit, build_gift(json!({}))]).await;

    let outcomes = select_fields(&response.json["results"], &["outcome"]);
    assert_eq!(outcomes, json!([["conflict"], ["saved"]]));
}

#[tokio::test]
async fn apply_gift_batch_saves_nothing_when_one_record_is_invalid() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;

    let records = vec![build_gift(json!({})), build_gift(json!({ "amountKRW": 0 }))];

    save_batch(&owner, records).await.assert_invalid_field("records[1].amountKRW");
    assert_eq!(server.count_rows("gift_records").await, 0);
}

#[tokio::test]
async fn apply_gift_batch_returns_422_for_a_repeated_id() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;

    save_batch(&owner, vec![build_gift(json!({})); 2]).await.assert_invalid_field("records");
}

#[tokio::test]
async fn apply_gift_batch_returns_422_for_501_records() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;

    save_batch(&owner, build_gifts(501)).await.assert_invalid_field("records");
}

#[tokio::test]
async fn apply_gift_batch_refuses_a_creation_that_arrives_after_its_deletion() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let gift = build_gift(json!({}));
    owner.client.post("/gifts/batch", json!({ "deletedIds": [gift["id"]] })).await.expect_success();

    let response = save_batch(&owner, vec![gift]).await;

    assert_eq!(response.json["results"], json!([{ "outcome": "not_found" }]));
}

#[tokio::test]
async fn list_gift_changes_returns_only_later_edits_and_deletions() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    save_batch(&owner, build_gifts(3)).await.expect_success();
    let initial = list_changes(&owner, &json!(0)).await;
    let edited = update_gift(&owner, &initial["records"][0], json!({ "note": "화환" })).await.json;
    owner.client.delete(&build_gift_path(&initial["records"][1])).await.expect_success();

    let changes = list_changes(&owner, &initial["revision"]).await;

    assert_eq!(changes["records"], json!([edited]));
    assert_eq!(changes["deletedIds"], json!([initial["records"][1]["id"]]));
}

#[tokio::test]
async fn list_gift_changes_ends_a_page_with_a_whole_revision() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    for record_count in [300, 300, 7] {
        save_batch(&owner, build_gifts(record_count)).await.expect_success();
    }

    let first_page = list_changes(&owner, &json!(0)).await;
    let second_page = list_changes(&owner, &first_page["revision"]).await;

    let pages = [first_page, second_page];
    let actual =
        pages.map(|page| (page["records"].as_array().unwrap().len(), page["hasMore"] == true));
    assert_eq!(actual, [(600, true), (7, false)]);
}

#[tokio::test]
async fn list_gift_changes_omits_the_records_of_other_users() {
    let server = spawn_test_server().await;
    create_gift(&create_user(&server, "junho").await, json!({})).await;
    let owner = create_user(&server, "minji").await;
    let own_gift = create_gift(&owner, json!({})).await;

    assert_eq!(list_changes(&owner, &json!(0)).await["records"], json!([own_gift]));
}
