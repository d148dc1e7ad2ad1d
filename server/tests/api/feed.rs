use chrono::{TimeDelta, Utc};
use serde_json::json;

use crate::support::*;

async fn create_host_and_viewer(server: &TestServer) -> (TestUser, TestUser) {
    let host = create_verified_user(server, "host").await;
    let viewer = create_verified_user(server, "viewer").await;
    sync_contacts(&viewer, &[&host]).await;
    (host, viewer)
}

#[tokio::test]
async fn paging_through_events_with_one_start_time_skips_and_repeats_none() {
    let server = spawn_test_server().await;
    let (host, viewer) = create_host_and_viewer(&server).await;
    let titles: Vec<_> = (0..11).map(|index| format!("Event {index:02}")).collect();
    for (period, day_offset) in [("upcoming", 7), ("past", -7)] {
        let start_at = Utc::now() + TimeDelta::days(day_offset);
        for title in &titles {
            let input =
                json!({ "title": title, "startAt": start_at, "inviteList": [viewer.phone_hash] });
            create_event(&host, input).await;
        }

        for (user, tab) in [(&viewer, "contacts"), (&viewer, "invited"), (&host, "mine")] {
            let path = format!("/events?tab={tab}&period={period}&limit=3");
            let mut listed_titles = list_event_titles(user, &path).await;

            listed_titles.sort();
            assert_eq!(listed_titles, titles, "{path}");
        }
    }
}

#[tokio::test]
async fn running_event_is_still_upcoming() {
    let server = spawn_test_server().await;
    let (host, viewer) = create_host_and_viewer(&server).await;
    create_event(&host, json!({ "title": "Running" })).await;

    server.clock.advance_by(TimeDelta::days(7) + TimeDelta::hours(1));
    server.run_jobs().await;

    assert_eq!(list_event_titles(&viewer, "/events?tab=contacts").await, ["Running"]);
}

#[tokio::test]
async fn past_events_are_listed_latest_first() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    for (title, day_offset) in [("Older", -9), ("Newer", -2), ("Upcoming", 2)] {
        let start_at = Utc::now() + TimeDelta::days(day_offset);
        create_event(&host, json!({ "title": title, "startAt": start_at })).await;
    }

    let titles = list_event_titles(&host, "/events?tab=mine&period=past").await;

    assert_eq!(titles, ["Newer", "Older"]);
}

#[tokio::test]
async fn feed_item_equals_the_event_detail() {
    let server = spawn_test_server().await;
    let (host, viewer) = create_host_and_viewer(&server).await;
    let event = create_event(&host, json!({ "description": "Bring a photo" })).await;

    let items = list_events(&viewer, "/events?tab=contacts").await;

    assert_eq!(items, [get_event(&viewer, &event).await.json]);
}

#[tokio::test]
async fn feed_item_carries_the_viewers_own_rsvp() {
    let server = spawn_test_server().await;
    let (host, viewer) = create_host_and_viewer(&server).await;
    let event = create_event(&host, json!({})).await;

    let rsvp_path = build_event_path(&event, "/rsvp");
    viewer.client.put(&rsvp_path, json!({ "status": "maybe" })).await.expect_success();

    assert_eq!(list_events(&viewer, "/events?tab=contacts").await[0]["rsvpStatus"], "maybe");
    assert!(list_events(&host, "/events?tab=mine").await[0]["rsvpStatus"].is_null());
}

#[tokio::test]
async fn invited_count_leaves_out_ended_and_cancelled_events() {
    let server = spawn_test_server().await;
    let (host, viewer) = create_host_and_viewer(&server).await;
    let invite_list = [&viewer.phone_hash];
    create_event(&host, json!({ "inviteList": invite_list })).await;
    create_event(&host, json!({ "inviteList": invite_list, "startAt": "2020-01-01T00:00:00Z" }))
        .await;
    let cancelled = create_event(&host, json!({ "inviteList": invite_list })).await;
    host.client.post(&build_event_path(&cancelled, "/cancel"), json!({})).await.expect_success();

    let counts = viewer.client.get("/event-counts").await.expect_success();

    assert_eq!(counts["invitedCount"], 1);
}

#[tokio::test]
async fn unchanged_sync_restores_a_missing_feed_entry() {
    let server = spawn_test_server().await;
    let (host, viewer) = create_host_and_viewer(&server).await;
    create_event(&host, json!({ "title": "Missed" })).await;
    sqlx::query("DELETE FROM feed_entries").execute(&server.state.pool).await.unwrap();

    sync_contacts(&viewer, &[&host]).await;

    assert_eq!(list_event_titles(&viewer, "/events?tab=contacts").await, ["Missed"]);
}

#[tokio::test]
async fn job_deletes_only_the_feed_entries_of_ended_events() {
    let server = spawn_test_server().await;
    let (host, _viewer) = create_host_and_viewer(&server).await;
    create_event(&host, json!({})).await;
    create_event(&host, json!({ "startAt": Utc::now() + TimeDelta::days(30) })).await;

    server.clock.advance_by(TimeDelta::days(8));
    server.run_jobs().await;

    assert_eq!(server.count_rows("feed_entries").await, 1);
}

#[tokio::test]
async fn next_occurrence_reaches_a_member_who_is_listed_under_two_numbers() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let mut member = create_verified_user(&server, "member").await;
    member.phone_e164 = generate_phone_number();
    let share_list = [&member.phone_hash, &hash_phone_number(&server, &member.phone_e164)];
    let input = json!({
        "visibility": "selected",
        "shareList": share_list,
        "recurrence": { "calendar": "solar" },
    });
    create_event(&host, input).await;
    verify_phone_number(&server, &member).await;

    server.clock.advance_by(TimeDelta::days(8));
    server.run_jobs().await;

    assert_eq!(list_events(&member, "/events?tab=contacts").await.len(), 1);
}

#[tokio::test]
async fn rescheduling_replaces_the_feed_entry() {
    let server = spawn_test_server().await;
    let (host, _viewer) = create_host_and_viewer(&server).await;
    let event = create_event(&host, json!({})).await;
    let new_time = Utc::now() + TimeDelta::days(30);

    let changes = json!({ "startAt": new_time, "endAt": new_time });
    update_event(&host, &event, changes).await.expect_success();

    assert_eq!(server.count_rows("feed_entries").await, 1);
}

#[tokio::test]
async fn deleting_the_host_deletes_the_feed_entries_of_their_events() {
    let server = spawn_test_server().await;
    let (host, _viewer) = create_host_and_viewer(&server).await;
    create_event(&host, json!({})).await;

    delete_account(&host, PASSWORD).await.expect_success();

    assert_eq!(server.count_rows("feed_entries").await, 0);
}

#[tokio::test]
async fn search_requires_every_word_in_any_field_and_case() {
    let server = spawn_test_server().await;
    let (host, viewer) = create_host_and_viewer(&server).await;
    create_event(&host, json!({ "title": "신년 모임", "place": "Euljiro" })).await;
    create_event(&host, json!({ "title": "독서 모임", "place": "Mapo" })).await;

    let titles = list_event_titles(&viewer, "/event-search?text=EULJI 모임").await;

    assert_eq!(titles, ["신년 모임"]);
}

#[tokio::test]
async fn search_treats_pattern_characters_as_text() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    create_event(&host, json!({ "title": "100% (.*) fun" })).await;
    create_event(&host, json!({ "title": "100 days" })).await;

    for text in ["100%25", ".*", "("] {
        let titles = list_event_titles(&host, &format!("/event-search?text={text}")).await;

        assert_eq!(titles, ["100% (.*) fun"], "{text}");
    }
}

#[tokio::test]
async fn search_omits_an_event_once_access_ends() {
    let server = spawn_test_server().await;
    let (host, viewer) = create_host_and_viewer(&server).await;
    create_event(&host, json!({ "title": "Picnic" })).await;

    sync_contacts(&viewer, &[]).await;

    assert!(list_events(&viewer, "/event-search?text=picnic").await.is_empty());
}
