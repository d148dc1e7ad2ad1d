use serde_json::json;
use uuid::Uuid;

use super::{build_gift, build_gift_path, create_gift, select_fields, update_gift};
use crate::support::{
    build_event_path, create_event, create_user, merge_objects, spawn_test_server,
};

#[tokio::test]
async fn create_gift_twice_stores_one_record_at_version_1() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let gift = build_gift(json!({}));
    owner.client.post("/gifts", gift.clone()).await.expect_success();

    owner.client.post("/gifts", gift.clone()).await.expect_success();

    let page = owner.client.get("/gifts").await.json;
    assert_eq!(select_fields(&page["items"], &["id", "version"]), json!([[gift["id"], 1]]));
}

#[tokio::test]
async fn create_gift_returns_422_for_an_amount_outside_the_range_or_with_a_fraction() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;

    for amount in [json!(0), json!(100_000_001), json!(1000.5), json!(1_i64 << 40)] {
        let response =
            owner.client.post("/gifts", build_gift(json!({ "amountKRW": amount }))).await;

        response.assert_invalid_field("amountKRW");
    }
}

#[tokio::test]
async fn create_gift_returns_422_for_a_received_business_expense() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;

    let gift = build_gift(json!({ "isBusinessExpense": true }));

    owner.client.post("/gifts", gift).await.assert_invalid_field("isBusinessExpense");
}

#[tokio::test]
async fn create_gift_drops_the_link_to_a_missing_event() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;

    let gift = create_gift(&owner, json!({ "eventId": Uuid::new_v4() })).await;

    assert_eq!(gift["eventId"], json!(null));
}

#[tokio::test]
async fn create_gift_drops_the_link_to_an_invisible_event() {
    let server = spawn_test_server().await;
    let host = create_user(&server, "junho").await;
    let event = create_event(&host, json!({ "visibility": "private" })).await;
    let owner = create_user(&server, "minji").await;

    let gift = create_gift(&owner, json!({ "eventId": event["id"] })).await;

    assert_eq!(gift["eventId"], json!(null));
}

#[tokio::test]
async fn delete_event_keeps_its_gift_records() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let event = create_event(&owner, json!({ "visibility": "private" })).await;
    let gift = create_gift(&owner, json!({ "eventId": event["id"], "eventTitle": "집들이" })).await;
    assert_eq!(gift["eventId"], event["id"]);

    owner.client.delete(&build_event_path(&event, "")).await.expect_success();

    let expected = merge_objects(gift.clone(), json!({ "eventId": null }));
    assert_eq!(owner.client.get(&build_gift_path(&gift)).await.json, expected);
}

#[tokio::test]
async fn update_gift_returns_409_for_a_stale_version_with_different_content() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let gift = create_gift(&owner, json!({})).await;
    update_gift(&owner, &gift, json!({ "amountKRW": 200_000 })).await.expect_success();

    let response = update_gift(&owner, &gift, json!({ "amountKRW": 300_000 })).await;

    response.assert_error(409, "version_conflict");
}

#[tokio::test]
async fn update_gift_twice_raises_the_version_once() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let gift = create_gift(&owner, json!({})).await;
    update_gift(&owner, &gift, json!({ "note": "화환" })).await.expect_success();

    let response = update_gift(&owner, &gift, json!({ "note": "화환" })).await;

    assert_eq!(response.expect_success()["version"], 2);
}

#[tokio::test]
async fn concurrent_updates_of_one_version_succeed_once() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let gift = create_gift(&owner, json!({})).await;

    let updates = (1..=8).map(|amount| update_gift(&owner, &gift, json!({ "amountKRW": amount })));
    let responses = futures_util::future::join_all(updates).await;

    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 1);
}

#[tokio::test]
async fn delete_gift_twice_succeeds() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let path = build_gift_path(&create_gift(&owner, json!({})).await);
    owner.client.delete(&path).await.expect_success();

    assert_eq!(owner.client.delete(&path).await.status, 204);
}

#[tokio::test]
async fn create_gift_returns_404_for_a_deleted_id() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let gift = create_gift(&owner, json!({})).await;
    owner.client.delete(&build_gift_path(&gift)).await.expect_success();

    let response = owner.client.post("/gifts", gift).await;

    response.assert_error(404, "not_found");
    assert_eq!(server.count_rows("gift_records").await, 0);
}

#[tokio::test]
async fn every_route_returns_404_for_the_id_of_another_user() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let other_user = create_user(&server, "junho").await;
    let gift = create_gift(&owner, json!({})).await;
    let path = build_gift_path(&gift);

    other_user.client.get(&path).await.assert_error(404, "not_found");
    update_gift(&other_user, &gift, json!({ "amountKRW": 1 })).await.assert_error(404, "not_found");
    other_user.client.delete(&path).await.assert_error(404, "not_found");

    assert_eq!(owner.client.get(&path).await.json, gift);
}

#[tokio::test]
async fn create_gift_with_the_id_of_another_user_leaves_that_record_unchanged() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let other_user = create_user(&server, "junho").await;
    let gift = create_gift(&owner, json!({})).await;

    create_gift(&other_user, json!({ "id": gift["id"], "amountKRW": 1 })).await;

    assert_eq!(owner.client.get(&build_gift_path(&gift)).await.json, gift);
}

#[tokio::test]
async fn list_gifts_filters_by_year_and_direction() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let expected = create_gift(&owner, json!({ "date": "2025-12-31", "direction": "given" })).await;
    create_gift(&owner, json!({ "date": "2025-12-31" })).await;
    create_gift(&owner, json!({ "date": "2026-01-01", "direction": "given" })).await;

    let page = owner.client.get("/gifts?year=2025&direction=given").await.json;

    assert_eq!(page["items"], json!([expected]));
}

#[tokio::test]
async fn list_gifts_continues_with_older_dates_after_the_cursor() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "minji").await;
    let older_gift = create_gift(&owner, json!({ "date": "2025-01-01" })).await;
    create_gift(&owner, json!({ "date": "2026-01-01" })).await;
    let first_page = owner.client.get("/gifts?limit=1").await.json;

    let path = format!("/gifts?limit=1&cursor={}", first_page["nextCursor"].as_str().unwrap());

    let expected = json!({ "items": [older_gift], "nextCursor": null });
    assert_eq!(owner.client.get(&path).await.json, expected);
}
