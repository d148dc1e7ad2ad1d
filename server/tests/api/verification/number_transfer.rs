use serde_json::{Value, json};

use super::confirm_code;
use crate::support::*;

/// Returns a verified user, and an unverified one whose phone now has the same number.
async fn create_owners(server: &TestServer) -> (TestUser, TestUser) {
    let previous_owner = create_verified_user(server, "previous").await;
    let new_owner = create_user_with_number(server, "next", &previous_owner.phone_e164).await;
    (previous_owner, new_owner)
}

#[tokio::test]
async fn confirm_returns_409_and_moves_nothing_without_consent() {
    let server = spawn_test_server().await;
    let (previous_owner, new_owner) = create_owners(&server).await;
    let code = request_code(&server, &new_owner).await;

    confirm_code(&new_owner, &code).await.assert_error(409, "phone_number_in_use");

    assert_eq!(previous_owner.client.get("/me").await.json["verified"], true);
}

#[tokio::test]
async fn wrong_code_does_not_reveal_that_the_number_is_in_use() {
    let server = spawn_test_server().await;
    let (_, new_owner) = create_owners(&server).await;

    request_code(&server, &new_owner).await;

    confirm_code(&new_owner, WRONG_CODE).await.assert_error(422, "wrong_code");
}

#[tokio::test]
async fn same_code_moves_the_number_after_the_409() {
    let server = spawn_test_server().await;
    let (_, new_owner) = create_owners(&server).await;
    let code = request_code(&server, &new_owner).await;
    confirm_code(&new_owner, &code).await;

    let body = json!({ "code": code, "allowPhoneNumberTransfer": true });
    let account = new_owner.client.post("/verify/confirm", body).await.expect_success();

    assert_eq!(account["phoneE164"], new_owner.phone_e164);
}

#[tokio::test]
async fn previous_owner_becomes_unverified_and_learns_why() {
    let server = spawn_test_server().await;
    let (previous_owner, new_owner) = create_owners(&server).await;

    verify_phone_number(&server, &new_owner).await;

    let account = previous_owner.client.get("/me").await.expect_success();
    assert_eq!(account["verified"], false);
    assert!(account["phoneNumberMovedAt"].is_string());
}

#[tokio::test]
async fn next_verification_clears_the_moved_mark() {
    let server = spawn_test_server().await;
    let (mut previous_owner, new_owner) = create_owners(&server).await;
    verify_phone_number(&server, &new_owner).await;

    previous_owner.phone_e164 = generate_phone_number();
    verify_phone_number(&server, &previous_owner).await;

    let account = previous_owner.client.get("/me").await.expect_success();
    assert_eq!(account["phoneNumberMovedAt"], Value::Null);
}

#[tokio::test]
async fn edit_during_a_number_change_does_not_deadlock() {
    let EventFixture { server, host, event, .. } = EventFixture::create().await;
    let mut verification = server.state.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM users FOR UPDATE").execute(&mut *verification).await.unwrap();
    let finish_verification = async {
        let sql = "SELECT EXISTS (
                       SELECT FROM pg_stat_activity
                       WHERE datname = current_database() AND wait_event_type = 'Lock'
                   )";
        wait_until(async || sqlx::query_scalar(sql).fetch_one(&server.state.pool).await.unwrap())
            .await;
        let change_numbers = sqlx::query("UPDATE users SET phone_hash = sha256(phone_hash)");
        change_numbers.execute(&mut *verification).await.unwrap();
        verification.commit().await.unwrap();
    };

    let edit = update_event(&host, &event, json!({ "title": "Dinner" }));
    let (response, ()) = tokio::join!(edit, finish_verification);

    assert_eq!(response.status, 200);
}
