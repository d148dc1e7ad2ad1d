use chrono::Utc;
use futures_util::future::join_all;
use gibyeol_server::audience::add_invitees;
use gibyeol_server::error::ApiResult;
use serde_json::{Value, from_value, json};

use crate::support::*;

fn generate_hashes(count: usize) -> Vec<String> {
    (0..count).map(|index| format!("{index:064x}")).collect()
}

fn get_share_result<'a>(event: &'a Value, recipient: &TestUser) -> &'a Value {
    let mut recipients = event["reach"]["recipients"].as_array().unwrap().iter();
    &recipients.find(|entry| entry["phoneHash"] == recipient.phone_hash).unwrap()["result"]
}

async fn create_selected_event(host: &TestUser, recipients: &[&TestUser]) -> Value {
    let hashes: Vec<_> = recipients.iter().map(|recipient| &recipient.phone_hash).collect();
    create_event(host, json!({ "visibility": "selected", "shareList": hashes })).await
}

async fn block_user(blocker: &TestUser, blocked: &TestUser) {
    let event = create_selected_event(blocked, &[blocker]).await;
    blocker.client.post(&build_event_path(&event, "/blocks"), json!({})).await.expect_success();
}

async fn add_invitee(server: &TestServer, event: &Value, phone_hash: &str) -> ApiResult<()> {
    let event_id = from_value(event["id"].clone()).unwrap();
    let phone_hash = from_value(json!(phone_hash)).unwrap();
    let mut transaction = server.state.pool.begin().await?;
    add_invitees(&mut transaction, event_id, &[phone_hash], Utc::now()).await?;
    Ok(transaction.commit().await?)
}

#[tokio::test]
async fn save_reports_a_result_per_share_list_recipient() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let member = create_verified_user(&server, "member").await;
    let unverified_user = create_user(&server, "unverified").await;

    let event = create_selected_event(&host, &[&member, &unverified_user]).await;

    assert_eq!(get_share_result(&event, &member), "shared");
    assert_eq!(get_share_result(&event, &unverified_user), "not_member");
}

#[tokio::test]
async fn reach_counts_an_invited_contact_once() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let invitee = create_verified_user(&server, "invitee").await;
    sync_contacts(&invitee, &[&host]).await;
    sync_contacts(&create_user(&server, "viewer").await, &[&host]).await;

    let event = create_event(&host, json!({ "inviteList": [invitee.phone_hash] })).await;

    assert_eq!(event["reach"]["memberCount"], 2);
}

#[tokio::test]
async fn reach_does_not_reveal_that_a_recipient_blocked_the_host() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let member = create_verified_user(&server, "member").await;
    let before = create_selected_event(&host, &[&member]).await;
    block_user(&member, &host).await;

    let after = create_selected_event(&host, &[&member]).await;

    assert_eq!(after["reach"], before["reach"]);
    assert_eq!(get_event(&member, &after).await.status, 404);
}

#[tokio::test]
async fn reach_names_a_recipient_whom_the_host_blocked() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let member = create_verified_user(&server, "member").await;
    block_user(&host, &member).await;

    let event = create_selected_event(&host, &[&member]).await;

    assert_eq!(get_share_result(&event, &member), "blocked");
    assert_eq!(event["reach"]["memberCount"], 0);
}

#[tokio::test]
async fn unverified_host_does_not_learn_who_is_a_member() {
    let server = spawn_test_server().await;
    let host = create_user(&server, "host").await;
    let member = create_verified_user(&server, "member").await;

    let input = json!({ "visibility": "private", "shareList": [member.phone_hash] });
    let event = create_event(&host, input).await;

    assert_eq!(event["reach"], json!({ "memberCount": 0, "recipients": [] }));
}

#[tokio::test]
async fn duplicate_hashes_do_not_count_against_the_limit() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let hashes = [generate_hashes(300), generate_hashes(5)].concat();

    let event = create_event(&host, json!({ "inviteList": hashes })).await;

    assert_eq!(event["inviteList"], json!(generate_hashes(300)));
}

#[tokio::test]
async fn lists_past_their_limit_are_rejected() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;

    for (field, entry_count) in [("inviteList", 301), ("shareList", 2001)] {
        let response = post_event(&host, json!({ field: generate_hashes(entry_count) })).await;

        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn invitee_limit_holds_under_concurrent_additions() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let hashes = generate_hashes(310);
    let event = create_event(&host, json!({ "inviteList": hashes[..297] })).await;

    let additions = hashes[297..].iter().map(|hash| add_invitee(&server, &event, hash));
    let results = join_all(additions).await;

    assert_eq!(results.iter().filter(|result| result.is_ok()).count(), 3);
    assert_eq!(server.count_rows("audience_entries").await, 300);
}

#[tokio::test]
async fn stale_edit_does_not_remove_an_invitee_added_since() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_event(&host, json!({})).await;
    add_invitee(&server, &event, &"a".repeat(64)).await.unwrap();

    let response = update_event(&host, &event, json!({ "inviteList": [] })).await;

    response.assert_error(409, "version_conflict");
}
