use serde_json::json;

use super::{NEW_PASSWORD, exhaust_password_attempts};
use crate::support::*;

async fn start_reset(server: &TestServer, phone_e164: &str) -> TestResponse {
    server.anonymous.post("/auth/password-reset/start", json!({ "phoneE164": phone_e164 })).await
}

async fn request_reset_code(server: &TestServer, user: &TestUser) -> String {
    start_reset(server, &user.phone_e164).await.expect_success();
    read_latest_code(server, &user.phone_e164).await
}

async fn confirm_reset(
    server: &TestServer,
    username: &str,
    phone_e164: &str,
    code: &str,
) -> TestResponse {
    let body = json!({
        "username": username, "phoneE164": phone_e164, "code": code, "newPassword": NEW_PASSWORD,
    });
    server.anonymous.post("/auth/password-reset/confirm", body).await
}

#[tokio::test]
async fn reset_replaces_the_password_of_a_locked_username() {
    let server = spawn_test_server().await;
    let user = create_verified_user(&server, "minji").await;
    exhaust_password_attempts(&server, "minji").await;
    let code = request_reset_code(&server, &user).await;

    confirm_reset(&server, "Minji", &user.phone_e164, &code).await.expect_success();

    assert_eq!(sign_in(&server, "minji", NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn reset_replaces_every_session_with_a_new_one() {
    let server = spawn_test_server().await;
    let user = create_verified_user(&server, "minji").await;
    let code = request_reset_code(&server, &user).await;

    let session = confirm_reset(&server, "minji", &user.phone_e164, &code).await.expect_success();

    let new_client = server.anonymous.with_token(session["token"].as_str().unwrap());
    assert_eq!(new_client.get("/me").await.status, 200);
    assert_eq!(user.client.get("/me").await.status, 401);
}

#[tokio::test]
async fn reset_code_works_once() {
    let server = spawn_test_server().await;
    let user = create_verified_user(&server, "minji").await;
    let code = request_reset_code(&server, &user).await;
    confirm_reset(&server, "minji", &user.phone_e164, &code).await.expect_success();

    confirm_reset(&server, "minji", &user.phone_e164, &code).await.assert_error(422, "wrong_code");
}

#[tokio::test]
async fn wrong_username_counts_as_a_wrong_code() {
    let server = spawn_test_server().await;
    let user = create_verified_user(&server, "minji").await;
    create_verified_user(&server, "junho").await;
    let code = request_reset_code(&server, &user).await;

    for _ in 0..5 {
        let response = confirm_reset(&server, "junho", &user.phone_e164, &code).await;
        response.assert_error(422, "wrong_code");
    }

    let response = confirm_reset(&server, "minji", &user.phone_e164, &code).await;
    response.assert_error(429, "phone_number_locked");
}

#[tokio::test]
async fn verification_code_does_not_reset_a_password() {
    let server = spawn_test_server().await;
    let user = create_verified_user(&server, "minji").await;

    let code = request_code(&server, &user).await;

    confirm_reset(&server, "minji", &user.phone_e164, &code).await.assert_error(422, "wrong_code");
}

#[tokio::test]
async fn reset_code_stops_working_when_the_account_changes_its_number() {
    let server = spawn_test_server().await;
    let mut user = create_verified_user(&server, "minji").await;
    let code = request_reset_code(&server, &user).await;

    let old_number = std::mem::replace(&mut user.phone_e164, generate_phone_number());
    verify_phone_number(&server, &user).await;

    confirm_reset(&server, "minji", &old_number, &code).await.assert_error(422, "wrong_code");
}

async fn collect_reset_responses(server: &TestServer, phone_e164: &str) -> Vec<(u16, String)> {
    let mut responses = vec![start_reset(server, phone_e164).await];
    for _ in 0..6 {
        responses.push(confirm_reset(server, "minji", phone_e164, WRONG_CODE).await);
    }
    responses.into_iter().map(|response| (response.status, response.text)).collect()
}

#[tokio::test]
async fn responses_do_not_reveal_whether_the_number_has_an_account() {
    let server = spawn_test_server().await;
    let user = create_verified_user(&server, "minji").await;

    let member_responses = collect_reset_responses(&server, &user.phone_e164).await;
    let non_member_responses = collect_reset_responses(&server, &generate_phone_number()).await;

    assert_eq!(member_responses, non_member_responses);
}

#[tokio::test]
async fn number_without_an_account_gets_an_explanation_by_text() {
    let server = spawn_test_server().await;
    let phone_e164 = generate_phone_number();

    start_reset(&server, &phone_e164).await.expect_success();

    assert!(server.list_sms_bodies(&phone_e164).await[0].contains("인증된 계정이 없어요"));
}
