use chrono::TimeDelta;
use futures_util::future::join_all;

use super::exhaust_password_attempts;
use crate::support::*;

#[tokio::test]
async fn sign_in_ignores_case_and_surrounding_spaces_in_username() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    let response = sign_in(&server, "Minji ", PASSWORD).await;

    assert_eq!(response.json["user"]["id"], user.id);
}

#[tokio::test]
async fn wrong_password_and_unknown_username_get_the_same_401() {
    let server = spawn_test_server().await;
    create_user(&server, "minji").await;

    let response = sign_in(&server, "minji", "wrong password").await;

    response.assert_error(401, "invalid_credentials");
    assert_eq!(sign_in(&server, "unknown", "wrong password").await.text, response.text);
}

#[tokio::test]
async fn ten_wrong_passwords_lock_the_username_in_every_letter_case() {
    let server = spawn_test_server().await;
    create_user(&server, "minji").await;

    exhaust_password_attempts(&server, "minji").await;

    let response = sign_in(&server, "MINJI", PASSWORD).await;
    response.assert_rate_limited("sign_in_locked", TimeDelta::minutes(15));
}

#[tokio::test]
async fn unknown_username_locks_like_a_known_one() {
    let server = spawn_test_server().await;

    exhaust_password_attempts(&server, "unknown").await;

    sign_in(&server, "unknown", PASSWORD).await.assert_error(429, "sign_in_locked");
}

#[tokio::test]
async fn lockout_ends_after_15_minutes() {
    let server = spawn_test_server().await;
    create_user(&server, "minji").await;
    exhaust_password_attempts(&server, "minji").await;

    server.clock.advance_by(TimeDelta::minutes(15));

    assert_eq!(sign_in(&server, "minji", PASSWORD).await.status, 200);
}

#[tokio::test]
async fn lockout_holds_after_a_restart() {
    let server = spawn_test_server().await;
    create_user(&server, "minji").await;
    exhaust_password_attempts(&server, "minji").await;

    let restarted_server = spawn_server_on_same_database(&server).await;

    sign_in(&restarted_server, "minji", PASSWORD).await.assert_error(429, "sign_in_locked");
}

#[tokio::test]
async fn concurrent_requests_get_exactly_10_guesses() {
    let server = spawn_test_server().await;
    create_user(&server, "minji").await;

    let responses = join_all((0..14).map(|_| sign_in(&server, "minji", "wrong password"))).await;

    assert_eq!((count_status(&responses, 401), count_status(&responses, 429)), (10, 4));
}

#[tokio::test]
async fn successful_sign_ins_do_not_count() {
    let server = spawn_test_server().await;
    create_user(&server, "minji").await;

    let responses = join_all((0..12).map(|_| sign_in(&server, "minji", PASSWORD))).await;

    assert_eq!(count_status(&responses, 200), 12);
}
