use chrono::TimeDelta;
use futures_util::future::join_all;
use gibyeol_server::sms::SmsSendError;

use super::start_verification;
use crate::support::*;

#[tokio::test]
async fn fourth_code_for_a_number_within_10_minutes_returns_429() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let other_user = create_user(&server, "junho").await;
    for _ in 0..3 {
        request_code(&server, &user).await;
    }

    let response = start_verification(&other_user, &user.phone_e164).await;

    response.assert_rate_limited("code_limit_reached", TimeDelta::minutes(10));
}

#[tokio::test]
async fn concurrent_requests_of_an_account_send_exactly_3_codes() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let phone_numbers: Vec<_> = (0..8).map(|_| generate_phone_number()).collect();

    join_all(phone_numbers.iter().map(|number| start_verification(&user, number))).await;

    assert_eq!(server.sms.list_messages().await.len(), 3);
}

#[tokio::test]
async fn eleventh_code_within_a_day_waits_for_the_first_to_leave_the_window() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    for _ in 0..10 {
        request_code(&server, &user).await;
        server.clock.advance_by(TimeDelta::hours(2));
    }

    let response = start_verification(&user, &user.phone_e164).await;

    response.assert_rate_limited("code_limit_reached", TimeDelta::hours(4));
}

#[tokio::test]
async fn failed_sends_do_not_count() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    server.sms.set_failure(Some(SmsSendError::TransientRefusal)).await;
    for _ in 0..3 {
        start_verification(&user, &user.phone_e164).await.assert_error(503, "sms_send_failed");
    }

    server.sms.set_failure(None).await;

    assert_eq!(start_verification(&user, &user.phone_e164).await.status, 204);
}

#[tokio::test]
async fn server_wide_limit_counts_the_codes_of_all_users() {
    let server = spawn_test_server_with(&[("VERIFICATION_SMS_DAILY_LIMIT", "1")]).await;
    create_verified_user(&server, "minji").await;
    let user = create_user(&server, "junho").await;

    let response = start_verification(&user, &user.phone_e164).await;

    response.assert_rate_limited("code_limit_reached", TimeDelta::days(1));
}
