use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use super::{create_fixture, run_operator_command, sign_guestbook};
use crate::support::*;

async fn suspend_user(server: &TestServer, user: &TestUser) {
    assert!(run_operator_command(server, &["suspend-user", &user.id]).await.status.success());
}

async fn transfer_number(server: &TestServer, owner: &TestUser) -> TestResponse {
    let user = create_user_with_number(server, "next", &owner.phone_e164).await;
    let body =
        json!({ "code": request_code(server, &user).await, "allowPhoneNumberTransfer": true });
    user.client.post("/verify/confirm", body).await
}

#[tokio::test]
async fn remove_event_deletes_the_event() {
    let EventFixture { server, host, event, .. } = create_fixture().await;

    run_operator_command(&server, &["remove-event", event["id"].as_str().unwrap()]).await;

    assert_eq!(get_event(&host, &event).await.status, 404);
}

#[tokio::test]
async fn remove_guestbook_entry_deletes_the_entry() {
    let EventFixture { server, member, event, .. } = create_fixture().await;
    let entry_id = sign_guestbook(&member, &event).await;

    run_operator_command(&server, &["remove-guestbook-entry", &entry_id]).await;

    assert_eq!(server.count_rows("guestbook_entries").await, 0);
}

#[tokio::test]
async fn command_fails_and_names_an_unknown_id() {
    let server = spawn_test_server().await;
    let user_id = Uuid::nil().to_string();

    let output = run_operator_command(&server, &["suspend-user", &user_id]).await;

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains(&format!("{user_id} does not exist")));
}

#[tokio::test]
async fn suspended_user_is_signed_out_and_cannot_sign_in() {
    let EventFixture { server, host, .. } = create_fixture().await;

    suspend_user(&server, &host).await;

    assert_eq!(host.client.get("/me").await.status, 401);
    sign_in(&server, "host", PASSWORD).await.assert_error(403, "account_suspended");
}

#[tokio::test]
async fn suspension_hides_the_events_of_the_host() {
    let EventFixture { server, host, member, event } = create_fixture().await;

    suspend_user(&server, &host).await;

    assert_eq!(get_event(&member, &event).await.status, 404);
}

#[tokio::test]
async fn number_of_a_suspended_user_cannot_move_to_a_new_account() {
    let EventFixture { server, host, .. } = create_fixture().await;

    suspend_user(&server, &host).await;

    transfer_number(&server, &host).await.assert_error(403, "account_suspended");
}

#[tokio::test]
async fn number_of_a_suspended_user_can_move_after_90_days() {
    let EventFixture { server, host, .. } = create_fixture().await;
    suspend_user(&server, &host).await;

    server.clock.advance_by(TimeDelta::days(90));

    assert_eq!(transfer_number(&server, &host).await.status, 200);
}

#[tokio::test]
async fn unsuspend_user_adds_their_events_to_a_feed_synced_during_the_suspension() {
    let EventFixture { server, host, .. } = create_fixture().await;
    suspend_user(&server, &host).await;
    let new_viewer = create_user(&server, "newcomer").await;
    sync_contacts(&new_viewer, &[&host]).await;

    run_operator_command(&server, &["unsuspend-user", &host.id]).await;

    assert_eq!(list_event_titles(&new_viewer, "/events?tab=contacts").await, ["Class reunion"]);
}

#[tokio::test]
async fn suspension_stops_the_links_of_the_host() {
    let EventFixture { server, host, event, .. } = create_fixture().await;
    let event_id = event["id"].as_str().unwrap();
    let invitation_path = invite_by_sms(&server, &host, event_id, &generate_phone_number()).await;
    let share_link_path = create_share_link(&host, event_id).await;
    assert_eq!(server.anonymous.get(&invitation_path).await.status, 200);

    suspend_user(&server, &host).await;

    assert_eq!(server.anonymous.get(&invitation_path).await.status, 404);
    assert_eq!(server.anonymous.get(&share_link_path).await.status, 404);
}
