use serde_json::json;

use crate::support::{PASSWORD, create_user, spawn_test_server};

#[tokio::test]
async fn sign_up_creates_an_unverified_user() {
    let server = spawn_test_server().await;

    let user = create_user(&server, "minji").await;

    assert_eq!(user.client.get("/me").await.json["verified"], false);
}

#[tokio::test]
async fn sign_up_returns_409_when_username_differs_only_in_case() {
    let server = spawn_test_server().await;
    create_user(&server, "minji").await;

    let body = json!({ "username": "MinJi", "password": PASSWORD, "displayName": "민지" });
    let response = server.anonymous.post("/auth/sign-up", body).await;

    response.assert_error(409, "username_taken");
}

#[tokio::test]
async fn sign_up_returns_422_when_password_has_7_characters() {
    let server = spawn_test_server().await;

    let body = json!({ "username": "minji", "password": "비밀번호일곱자", "displayName": "민지" });
    let response = server.anonymous.post("/auth/sign-up", body).await;

    response.assert_invalid_field("password");
}
