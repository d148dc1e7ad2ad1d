use gibyeol_server::invitations::resolve_link;
use serde_json::json;

use super::fixture::*;
use crate::support::*;

async fn is_link_working(fixture: &Fixture, link_path: &str) -> bool {
    let token = link_path.trim_start_matches("/i/");
    resolve_link(&fixture.server.state.pool, token).await.unwrap().is_some()
}

async fn create_invitation_link(fixture: &Fixture) -> String {
    invite_by_sms(&fixture.server, &fixture.host, fixture.get_event_id(), GUEST_NUMBER).await
}

async fn sign_up_guest(fixture: &Fixture) -> TestUser {
    let guest = create_user_with_number(&fixture.server, "guest", GUEST_NUMBER).await;
    verify_phone_number(&fixture.server, &guest).await;
    guest
}

async fn get_link_target(user: &TestUser, link_path: &str) -> TestResponse {
    user.client.get(&link_path.replace("/i/", "/links/")).await
}

#[tokio::test]
async fn link_resolves_to_the_event_for_a_recipient_who_signs_up() {
    let fixture = Fixture::new().await;
    let link_path = create_invitation_link(&fixture).await;

    let response = get_link_target(&sign_up_guest(&fixture).await, &link_path).await;

    assert_eq!(response.expect_success(), json!({ "eventId": fixture.get_event_id() }));
}

#[tokio::test]
async fn forwarded_link_does_not_resolve_for_an_account_without_access() {
    let fixture = Fixture::new().await;
    let link_path = create_invitation_link(&fixture).await;
    let stranger = create_verified_user(&fixture.server, "stranger").await;

    let response = get_link_target(&stranger, &link_path).await;

    assert_eq!(response.expect_success(), json!({ "eventId": null }));
}

#[tokio::test]
async fn malformed_token_is_not_found() {
    let fixture = Fixture::new().await;

    get_link_target(&fixture.host, "/i/%00").await.assert_error(404, "not_found");
}

#[tokio::test]
async fn removing_an_invitee_revokes_the_link() {
    let mut fixture = Fixture::new().await;
    let link_path = create_invitation_link(&fixture).await;
    fixture.event = fixture.host.client.get(&fixture.build_path("")).await.expect_success();

    fixture.update_event(json!({ "inviteList": [] })).await;

    assert!(!is_link_working(&fixture, &link_path).await);
}

#[tokio::test]
async fn block_stops_the_link_of_that_recipient() {
    let fixture = Fixture::new().await;
    let link_path = create_invitation_link(&fixture).await;

    fixture.block_host(&sign_up_guest(&fixture).await).await;

    assert!(!is_link_working(&fixture, &link_path).await);
}

#[tokio::test]
async fn suspension_stops_every_link_of_the_host() {
    let fixture = Fixture::new().await;
    let invitation_path = create_invitation_link(&fixture).await;
    let share_path = create_share_link(&fixture.host, fixture.get_event_id()).await;

    fixture.server.execute_sql("UPDATE users SET suspended_at = now()").await;

    assert!(!is_link_working(&fixture, &invitation_path).await);
    assert!(!is_link_working(&fixture, &share_path).await);
}

#[tokio::test]
async fn share_link_is_off_by_default() {
    let fixture = Fixture::new().await;

    let response = fixture.host.client.get(&fixture.build_path("/share-link")).await;

    assert_eq!(response.expect_success(), json!({ "url": null }));
}

#[tokio::test]
async fn creating_a_share_link_twice_keeps_its_url() {
    let fixture = Fixture::new().await;

    let first_path = create_share_link(&fixture.host, fixture.get_event_id()).await;

    assert_eq!(create_share_link(&fixture.host, fixture.get_event_id()).await, first_path);
}

#[tokio::test]
async fn revoked_share_link_stays_dead_after_a_new_one_is_created() {
    let fixture = Fixture::new().await;
    let old_path = create_share_link(&fixture.host, fixture.get_event_id()).await;

    fixture.host.client.delete(&fixture.build_path("/share-link")).await.expect_success();
    let new_path = create_share_link(&fixture.host, fixture.get_event_id()).await;

    assert!(!is_link_working(&fixture, &old_path).await);
    assert!(is_link_working(&fixture, &new_path).await);
}

#[tokio::test]
async fn host_who_lost_the_number_has_no_working_share_link() {
    let fixture = Fixture::new().await;
    let link_path = create_share_link(&fixture.host, fixture.get_event_id()).await;

    let next_owner = create_user_with_number(&fixture.server, "next", HOST_NUMBER).await;
    verify_phone_number(&fixture.server, &next_owner).await;

    assert!(!is_link_working(&fixture, &link_path).await);
    let response = fixture.host.client.put(&fixture.build_path("/share-link"), json!({})).await;
    response.assert_error(403, "verification_required");
}

#[tokio::test]
async fn apple_association_file_lists_the_configured_app() {
    let server = spawn_test_server_with(&[("IOS_APP_ID", "TEAM123456.app.gibyeol")]).await;

    let file = server.anonymous.get("/.well-known/apple-app-site-association").await;

    let expected =
        json!([{ "appIDs": ["TEAM123456.app.gibyeol"], "components": [{ "/": "/i/*" }] }]);
    assert_eq!(file.expect_success()["applinks"]["details"], expected);
}

#[tokio::test]
async fn android_association_file_lists_each_configured_fingerprint() {
    let variables = [
        ("ANDROID_PACKAGE_NAME", "app.gibyeol"),
        ("ANDROID_CERTIFICATE_FINGERPRINTS", "aa:01, BB:02"),
    ];
    let server = spawn_test_server_with(&variables).await;

    let file = server.anonymous.get("/.well-known/assetlinks.json").await.expect_success();

    assert_eq!(file[0]["target"]["package_name"], "app.gibyeol");
    assert_eq!(file[0]["target"]["sha256_cert_fingerprints"], json!(["AA:01", "BB:02"]));
}

#[tokio::test]
async fn association_files_are_absent_without_configuration() {
    let server = spawn_test_server().await;

    for name in ["apple-app-site-association", "assetlinks.json"] {
        server.anonymous.get(&format!("/.well-known/{name}")).await.assert_error(404, "not_found");
    }
}
