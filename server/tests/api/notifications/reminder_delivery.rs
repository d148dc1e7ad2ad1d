use chrono::TimeDelta;
use futures_util::future::try_join_all;
use gibyeol_server::reminders::deliver_due_reminders;
use serde_json::json;

use super::fixture::*;

const REMINDER_LABEL: &str = "[일정 알림]";

async fn run_jobs_at_both_offsets(fixture: &Fixture) {
    fixture.run_jobs_at(fixture.get_start_time() - TimeDelta::days(1)).await;
    fixture.run_jobs_at(fixture.get_start_time() - TimeDelta::hours(1)).await;
}

#[tokio::test]
async fn reminder_is_not_delivered_early() {
    let fixture = Fixture::create().await;

    fixture.run_jobs_at(fixture.get_start_time() - TimeDelta::minutes(1445)).await;

    assert_eq!(list_kinds(&fixture.host).await, NO_ITEMS);
}

#[tokio::test]
async fn due_reminder_moves_to_the_inbox_under_its_id() {
    let fixture = Fixture::create().await;
    let reminders = list_items(&fixture.host.client, "/reminders").await;

    fixture.run_jobs_at(parse_time(&reminders[0]["fireAt"])).await;

    assert_eq!(list_notifications(&fixture.host).await[0]["id"], reminders[0]["id"]);
    assert_eq!(list_items(&fixture.host.client, "/reminders").await, reminders[1..]);
}

#[tokio::test]
async fn each_offset_is_delivered_once() {
    let fixture = Fixture::create().await;

    run_jobs_at_both_offsets(&fixture).await;

    assert_eq!(list_kinds(&fixture.host).await, ["reminder", "reminder"]);
}

#[tokio::test]
async fn server_that_was_down_delivers_only_the_latest_overdue_reminder() {
    let fixture = Fixture::create().await;

    fixture.run_jobs_at(fixture.get_start_time() - TimeDelta::minutes(20)).await;

    assert_eq!(list_kinds(&fixture.host).await, ["reminder"]);
}

#[tokio::test]
async fn server_that_was_down_until_the_end_delivers_nothing() {
    let fixture = Fixture::create().await;

    fixture.run_jobs_at(fixture.get_start_time() + TimeDelta::hours(3)).await;

    assert_eq!(list_kinds(&fixture.host).await, NO_ITEMS);
}

#[tokio::test]
async fn overdue_reminder_survives_an_unrelated_edit() {
    let fixture = Fixture::create().await;
    fixture.set_clock(fixture.get_start_time() - TimeDelta::hours(20));

    fixture.edit_event(json!({ "title": "Dinner" })).await;
    fixture.server.run_jobs().await;

    assert_eq!(list_kinds(&fixture.host).await, ["reminder"]);
}

#[tokio::test]
async fn concurrent_workers_deliver_each_reminder_once() {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    fixture.set_clock(fixture.get_start_time() - TimeDelta::days(1));

    let workers = (0..4).map(|_| deliver_due_reminders(&fixture.server.state));
    let claimed_counts = try_join_all(workers).await.unwrap();

    assert_eq!(claimed_counts.iter().sum::<u64>(), 2);
    assert_eq!(fixture.server.count_rows("notifications").await, 2);
}

#[tokio::test]
async fn non_member_is_texted_at_the_earliest_offset_with_their_link() {
    let fixture = Fixture::create().await;
    let (phone_e164, link_path) = fixture.invite_non_member().await;

    fixture.run_jobs_at(fixture.get_start_time() - TimeDelta::days(1)).await;

    assert!(fixture.list_texts(&phone_e164, REMINDER_LABEL).await[0].ends_with(&link_path));
}

#[tokio::test]
async fn non_member_is_texted_once() {
    let fixture = Fixture::create().await;
    let (phone_e164, _) = fixture.invite_non_member().await;

    run_jobs_at_both_offsets(&fixture).await;

    assert_eq!(fixture.list_texts(&phone_e164, REMINDER_LABEL).await.len(), 1);
}

#[tokio::test]
async fn non_member_invited_late_is_texted_at_the_offset_still_ahead() {
    let fixture = Fixture::create().await;
    fixture.set_clock(fixture.get_start_time() - TimeDelta::hours(5));
    let (phone_e164, _) = fixture.invite_non_member().await;

    fixture.run_jobs_at(fixture.get_start_time() - TimeDelta::hours(1)).await;

    assert_eq!(fixture.list_texts(&phone_e164, REMINDER_LABEL).await.len(), 1);
}

#[tokio::test]
async fn non_member_is_not_texted_when_the_host_turned_it_off() {
    let fixture = Fixture::create().await;
    let (phone_e164, _) = fixture.invite_non_member().await;
    fixture.edit_event(json!({ "smsReminderEnabled": false })).await;

    run_jobs_at_both_offsets(&fixture).await;

    assert_eq!(fixture.list_texts(&phone_e164, REMINDER_LABEL).await, NO_ITEMS);
}

#[tokio::test]
async fn non_member_is_not_texted_after_answering_no() {
    let fixture = Fixture::create().await;
    let (phone_e164, link_path) = fixture.invite_non_member().await;
    fixture.save_web_rsvp(&link_path, &phone_e164, "no").await;

    run_jobs_at_both_offsets(&fixture).await;

    assert_eq!(fixture.list_texts(&phone_e164, REMINDER_LABEL).await, NO_ITEMS);
}

#[tokio::test]
async fn moved_start_withdraws_a_reminder_text_that_waits_for_the_daily_limit() {
    let fixture = Fixture::create_with(json!({ "reminderOffsetsMin": [3 * 1440] })).await;
    let (phone_e164, _) = fixture.invite_non_member().await;
    fixture.set_clock(fixture.get_start_time() - TimeDelta::days(3));
    fixture.exhaust_sms_limit().await;
    fixture.server.run_jobs().await;

    fixture.move_start(fixture.get_start_time() - TimeDelta::hours(1)).await;
    fixture.run_jobs_after(TimeDelta::days(1)).await;

    assert_eq!(fixture.list_texts(&phone_e164, REMINDER_LABEL).await, NO_ITEMS);
}

#[tokio::test]
async fn reminder_of_a_previous_start_time_is_neither_listed_nor_delivered() {
    let fixture = Fixture::create().await;
    fixture.server.execute_sql("UPDATE reminders SET fire_at = fire_at - interval '2 days'").await;
    assert!(list_fire_times(&fixture.host).await.is_empty());

    fixture.run_jobs_at(fixture.get_start_time()).await;

    assert_eq!(list_kinds(&fixture.host).await, NO_ITEMS);
}
