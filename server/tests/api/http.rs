use gibyeol_server::http::build_openapi;
use regex::Regex;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{PASSWORD, create_user, send_request, spawn_test_server};

#[tokio::test]
async fn get_health_returns_200() {
    let server = spawn_test_server().await;

    assert_eq!(server.anonymous.get("/health").await.status, 200);
}

#[tokio::test]
async fn api_response_forbids_caching() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "minji").await;

    assert_eq!(user.client.get("/gifts").await.headers["cache-control"], "no-store");
}

#[tokio::test]
async fn unknown_route_returns_the_error_body() {
    let server = spawn_test_server().await;

    server.anonymous.get("/unknown").await.assert_error(404, "not_found");
}

#[tokio::test]
async fn malformed_json_returns_400() {
    let server = spawn_test_server().await;
    let request = server.anonymous.build_request(Method::POST, "/auth/sign-in");

    let response = send_request(request.body(r#"{"username":"#)).await;

    response.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn missing_field_returns_422_with_its_name() {
    let server = spawn_test_server().await;

    let body = json!({ "username": "minji", "password": PASSWORD });
    let response = server.anonymous.post("/auth/sign-up", body).await;

    response.assert_invalid_field("displayName");
}

#[tokio::test]
async fn nul_character_returns_a_message_that_names_it() {
    let server = spawn_test_server().await;

    let body = json!({ "username": "min\0ji", "password": PASSWORD });
    let response = server.anonymous.post("/auth/sign-in", body).await;

    assert_eq!(response.json["message"], "username: contains a NUL character");
}

#[tokio::test]
async fn json_body_over_1_mib_returns_413() {
    let server = spawn_test_server().await;

    let body = json!({ "username": "a".repeat(1024 * 1024) });
    let response = server.anonymous.post("/auth/sign-in", body).await;

    response.assert_error(413, "payload_too_large");
}

#[test]
fn committed_openapi_file_matches_the_handlers() {
    let committed: Value = serde_json::from_slice(&std::fs::read("openapi.json").unwrap()).unwrap();

    assert!(committed == json!(build_openapi()), "openapi.json is stale: npm run generate:api");
}

#[test]
fn every_openapi_reference_resolves() {
    let document = json!(build_openapi());
    let reference_pattern = Regex::new(r##""\$ref":"#([^"]+)""##).unwrap();

    for reference in reference_pattern.captures_iter(&document.to_string()) {
        assert!(document.pointer(&reference[1]).is_some(), "{} is undefined", &reference[1]);
    }
}
