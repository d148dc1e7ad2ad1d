use chrono::TimeDelta;
use gibyeol_server::sms::SmsSendError;
use serde_json::json;

use super::fixture::*;
use crate::support::*;

async fn create_failed_invitation(error: SmsSendError) -> Fixture {
    let fixture = Fixture::new().await;
    fixture.server.sms.set_failure(Some(error)).await;
    fixture.invite_guest().await;
    fixture
}

async fn invite_member(fixture: &Fixture) -> TestUser {
    let member = create_verified_user(&fixture.server, "member").await;
    fixture.invite_numbers(&[&member.phone_e164]).await.expect_success();
    member
}

#[tokio::test]
async fn concurrent_retries_send_one_text() {
    let fixture = create_failed_invitation(SmsSendError::PermanentRefusal).await;
    fixture.server.sms.set_failure(None).await;

    tokio::join!(fixture.post_action("retry"), fixture.post_action("retry"));
    fixture.server.run_jobs().await;

    fixture.assert_invitation(json!({ "state": "sent", "retryCount": 1 })).await;
    assert_eq!(fixture.count_sent_texts().await, 1);
}

#[tokio::test]
async fn only_one_retry_is_automatic() {
    let fixture = create_failed_invitation(SmsSendError::TransientRefusal).await;

    for _ in 0..3 {
        fixture.run_jobs_after(TimeDelta::minutes(1)).await;
    }

    fixture
        .assert_invitation(json!({ "state": "failed", "retryCount": 1, "action": "retry" }))
        .await;
    assert_eq!(fixture.server.count_rows("sms_attempts").await, 2);
}

#[tokio::test]
async fn host_gets_the_link_in_place_of_a_fourth_retry() {
    let fixture = create_failed_invitation(SmsSendError::TransientRefusal).await;
    fixture.run_jobs_after(TimeDelta::minutes(1)).await;
    for _ in 0..2 {
        fixture.post_action("retry").await.expect_success();
        fixture.server.run_jobs().await;
    }

    fixture.post_action("retry").await.assert_error(409, "retry_limit_reached");

    fixture.assert_invitation(json!({ "retryCount": 3, "action": "send_from_phone" })).await;
    assert!(fixture.get_invitation().await["linkUrl"].as_str().unwrap().contains("/i/"));
}

#[tokio::test]
async fn retry_ignores_an_invitation_of_another_event() {
    let fixture = create_failed_invitation(SmsSendError::PermanentRefusal).await;
    fixture.server.sms.set_failure(None).await;
    let other_host = create_verified_user(&fixture.server, "other").await;
    let path = build_event_path(&create_event(&other_host, json!({})).await, "/invitations/retry");

    let body = json!({ "invitationIds": [fixture.get_invitation().await["id"]] });
    other_host.client.post(&path, body).await.expect_success();

    fixture.assert_invitation(json!({ "state": "failed", "retryCount": 0 })).await;
}

#[tokio::test]
async fn send_as_text_texts_the_verified_number_of_a_member() {
    let fixture = Fixture::new().await;
    let member = invite_member(&fixture).await;

    fixture.post_action("send-as-text").await.expect_success();
    fixture.server.run_jobs().await;

    let expected = json!({ "channel": "sms", "state": "sent", "recipientPhoneE164": null });
    fixture.assert_invitation(expected).await;
    let texts = fixture.server.list_sms_bodies(&member.phone_e164).await;
    assert!(texts.last().unwrap().contains("/i/"));
}

#[tokio::test]
async fn send_as_text_skips_a_member_who_turned_texts_off() {
    let fixture = Fixture::new().await;
    let member = invite_member(&fixture).await;
    member.client.patch("/me", json!({ "smsFallbackEnabled": false })).await.expect_success();

    fixture.post_action("send-as-text").await.expect_success();

    let expected = json!({ "channel": "push", "failureReason": "opted_out", "action": null });
    fixture.assert_invitation(expected).await;
    assert_eq!(fixture.server.count_rows("sms_messages").await, 0);
}

#[tokio::test]
async fn block_after_queueing_stops_the_text_and_reads_as_an_opt_out() {
    let fixture = Fixture::new().await;
    let member = invite_member(&fixture).await;
    fixture.post_action("send-as-text").await.expect_success();

    fixture.block_host(&member).await;
    fixture.server.run_jobs().await;

    fixture.assert_invitation(json!({ "state": "failed", "failureReason": "opted_out" })).await;
    assert_eq!(fixture.server.count_rows("sms_attempts").await, 0);
}
