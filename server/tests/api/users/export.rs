use chrono::TimeDelta;

use super::fixture::{Fixture, MEMBER_NAME, create_fixture};
use crate::support::*;

#[tokio::test]
async fn export_has_a_record_of_every_kind() {
    let Fixture { server, member, .. } = create_fixture().await;
    server.clock.advance_by(TimeDelta::days(6));
    server.run_jobs().await;

    let export = member.client.get("/me/export").await.expect_success();

    assert_eq!(export["imageUrls"].as_array().unwrap().len(), 3);
    for (kind, records) in export["records"].as_object().unwrap() {
        assert!(!records.as_array().unwrap().is_empty(), "{kind} is empty");
    }
}

#[tokio::test]
async fn export_of_a_new_user_has_only_their_session() {
    let Fixture { server, .. } = create_fixture().await;
    let user = create_user(&server, "newcomer").await;

    let export = user.client.get("/me/export").await.expect_success();

    let mut records = export["records"].as_object().unwrap().clone();
    records.retain(|_, list| !list.as_array().unwrap().is_empty());
    assert_eq!(records.keys().collect::<Vec<_>>(), ["sessions"]);
}

#[tokio::test]
async fn export_has_the_profile_without_the_password_hash() {
    let server = spawn_test_server().await;
    let user = create_user(&server, MEMBER_NAME).await;

    let export = user.client.get("/me/export").await;

    assert_eq!(export.json["user"]["username"], MEMBER_NAME);
    assert!(!export.text.contains("argon2"));
}
