use serde_json::{Value, json};

use super::browser::Browser;
use crate::support::*;

pub const RECIPIENT_NUMBER: &str = "+821055500170";
pub const OTHER_NUMBER: &str = "+821055500199";

/// An event whose host, Mina, has texted an invitation to `RECIPIENT_NUMBER`.
pub struct Fixture {
    pub server: TestServer,
    pub host: TestUser,
    pub event: Value,
    pub invitation_path: String,
}

impl Fixture {
    pub async fn new() -> Self {
        Self::with_event(json!({})).await
    }

    pub async fn with_event(overrides: Value) -> Self {
        Self::with_server(spawn_test_server().await, overrides).await
    }

    pub async fn with_server(server: TestServer, overrides: Value) -> Self {
        let host = create_verified_user(&server, "Mina").await;
        let event = create_event(&host, overrides).await;
        let event_id = event["id"].as_str().unwrap();
        let invitation_path = invite_by_sms(&server, &host, event_id, RECIPIENT_NUMBER).await;
        // Inviting raised the event's version.
        let event = get_event(&host, &event).await.expect_success();
        Self { server, host, event, invitation_path }
    }

    pub fn get_event_id(&self) -> &str {
        self.event["id"].as_str().unwrap()
    }

    /// Each call uses a browser without cookies.
    pub async fn open_invitation(&self) -> Browser {
        self.open_path(&self.invitation_path).await
    }

    pub async fn open_share_link(&self) -> Browser {
        self.open_path(&create_share_link(&self.host, self.get_event_id()).await).await
    }

    async fn open_path(&self, path: &str) -> Browser {
        Browser::open_link(format!("{}{path}", self.server.anonymous.base_url)).await
    }

    /// Reads `/events/{id}{suffix}` as the host.
    pub async fn get_as_host(&self, suffix: &str) -> Value {
        self.host.client.get(&build_event_path(&self.event, suffix)).await.expect_success()
    }

    pub async fn cancel_event(&self) {
        let path = build_event_path(&self.event, "/cancel");
        self.host.client.post(&path, json!({})).await.expect_success();
    }

    /// Returns `name: status` for each answer in Insights, sorted, and marks web guests.
    pub async fn list_answers(&self) -> Vec<String> {
        let format_answer = |attendee: &Value| {
            let marker = if attendee["isWebGuest"] == true { " (web guest)" } else { "" };
            Some(format!(
                "{}: {}{marker}",
                attendee["name"].as_str()?,
                attendee["status"].as_str()?
            ))
        };
        let insights = self.get_as_host("/insights").await;
        let attendees = insights["attendees"].as_array().unwrap();
        let mut answers: Vec<_> = attendees.iter().filter_map(format_answer).collect();
        answers.sort();
        answers
    }
}
