use sha2::{Digest, Sha256};

use super::fixture::{Fixture, MEMBER_NAME, create_fixture};
use crate::support::*;

/// Returns the tables that have a row whose text form contains one of `values`.
async fn find_tables_containing(server: &TestServer, values: &[String]) -> Vec<String> {
    sqlx::query_scalar(
        "SELECT tablename::text
         FROM pg_tables,
             query_to_xml(format('SELECT t::text FROM %I.%I t', schemaname, tablename), true, false, '')
                 AS content
         WHERE schemaname = 'public'
             AND EXISTS (SELECT FROM unnest($1) value WHERE strpos(content::text, value) > 0)
         ORDER BY tablename",
    )
    .bind(values)
    .fetch_all(&server.state.pool)
    .await
    .unwrap()
}

/// Every stored form of the member's identity, except the phone hash that other users hold too.
fn list_identifiers(member: &TestUser) -> Vec<String> {
    let quota_subjects = [
        hex::decode(member.id.replace('-', "")).unwrap(),
        hex::decode(&member.phone_hash).unwrap(),
        MEMBER_NAME.into(),
    ];
    let mut identifiers = vec![member.id.clone(), member.phone_e164.clone()];
    identifiers.extend(quota_subjects.map(|subject| hex::encode(Sha256::digest(subject))));
    identifiers
}

async fn create_fixture_and_delete_member() -> Fixture {
    let fixture = create_fixture().await;
    delete_account(&fixture.member, PASSWORD).await.expect_success();
    fixture.server.run_jobs().await;
    fixture
}

#[tokio::test]
async fn deletion_leaves_no_id_or_number_in_any_table() {
    let Fixture { server, member, .. } = create_fixture_and_delete_member().await;

    assert_eq!(find_tables_containing(&server, &list_identifiers(&member)).await, [""; 0]);
}

#[tokio::test]
async fn deletion_leaves_the_phone_hash_only_in_the_lists_of_other_users() {
    let Fixture { server, member, .. } = create_fixture_and_delete_member().await;

    let table_names = find_tables_containing(&server, &[member.phone_hash]).await;

    assert_eq!(table_names, ["audience_entries", "contact_links"]);
}

#[tokio::test]
async fn deletion_leaves_text_only_in_the_gift_record_and_last_notice_of_a_guest() {
    let Fixture { server, friend, .. } = create_fixture_and_delete_member().await;
    let delete_notice = sqlx::query("DELETE FROM notifications WHERE kind = 'deleted'");
    delete_notice.execute(&server.state.pool).await.unwrap();

    assert_eq!(find_tables_containing(&server, &[MEMBER_NAME.into()]).await, ["gift_records"]);
    assert_eq!(friend.client.get("/gifts").await.json["items"][0]["counterpartName"], MEMBER_NAME);
}

#[tokio::test]
async fn deletion_removes_the_image_files() {
    let Fixture { server, .. } = create_fixture_and_delete_member().await;

    assert_eq!(count_stored_files(&server), 0);
}

#[tokio::test]
async fn deletion_notifies_a_member_who_answered_yes() {
    let Fixture { server: _server, friend, .. } = create_fixture_and_delete_member().await;

    assert_eq!(friend.client.get("/notifications").await.json["items"][0]["kind"], "deleted");
}

#[tokio::test]
async fn deletion_texts_an_invitee_without_an_account() {
    let Fixture { server, member, non_member_phone_e164, .. } = create_fixture().await;
    let message_count = server.list_sms_bodies(&non_member_phone_e164).await.len();

    delete_account(&member, PASSWORD).await.expect_success();
    server.run_jobs().await;

    assert_eq!(server.list_sms_bodies(&non_member_phone_e164).await.len(), message_count + 1);
}

#[tokio::test]
async fn deletion_revokes_the_token() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    delete_account(&user, PASSWORD).await.expect_success();

    user.client.get("/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn deletion_with_a_wrong_password_keeps_the_account() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    delete_account(&user, "wrong password").await.assert_error(403, "wrong_password");

    assert_eq!(user.client.get("/me").await.status, 200);
}
