use chrono::TimeDelta;
use serde_json::json;

use crate::support::{create_user, spawn_test_server};

#[tokio::test]
async fn sign_out_revokes_the_token() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    user.client.post("/auth/sign-out", json!({})).await.expect_success();

    user.client.get("/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn session_expires_after_two_years_without_use() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    server.clock.advance_by(TimeDelta::days(731));

    user.client.get("/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn request_renews_the_session() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    server.clock.advance_by(TimeDelta::days(700));
    user.client.get("/me").await.expect_success();

    server.clock.advance_by(TimeDelta::days(700));

    assert_eq!(user.client.get("/me").await.status, 200);
}

#[tokio::test]
async fn job_deletes_an_expired_session() {
    let server = spawn_test_server().await;
    create_user(&server, "minji").await;
    server.clock.advance_by(TimeDelta::days(731));

    server.run_jobs().await;

    assert_eq!(server.count_rows("sessions").await, 0);
}
