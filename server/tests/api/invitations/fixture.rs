use chrono::TimeDelta;
use gibyeol_server::sms::{SmsBatch, SmsRecipient, SmsTopic, enqueue_sms_messages};
use gibyeol_server::values::{EventId, PhoneNumber, UserId};
use serde_json::{Value, json};

use crate::support::*;

pub const HOST_NUMBER: &str = "+821055500128";
pub const GUEST_NUMBER: &str = "+821055500170";

/// A verified host with one private event.
pub struct Fixture {
    pub server: TestServer,
    pub host: TestUser,
    pub event: Value,
}

pub fn generate_phone_numbers(count: usize) -> Vec<String> {
    std::iter::repeat_with(generate_phone_number).take(count).collect()
}

impl Fixture {
    pub async fn new() -> Self {
        Self::with_server(spawn_test_server().await).await
    }

    pub async fn with_server(server: TestServer) -> Self {
        let host = create_user_with_number(&server, "김도현", HOST_NUMBER).await;
        verify_phone_number(&server, &host).await;
        let overrides = json!({ "visibility": "private", "reminderOffsetsMin": [] });
        let event = create_event(&host, overrides).await;
        Self { server, host, event }
    }

    pub fn get_event_id(&self) -> &str {
        self.event["id"].as_str().unwrap()
    }

    pub fn get_host_id(&self) -> UserId {
        UserId(self.host.id.parse().unwrap())
    }

    pub fn build_path(&self, suffix: &str) -> String {
        build_event_path(&self.event, suffix)
    }

    pub async fn update_event(&mut self, changes: Value) {
        self.event = update_event(&self.host, &self.event, changes).await.expect_success();
    }

    pub async fn update_card(&self, card: Value) -> TestResponse {
        self.host.client.put(&self.build_path("/invitation-card"), card).await
    }

    pub async fn post_invitations(&self, body: Value) -> TestResponse {
        self.host.client.post(&self.build_path("/invitations"), body).await
    }

    pub async fn invite_numbers(&self, phone_numbers: &[impl AsRef<str>]) -> TestResponse {
        let recipients = build_recipients(&self.server, phone_numbers);
        self.post_invitations(json!({ "recipients": recipients })).await
    }

    /// Invites `GUEST_NUMBER` and runs the worker.
    pub async fn invite_guest(&self) {
        send_invitations(&self.server, &self.host, self.get_event_id(), &[GUEST_NUMBER]).await;
        self.server.run_jobs().await;
    }

    /// Applies `action`, which is `retry` or `send-as-text`, to the first invitation.
    pub async fn post_action(&self, action: &str) -> TestResponse {
        let body = json!({ "invitationIds": [self.get_invitation().await["id"]] });
        self.host.client.post(&self.build_path(&format!("/invitations/{action}")), body).await
    }

    pub async fn enqueue_text(&self, topic: SmsTopic<'_>, phone_numbers: &[impl AsRef<str>]) {
        let recipients: Vec<_> = phone_numbers
            .iter()
            .map(|number| PhoneNumber::parse(number.as_ref()).unwrap())
            .map(|phone_number| SmsRecipient { phone_number, token: None, notification_id: None })
            .collect();
        let state = &self.server.state;
        let batch = SmsBatch {
            event_id: EventId(self.get_event_id().parse().unwrap()),
            topic,
            send_at: state.clock.now(),
            expires_at: None,
            recipients: &recipients,
        };
        enqueue_sms_messages(&mut state.pool.acquire().await.unwrap(), state, batch).await.unwrap();
    }

    pub async fn run_jobs_after(&self, delay: TimeDelta) {
        self.server.clock.advance_by(delay);
        self.server.run_jobs().await;
    }

    pub async fn block_host(&self, blocker: &TestUser) {
        blocker.client.post(&self.build_path("/blocks"), json!({})).await.expect_success();
    }

    pub async fn get_draft(&self) -> Value {
        self.host.client.get(&self.build_path("/invitation-draft")).await.expect_success()
    }

    pub async fn list_invitations(&self) -> Vec<Value> {
        let response = self.host.client.get(&self.build_path("/invitations?limit=300")).await;
        response.expect_success()["items"].as_array().unwrap().clone()
    }

    pub async fn get_invitation(&self) -> Value {
        self.list_invitations().await.remove(0)
    }

    /// Asserts that the first invitation has each field of `expected`.
    pub async fn assert_invitation(&self, expected: Value) {
        let invitation = self.get_invitation().await;
        for (field, expected_value) in expected.as_object().unwrap() {
            assert_eq!(&invitation[field], expected_value, "{field} of {invitation}");
        }
    }

    pub async fn list_guest_texts(&self) -> Vec<String> {
        self.server.list_sms_bodies(GUEST_NUMBER).await
    }

    /// Counts the accepted texts, without the host's verification code.
    pub async fn count_sent_texts(&self) -> usize {
        let messages = self.server.sms.list_messages().await;
        messages.iter().filter(|message| message.phone_e164 != HOST_NUMBER).count()
    }
}
