use chrono::TimeDelta;
use futures_util::future::join_all;

use super::{confirm_code, start_verification};
use crate::support::*;

const SHORT_LOCKOUT: TimeDelta = TimeDelta::minutes(15);

/// Requests a code, submits `count` wrong ones, and returns the right one.
async fn submit_wrong_codes(server: &TestServer, user: &TestUser, count: usize) -> String {
    let code = request_code(server, user).await;
    for _ in 0..count {
        confirm_code(user, WRONG_CODE).await.assert_error(422, "wrong_code");
    }
    code
}

#[tokio::test]
async fn right_code_works_after_4_wrong_codes() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    let code = submit_wrong_codes(&server, &user, 4).await;

    assert_eq!(confirm_code(&user, &code).await.status, 200);
}

#[tokio::test]
async fn five_wrong_codes_lock_the_number_for_15_minutes() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    let code = submit_wrong_codes(&server, &user, 5).await;

    confirm_code(&user, &code).await.assert_rate_limited("phone_number_locked", SHORT_LOCKOUT);
}

#[tokio::test]
async fn twenty_wrong_codes_lock_the_number_for_a_day() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    for _ in 0..4 {
        server.clock.advance_by(SHORT_LOCKOUT);
        submit_wrong_codes(&server, &user, 5).await;
    }

    let response = start_verification(&user, &user.phone_e164).await;
    response.assert_rate_limited("phone_number_locked", TimeDelta::days(1));
}

#[tokio::test]
async fn new_code_does_not_reset_the_failure_count() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    submit_wrong_codes(&server, &user, 4).await;

    let code = submit_wrong_codes(&server, &user, 1).await;

    confirm_code(&user, &code).await.assert_error(429, "phone_number_locked");
}

#[tokio::test]
async fn lockout_applies_to_every_account() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let other_user = create_user(&server, "junho").await;

    submit_wrong_codes(&server, &user, 5).await;

    let response = start_verification(&other_user, &user.phone_e164).await;
    response.assert_error(429, "phone_number_locked");
}

#[tokio::test]
async fn concurrent_requests_get_exactly_5_guesses() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    request_code(&server, &user).await;

    let responses = join_all((0..12).map(|_| confirm_code(&user, WRONG_CODE))).await;

    assert_eq!((count_status(&responses, 422), count_status(&responses, 429)), (5, 7));
}
