use serde_json::{Value, json};

use crate::support::*;

async fn list_month_titles(viewer: &TestUser, month: u8) -> Vec<Value> {
    let calendar = viewer.client.get(&format!("/calendar?year=2090&month={month}")).await;
    let events = &calendar.expect_success()["events"]["items"];
    events.as_array().unwrap().iter().map(|event| event["title"].clone()).collect()
}

#[tokio::test]
async fn month_has_a_lunar_date_for_every_day() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "user").await;

    let calendar = user.client.get("/calendar?year=2028&month=6").await.expect_success();

    let lunar_date = json!({ "year": 2028, "month": 5, "isLeapMonth": true, "day": 1 });
    assert_eq!(calendar["days"].as_array().unwrap().len(), 30);
    assert_eq!(calendar["days"][22], json!({ "date": "2028-06-23", "lunarDate": lunar_date }));
}

#[tokio::test]
async fn month_lists_the_visible_events_of_all_tabs_once() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let viewer = create_verified_user(&server, "viewer").await;
    sync_contacts(&viewer, &[&host]).await;
    for (user, day, fields) in [
        (&host, 1, json!({ "title": "Shared" })),
        (&host, 2, json!({ "title": "Invited", "inviteList": [viewer.phone_hash] })),
        (&viewer, 3, json!({ "title": "Mine" })),
        (&host, 4, json!({ "visibility": "private", "shareList": [viewer.phone_hash] })),
    ] {
        let start = json!({ "startAt": format!("2090-05-0{day}T03:00:00Z") });
        create_event(user, merge_objects(fields, start)).await;
    }

    assert_eq!(list_month_titles(&viewer, 5).await, ["Shared", "Invited", "Mine"]);
}

#[tokio::test]
async fn event_is_listed_in_every_month_that_it_overlaps() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let (start_at, end_at) = ("2090-05-29T00:00:00Z", "2090-06-03T00:00:00Z");

    create_event(&host, json!({ "startAt": start_at, "endAt": end_at })).await;

    for (month, expected_count) in [(4, 0), (5, 1), (6, 1), (7, 0)] {
        assert_eq!(list_month_titles(&host, month).await.len(), expected_count, "month {month}");
    }
}

#[tokio::test]
async fn month_13_is_rejected() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "user").await;

    user.client.get("/calendar?year=2027&month=13").await.assert_invalid_field("month");
}
