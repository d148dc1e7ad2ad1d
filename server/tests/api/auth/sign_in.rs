use serde_json::json;

use crate::support::{PASSWORD, create_user, spawn_test_server};

#[actix_web::test]
async fn sign_in_ignores_case_and_surrounding_spaces_in_username() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    let body = json!({ "username": "Minji ", "password": PASSWORD });
    let response = server.anonymous.post("/auth/sign-in", body).await;

    assert_eq!(response.json["user"]["id"], user.id);
}

#[actix_web::test]
async fn sign_in_returns_401_when_password_is_wrong() {
    let server = spawn_test_server().await;
    create_user(&server, "minji").await;

    let body = json!({ "username": "minji", "password": "wrong password" });
    let response = server.anonymous.post("/auth/sign-in", body).await;

    response.assert_error(401, "invalid_credentials");
}
