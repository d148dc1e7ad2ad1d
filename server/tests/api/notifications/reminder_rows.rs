use chrono::{DateTime, TimeDelta, Utc};
use serde_json::json;

use super::fixture::*;
use crate::support::*;

fn compute_default_times(start_at: DateTime<Utc>) -> [DateTime<Utc>; 2] {
    [start_at - TimeDelta::days(1), start_at - TimeDelta::hours(1)]
}

async fn create_fixture_with_rsvp() -> Fixture {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    assert_eq!(list_fire_times(&fixture.member).await.len(), 2);
    fixture
}

#[tokio::test]
async fn host_is_reminded_one_day_and_one_hour_before() {
    let fixture = Fixture::create().await;

    let expected = compute_default_times(fixture.get_start_time());
    assert_eq!(list_fire_times(&fixture.host).await, expected);
}

#[tokio::test]
async fn answer_of_maybe_creates_reminders() {
    let fixture = Fixture::create().await;

    fixture.save_rsvp(&fixture.member, "maybe").await;

    let expected = compute_default_times(fixture.get_start_time());
    assert_eq!(list_fire_times(&fixture.member).await, expected);
}

#[tokio::test]
async fn invite_list_without_a_message_creates_no_reminder() {
    let fixture = Fixture::create().await;

    fixture.edit_event(json!({ "inviteList": [fixture.member.phone_hash] })).await;

    assert!(list_fire_times(&fixture.member).await.is_empty());
}

#[tokio::test]
async fn invitation_creates_reminders() {
    let fixture = Fixture::create().await;

    fixture.invite_member(&fixture.member).await;

    assert_eq!(list_fire_times(&fixture.member).await.len(), 2);
}

#[tokio::test]
async fn answer_of_no_removes_the_reminders_of_an_invitee() {
    let fixture = create_fixture_with_rsvp().await;
    fixture.invite_member(&fixture.member).await;

    fixture.save_rsvp(&fixture.member, "no").await;

    assert!(list_fire_times(&fixture.member).await.is_empty());
}

#[tokio::test]
async fn moved_start_leaves_only_the_new_reminders() {
    let fixture = create_fixture_with_rsvp().await;
    let start_at = fixture.get_start_time() + TimeDelta::hours(23);

    fixture.move_start(start_at).await;

    assert_eq!(list_fire_times(&fixture.member).await, compute_default_times(start_at));
}

#[tokio::test]
async fn edit_of_the_title_keeps_the_reminder_ids() {
    let fixture = Fixture::create().await;
    let reminders = list_items(&fixture.host.client, "/reminders").await;

    fixture.edit_event(json!({ "title": "Dinner" })).await;

    let expected = merge_objects(reminders[0].clone(), json!({ "title": "Dinner" }));
    assert_eq!(list_items(&fixture.host.client, "/reminders").await[0], expected);
}

#[tokio::test]
async fn offset_in_the_past_creates_no_reminder() {
    let fixture =
        Fixture::create_with(json!({ "startAt": Utc::now() + TimeDelta::hours(2) })).await;

    let expected = [fixture.get_start_time() - TimeDelta::hours(1)];
    assert_eq!(list_fire_times(&fixture.host).await, expected);
}

#[tokio::test]
async fn offset_is_elapsed_time_across_a_daylight_saving_change() {
    // New York's clocks advance at 02:00 on 2090-03-12.
    let overrides =
        json!({ "startAt": "2090-03-12T10:00:00-04:00", "timeZone": "America/New_York" });
    let fixture = Fixture::create_with(overrides).await;

    let fire_times = list_fire_times(&fixture.host).await;

    assert_eq!(fire_times[0], parse_time(&json!("2090-03-11T09:00:00-05:00")));
}

#[tokio::test]
async fn all_day_offsets_count_from_nine_in_the_event_zone() {
    let overrides = json!({ "startAt": "2090-05-05T00:00:00+09:00", "allDay": true });
    let fixture = Fixture::create_with(overrides).await;

    let expected = compute_default_times(parse_time(&json!("2090-05-05T09:00:00+09:00")));
    assert_eq!(list_fire_times(&fixture.host).await, expected);
}

#[tokio::test]
async fn all_day_offsets_count_from_nine_on_the_day_that_the_clocks_change() {
    let fixture = Fixture::create_with(json!({
        "startAt": "2090-03-12T00:00:00-05:00", "allDay": true, "timeZone": "America/New_York",
    }))
    .await;

    let expected = compute_default_times(parse_time(&json!("2090-03-12T09:00:00-04:00")));
    assert_eq!(list_fire_times(&fixture.host).await, expected);
}

#[tokio::test]
async fn cancellation_removes_all_reminders() {
    let fixture = create_fixture_with_rsvp().await;
    fixture.invite_non_member().await;

    fixture.cancel_event().await;

    assert_eq!(fixture.server.count_rows("reminders").await, 0);
}

#[tokio::test]
async fn deletion_removes_all_reminders() {
    let fixture = create_fixture_with_rsvp().await;

    fixture.delete_event().await;

    assert_eq!(fixture.server.count_rows("reminders").await, 0);
}

#[tokio::test]
async fn private_visibility_leaves_only_the_reminders_of_the_host() {
    let fixture = create_fixture_with_rsvp().await;

    fixture.edit_event(json!({ "visibility": "private" })).await;

    assert_eq!(fixture.server.count_rows("reminders").await, 2);
}

#[tokio::test]
async fn block_leaves_only_the_reminders_of_the_host() {
    let fixture = create_fixture_with_rsvp().await;

    fixture.block_host().await;

    assert_eq!(fixture.server.count_rows("reminders").await, 2);
}

#[tokio::test]
async fn host_who_removes_a_mutual_contact_removes_their_reminders() {
    let fixture = create_fixture_with_rsvp().await;
    sync_contacts(&fixture.host, &[&fixture.member]).await;
    fixture.edit_event(json!({ "visibility": "contacts" })).await;
    assert_eq!(fixture.server.count_rows("reminders").await, 4);

    sync_contacts(&fixture.host, &[]).await;

    assert_eq!(fixture.server.count_rows("reminders").await, 2);
}

#[tokio::test]
async fn restored_contact_restores_the_reminders() {
    let fixture = create_fixture_with_rsvp().await;
    sync_contacts(&fixture.member, &[]).await;
    assert_eq!(fixture.server.count_rows("reminders").await, 2);

    sync_contacts(&fixture.member, &[&fixture.host]).await;

    assert_eq!(list_fire_times(&fixture.member).await.len(), 2);
}

#[tokio::test]
async fn invitee_who_joins_gets_member_reminders_in_place_of_the_text() {
    let fixture = Fixture::create().await;
    let (phone_e164, _) = fixture.invite_non_member().await;
    let invitee = create_user_with_number(&fixture.server, "invitee", &phone_e164).await;

    verify_phone_number(&fixture.server, &invitee).await;

    assert_eq!(list_fire_times(&invitee).await.len(), 2);
    assert_eq!(fixture.server.count_rows("reminders").await, 4);
}

#[tokio::test]
async fn next_occurrence_of_a_yearly_event_reminds_its_host() {
    let overrides = json!({ "category": "birthday", "recurrence": { "calendar": "solar" } });
    let fixture = Fixture::create_with(overrides).await;

    fixture.run_jobs_at(fixture.get_start_time() + TimeDelta::days(1)).await;

    assert_eq!(list_fire_times(&fixture.host).await.len(), 2);
}

#[tokio::test]
async fn list_continues_at_its_cursor() {
    let fixture = Fixture::create().await;
    let first_page = fixture.host.client.get("/reminders?limit=1").await.expect_success();

    let path = format!("/reminders?cursor={}", first_page["nextCursor"].as_str().unwrap());
    let second_page = list_items(&fixture.host.client, &path).await;

    assert_eq!(second_page, list_items(&fixture.host.client, "/reminders").await[1..]);
}

#[tokio::test]
async fn scheduled_invitation_creates_no_reminder_before_it_is_sent() {
    let fixture = Fixture::create().await;
    let start_at = fixture.get_start_time();
    fixture.set_clock(start_at - TimeDelta::hours(25));
    let recipients = build_recipients(&fixture.server, &[&fixture.member.phone_e164]);

    let body = json!({ "recipients": recipients, "sendAt": start_at - TimeDelta::hours(15) });
    fixture.host.client.post(&fixture.build_path("/invitations"), body).await.expect_success();

    assert_eq!(list_fire_times(&fixture.member).await, [start_at - TimeDelta::hours(1)]);
}
