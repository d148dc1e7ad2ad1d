use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::*;

async fn create_fixture_with_rsvp() -> Fixture {
    let fixture = Fixture::create_with(json!({ "reminderOffsetsMin": [] })).await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    fixture
}

async fn count_fallback_texts(fixture: &Fixture) -> usize {
    fixture.list_texts(&fixture.member.phone_e164, CANCELLATION_LABEL).await.len()
}

#[tokio::test]
async fn moved_start_notifies_a_member_of_the_new_time() {
    let fixture = create_fixture_with_rsvp().await;
    let start_at = fixture.get_start_time() + TimeDelta::hours(1);

    fixture.move_start(start_at).await;

    let notification = &list_notifications(&fixture.member).await[0];
    assert_eq!(notification["kind"], "time_changed");
    assert_eq!(parse_time(&notification["event"]["startAt"]), start_at);
}

#[tokio::test]
async fn changed_place_is_texted_to_a_non_member() {
    let fixture = Fixture::create().await;
    let (phone_e164, _) = fixture.invite_non_member().await;

    fixture.edit_event(json!({ "place": "Raon Hall" })).await;
    fixture.server.run_jobs().await;

    assert!(fixture.list_texts(&phone_e164, CHANGE_LABEL).await[0].contains("Raon Hall"));
}

#[tokio::test]
async fn changed_funeral_room_and_departure_count_as_place_and_time() {
    let fixture = Fixture::create_with(json!({ "category": "funeral", "funeral": {} })).await;
    fixture.save_rsvp(&fixture.member, "yes").await;

    let funeral = json!({ "room": "3호실", "departureAt": fixture.event["endAt"] });
    fixture.edit_event(json!({ "funeral": funeral })).await;

    assert_eq!(list_kinds(&fixture.member).await, ["time_and_place_changed"]);
}

#[tokio::test]
async fn edit_of_other_fields_sends_no_notice() {
    let fixture = create_fixture_with_rsvp().await;

    fixture.edit_event(json!({ "title": "Dinner", "description": "Bring a friend" })).await;

    assert_eq!(list_kinds(&fixture.member).await, NO_ITEMS);
}

#[tokio::test]
async fn uninvited_member_who_answered_no_gets_no_notice() {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "no").await;

    fixture.cancel_event().await;

    assert_eq!(list_kinds(&fixture.member).await, NO_ITEMS);
}

#[tokio::test]
async fn deletion_of_an_ended_event_sends_no_notice() {
    let fixture = create_fixture_with_rsvp().await;
    fixture.set_clock(fixture.get_start_time() + TimeDelta::hours(3));

    fixture.delete_event().await;

    assert_eq!(list_kinds(&fixture.member).await, NO_ITEMS);
}

#[tokio::test]
async fn deletion_after_a_cancellation_sends_no_second_notice() {
    let fixture = create_fixture_with_rsvp().await;
    fixture.cancel_event().await;

    fixture.delete_event().await;
    fixture.run_jobs_after(TimeDelta::minutes(16)).await;

    assert_eq!(list_kinds(&fixture.member).await, ["cancelled"]);
    assert_eq!(count_fallback_texts(&fixture).await, 1);
}

#[tokio::test]
async fn notices_outlive_the_deleted_event() {
    let fixture = create_fixture_with_rsvp().await;
    let (phone_e164, _) = fixture.invite_non_member().await;

    fixture.delete_event().await;
    fixture.server.run_jobs().await;

    assert_eq!(list_notifications(&fixture.member).await[0]["event"]["title"], "Class reunion");
    assert!(fixture.list_texts(&phone_e164, CANCELLATION_LABEL).await[0].contains("Class reunion"));
}

#[tokio::test]
async fn member_whose_app_stays_closed_is_texted_the_cancellation_after_16_minutes() {
    let fixture = create_fixture_with_rsvp().await;
    fixture.cancel_event().await;
    fixture.run_jobs_after(TimeDelta::minutes(13)).await;
    assert_eq!(count_fallback_texts(&fixture).await, 0);

    fixture.run_jobs_after(TimeDelta::minutes(3)).await;

    assert_eq!(count_fallback_texts(&fixture).await, 1);
}

#[tokio::test]
async fn member_whose_device_acknowledged_is_not_texted() {
    let fixture = create_fixture_with_rsvp().await;
    fixture.cancel_event().await;

    acknowledge_all(&fixture.member.client).await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    assert_eq!(count_fallback_texts(&fixture).await, 0);
}

#[tokio::test]
async fn reading_an_older_notice_keeps_the_text_of_the_newer_one() {
    let fixture = create_fixture_with_rsvp().await;
    fixture.edit_event(json!({ "place": "Raon Hall" })).await;
    let body = json!({ "notificationIds": [list_notifications(&fixture.member).await[0]["id"]] });
    fixture.cancel_event().await;

    fixture.member.client.post("/notifications/read", body).await.expect_success();
    fixture.run_jobs_after(TimeDelta::minutes(16)).await;

    assert_eq!(count_fallback_texts(&fixture).await, 1);
}

#[tokio::test]
async fn member_who_turned_off_fallback_texts_is_not_texted() {
    let fixture = create_fixture_with_rsvp().await;
    let changes = json!({ "smsFallbackEnabled": false });
    fixture.member.client.patch("/me", changes).await.expect_success();

    fixture.cancel_event().await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    assert_eq!(count_fallback_texts(&fixture).await, 0);
}

#[tokio::test]
async fn only_the_newest_notice_waits_for_the_daily_limit() {
    let fixture = Fixture::create().await;
    let (phone_e164, _) = fixture.invite_non_member().await;
    fixture.exhaust_sms_limit().await;
    for place in ["First Hall", "Second Hall"] {
        fixture.edit_event(json!({ "place": place })).await;
        fixture.server.run_jobs().await;
    }

    fixture.run_jobs_after(TimeDelta::hours(24)).await;

    let texts = fixture.list_texts(&phone_e164, CHANGE_LABEL).await;
    assert!(matches!(texts.as_slice(), [text] if text.contains("Second Hall")), "{texts:?}");
}

#[tokio::test]
async fn account_deletion_notifies_the_guests_of_upcoming_events() {
    let fixture = create_fixture_with_rsvp().await;

    delete_account(&fixture.host, PASSWORD).await.expect_success();

    let notification = &list_notifications(&fixture.member).await[0];
    assert_eq!(notification["event"]["title"], "Class reunion");
    assert_eq!(notification["host"], Value::Null);
}

#[tokio::test]
async fn notice_of_a_deleted_account_loses_its_title_once_it_is_texted() {
    let fixture = create_fixture_with_rsvp().await;
    delete_account(&fixture.host, PASSWORD).await.expect_success();

    fixture.run_jobs_after(TimeDelta::minutes(16)).await;

    assert_eq!(count_fallback_texts(&fixture).await, 1);
    assert_eq!(list_notifications(&fixture.member).await[0]["event"]["title"], Value::Null);
}

#[tokio::test]
async fn member_who_deleted_their_account_is_not_texted() {
    let fixture = create_fixture_with_rsvp().await;
    fixture.cancel_event().await;

    delete_account(&fixture.member, PASSWORD).await.expect_success();
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    assert_eq!(count_fallback_texts(&fixture).await, 0);
}

#[tokio::test]
async fn next_owner_of_a_number_does_not_get_a_waiting_text() {
    let fixture = create_fixture_with_rsvp().await;
    fixture.cancel_event().await;
    let owner = create_user_with_number(&fixture.server, "owner", &fixture.member.phone_e164).await;

    verify_phone_number(&fixture.server, &owner).await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    assert_eq!(count_fallback_texts(&fixture).await, 0);
}

#[tokio::test]
async fn waiting_text_follows_a_member_to_their_new_number() {
    let mut fixture = create_fixture_with_rsvp().await;
    fixture.cancel_event().await;

    fixture.member.phone_e164 = generate_phone_number();
    verify_phone_number(&fixture.server, &fixture.member).await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    assert_eq!(count_fallback_texts(&fixture).await, 1);
}

#[tokio::test]
async fn cancellation_text_omits_the_link_of_an_unsent_invitation() {
    let fixture = create_fixture_with_rsvp().await;
    fixture.invite_member(&fixture.member).await;

    fixture.cancel_event().await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    let texts = fixture.list_texts(&fixture.member.phone_e164, CANCELLATION_LABEL).await;
    assert!(!texts[0].contains("/i/"), "{texts:?}");
}

#[tokio::test]
async fn fallback_text_that_waits_for_the_daily_limit_counts_as_delayed() {
    let fixture = create_fixture_with_rsvp().await;
    fixture.exhaust_sms_limit().await;

    fixture.edit_event(json!({ "place": "Raon Hall" })).await;
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    assert_eq!(fixture.get_as_host("/invitation-draft").await["smsQuota"]["delayedCount"], 1);
}
