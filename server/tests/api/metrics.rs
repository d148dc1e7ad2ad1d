use reqwest::Method;
use serde_json::json;

use crate::support::*;

const METRICS_VARIABLE: (&str, &str) = ("METRICS_BIND_ADDRESS", "127.0.0.1:0");

async fn scrape_metrics(process: &ServerProcess) -> String {
    ApiClient::new(process.wait_for_log("serving metrics on ").await).get("/metrics").await.text
}

async fn find_metric(process: &ServerProcess, series: &str) -> Option<u64> {
    let prefix = format!("gibyeol_{series} ");
    scrape_metrics(process).await.lines().find_map(|line| line.strip_prefix(&prefix)?.parse().ok())
}

#[tokio::test]
async fn metrics_are_not_served_by_default() {
    let server = spawn_test_server().await;

    let process = ServerProcess::spawn(&server, &[]).await;

    process.anonymous.get("/metrics").await.assert_error(404, "not_found");
    assert!(!process.read_log().contains("serving metrics"));
}

#[tokio::test]
async fn requests_are_counted_by_route_pattern_and_status() {
    let server = spawn_test_server().await;
    let process = ServerProcess::spawn(&server, &[METRICS_VARIABLE]).await;

    process.anonymous.get("/links/first-token").await;
    process.anonymous.get("/links/second-token").await;

    let series =
        r#"http_request_duration_seconds_count{method="GET",route="/links/{token}",status="401"}"#;
    assert_eq!(find_metric(&process, series).await, Some(2));
}

#[tokio::test]
async fn unknown_methods_and_paths_share_one_series() {
    let server = spawn_test_server().await;
    let process = ServerProcess::spawn(&server, &[METRICS_VARIABLE]).await;

    for (method, path) in [(Method::TRACE, "/first"), (Method::OPTIONS, "/second")] {
        send_request(process.anonymous.build_request(method, path)).await;
    }

    let series =
        r#"http_request_duration_seconds_count{method="other",route="unmatched",status="404"}"#;
    assert_eq!(find_metric(&process, series).await, Some(2));
}

#[tokio::test]
async fn open_sockets_are_counted() {
    let server = spawn_test_server().await;
    let process = ServerProcess::spawn(&server, &[METRICS_VARIABLE]).await;
    let user = process.connect_user(&create_user(&server, "minji").await);

    let _socket = TestSocket::open(&server, &user).await;

    assert_eq!(find_metric(&process, "open_sockets").await, Some(1));
}

#[tokio::test]
async fn queue_depth_counts_a_text_that_waits_for_an_unreachable_gateway() {
    let server = spawn_test_server().await;
    let process = ServerProcess::spawn(&server, &[METRICS_VARIABLE]).await;
    let host = create_verified_user(&server, "minji").await;
    let event = create_event(&host, json!({})).await;

    send_invitations(&server, &host, event["id"].as_str().unwrap(), &["+821023456789"]).await;
    process.wait_for_log("SMS not sent").await;

    assert_eq!(find_metric(&process, r#"queue_depth{queue="sms"}"#).await, Some(1));
}

#[tokio::test]
async fn job_failures_are_served_during_a_database_outage() {
    let server = spawn_test_server().await;
    let proxy = DatabaseProxy::start(&server).await;
    let process =
        ServerProcess::spawn(&server, &[METRICS_VARIABLE, ("DATABASE_URL", &proxy.url)]).await;

    proxy.start_outage();
    process.wait_for_log(r#"job="send_due_sms_messages""#).await;

    let series = r#"job_failures_total{job_name="send_due_sms_messages"}"#;
    assert!(find_metric(&process, series).await.unwrap() > 0);
}
