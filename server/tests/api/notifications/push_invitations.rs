use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::*;

async fn create_fixture_with_invitation() -> Fixture {
    let fixture = Fixture::create().await;
    fixture.invite_member(&fixture.member).await;
    fixture
}

/// Returns the invitation's channel and state.
async fn get_delivery(fixture: &Fixture) -> [Value; 2] {
    let invitations = list_items(&fixture.host.client, &fixture.build_path("/invitations")).await;
    ["channel", "state"].map(|field| invitations[0][field].clone())
}

async fn count_texts(fixture: &Fixture) -> usize {
    fixture.list_texts(&fixture.member.phone_e164, "[초대]").await.len()
}

#[tokio::test]
async fn invitation_reaches_the_inbox_and_stays_queued() {
    let fixture = create_fixture_with_invitation().await;

    assert_eq!(list_kinds(&fixture.member).await, ["invitation"]);
    assert_eq!(get_delivery(&fixture).await, ["push", "queued"]);
}

#[tokio::test]
async fn acknowledgement_marks_it_sent_and_prevents_the_text() {
    let fixture = create_fixture_with_invitation().await;

    acknowledge_all(&fixture.member.client).await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    assert_eq!(get_delivery(&fixture).await, ["push", "sent"]);
    assert_eq!(count_texts(&fixture).await, 0);
}

#[tokio::test]
async fn reading_counts_as_an_acknowledgement() {
    let fixture = create_fixture_with_invitation().await;

    mark_all_read(&fixture.member).await;

    assert_eq!(get_delivery(&fixture).await, ["push", "sent"]);
}

#[tokio::test]
async fn attempt_fails_after_four_minutes() {
    let fixture = create_fixture_with_invitation().await;

    fixture.run_jobs_after(TimeDelta::minutes(4)).await;

    assert_eq!(get_delivery(&fixture).await, ["push", "failed"]);
}

#[tokio::test]
async fn acknowledgement_during_the_last_retry_prevents_the_text() {
    let fixture = create_fixture_with_invitation().await;
    fixture.run_jobs_after(TimeDelta::minutes(13)).await;

    acknowledge_all(&fixture.member.client).await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    assert_eq!(get_delivery(&fixture).await, ["push", "sent"]);
    assert_eq!(count_texts(&fixture).await, 0);
}

#[tokio::test]
async fn member_whose_app_stays_closed_is_texted_after_three_retries() {
    let fixture = create_fixture_with_invitation().await;

    fixture.run_jobs_after(TimeDelta::minutes(16)).await;

    assert_eq!(get_delivery(&fixture).await, ["sms", "sent"]);
    assert_eq!(count_texts(&fixture).await, 1);
    assert_eq!(list_kinds(&fixture.member).await, ["invitation"]);
}

#[tokio::test]
async fn member_who_turned_off_fallback_texts_gets_none() {
    let fixture = create_fixture_with_invitation().await;
    let changes = json!({ "smsFallbackEnabled": false });
    fixture.member.client.patch("/me", changes).await.expect_success();

    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    assert_eq!(get_delivery(&fixture).await, ["push", "failed"]);
    assert_eq!(count_texts(&fixture).await, 0);
}

#[tokio::test]
async fn cancellation_stops_the_fallback_of_an_undelivered_invitation() {
    let fixture = create_fixture_with_invitation().await;

    fixture.cancel_event().await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    assert_eq!(fixture.list_texts(&fixture.member.phone_e164, "[일정 취소]").await, NO_ITEMS);
    assert_eq!(count_texts(&fixture).await, 0);
    assert_eq!(list_kinds(&fixture.member).await, ["cancelled", "invitation"]);
}

#[tokio::test]
async fn another_user_cannot_acknowledge_it() {
    let fixture = create_fixture_with_invitation().await;
    let body = json!({ "notificationIds": [list_notifications(&fixture.member).await[0]["id"]] });
    register_device(&fixture.host.client).await;

    fixture.host.client.post("/device/acknowledgements", body).await.expect_success();

    assert_eq!(get_delivery(&fixture).await, ["push", "queued"]);
}

#[tokio::test]
async fn acknowledgement_withdraws_a_text_that_waits_for_the_daily_limit() {
    let fixture = create_fixture_with_invitation().await;
    fixture.exhaust_sms_limit().await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    acknowledge_all(&fixture.member.client).await;
    fixture.run_jobs_after(TimeDelta::days(1)).await;

    assert_eq!(get_delivery(&fixture).await, ["push", "sent"]);
    assert_eq!(count_texts(&fixture).await, 0);
}

#[tokio::test]
async fn host_who_lost_their_number_pushes_no_queued_invitation() {
    let fixture = Fixture::create().await;
    let Fixture { server, host, member, .. } = &fixture;
    send_invitations(server, host, fixture.get_event_id(), &[&member.phone_e164]).await;
    let new_owner = create_user_with_number(server, "owner", &host.phone_e164).await;

    verify_phone_number(server, &new_owner).await;
    server.run_jobs().await;

    assert_eq!(list_kinds(member).await, NO_ITEMS);
    assert_eq!(get_delivery(&fixture).await, ["sms", "failed"]);
}

#[tokio::test]
async fn removing_the_invitee_withdraws_an_undelivered_invitation() {
    let fixture = create_fixture_with_invitation().await;

    fixture.edit_event(json!({ "inviteList": [] })).await;

    assert_eq!(list_kinds(&fixture.member).await, NO_ITEMS);
}
