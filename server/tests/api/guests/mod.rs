mod binding;
mod guestbook;
mod insights;
mod recorded_rsvps;
mod rsvps;
mod views;

use serde_json::{Value, json};

use crate::support::{EventFixture as Fixture, TestResponse, TestUser};

impl Fixture {
    async fn put_rsvp(&self, user: &TestUser, answer: Value) -> TestResponse {
        user.client.put(&self.build_path("/rsvp"), answer).await
    }

    async fn post_entry(&self, user: &TestUser, message: &str) -> TestResponse {
        let body = json!({ "name": "민지", "message": message });
        user.client.post(&self.build_path("/guestbook"), body).await
    }

    async fn report_view(&self, user: &TestUser) {
        user.client.post(&self.build_path("/view"), json!({})).await.expect_success();
    }

    async fn get_insights(&self) -> Value {
        self.get_as_host("/insights").await
    }
}
