use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{create_fixture, run_operator_command, sign_guestbook};
use crate::support::*;

async fn submit_report(reporter: &TestUser, event: &Value, overrides: Value) -> TestResponse {
    let body = merge_objects(json!({ "reason": "fraud" }), overrides);
    reporter.client.post(&build_event_path(event, "/reports"), body).await
}

async fn list_reports(server: &TestServer) -> Vec<Value> {
    let output = run_operator_command(server, &["list-reports"]).await;
    let text = String::from_utf8(output.stdout).unwrap();
    text.lines().map(|line| serde_json::from_str(line).unwrap()).collect()
}

#[tokio::test]
async fn report_of_an_event_reaches_the_operator() {
    let EventFixture { server, host, member, event } = create_fixture().await;

    submit_report(&member, &event, json!({ "details": "모르는\n사람이에요" }))
        .await
        .expect_success();

    let report = &list_reports(&server).await[0];
    assert_eq!(report["eventId"], event["id"]);
    assert_eq!(report["reportedUserId"], host.id);
    assert_eq!(report["details"], "모르는\n사람이에요");
}

#[tokio::test]
async fn report_of_an_entry_names_its_author() {
    let EventFixture { server, host, member, event } = create_fixture().await;
    let entry_id = sign_guestbook(&member, &event).await;

    submit_report(&host, &event, json!({ "guestbookEntryId": entry_id })).await.expect_success();

    assert_eq!(list_reports(&server).await[0]["reportedUserId"], member.id);
}

#[tokio::test]
async fn report_keeps_the_text_of_a_deleted_event() {
    let EventFixture { server, host, member, event } = create_fixture().await;
    submit_report(&member, &event, json!({})).await.expect_success();

    host.client.delete(&build_event_path(&event, "")).await.expect_success();

    assert_eq!(list_reports(&server).await[0]["content"], "Class reunion");
}

#[tokio::test]
async fn repeated_report_is_stored_once() {
    let EventFixture { server, member, event, .. } = create_fixture().await;

    for _ in 0..2 {
        submit_report(&member, &event, json!({})).await.expect_success();
    }

    assert_eq!(server.count_rows("reports").await, 1);
}

#[tokio::test]
async fn report_returns_404_for_an_entry_of_another_event() {
    let EventFixture { server: _server, host, member, event } = create_fixture().await;
    let entry_id = sign_guestbook(&member, &create_event(&host, json!({})).await).await;

    let response = submit_report(&host, &event, json!({ "guestbookEntryId": entry_id })).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn report_past_50_a_day_returns_429() {
    let EventFixture { server: _server, member, event, .. } = create_fixture().await;
    for index in 0..50 {
        let overrides = json!({ "details": index.to_string() });
        submit_report(&member, &event, overrides).await.expect_success();
    }

    let response = submit_report(&member, &event, json!({})).await;

    response.assert_rate_limited("rate_limited", TimeDelta::days(1));
}

#[tokio::test]
async fn job_deletes_a_report_after_a_year() {
    let EventFixture { server, member, event, .. } = create_fixture().await;
    submit_report(&member, &event, json!({})).await.expect_success();
    server.clock.advance_by(TimeDelta::days(365));

    server.run_jobs().await;

    assert_eq!(server.count_rows("reports").await, 0);
}
