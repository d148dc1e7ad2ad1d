//! Delivery through a real SMTP connection.

use std::collections::HashSet;
use std::process::Stdio;

use chrono::TimeDelta;
use serde_json::json;

use super::fixture::*;
use crate::support::*;

/// Uses the longest timeout that the server accepts, so that a slow machine does not reach it.
async fn create_fixture(smtp: &TestSmtpServer) -> Fixture {
    create_fixture_with_timeout(smtp, "30000").await
}

async fn create_fixture_with_timeout(smtp: &TestSmtpServer, timeout_ms: &str) -> Fixture {
    let variables = [("SMTP_URL", smtp.url.as_str()), ("SMTP_TIMEOUT_MS", timeout_ms)];
    Fixture::with_server(spawn_test_server_with(&variables).await).await
}

fn list_guest_mails(smtp: &TestSmtpServer) -> Vec<ReceivedMail> {
    let mails = smtp.list_messages().into_iter();
    mails.filter(|mail| mail.recipient == "821055500170@sms.example.com").collect()
}

#[tokio::test]
async fn mail_body_is_the_previewed_text_and_one_link() {
    let smtp = TestSmtpServer::start().await;
    let fixture = create_fixture(&smtp).await;
    let draft = fixture.get_draft().await;

    fixture.invite_guest().await;

    let body = list_guest_mails(&smtp).remove(0).body;
    let (text, link) = body.rsplit_once("\n\n").unwrap();
    assert_eq!(text, draft["smsText"]);
    assert_eq!(link.strip_prefix(draft["linkPrefix"].as_str().unwrap()).unwrap().len(), 22);
}

#[tokio::test]
async fn markup_and_line_breaks_in_a_title_stay_text_in_the_mail() {
    let smtp = TestSmtpServer::start().await;
    let mut fixture = create_fixture(&smtp).await;
    fixture.update_event(json!({ "title": "<b>=1+1</b>\r\n.\r\nBcc: %{host}" })).await;

    fixture.invite_guest().await;

    let mail = list_guest_mails(&smtp).remove(0);
    assert!(mail.body.contains("\n<b>=1+1</b> . Bcc: %{host}\n"), "{}", mail.body);
    assert!(mail.headers.contains(&"Content-Type: text/plain; charset=utf-8".to_owned()));
    assert!(!mail.headers.concat().contains("Bcc"));
}

#[tokio::test]
async fn permanent_refusal_fails_without_an_automatic_retry() {
    let smtp = TestSmtpServer::start().await;
    let fixture = create_fixture(&smtp).await;
    smtp.set_behavior(SmtpBehavior::RefusePermanently);
    fixture.invite_guest().await;

    smtp.set_behavior(SmtpBehavior::Accept);
    fixture.run_jobs_after(TimeDelta::hours(1)).await;

    let expected = json!({ "state": "failed", "failureReason": "refused", "action": "retry" });
    fixture.assert_invitation(expected).await;
}

#[tokio::test]
async fn temporary_refusal_fails_and_is_retried_automatically() {
    let smtp = TestSmtpServer::start().await;
    let fixture = create_fixture(&smtp).await;
    smtp.set_behavior(SmtpBehavior::RefuseTemporarily);
    fixture.invite_guest().await;
    fixture.assert_invitation(json!({ "state": "failed", "hasPendingAttempt": true })).await;

    smtp.set_behavior(SmtpBehavior::Accept);
    fixture.run_jobs_after(TimeDelta::minutes(1)).await;

    fixture.assert_invitation(json!({ "state": "sent", "retryCount": 1 })).await;
    assert_eq!(list_guest_mails(&smtp).len(), 1);
}

#[tokio::test]
async fn stalled_send_times_out_and_is_retried_on_a_new_connection() {
    let smtp = TestSmtpServer::start().await;
    let fixture = create_fixture_with_timeout(&smtp, "5000").await;
    smtp.set_behavior(SmtpBehavior::Stall);
    fixture.invite_guest().await;
    fixture.assert_invitation(json!({ "state": "failed", "failureReason": "timed_out" })).await;

    smtp.set_behavior(SmtpBehavior::Accept);
    fixture.run_jobs_after(TimeDelta::minutes(1)).await;

    fixture.assert_invitation(json!({ "state": "sent" })).await;
    assert_eq!(list_guest_mails(&smtp).len(), 1);
}

#[tokio::test]
async fn invitation_waits_for_a_restarted_gateway_without_spending_retries_or_quota() {
    let mut smtp = TestSmtpServer::start().await;
    let fixture = create_fixture(&smtp).await;
    smtp.stop().await;
    fixture.invite_guest().await;
    for _ in 0..4 {
        fixture.run_jobs_after(TimeDelta::minutes(1)).await;
    }
    fixture.assert_invitation(json!({ "state": "queued" })).await;

    smtp.restart().await;
    fixture.run_jobs_after(TimeDelta::minutes(1)).await;

    fixture.assert_invitation(json!({ "state": "sent", "retryCount": 0 })).await;
    assert_eq!(fixture.get_draft().await["smsQuota"]["remainingCount"], 499);
}

#[tokio::test]
async fn killed_server_loses_no_invitation_and_repeats_only_those_in_flight() {
    let smtp = TestSmtpServer::start().await;
    let fixture = create_fixture(&smtp).await;
    fixture.invite_numbers(&generate_phone_numbers(300)).await.expect_success();
    smtp.set_behavior(SmtpBehavior::StallAfter(125));
    let mut command = build_binary_command(&fixture.server);
    let mut process = command.env("SMTP_URL", &smtp.url).stderr(Stdio::null()).spawn().unwrap();

    smtp.wait_for_stall().await;
    process.kill().unwrap();
    process.wait().unwrap();
    smtp.set_behavior(SmtpBehavior::Accept);
    fixture.run_jobs_after(TimeDelta::minutes(1)).await;

    let invitation_mails = smtp.list_messages().split_off(1);
    let recipients: HashSet<_> = invitation_mails.iter().map(|mail| &mail.recipient).collect();
    assert_eq!(recipients.len(), 300);
    assert!((301..=310).contains(&invitation_mails.len()), "{}", invitation_mails.len());
    assert!(fixture.list_invitations().await.iter().all(|item| item["state"] == "sent"));
}
