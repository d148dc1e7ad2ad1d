use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use serde_json::{Value, json};

use super::{TestResponse, TestUser};

/// Returns the input of a public two-hour meetup in 7 days. Each field of `overrides` replaces one.
pub fn build_event_input(overrides: Value) -> Value {
    let now = Utc::now().duration_trunc(TimeDelta::minutes(1)).unwrap();
    let start_at: DateTime<Utc> =
        serde_json::from_value(overrides["startAt"].clone()).unwrap_or(now + TimeDelta::days(7));
    let defaults = json!({
        "title": "Class reunion",
        "category": "meetup",
        "startAt": start_at,
        "endAt": start_at + TimeDelta::hours(2),
        "timeZone": "Asia/Seoul",
        "visibility": "public",
    });
    merge_objects(defaults, overrides)
}

pub async fn post_event(host: &TestUser, overrides: Value) -> TestResponse {
    host.client.post("/events", build_event_input(overrides)).await
}

pub async fn create_event(host: &TestUser, overrides: Value) -> Value {
    post_event(host, overrides).await.expect_success()
}

/// Saves `event` with `changes`, based on the version of `event`.
pub async fn update_event(host: &TestUser, event: &Value, changes: Value) -> TestResponse {
    host.client.put(&build_event_path(event, ""), merge_objects(event.clone(), changes)).await
}

pub async fn get_event(viewer: &TestUser, event: &Value) -> TestResponse {
    viewer.client.get(&build_event_path(event, "")).await
}

pub fn build_event_path(event: &Value, suffix: &str) -> String {
    format!("/events/{}{suffix}", event["id"].as_str().unwrap())
}

/// Returns the events of every page. `path` has a query string.
pub async fn list_events(viewer: &TestUser, path: &str) -> Vec<Value> {
    let mut events = Vec::new();
    let mut page_path = path.to_owned();
    loop {
        let page = viewer.client.get(&page_path).await.expect_success();
        events.extend_from_slice(page["items"].as_array().unwrap());
        let Some(cursor) = page["nextCursor"].as_str() else { return events };
        page_path = format!("{path}&cursor={cursor}");
    }
}

pub async fn list_event_titles(viewer: &TestUser, path: &str) -> Vec<String> {
    let events = list_events(viewer, path).await;
    events.iter().map(|event| event["title"].as_str().unwrap().to_owned()).collect()
}

pub fn merge_objects(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    base
}
