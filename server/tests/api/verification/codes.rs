use chrono::TimeDelta;
use futures_util::future::join_all;
use gibyeol_server::sms::SmsSendError;
use serde_json::Value;

use super::{confirm_code, start_verification};
use crate::support::*;

#[tokio::test]
async fn confirm_assigns_the_number_to_the_account() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let code = request_code(&server, &user).await;

    let account = confirm_code(&user, &code).await.expect_success();

    assert_eq!(account["verified"], true);
    assert_eq!(account["phoneE164"], user.phone_e164);
    assert_eq!(account["phoneHash"], user.phone_hash);
}

#[tokio::test]
async fn start_does_not_assign_the_number() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    request_code(&server, &user).await;

    assert_eq!(user.client.get("/me").await.expect_success()["phoneE164"], Value::Null);
}

#[tokio::test]
async fn code_works_once_under_concurrent_requests() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let code = request_code(&server, &user).await;

    let responses = join_all((0..4).map(|_| confirm_code(&user, &code))).await;

    assert_eq!(count_status(&responses, 200), 1);
}

#[tokio::test]
async fn code_expires_after_10_minutes() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let code = request_code(&server, &user).await;

    server.clock.advance_by(TimeDelta::minutes(10));

    confirm_code(&user, &code).await.assert_error(422, "code_expired");
}

#[tokio::test]
async fn code_does_not_confirm_a_number_that_was_requested_later() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let first_code = request_code(&server, &user).await;

    start_verification(&user, &generate_phone_number()).await.expect_success();

    confirm_code(&user, &first_code).await.assert_error(422, "wrong_code");
}

#[tokio::test]
async fn code_does_not_work_for_another_account() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let other_user = create_user(&server, "junho").await;
    start_verification(&other_user, &user.phone_e164).await.expect_success();

    let code = request_code(&server, &user).await;

    confirm_code(&other_user, &code).await.assert_error(422, "wrong_code");
}

#[tokio::test]
async fn failed_send_leaves_the_previous_code_valid() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    let code = request_code(&server, &user).await;
    server.sms.set_failure(Some(SmsSendError::TimedOut)).await;

    start_verification(&user, &user.phone_e164).await.assert_error(503, "sms_send_failed");

    assert_eq!(confirm_code(&user, &code).await.status, 200);
}

#[tokio::test]
async fn start_returns_422_for_a_fixed_line() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    start_verification(&user, "+8223456789").await.assert_error(422, "phone_number_not_supported");
}

#[tokio::test]
async fn start_returns_422_outside_the_allowed_countries() {
    let server = spawn_test_server_with(&[("SMS_ALLOWED_COUNTRIES", "KR")]).await;
    let user = create_user(&server, "minji").await;

    start_verification(&user, "+12025550123").await.assert_error(422, "phone_number_not_supported");
}

#[tokio::test]
async fn job_deletes_the_records_of_an_abandoned_verification() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;
    request_code(&server, &user).await;
    confirm_code(&user, WRONG_CODE).await;
    server.clock.advance_by(TimeDelta::days(1));

    server.run_jobs().await;

    for table_name in ["verification_codes", "code_failures", "quota_usage"] {
        assert_eq!(server.count_rows(table_name).await, 0, "{table_name}");
    }
}

#[tokio::test]
async fn start_returns_503_when_the_smtp_server_stalls() {
    let smtp_server = TestSmtpServer::start().await;
    smtp_server.set_behavior(SmtpBehavior::Stall);
    let variables = [("SMTP_URL", smtp_server.url.as_str()), ("SMTP_TIMEOUT_MS", "100")];
    let server = spawn_test_server_with(&variables).await;
    let user = create_user(&server, "minji").await;

    start_verification(&user, &user.phone_e164).await.assert_error(503, "sms_send_failed");
}
