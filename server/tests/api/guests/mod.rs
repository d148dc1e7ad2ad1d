mod binding;
mod guestbook;
mod insights;
mod recorded_rsvps;
mod rsvps;
mod views;

use serde_json::{Value, json};

use crate::support::{
    TestResponse, TestServer, TestUser, build_event_path, create_event, create_verified_user,
    spawn_test_server, sync_contacts,
};

/// A public event, its host, and one verified viewer who holds the host's number.
struct Fixture {
    server: TestServer,
    host: TestUser,
    viewer: TestUser,
    event: Value,
}

async fn create_fixture(event_overrides: Value) -> Fixture {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let viewer = create_verified_user(&server, "viewer").await;
    sync_contacts(&viewer, &[&host]).await;
    let event = create_event(&host, event_overrides).await;
    Fixture { server, host, viewer, event }
}

impl Fixture {
    fn build_path(&self, suffix: &str) -> String {
        build_event_path(&self.event, suffix)
    }

    fn get_event_id(&self) -> &str {
        self.event["id"].as_str().unwrap()
    }

    async fn add_viewer(&self, name: &str) -> TestUser {
        let viewer = create_verified_user(&self.server, name).await;
        sync_contacts(&viewer, &[&self.host]).await;
        viewer
    }

    async fn put_rsvp(&self, user: &TestUser, answer: Value) -> TestResponse {
        user.client.put(&self.build_path("/rsvp"), answer).await
    }

    async fn sign_guestbook(&self, user: &TestUser, message: &str) -> TestResponse {
        let body = json!({ "name": "민지", "message": message });
        user.client.post(&self.build_path("/guestbook"), body).await
    }

    async fn report_view(&self, user: &TestUser) {
        user.client.post(&self.build_path("/view"), json!({})).await.expect_success();
    }

    async fn get_insights(&self) -> Value {
        self.host.client.get(&self.build_path("/insights")).await.expect_success()
    }
}
