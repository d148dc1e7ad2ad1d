use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use super::*;

/// Holds a valid value for every required query parameter of the API.
pub const VALID_QUERY: &str =
    "tab=mine&text=a&year=2030&month=5&day=18&calendar=lunar&startDate=2030-05-18&timeZone=UTC";

/// A client per role, and one record of each kind that a path can name.
pub struct OperationFixture {
    /// Anonymous, unverified, stranger, viewer and host.
    pub clients: [ApiClient; 5],
    host_name: String,
    recipients: Value,
    /// Pairs of a part of a path template and its replacement.
    path_replacements: Vec<(&'static str, String)>,
}

impl OperationFixture {
    pub async fn create(server: &TestServer, name_suffix: &str) -> Self {
        let host_name = format!("host-{name_suffix}");
        let host = create_verified_user(server, &host_name).await;
        let viewer = create_verified_user(server, &format!("viewer-{name_suffix}")).await;
        let stranger = create_verified_user(server, &format!("stranger-{name_suffix}")).await;
        let blocked_user = create_verified_user(server, &format!("blocked-{name_suffix}")).await;
        let unverified_user = create_user(server, &format!("unverified-{name_suffix}")).await;
        sync_contacts(&viewer, &[&host]).await;
        sync_contacts(&unverified_user, &[&host]).await;
        for user in [&unverified_user, &stranger, &viewer, &host] {
            user.client.put("/device", json!({ "token": Uuid::new_v4() })).await.expect_success();
        }

        Self {
            path_replacements: create_records(&host, &blocked_user).await,
            clients: [
                server.anonymous.clone(),
                unverified_user.client,
                stranger.client,
                viewer.client,
                host.client,
            ],
            host_name,
            recipients: build_recipients(server, &[generate_phone_number()]),
        }
    }

    pub async fn call_in_every_role(&self, operation: &Operation) -> Vec<u16> {
        let mut statuses = Vec::new();
        for client in &self.clients {
            statuses.push(send_request(self.build_request(client, operation)).await.status);
        }
        statuses
    }

    fn build_request(&self, client: &ApiClient, operation: &Operation) -> RequestBuilder {
        let path = format!("{}?{VALID_QUERY}", self.build_path(operation));
        let request = client.build_request(operation.method.clone(), &path);
        match build_upload_file(operation) {
            Some(bytes) => request.multipart(build_upload_form(bytes)),
            None if operation.method == Method::GET => request,
            None => request.json(&self.build_body(&operation.id)),
        }
    }

    pub fn build_path(&self, operation: &Operation) -> String {
        let mut path = operation.path_template.clone();
        for (template_part, replacement) in &self.path_replacements {
            path = path.replace(template_part, replacement);
        }
        path
    }

    pub fn list_record_ids(&self) -> Vec<Uuid> {
        let segments = self.path_replacements.iter().flat_map(|(_, path)| path.split('/'));
        segments.filter_map(|segment| segment.parse().ok()).collect()
    }

    pub fn build_body(&self, operation_id: &str) -> Value {
        let phone_e164 = generate_phone_number();
        match operation_id {
            "sign_up" => {
                json!({ "username": phone_e164, "password": PASSWORD, "displayName": "A" })
            }
            "sign_in" => json!({ "username": self.host_name, "password": PASSWORD }),
            "start_verification" | "start_password_reset" => json!({ "phoneE164": phone_e164 }),
            "confirm_verification" => json!({ "code": WRONG_CODE }),
            "confirm_password_reset" => json!({
                "username": self.host_name, "phoneE164": phone_e164, "code": WRONG_CODE,
                "newPassword": PASSWORD,
            }),
            "recover_account" => json!({ "recoveryCode": WRONG_CODE, "newPassword": PASSWORD }),
            "change_password" => json!({ "currentPassword": PASSWORD, "newPassword": PASSWORD }),
            "create_recovery_code" | "delete_current_user" => json!({ "password": PASSWORD }),
            "sync_contacts" => json!({ "contactHashes": [] }),
            "register_device" => json!({ "token": Uuid::new_v4() }),
            "acknowledge_notifications" => json!({ "notificationIds": [] }),
            "create_gift" | "update_gift" => build_gift_body(),
            "create_event" | "update_event" => build_event_input(json!({ "version": 1 })),
            "update_own_rsvp" => json!({ "status": "yes" }),
            "record_rsvp" => build_recorded_rsvp_body(Uuid::new_v4()),
            "create_guestbook_entry" => build_entry_body(),
            "submit_report" => json!({ "reason": "fraud" }),
            "create_announcement" => json!({ "audience": "everyone", "message": "Hello" }),
            "send_invitations" => json!({ "recipients": self.recipients }),
            "retry_invitations" | "send_invitations_as_text" => json!({ "invitationIds": [] }),
            _ => json!({}),
        }
    }
}

pub fn invalidates_fixture(operation: &Operation) -> bool {
    let operation_ids = ["sign_out", "sync_contacts", "create_block", "cancel_event"];
    operation.method == Method::DELETE || operation_ids.contains(&operation.id.as_str())
}

pub fn build_upload_file(operation: &Operation) -> Option<Vec<u8>> {
    match operation.id.as_str() {
        "upload_image" => Some(create_jpeg(8, 8)),
        "preview_gift_import" => Some("Name,Amount\nMinji,50000".into()),
        _ => None,
    }
}

async fn create_records(host: &TestUser, blocked_user: &TestUser) -> Vec<(&'static str, String)> {
    let post_json = async |path: &str, body| host.client.post(path, body).await.expect_success();
    let get_id = |record: &Value| record["id"].as_str().unwrap().to_owned();

    let event = create_event(host, json!({})).await;
    let entry = post_json(&build_event_path(&event, "/guestbook"), build_entry_body()).await;
    let guest_id = Uuid::new_v4();
    post_json(&build_event_path(&event, "/rsvps"), build_recorded_rsvp_body(guest_id)).await;
    let link_path = create_share_link(host, &get_id(&event)).await;
    let gift = post_json("/gifts", build_gift_body()).await;
    let image_url = upload_image(host).await;
    let blocked_event =
        create_event(blocked_user, json!({ "inviteList": [host.phone_hash] })).await;
    post_json(&build_event_path(&blocked_event, "/blocks"), json!({})).await;
    let blocks = host.client.get("/blocks").await.expect_success();

    vec![
        ("/events/{id}", build_event_path(&event, "")),
        ("{entryId}", get_id(&entry)),
        ("{guestId}", guest_id.to_string()),
        ("{token}", link_path.replace("/i/", "")),
        ("/gifts/{id}", format!("/gifts/{}", get_id(&gift))),
        ("/blocks/{id}", format!("/blocks/{}", get_id(&blocks["items"][0]))),
        ("/images/{id}/{size}.jpg", image_url.as_str().unwrap().replace(&host.client.base_url, "")),
    ]
}

fn build_entry_body() -> Value {
    json!({ "name": "Minji", "message": "Congratulations" })
}

fn build_recorded_rsvp_body(guest_id: Uuid) -> Value {
    json!({ "guestId": guest_id, "name": "Minji", "answer": { "status": "yes" } })
}

fn build_gift_body() -> Value {
    json!({
        "direction": "given", "counterpartName": "Minji", "amountKRW": 50_000, "method": "cash",
        "date": "2030-05-18", "category": "wedding", "version": 1,
    })
}
