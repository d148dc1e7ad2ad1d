use serde_json::json;

use super::{NEW_PASSWORD, change_password};
use crate::support::*;

async fn create_recovery_code(user: &TestUser) -> String {
    let response = user.client.post("/me/recovery-code", json!({ "password": PASSWORD })).await;
    response.expect_success()["recoveryCode"].as_str().unwrap().to_owned()
}

async fn recover_account(server: &TestServer, recovery_code: &str) -> TestResponse {
    let body = json!({ "recoveryCode": recovery_code, "newPassword": NEW_PASSWORD });
    server.anonymous.post("/auth/password-reset/recover", body).await
}

#[tokio::test]
async fn recovery_code_resets_the_password_of_an_account_without_a_number() {
    let server = spawn_test_server().await;
    let recovery_code = create_recovery_code(&create_user(&server, "minji").await).await;

    recover_account(&server, &recovery_code).await.expect_success();

    assert_eq!(sign_in(&server, "minji", NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn recovery_code_works_once() {
    let server = spawn_test_server().await;
    let recovery_code = create_recovery_code(&create_user(&server, "minji").await).await;
    recover_account(&server, &recovery_code).await.expect_success();

    recover_account(&server, &recovery_code).await.assert_error(422, "wrong_code");
}

#[tokio::test]
async fn new_recovery_code_revokes_the_previous_one() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let previous_code = create_recovery_code(&user).await;

    create_recovery_code(&user).await;

    recover_account(&server, &previous_code).await.assert_error(422, "wrong_code");
}

#[tokio::test]
async fn password_change_revokes_the_recovery_code() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let recovery_code = create_recovery_code(&user).await;

    change_password(&user, PASSWORD).await.expect_success();

    recover_account(&server, &recovery_code).await.assert_error(422, "wrong_code");
}

#[tokio::test]
async fn create_returns_403_when_password_is_wrong() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    let response = user.client.post("/me/recovery-code", json!({ "password": "wrong" })).await;

    response.assert_error(403, "wrong_password");
}
