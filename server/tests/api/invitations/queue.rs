use std::collections::HashSet;

use chrono::TimeDelta;
use futures_util::future::join_all;
use gibyeol_server::sms::{OptOutScope, SmsTopic, add_opt_out};
use gibyeol_server::values::{PhoneNumber, UserId};
use serde_json::json;

use super::fixture::*;
use crate::support::*;

async fn opt_out_guest(fixture: &Fixture, host_id: UserId, scope: OptOutScope) {
    let state = &fixture.server.state;
    let phone_hash =
        PhoneNumber::parse(GUEST_NUMBER).unwrap().to_hash(&state.config.phone_hash_salt);
    add_opt_out(&state.pool, phone_hash, host_id, scope).await.unwrap();
}

async fn create_other_host_id(fixture: &Fixture) -> UserId {
    UserId(create_user(&fixture.server, "other").await.id.parse().unwrap())
}

#[tokio::test]
async fn concurrent_workers_send_each_message_once() {
    let fixture = Fixture::new().await;
    fixture.invite_numbers(&generate_phone_numbers(100)).await.expect_success();

    join_all((0..3).map(|_| fixture.server.run_jobs())).await;

    let invitations = fixture.list_invitations().await;
    let states: HashSet<_> = invitations.iter().map(|invitation| &invitation["state"]).collect();
    assert_eq!(states, HashSet::from([&json!("sent")]));
    assert_eq!(fixture.count_sent_texts().await, 100);
}

#[tokio::test]
async fn message_leased_by_a_dead_worker_is_sent_when_the_lease_expires() {
    let fixture = Fixture::new().await;
    fixture.invite_numbers(&[GUEST_NUMBER]).await.expect_success();
    fixture
        .server
        .execute_sql("UPDATE sms_messages SET lease_expires_at = send_at + '1 hour'")
        .await;

    fixture.server.run_jobs().await;
    fixture.assert_invitation(json!({ "state": "queued" })).await;

    fixture.run_jobs_after(TimeDelta::hours(1)).await;
    fixture.assert_invitation(json!({ "state": "sent" })).await;
}

#[tokio::test]
async fn opt_out_after_queueing_stops_the_text() {
    let fixture = Fixture::new().await;
    fixture.invite_numbers(&[GUEST_NUMBER]).await.expect_success();

    opt_out_guest(&fixture, fixture.get_host_id(), OptOutScope::Host).await;
    fixture.server.run_jobs().await;

    fixture.assert_invitation(json!({ "failureReason": "opted_out", "action": null })).await;
    assert_eq!(fixture.count_sent_texts().await, 0);
}

#[tokio::test]
async fn opt_out_from_one_host_does_not_stop_another() {
    let fixture = Fixture::new().await;
    opt_out_guest(&fixture, create_other_host_id(&fixture).await, OptOutScope::Host).await;

    fixture.invite_guest().await;

    assert_eq!(fixture.count_sent_texts().await, 1);
}

#[tokio::test]
async fn opt_out_from_all_hosts_stops_every_host() {
    let fixture = Fixture::new().await;
    opt_out_guest(&fixture, create_other_host_id(&fixture).await, OptOutScope::All).await;

    fixture.invite_guest().await;

    assert_eq!(fixture.count_sent_texts().await, 0);
}

#[tokio::test]
async fn suspension_after_queueing_stops_the_text() {
    let fixture = Fixture::new().await;
    fixture.invite_numbers(&[GUEST_NUMBER]).await.expect_success();

    fixture.server.execute_sql("UPDATE users SET suspended_at = now()").await;
    fixture.server.run_jobs().await;

    assert_eq!(fixture.count_sent_texts().await, 0);
}

#[tokio::test]
async fn host_who_lost_the_number_sends_nothing() {
    let fixture = Fixture::new().await;
    fixture.invite_numbers(&[GUEST_NUMBER]).await.expect_success();

    let next_owner = create_user_with_number(&fixture.server, "next", HOST_NUMBER).await;
    verify_phone_number(&fixture.server, &next_owner).await;
    fixture.server.run_jobs().await;

    fixture.assert_invitation(json!({ "failureReason": "sender_unverified" })).await;
    assert_eq!(fixture.count_sent_texts().await, 0);
}

#[tokio::test]
async fn newest_notice_replaces_the_waiting_one() {
    let fixture = Fixture::new().await;
    fixture.enqueue_text(SmsTopic::Change, &[GUEST_NUMBER]).await;

    fixture.enqueue_text(SmsTopic::Cancellation, &[GUEST_NUMBER]).await;
    fixture.server.run_jobs().await;

    let texts = fixture.list_guest_texts().await;
    assert!(matches!(&texts[..], [text] if text.starts_with("[일정 취소]")), "{texts:?}");
}

#[tokio::test]
async fn announcements_do_not_replace_each_other() {
    let fixture = Fixture::new().await;
    fixture.enqueue_text(SmsTopic::Announcement("First"), &[GUEST_NUMBER]).await;

    fixture.enqueue_text(SmsTopic::Announcement("Second"), &[GUEST_NUMBER]).await;
    fixture.server.run_jobs().await;

    assert_eq!(fixture.count_sent_texts().await, 2);
}

#[tokio::test]
async fn only_a_notice_outlives_its_event_and_host() {
    let fixture = Fixture::new().await;
    fixture.enqueue_text(SmsTopic::Reminder, &[GUEST_NUMBER]).await;
    fixture.enqueue_text(SmsTopic::Cancellation, &[GUEST_NUMBER]).await;

    fixture.server.execute_sql("DELETE FROM users").await;
    fixture.server.run_jobs().await;

    let texts = fixture.list_guest_texts().await;
    assert!(matches!(&texts[..], [text] if text.starts_with("[일정 취소]")), "{texts:?}");
}

#[tokio::test]
async fn expired_message_is_discarded() {
    let fixture = Fixture::new().await;
    fixture.enqueue_text(SmsTopic::Change, &[GUEST_NUMBER]).await;

    fixture.run_jobs_after(TimeDelta::days(30)).await;

    assert_eq!(fixture.count_sent_texts().await, 0);
    assert_eq!(fixture.server.count_rows("sms_messages").await, 0);
}

#[tokio::test]
async fn no_row_of_a_sent_text_remains_after_a_day() {
    let fixture = Fixture::new().await;
    fixture.invite_guest().await;

    fixture.run_jobs_after(TimeDelta::hours(24)).await;

    assert_eq!(fixture.server.count_rows("sms_messages").await, 0);
    assert_eq!(fixture.server.count_rows("sms_attempts").await, 0);
}
