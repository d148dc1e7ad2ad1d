use chrono::{DateTime, TimeDelta, Utc};
use gibyeol_server::clock::Clock;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::*;

pub const NO_ITEMS: [&str; 0] = [];
pub const CHANGE_LABEL: &str = "[일정 변경]";
pub const CANCELLATION_LABEL: &str = "[일정 취소]";

pub type Fixture = EventFixture;

impl Fixture {
    pub fn get_start_time(&self) -> DateTime<Utc> {
        parse_time(&self.event["startAt"])
    }

    pub async fn save_rsvp(&self, user: &TestUser, status: &str) {
        let body = json!({ "status": status });
        user.client.put(&self.build_path("/rsvp"), body).await.expect_success();
    }

    pub async fn save_web_rsvp(&self, link_path: &str, phone_e164: &str, status: &str) {
        let form = [("status", status), ("name", "Web guest"), ("phoneNumber", phone_e164)];
        let request =
            self.server.anonymous.build_request(Method::POST, &format!("{link_path}/rsvp"));
        send_request(request.form(&form)).await.expect_success();
    }

    pub async fn sign_guestbook(&self, user: &TestUser) {
        let body = json!({ "name": "Guest", "message": "Congratulations" });
        user.client.post(&self.build_path("/guestbook"), body).await.expect_success();
    }

    /// Sends a push invitation and makes its first attempt.
    pub async fn invite_member(&self, user: &TestUser) {
        send_invitations(&self.server, &self.host, self.get_event_id(), &[&user.phone_e164]).await;
        self.server.run_jobs().await;
    }

    /// Texts an invitation to a new number. Returns the number and the path of its link.
    pub async fn invite_non_member(&self) -> (String, String) {
        let phone_e164 = generate_phone_number();
        let path = invite_by_sms(&self.server, &self.host, self.get_event_id(), &phone_e164).await;
        (phone_e164, path)
    }

    pub async fn edit_event(&self, changes: Value) {
        let event = get_event(&self.host, &self.event).await.expect_success();
        update_event(&self.host, &event, changes).await.expect_success();
    }

    pub async fn move_start(&self, start_at: DateTime<Utc>) {
        let end_at = start_at + TimeDelta::hours(2);
        self.edit_event(json!({ "startAt": start_at, "endAt": end_at })).await;
    }

    pub async fn cancel_event(&self) {
        self.host.client.post(&self.build_path("/cancel"), json!({})).await.expect_success();
    }

    pub async fn delete_event(&self) {
        self.host.client.delete(&self.build_path("")).await.expect_success();
    }

    pub async fn block_host(&self) {
        self.member.client.post(&self.build_path("/blocks"), json!({})).await.expect_success();
    }

    pub async fn exhaust_sms_limit(&self) {
        let sql = "INSERT INTO sms_attempts (attempted_at, message_id, host_id)
                   SELECT $1, -n, $2::uuid FROM generate_series(1, 500) n";
        let query = sqlx::query(sql).bind(self.server.clock.now()).bind(&self.host.id);
        query.execute(&self.server.state.pool).await.unwrap();
    }

    pub fn set_clock(&self, time: DateTime<Utc>) {
        // The clock advances in whole milliseconds.
        self.server.clock.advance_by(time - self.server.clock.now() + TimeDelta::milliseconds(1));
    }

    pub async fn run_jobs_at(&self, time: DateTime<Utc>) {
        self.set_clock(time);
        self.server.run_jobs().await;
    }

    pub async fn run_jobs_after(&self, duration: TimeDelta) {
        self.run_jobs_at(self.server.clock.now() + duration).await;
    }

    /// Returns the texts to `phone_e164` that start with `label`, such as `[일정 취소]`.
    pub async fn list_texts(&self, phone_e164: &str, label: &str) -> Vec<String> {
        let mut bodies = self.server.list_sms_bodies(phone_e164).await;
        bodies.retain(|body| body.starts_with(label));
        bodies
    }
}

pub fn parse_time(value: &Value) -> DateTime<Utc> {
    value.as_str().unwrap().parse().unwrap()
}

pub async fn list_items(client: &ApiClient, path: &str) -> Vec<Value> {
    client.get(path).await.expect_success()["items"].as_array().unwrap().clone()
}

pub async fn list_notifications(user: &TestUser) -> Vec<Value> {
    list_items(&user.client, "/notifications").await
}

/// Returns the kinds in the user's inbox, newest first.
pub async fn list_kinds(user: &TestUser) -> Vec<String> {
    let notifications = list_notifications(user).await;
    notifications.iter().map(|item| item["kind"].as_str().unwrap().to_owned()).collect()
}

pub async fn list_fire_times(user: &TestUser) -> Vec<DateTime<Utc>> {
    let reminders = list_items(&user.client, "/reminders").await;
    reminders.iter().map(|reminder| parse_time(&reminder["fireAt"])).collect()
}

pub async fn mark_all_read(user: &TestUser) {
    user.client.post("/notifications/read", json!({})).await.expect_success();
}

pub async fn register_device(client: &ApiClient) {
    client.put("/device", json!({ "token": uuid::Uuid::new_v4() })).await.expect_success();
}

/// Registers a device and acknowledges everything that it has to show.
pub async fn acknowledge_all(client: &ApiClient) {
    register_device(client).await;
    let notifications = list_items(client, "/device/notifications").await;
    let ids: Vec<_> = notifications.iter().map(|notification| &notification["id"]).collect();
    let body = json!({ "notificationIds": ids });
    client.post("/device/acknowledgements", body).await.expect_success();
}

pub async fn start_second_session(server: &TestServer, username: &str) -> ApiClient {
    let session = sign_in(server, username, PASSWORD).await.expect_success();
    server.anonymous.with_token(session["token"].as_str().unwrap())
}
