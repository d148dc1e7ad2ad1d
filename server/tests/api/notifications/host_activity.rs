use serde_json::Value;

use super::fixture::*;

async fn list_activity_counts(fixture: &Fixture) -> Vec<Value> {
    fixture.server.run_jobs().await;
    let notifications = list_notifications(&fixture.host).await;
    notifications.iter().map(|notification| notification["activityCount"].clone()).collect()
}

#[tokio::test]
async fn rsvps_join_the_unread_notification_of_their_event() {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    let (phone_e164, link_path) = fixture.invite_non_member().await;

    fixture.save_web_rsvp(&link_path, &phone_e164, "no").await;

    assert_eq!(list_activity_counts(&fixture).await, [2]);
}

#[tokio::test]
async fn rsvp_after_reading_starts_a_new_notification() {
    let fixture = Fixture::create().await;
    fixture.save_rsvp(&fixture.member, "yes").await;
    fixture.server.run_jobs().await;
    mark_all_read(&fixture.host).await;

    fixture.save_rsvp(&fixture.add_viewer("second").await, "yes").await;

    assert_eq!(list_activity_counts(&fixture).await, [1, 1]);
}

#[tokio::test]
async fn guestbook_entries_are_grouped_without_those_of_the_host() {
    let fixture = Fixture::create().await;

    for author in [&fixture.member, &fixture.member, &fixture.host] {
        fixture.sign_guestbook(author).await;
    }

    assert_eq!(list_activity_counts(&fixture).await, [2]);
    assert_eq!(list_kinds(&fixture.host).await, ["guestbook_entries"]);
}
