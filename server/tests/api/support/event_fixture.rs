use serde_json::{Value, json};

use super::{
    TestServer, TestUser, build_event_path, create_event, create_verified_user, spawn_test_server,
    sync_contacts,
};

/// A host's public event, and a member who sees it. Each test module adds its own actions.
pub struct EventFixture {
    pub server: TestServer,
    pub host: TestUser,
    pub member: TestUser,
    pub event: Value,
}

impl EventFixture {
    pub async fn create() -> Self {
        Self::create_with(json!({})).await
    }

    pub async fn create_with(event_overrides: Value) -> Self {
        let server = spawn_test_server().await;
        let host = create_verified_user(&server, "host").await;
        let member = create_verified_user(&server, "member").await;
        sync_contacts(&member, &[&host]).await;
        let event = create_event(&host, event_overrides).await;
        Self { server, host, member, event }
    }

    pub fn get_event_id(&self) -> &str {
        self.event["id"].as_str().unwrap()
    }

    pub fn build_path(&self, suffix: &str) -> String {
        build_event_path(&self.event, suffix)
    }

    pub async fn add_viewer(&self, name: &str) -> TestUser {
        let viewer = create_verified_user(&self.server, name).await;
        sync_contacts(&viewer, &[&self.host]).await;
        viewer
    }

    pub async fn get_as_host(&self, suffix: &str) -> Value {
        self.host.client.get(&self.build_path(suffix)).await.expect_success()
    }
}
