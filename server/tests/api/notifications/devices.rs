use chrono::TimeDelta;
use serde_json::json;

use super::fixture::*;
use crate::support::ApiClient;

async fn count_pending(client: &ApiClient) -> usize {
    list_items(client, "/device/notifications").await.len()
}

#[tokio::test]
async fn session_without_a_device_gets_404() {
    let fixture = Fixture::create().await;

    fixture.member.client.get("/device/notifications").await.assert_error(404, "not_found");
}

#[tokio::test]
async fn each_device_shows_a_notification_once() {
    let fixture = Fixture::create().await;
    let tablet = start_second_session(&fixture.server, "member").await;
    register_device(&tablet).await;
    fixture.invite_member(&fixture.member).await;

    acknowledge_all(&fixture.member.client).await;

    assert_eq!(count_pending(&fixture.member.client).await, 0);
    assert_eq!(count_pending(&tablet).await, 1);
}

#[tokio::test]
async fn new_device_does_not_repeat_what_another_has_shown() {
    let fixture = Fixture::create().await;
    fixture.invite_member(&fixture.member).await;
    acknowledge_all(&fixture.member.client).await;

    let tablet = start_second_session(&fixture.server, "member").await;
    register_device(&tablet).await;

    assert_eq!(count_pending(&tablet).await, 0);
}

#[tokio::test]
async fn reminder_is_no_longer_pending_once_the_event_has_ended() {
    let fixture = Fixture::create().await;
    register_device(&fixture.host.client).await;
    fixture.run_jobs_at(fixture.get_start_time()).await;
    assert_eq!(count_pending(&fixture.host.client).await, 1);

    fixture.server.clock.advance_by(TimeDelta::hours(3));

    assert_eq!(count_pending(&fixture.host.client).await, 0);
}

#[tokio::test]
async fn sign_out_removes_the_device() {
    let fixture = Fixture::create().await;
    register_device(&fixture.member.client).await;

    fixture.member.client.post("/auth/sign-out", json!({})).await.expect_success();

    assert_eq!(fixture.server.count_rows("devices").await, 0);
}
