use chrono::TimeDelta;
use futures_util::future::join_all;
use gibyeol_server::sms::{SmsSendError, SmsTopic};
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::*;

/// Records `count` texts of the host that the gateway received an hour ago.
async fn insert_attempts(fixture: &Fixture, count: i32) {
    let sql = "INSERT INTO sms_attempts SELECT $1, -n, $2 FROM generate_series(1, $3) n";
    let state = &fixture.server.state;
    let query = sqlx::query(sql).bind(state.clock.now() - TimeDelta::hours(1));
    query.bind(fixture.get_host_id()).bind(count).execute(&state.pool).await.unwrap();
}

async fn invite_new_numbers(fixture: &Fixture, event: &Value, count: usize) -> TestResponse {
    let recipients = build_recipients(&fixture.server, &generate_phone_numbers(count));
    let path = build_event_path(event, "/invitations");
    fixture.host.client.post(&path, json!({ "recipients": recipients })).await
}

fn list_error_codes(responses: &[TestResponse]) -> Vec<&str> {
    responses.iter().filter_map(|response| response.json["code"].as_str()).collect()
}

#[tokio::test]
async fn concurrent_requests_never_exceed_300_invitees() {
    let fixture = Fixture::new().await;

    let responses =
        join_all((0..7).map(|_| invite_new_numbers(&fixture, &fixture.event, 60))).await;

    assert_eq!(list_error_codes(&responses), ["invitee_limit_reached"; 2]);
    assert_eq!(fixture.server.count_rows("invitations").await, 300);
}

#[tokio::test]
async fn concurrent_requests_across_events_never_exceed_500_sms() {
    let fixture = Fixture::new().await;
    let events = join_all((0..7).map(|_| create_event(&fixture.host, json!({})))).await;

    let responses =
        join_all(events.iter().map(|event| invite_new_numbers(&fixture, event, 100))).await;
    fixture.server.run_jobs().await;

    assert_eq!(list_error_codes(&responses), ["sms_limit_reached"; 2]);
    assert_eq!(fixture.count_sent_texts().await, 500);
}

#[tokio::test]
async fn request_past_the_sms_limit_saves_nothing_and_says_when_to_retry() {
    let fixture = Fixture::new().await;
    insert_attempts(&fixture, 499).await;

    let response = invite_new_numbers(&fixture, &fixture.event, 2).await;

    response.assert_error(429, "sms_limit_reached");
    let delay_seconds: u32 = response.headers["retry-after"].to_str().unwrap().parse().unwrap();
    assert_eq!(delay_seconds.div_ceil(3600), 23);
    assert_eq!(fixture.server.count_rows("audience_entries").await, 0);
}

#[tokio::test]
async fn quota_counts_sent_and_queued_texts_for_24_hours() {
    let fixture = Fixture::new().await;
    insert_attempts(&fixture, 100).await;
    invite_new_numbers(&fixture, &fixture.event, 18).await.expect_success();
    assert_eq!(fixture.get_draft().await["smsQuota"]["remainingCount"], 382);

    fixture.server.clock.advance_by(TimeDelta::hours(23));

    assert_eq!(fixture.get_draft().await["smsQuota"]["remainingCount"], 482);
}

#[tokio::test]
async fn members_can_be_invited_at_the_sms_limit() {
    let fixture = Fixture::new().await;
    let member = create_verified_user(&fixture.server, "member").await;
    insert_attempts(&fixture, 500).await;
    fixture.enqueue_text(SmsTopic::Change, &[GUEST_NUMBER]).await;

    assert_eq!(fixture.invite_numbers(&[&member.phone_e164]).await.status, 200);
}

#[tokio::test]
async fn retry_counts_toward_the_sms_limit() {
    let fixture = Fixture::new().await;
    insert_attempts(&fixture, 499).await;
    fixture.server.sms.set_failure(Some(SmsSendError::PermanentRefusal)).await;
    fixture.invite_guest().await;

    fixture.post_action("retry").await.assert_error(429, "sms_limit_reached");

    fixture.assert_invitation(json!({ "state": "failed", "retryCount": 0 })).await;
}

#[tokio::test]
async fn notices_past_the_limit_wait_until_it_allows_them() {
    let fixture = Fixture::new().await;
    insert_attempts(&fixture, 485).await;
    fixture.enqueue_text(SmsTopic::Change, &generate_phone_numbers(40)).await;

    join_all((0..3).map(|_| fixture.server.run_jobs())).await;
    assert_eq!(fixture.count_sent_texts().await, 15);
    assert_eq!(fixture.get_draft().await["smsQuota"]["delayedCount"], 25);

    fixture.run_jobs_after(TimeDelta::hours(23)).await;
    assert_eq!(fixture.count_sent_texts().await, 40);
}

#[tokio::test]
async fn host_at_the_limit_does_not_delay_another_host() {
    let fixture = Fixture::new().await;
    insert_attempts(&fixture, 500).await;
    fixture.enqueue_text(SmsTopic::Change, &generate_phone_numbers(30)).await;
    let host = create_verified_user(&fixture.server, "other").await;
    let event = create_event(&host, json!({})).await;
    let other_fixture = Fixture { server: fixture.server, host, event };

    other_fixture.invite_guest().await;

    other_fixture.assert_invitation(json!({ "state": "sent" })).await;
}

#[tokio::test]
async fn invitations_past_the_server_limit_are_refused() {
    let server = spawn_test_server_with(&[("EVENT_SMS_DAILY_LIMIT", "3")]).await;
    let fixture = Fixture::with_server(server).await;
    fixture.invite_guest().await;

    invite_new_numbers(&fixture, &fixture.event, 3).await.assert_error(429, "rate_limited");
    invite_new_numbers(&fixture, &fixture.event, 2).await.expect_success();
}

#[tokio::test]
async fn notices_past_the_server_limit_wait_a_day() {
    let server = spawn_test_server_with(&[("EVENT_SMS_DAILY_LIMIT", "15")]).await;
    let fixture = Fixture::with_server(server).await;
    fixture.enqueue_text(SmsTopic::Change, &generate_phone_numbers(25)).await;

    join_all((0..3).map(|_| fixture.server.run_jobs())).await;
    assert_eq!(fixture.count_sent_texts().await, 15);

    fixture.run_jobs_after(TimeDelta::hours(24)).await;
    assert_eq!(fixture.count_sent_texts().await, 25);
}
