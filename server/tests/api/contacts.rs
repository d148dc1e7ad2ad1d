use std::ops::Range;

use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use crate::support::*;

async fn sync_hash_range(user: &TestUser, indexes: Range<u32>, is_partial: bool) -> TestResponse {
    let hashes: Vec<_> = indexes.map(|index| format!("{index:064x}")).collect();
    let body = json!({ "contactHashes": hashes, "isPartial": is_partial });
    user.client.post("/contacts/sync", body).await
}

#[tokio::test]
async fn sync_returns_only_the_hashes_of_verified_users() {
    let server = spawn_test_server().await;
    let owner = create_verified_user(&server, "owner").await;
    let member = create_verified_user(&server, "member").await;
    let unverified_user = create_user(&server, "unverified").await;

    let result = sync_contacts(&owner, &[&member, &unverified_user]).await;

    assert_eq!(result["memberHashes"], json!([member.phone_hash]));
}

#[tokio::test]
async fn sync_reveals_no_members_to_an_unverified_user() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "owner").await;
    let member = create_verified_user(&server, "member").await;

    let result = sync_contacts(&owner, &[&member]).await;

    assert_eq!(result["memberHashes"], json!([]));
}

#[tokio::test]
async fn sync_replaces_the_stored_set() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "owner").await;
    sync_hash_range(&owner, 0..5, false).await.expect_success();

    sync_hash_range(&owner, 4..7, false).await.expect_success();

    assert_eq!(server.count_rows("contact_links").await, 3);
}

#[tokio::test]
async fn partial_sync_only_adds() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "owner").await;
    sync_hash_range(&owner, 0..5, false).await.expect_success();

    sync_hash_range(&owner, 4..7, true).await.expect_success();

    assert_eq!(server.count_rows("contact_links").await, 7);
}

#[tokio::test]
async fn sync_stores_a_repeated_hash_once() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "owner").await;
    let contact = create_user(&server, "contact").await;

    sync_contacts(&owner, &[&contact, &contact]).await;

    assert_eq!(server.count_rows("contact_links").await, 1);
}

#[tokio::test]
async fn sync_returns_422_for_a_raw_phone_number() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "owner").await;

    let body = json!({ "contactHashes": ["+821023456789"] });
    let response = owner.client.post("/contacts/sync", body).await;

    response.assert_invalid_field("contactHashes[0]");
}

#[tokio::test]
async fn sync_returns_422_for_10001_hashes() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "owner").await;

    sync_hash_range(&owner, 0..10_001, false).await.assert_invalid_field("contactHashes");
}

#[tokio::test]
async fn concurrent_partial_syncs_cannot_exceed_10000_hashes() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "owner").await;

    let ranges = [0..4_000, 4_000..8_000, 8_000..12_000];
    join_all(ranges.map(|indexes| sync_hash_range(&owner, indexes, true))).await;

    assert_eq!(server.count_rows("contact_links").await, 8_000);
}

async fn exhaust_new_hash_quota(owner: &TestUser) {
    sync_hash_range(owner, 0..10_000, false).await.expect_success();
    sync_hash_range(owner, 10_000..20_000, false).await.expect_success();
}

#[tokio::test]
async fn sync_past_20000_new_hashes_returns_429_and_changes_nothing() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "owner").await;
    exhaust_new_hash_quota(&owner).await;

    let response = sync_hash_range(&owner, 20_000..20_001, false).await;

    response.assert_error(429, "contact_limit_reached");
    assert_eq!(server.count_rows("contact_links").await, 10_000);
}

#[tokio::test]
async fn unchanged_sync_succeeds_at_the_new_hash_limit() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "owner").await;
    exhaust_new_hash_quota(&owner).await;

    assert_eq!(sync_hash_range(&owner, 10_000..20_000, false).await.status, 200);
}

#[tokio::test]
async fn new_hash_limit_ends_after_10_days() {
    let server = spawn_test_server().await;
    let owner = create_user(&server, "owner").await;
    exhaust_new_hash_quota(&owner).await;

    server.clock.advance_by(TimeDelta::days(10));

    assert_eq!(sync_hash_range(&owner, 20_000..20_001, false).await.status, 200);
}

#[tokio::test]
async fn new_hash_limit_covers_event_lists_and_invitations() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_event(&host, json!({})).await;
    exhaust_new_hash_quota(&host).await;
    let recipients = build_recipients(&server, &[generate_phone_number()]);
    let hashes = [&recipients[0]["phoneHash"]];
    let invitations_path = build_event_path(&event, "/invitations");

    for response in [
        post_event(&host, json!({ "shareList": hashes })).await,
        update_event(&host, &event, json!({ "inviteList": hashes })).await,
        host.client.post(&invitations_path, json!({ "recipients": recipients })).await,
    ] {
        response.assert_error(429, "contact_limit_reached");
    }
}

#[tokio::test]
async fn hashes_from_contacts_and_earlier_lists_are_not_new() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let contact = create_user(&server, "contact").await;
    sync_contacts(&host, &[&contact]).await;
    create_event(&host, json!({ "shareList": ["a".repeat(64)] })).await;
    let usage_count = server.count_rows("quota_usage").await;

    create_event(&host, json!({ "inviteList": [contact.phone_hash, "a".repeat(64)] })).await;

    assert_eq!(server.count_rows("quota_usage").await, usage_count);
}
