use gibyeol_server::live::LiveUpdate;
use gibyeol_server::values::EventId;
use serde_json::json;

use super::fixture::start_second_session;
use crate::support::*;

async fn open_user_socket() -> (TestServer, TestUser, TestSocket) {
    let server = spawn_test_server().await;
    let user = create_user(&server, "jiwoo").await;
    let socket = TestSocket::open(&server, &user).await;
    (server, user, socket)
}

#[tokio::test]
async fn invalid_token_closes_the_socket_with_4401() {
    let server = spawn_test_server().await;

    let mut socket = TestSocket::connect(&server.anonymous.with_token("invalid")).await;

    assert_eq!(socket.wait_for_close().await, 4401);
}

#[tokio::test]
async fn first_frame_without_a_token_closes_the_socket() {
    let server = spawn_test_server().await;

    let mut socket = TestSocket::connect(&server.anonymous).await;

    assert_eq!(socket.wait_for_close().await, 1008);
}

#[tokio::test]
async fn request_without_an_upgrade_gets_400() {
    let server = spawn_test_server().await;

    server.anonymous.get("/ws").await.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn sign_out_closes_the_socket_and_releases_its_subscription() {
    let (server, user, mut socket) = open_user_socket().await;

    user.client.post("/auth/sign-out", json!({})).await.expect_success();

    assert_eq!(socket.wait_for_close().await, 4401);
    assert_eq!(server.state.live.count_sockets(), 0);
}

#[tokio::test]
async fn sign_out_of_another_session_keeps_the_socket_open() {
    let (server, user, mut socket) = open_user_socket().await;
    let tablet = start_second_session(&server, "jiwoo").await;

    tablet.post("/auth/sign-out", json!({})).await.expect_success();

    assert_eq!(socket.drain_messages(&server.state, &user).await, [json!({ "topic": "account" })]);
}

#[tokio::test]
async fn password_change_on_another_device_closes_the_socket() {
    let (server, _, mut socket) = open_user_socket().await;
    let tablet = start_second_session(&server, "jiwoo").await;

    let body = json!({ "currentPassword": PASSWORD, "newPassword": "another password" });
    tablet.put("/me/password", body).await.expect_success();

    assert_eq!(socket.wait_for_close().await, 4401);
}

#[tokio::test]
async fn shutdown_does_not_wait_for_an_open_socket() {
    let (server, _, _socket) = open_user_socket().await;

    server.state.shutdown.cancel();
    server.state.tasks.close();
    server.state.tasks.wait().await;

    assert_eq!(server.state.live.count_sockets(), 0);
}

#[tokio::test]
async fn update_from_another_instance_reaches_the_socket() {
    let (server, user, mut socket) = open_user_socket().await;
    let instance = spawn_server_on_same_database(&server).await;

    instance.state.live.publish(LiveUpdate::Gifts(parse_user_id(&user)));

    assert_eq!(socket.drain_messages(&instance.state, &user).await, [json!({ "topic": "gifts" })]);
}

#[tokio::test]
async fn batch_larger_than_one_notify_payload_is_delivered() {
    let (server, user, mut socket) = open_user_socket().await;
    let host_id = parse_user_id(&create_user(&server, "other").await);
    let updates =
        (0..500).map(|_| LiveUpdate::Invitations { event_id: EventId::generate(), host_id });

    server.state.live.publish_all(updates.chain([LiveUpdate::Feed(parse_user_id(&user)); 3]));

    assert_eq!(socket.drain_messages(&server.state, &user).await, [json!({ "topic": "feed" })]);
}

#[tokio::test]
async fn lost_listen_connection_is_followed_by_a_resync_and_further_updates() {
    let (server, user, mut socket) = open_user_socket().await;
    let sql = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
               WHERE datname = current_database() AND query LIKE 'LISTEN%'";

    sqlx::query(sql).execute(&server.state.pool).await.unwrap();
    socket.wait_for_topic("resync").await;
    server.state.live.publish(LiveUpdate::Gifts(parse_user_id(&user)));

    assert_eq!(socket.drain_messages(&server.state, &user).await, [json!({ "topic": "gifts" })]);
}
