use chrono::TimeDelta;
use serde_json::json;

use super::fixture::*;
use crate::support::*;

async fn schedule_invitation(fixture: &Fixture, delay: TimeDelta) -> TestResponse {
    let recipients = build_recipients(&fixture.server, &[GUEST_NUMBER]);
    let send_at = fixture.server.state.clock.now() + delay;
    fixture.post_invitations(json!({ "recipients": recipients, "sendAt": send_at })).await
}

#[tokio::test]
async fn saving_an_invite_list_sends_nothing() {
    let mut fixture = Fixture::new().await;
    let phone_hash = hash_phone_number(&fixture.server, GUEST_NUMBER);

    fixture.update_event(json!({ "inviteList": [phone_hash] })).await;
    fixture.server.run_jobs().await;

    assert_eq!(fixture.count_sent_texts().await, 0);
    let expected = json!([{ "phoneHash": phone_hash, "channel": "sms" }]);
    assert_eq!(fixture.get_draft().await["pendingInvitees"], expected);
}

#[tokio::test]
async fn invitation_to_a_non_member_goes_from_queued_to_sent() {
    let fixture = Fixture::new().await;

    let result = fixture.invite_numbers(&[GUEST_NUMBER]).await.expect_success();
    fixture.server.run_jobs().await;

    assert_eq!(result["items"][0]["state"], "queued");
    fixture.assert_invitation(json!({ "channel": "sms", "state": "sent", "linkUrl": null })).await;
}

#[tokio::test]
async fn invitation_to_a_member_is_a_push_row_without_number_or_name() {
    let fixture = Fixture::new().await;
    let member = create_verified_user(&fixture.server, "member").await;

    fixture.invite_numbers(&[&member.phone_e164]).await.expect_success();

    let expected = json!({
        "channel": "push", "state": "queued",
        "recipientPhoneE164": null, "recipientDisplayName": null,
    });
    fixture.assert_invitation(expected).await;
    assert_eq!(fixture.server.count_rows("sms_messages").await, 0);
}

#[tokio::test]
async fn view_by_an_invited_member_marks_the_invitation_opened() {
    let fixture = Fixture::new().await;
    let member = create_verified_user(&fixture.server, "member").await;
    fixture.invite_numbers(&[&member.phone_e164]).await.expect_success();

    member.client.post(&fixture.build_path("/view"), json!({})).await.expect_success();

    fixture.assert_invitation(json!({ "state": "opened", "recipientDisplayName": "member" })).await;
}

#[tokio::test]
async fn duplicate_recipients_get_one_text() {
    let fixture = Fixture::new().await;
    let invite_twice = || fixture.invite_numbers(&[GUEST_NUMBER, GUEST_NUMBER]);

    let (first, second) = tokio::join!(invite_twice(), invite_twice());
    fixture.server.run_jobs().await;

    assert_eq!(first.expect_success()["items"][0]["id"], second.expect_success()["items"][0]["id"]);
    assert_eq!(fixture.count_sent_texts().await, 1);
}

#[tokio::test]
async fn own_number_gets_no_invitation() {
    let fixture = Fixture::new().await;

    let result = fixture.invite_numbers(&[HOST_NUMBER]).await.expect_success();

    assert_eq!(result["items"], json!([]));
}

#[tokio::test]
async fn number_that_does_not_match_its_hash_is_rejected() {
    let fixture = Fixture::new().await;
    let mut recipients = build_recipients(&fixture.server, &generate_phone_numbers(2));
    recipients[1]["phoneE164"] = GUEST_NUMBER.into();

    let response = fixture.post_invitations(json!({ "recipients": recipients })).await;

    response.assert_invalid_field("recipients[1].phoneE164");
    assert_eq!(fixture.server.count_rows("invitations").await, 0);
}

#[tokio::test]
async fn non_member_without_a_number_is_rejected_and_not_listed() {
    let fixture = Fixture::new().await;
    let recipient = json!({ "phoneHash": hash_phone_number(&fixture.server, GUEST_NUMBER) });

    let response = fixture.post_invitations(json!({ "recipients": [recipient] })).await;

    response.assert_invalid_field("recipients[0].phoneE164");
    assert_eq!(fixture.server.count_rows("audience_entries").await, 0);
}

#[tokio::test]
async fn landline_and_foreign_numbers_fail_without_stopping_the_others() {
    let server = spawn_test_server_with(&[("SMS_ALLOWED_COUNTRIES", "KR")]).await;
    let fixture = Fixture::with_server(server).await;

    let response = fixture.invite_numbers(&["+8223456789", "+12025550123", GUEST_NUMBER]).await;
    fixture.server.run_jobs().await;

    let items = &response.expect_success()["items"];
    assert_eq!(items[0]["failureReason"], "unsupported_number");
    assert_eq!(items[1]["failureReason"], "unsupported_number");
    assert_eq!(items[1]["action"], "send_from_phone");
    assert_eq!(fixture.count_sent_texts().await, 1);
}

#[tokio::test]
async fn unverified_host_cannot_send() {
    let server = spawn_test_server().await;
    let host = create_user(&server, "host").await;
    let event = create_event(&host, json!({ "visibility": "private" })).await;

    let response = Fixture { server, host, event }.invite_numbers(&[GUEST_NUMBER]).await;

    response.assert_error(403, "verification_required");
}

#[tokio::test]
async fn cancelled_event_accepts_no_invitation() {
    let fixture = Fixture::new().await;
    fixture.host.client.post(&fixture.build_path("/cancel"), json!({})).await.expect_success();

    fixture.invite_numbers(&[GUEST_NUMBER]).await.assert_error(409, "event_cancelled");
}

#[tokio::test]
async fn scheduled_invitation_waits_for_send_at() {
    let fixture = Fixture::new().await;
    schedule_invitation(&fixture, TimeDelta::hours(5)).await.expect_success();

    fixture.run_jobs_after(TimeDelta::hours(4)).await;
    assert_eq!(fixture.count_sent_texts().await, 0);

    fixture.run_jobs_after(TimeDelta::hours(1)).await;
    assert_eq!(fixture.count_sent_texts().await, 1);
}

#[tokio::test]
async fn send_now_delivers_scheduled_invitations_on_both_channels() {
    let fixture = Fixture::new().await;
    let member = create_verified_user(&fixture.server, "member").await;
    let recipients = build_recipients(&fixture.server, &[GUEST_NUMBER, &member.phone_e164]);
    let send_at = fixture.server.state.clock.now() + TimeDelta::hours(5);
    let body = json!({ "recipients": recipients, "sendAt": send_at });
    fixture.post_invitations(body).await.expect_success();

    let path = fixture.build_path("/invitations/send-now");
    fixture.host.client.post(&path, json!({})).await.expect_success();
    fixture.server.run_jobs().await;

    assert_eq!(fixture.list_guest_texts().await.len(), 1);
    assert_eq!(fixture.server.count_rows("notifications").await, 1);
}

#[tokio::test]
async fn send_at_more_than_a_day_ahead_is_rejected() {
    let fixture = Fixture::new().await;

    schedule_invitation(&fixture, TimeDelta::hours(25)).await.assert_invalid_field("sendAt");
}

#[tokio::test]
async fn scheduled_invitation_carries_a_later_edit() {
    let mut fixture = Fixture::new().await;
    schedule_invitation(&fixture, TimeDelta::hours(5)).await.expect_success();
    fixture.event = fixture.host.client.get(&fixture.build_path("")).await.expect_success();

    fixture.update_event(json!({ "place": "New hall" })).await;
    fixture.run_jobs_after(TimeDelta::hours(5)).await;

    let texts = fixture.list_guest_texts().await;
    assert!(matches!(&texts[..], [text] if text.contains("New hall")), "{texts:?}");
}

#[tokio::test]
async fn cancelling_removes_unsent_invitations() {
    let fixture = Fixture::new().await;
    fixture.invite_numbers(&[GUEST_NUMBER]).await.expect_success();

    fixture.host.client.post(&fixture.build_path("/cancel"), json!({})).await.expect_success();
    fixture.server.run_jobs().await;

    assert!(fixture.list_invitations().await.is_empty());
    assert_eq!(fixture.count_sent_texts().await, 0);
}

#[tokio::test]
async fn deleting_removes_unsent_invitations() {
    let fixture = Fixture::new().await;
    fixture.invite_numbers(&[GUEST_NUMBER]).await.expect_success();

    fixture.host.client.delete(&fixture.build_path("")).await.expect_success();
    fixture.server.run_jobs().await;

    assert_eq!(fixture.count_sent_texts().await, 0);
}

#[tokio::test]
async fn list_invitations_continues_at_the_cursor() {
    let fixture = Fixture::new().await;
    let numbers = generate_phone_numbers(3);
    fixture.invite_numbers(&numbers).await.expect_success();
    let path = fixture.build_path("/invitations?limit=2");

    let first_page = fixture.host.client.get(&path).await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = fixture.host.client.get(&format!("{path}&cursor={cursor}")).await.json;

    assert_eq!(last_page["items"][0]["recipientPhoneE164"], numbers[2]);
    assert_eq!(last_page["nextCursor"], json!(null));
}

#[tokio::test]
async fn recipient_number_is_erased_30_days_after_the_event_ends() {
    let fixture = Fixture::new().await;
    fixture.invite_guest().await;

    fixture.run_jobs_after(TimeDelta::days(7 + 29)).await;
    fixture.assert_invitation(json!({ "recipientPhoneE164": GUEST_NUMBER })).await;

    fixture.run_jobs_after(TimeDelta::days(2)).await;
    fixture.assert_invitation(json!({ "recipientPhoneE164": null, "state": "sent" })).await;
}
