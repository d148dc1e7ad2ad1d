use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::*;

/// Returns the messages that `user` receives because of `action`.
async fn record_messages(fixture: &Fixture, user: &TestUser, action: impl Future) -> Vec<Value> {
    let mut socket = TestSocket::open(&fixture.server, user).await;
    action.await;
    socket.drain_messages(&fixture.server.state, user).await
}

/// Returns the distinct topics of `record_messages`, sorted.
async fn record_topics(fixture: &Fixture, user: &TestUser, action: impl Future) -> Vec<String> {
    let messages = record_messages(fixture, user, action).await;
    let mut topics: Vec<_> =
        messages.iter().map(|message| message["topic"].as_str().unwrap().to_owned()).collect();
    topics.sort();
    topics.dedup();
    topics
}

async fn run_event_lifecycle(fixture: &Fixture, guest: &TestUser) {
    fixture.invite_member(guest).await;
    fixture.save_rsvp(guest, "yes").await;
    fixture.sign_guestbook(guest).await;
    fixture.edit_event(json!({ "place": "Raon Hall" })).await;
    fixture.cancel_event().await;
    fixture.server.run_jobs().await;
}

#[tokio::test]
async fn edit_sends_viewers_only_the_event_id() {
    let fixture = Fixture::create().await;

    let action = fixture.edit_event(json!({ "title": "Dinner" }));
    let messages = record_messages(&fixture, &fixture.member, action).await;

    assert_eq!(messages, [json!({ "topic": "event", "eventId": fixture.event["id"] })]);
}

#[tokio::test]
async fn new_event_reaches_its_viewers() {
    let fixture = Fixture::create().await;

    let action = create_event(&fixture.host, json!({}));

    assert_eq!(record_topics(&fixture, &fixture.member, action).await, ["event"]);
}

#[tokio::test]
async fn contact_receives_nothing_about_a_private_event() {
    let fixture = Fixture::create_with(json!({ "visibility": "private" })).await;
    let guest = fixture.add_viewer("guest").await;

    let action = run_event_lifecycle(&fixture, &guest);

    assert_eq!(record_topics(&fixture, &fixture.member, action).await, NO_ITEMS);
    assert_eq!(record_topics(&fixture, &fixture.member, fixture.delete_event()).await, NO_ITEMS);
}

#[tokio::test]
async fn member_who_blocked_the_host_receives_nothing_about_a_public_event() {
    let fixture = Fixture::create().await;
    let guest = fixture.add_viewer("guest").await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    fixture.block_host().await;

    let action = run_event_lifecycle(&fixture, &guest);

    assert_eq!(record_topics(&fixture, &fixture.member, action).await, NO_ITEMS);
}

#[tokio::test]
async fn viewer_who_loses_access_is_told_to_refetch_without_the_event_id() {
    let fixture = Fixture::create().await;

    let action = fixture.edit_event(json!({ "visibility": "private" }));
    let messages = record_messages(&fixture, &fixture.member, action).await;

    assert_eq!(messages, [json!({ "topic": "feed" })]);
}

#[tokio::test]
async fn deletion_reaches_the_former_viewers() {
    let fixture = Fixture::create().await;

    assert_eq!(record_topics(&fixture, &fixture.member, fixture.delete_event()).await, ["feed"]);
}

#[tokio::test]
async fn rsvp_updates_the_insights_of_the_host() {
    let fixture = Fixture::create().await;

    let action = fixture.save_rsvp(&fixture.member, "yes");

    assert_eq!(record_topics(&fixture, &fixture.host, action).await, ["insights"]);
}

#[tokio::test]
async fn rsvp_updates_the_other_devices_of_the_guest() {
    let fixture = Fixture::create().await;

    let action = fixture.save_rsvp(&fixture.member, "no");

    assert_eq!(record_topics(&fixture, &fixture.member, action).await, ["feed"]);
}

#[tokio::test]
async fn guestbook_entry_reaches_the_viewers() {
    let fixture = Fixture::create().await;

    let action = fixture.sign_guestbook(&fixture.host);

    assert_eq!(record_topics(&fixture, &fixture.member, action).await, ["guestbook"]);
}

#[tokio::test]
async fn acknowledgement_updates_the_invitation_results_of_the_host() {
    let fixture = Fixture::create().await;
    fixture.invite_member(&fixture.member).await;

    let action = acknowledge_all(&fixture.member.client);

    assert_eq!(record_topics(&fixture, &fixture.host, action).await, ["invitations"]);
}

#[tokio::test]
async fn due_reminder_updates_the_inbox() {
    let fixture = Fixture::create().await;

    let action = fixture.run_jobs_at(fixture.get_start_time());

    assert_eq!(record_topics(&fixture, &fixture.host, action).await, ["notifications"]);
}

#[tokio::test]
async fn unacknowledged_notice_is_pushed_again_after_four_minutes() {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    fixture.cancel_event().await;
    fixture.server.run_jobs().await;

    let action = fixture.run_jobs_after(TimeDelta::minutes(4));

    assert_eq!(record_topics(&fixture, &fixture.member, action).await, ["notifications"]);
}

#[tokio::test]
async fn changed_contact_sync_updates_the_feed_of_its_user() {
    let fixture = Fixture::create().await;

    let action = sync_contacts(&fixture.member, &[]);

    assert_eq!(record_topics(&fixture, &fixture.member, action).await, ["feed"]);
}

#[tokio::test]
async fn unchanged_contact_sync_sends_nothing() {
    let fixture = Fixture::create().await;
    let contacts = [&fixture.host];

    let action = sync_contacts(&fixture.member, &contacts);

    assert_eq!(record_topics(&fixture, &fixture.member, action).await, NO_ITEMS);
}
