use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use tokio::time::timeout;

use crate::support::*;

async fn spawn_server_in_january_2027() -> TestServer {
    let server = spawn_test_server().await;
    let time: DateTime<Utc> = "2027-01-10T00:00:00Z".parse().unwrap();
    server.clock.advance_by(time - Utc::now());
    server
}

async fn create_yearly_event(host: &TestUser, calendar: &str, start_at: &str) -> Value {
    create_event(host, json!({ "startAt": start_at, "recurrence": { "calendar": calendar } })).await
}

async fn run_jobs_after_days(server: &TestServer, day_count: i64) {
    server.clock.advance_by(TimeDelta::days(day_count));
    server.run_jobs().await;
}

async fn list_upcoming_starts(viewer: &TestUser, tab: &str) -> Vec<Value> {
    let events = list_events(viewer, &format!("/events?tab={tab}")).await;
    events.iter().map(|event| event["startAt"].clone()).collect()
}

#[tokio::test]
async fn birthday_entered_with_its_1960_date_gives_one_upcoming_event() {
    let server = spawn_server_in_january_2027().await;
    let host = create_verified_user(&server, "host").await;

    // Seoul was 8.5 hours ahead of UTC in 1960.
    create_yearly_event(&host, "solar", "1960-03-15T18:00:00+08:30").await;
    server.run_jobs().await;

    assert_eq!(list_upcoming_starts(&host, "mine").await, ["2027-03-15T09:00:00Z"]);
    assert_eq!(server.count_rows("events").await, 1);
}

#[tokio::test]
async fn lunar_event_follows_the_korean_calendar_each_year() {
    let server = spawn_server_in_january_2027().await;
    let host = create_verified_user(&server, "host").await;

    let event = create_yearly_event(&host, "lunar", "1966-01-22T03:00:00Z").await;
    run_jobs_after_days(&server, 60).await;

    assert_eq!(event["startAt"], "2027-02-07T03:00:00Z");
    assert_eq!(list_upcoming_starts(&host, "mine").await, ["2028-01-27T03:00:00Z"]);
}

#[tokio::test]
async fn series_returns_to_february_29_after_an_edit_in_a_common_year() {
    let server = spawn_server_in_january_2027().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_yearly_event(&host, "solar", "2024-02-29T03:00:00Z").await;

    let changes = json!({ "title": "Edited", "recurrence": { "calendar": "solar" } });
    update_event(&host, &event, changes).await.expect_success();
    run_jobs_after_days(&server, 60).await;

    assert_eq!(event["startAt"], "2027-02-28T03:00:00Z");
    assert_eq!(list_upcoming_starts(&host, "mine").await, ["2028-02-29T03:00:00Z"]);
}

#[tokio::test]
async fn moving_one_occurrence_earlier_keeps_the_original_date_for_next_year() {
    let server = spawn_server_in_january_2027().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_yearly_event(&host, "solar", "2027-01-20T03:00:00Z").await;

    let changes = json!({ "startAt": "2027-01-16T03:00:00Z", "endAt": "2027-01-16T05:00:00Z" });
    update_event(&host, &event, changes).await.expect_success();
    run_jobs_after_days(&server, 7).await;

    assert_eq!(list_upcoming_starts(&host, "mine").await, ["2028-01-20T03:00:00Z"]);
}

#[tokio::test]
async fn next_occurrence_is_created_once_also_after_missed_years() {
    let server = spawn_server_in_january_2027().await;
    let host = create_verified_user(&server, "host").await;
    create_yearly_event(&host, "solar", "2027-01-20T03:00:00Z").await;
    server.clock.advance_by(TimeDelta::days(500));

    tokio::join!(server.run_jobs(), server.run_jobs(), server.run_jobs());

    assert_eq!(list_upcoming_starts(&host, "mine").await, ["2029-01-20T03:00:00Z"]);
    assert_eq!(server.count_rows("events").await, 2);
}

#[tokio::test]
async fn next_occurrence_has_the_same_audience_and_no_rsvp() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let invitee = create_verified_user(&server, "invitee").await;
    sync_contacts(&invitee, &[&host]).await;
    let input =
        json!({ "inviteList": [invitee.phone_hash], "recurrence": { "calendar": "solar" } });
    let event = create_event(&host, input).await;
    let rsvp_path = build_event_path(&event, "/rsvp");
    invitee.client.put(&rsvp_path, json!({ "status": "yes" })).await.expect_success();

    run_jobs_after_days(&server, 8).await;

    for tab in ["contacts", "invited"] {
        let events = list_events(&invitee, &format!("/events?tab={tab}")).await;
        assert_eq!((events.len(), &events[0]["rsvpStatus"]), (1, &Value::Null), "{tab}");
    }
}

#[tokio::test]
async fn next_occurrence_sends_no_sms() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let phone_e164 = generate_phone_number();
    let input = json!({ "reminderOffsetsMin": [], "recurrence": { "calendar": "solar" } });
    let event = create_event(&host, input).await;
    let recipient =
        json!({ "phoneHash": hash_phone_number(&server, &phone_e164), "phoneE164": phone_e164 });
    let path = build_event_path(&event, "/invitations");
    host.client.post(&path, json!({ "recipients": [recipient] })).await.expect_success();
    server.run_jobs().await;

    run_jobs_after_days(&server, 8).await;

    assert_eq!(server.count_rows("events").await, 2);
    assert_eq!(server.list_sms_bodies(&phone_e164).await.len(), 1);
}

#[tokio::test]
async fn cancelling_ends_the_series() {
    let server = spawn_server_in_january_2027().await;
    let host = create_verified_user(&server, "host").await;
    let event = create_yearly_event(&host, "solar", "2027-01-20T03:00:00Z").await;

    host.client.post(&build_event_path(&event, "/cancel"), json!({})).await.expect_success();
    run_jobs_after_days(&server, 30).await;

    assert_eq!(server.count_rows("events").await, 1);
}

#[tokio::test]
async fn deleting_the_upcoming_occurrence_ends_the_series() {
    let server = spawn_server_in_january_2027().await;
    let host = create_verified_user(&server, "host").await;
    create_yearly_event(&host, "solar", "2027-01-20T03:00:00Z").await;
    run_jobs_after_days(&server, 30).await;
    let upcoming = &list_events(&host, "/events?tab=mine").await[0];

    host.client.delete(&build_event_path(upcoming, "")).await.expect_success();
    run_jobs_after_days(&server, 400).await;

    assert!(list_upcoming_starts(&host, "mine").await.is_empty());
}

#[tokio::test]
async fn recurrence_must_name_a_date_of_its_calendar() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;

    for recurrence in [
        json!({ "calendar": "solar", "month": 2, "day": 30 }),
        json!({ "calendar": "lunar", "month": 1, "day": 31 }),
        json!({ "calendar": "lunar", "month": 1 }),
    ] {
        let response = post_event(&host, json!({ "recurrence": recurrence })).await;

        response.assert_invalid_field("recurrence");
    }
}

#[tokio::test]
async fn anniversary_converts_a_lunar_date_to_its_next_solar_date() {
    let server = spawn_server_in_january_2027().await;
    let user = create_user(&server, "user").await;
    let query = "calendar=lunar&month=8&day=15&startDate=2027-01-11&timeZone=Asia/Seoul";

    let anniversary = user.client.get(&format!("/anniversary?{query}")).await.expect_success();

    assert_eq!(anniversary["nextDate"], "2027-09-15");
}

#[tokio::test]
async fn job_skips_a_series_while_its_host_is_locked() {
    let server = spawn_server_in_january_2027().await;
    let host = create_verified_user(&server, "host").await;
    create_yearly_event(&host, "solar", "2027-01-20T03:00:00Z").await;
    server.clock.advance_by(TimeDelta::days(30));
    let mut verification = server.state.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM users FOR UPDATE").execute(&mut *verification).await.unwrap();

    timeout(Duration::from_secs(30), server.run_jobs()).await.unwrap();

    assert_eq!(server.count_rows("events").await, 1);
}
