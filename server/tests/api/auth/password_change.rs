use super::{NEW_PASSWORD, change_password, exhaust_password_attempts};
use crate::support::*;

#[tokio::test]
async fn change_replaces_the_password() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    change_password(&user, PASSWORD).await.expect_success();

    assert_eq!(sign_in(&server, "minji", PASSWORD).await.status, 401);
    assert_eq!(sign_in(&server, "minji", NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn change_revokes_only_the_other_sessions() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let other_session = sign_in(&server, "minji", PASSWORD).await.expect_success();
    let other_client = server.anonymous.with_token(other_session["token"].as_str().unwrap());

    change_password(&user, PASSWORD).await.expect_success();

    assert_eq!(other_client.get("/me").await.status, 401);
    assert_eq!(user.client.get("/me").await.status, 200);
}

#[tokio::test]
async fn change_returns_403_when_current_password_is_wrong() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    change_password(&user, "wrong password").await.assert_error(403, "wrong_password");
}

#[tokio::test]
async fn change_shares_the_sign_in_lockout() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    exhaust_password_attempts(&server, "minji").await;

    change_password(&user, PASSWORD).await.assert_error(429, "sign_in_locked");
}
