use std::sync::atomic::{AtomicU32, Ordering};

use gibyeol_server::values::PhoneNumber;
use reqwest::Method;
use serde_json::{Value, json};

use super::{ApiClient, TestResponse, TestServer, send_request};

pub const PASSWORD: &str = "correct horse";
/// Has the length of a code, and never equals one.
pub const WRONG_CODE: &str = "00000x";

#[derive(Clone)]
pub struct TestUser {
    pub id: String,
    pub client: ApiClient,
    /// The number of the user's phone. The account has it only after `verify_phone_number`.
    pub phone_e164: String,
    pub phone_hash: String,
}

/// Returns a Korean mobile number that no other call returns.
pub fn generate_phone_number() -> String {
    static NEXT_SUBSCRIBER_NUMBER: AtomicU32 = AtomicU32::new(7000_0001);
    format!("+8210{}", NEXT_SUBSCRIBER_NUMBER.fetch_add(1, Ordering::Relaxed))
}

pub fn hash_phone_number(server: &TestServer, phone_e164: &str) -> String {
    let phone_number = PhoneNumber::parse(phone_e164).unwrap();
    hex::encode(phone_number.to_hash(&server.state.config.phone_hash_salt).as_bytes())
}

/// Signs up an unverified user whose username and display name are `name`.
pub async fn create_user(server: &TestServer, name: &str) -> TestUser {
    create_user_with_number(server, name, &generate_phone_number()).await
}

pub async fn create_user_with_number(
    server: &TestServer,
    name: &str,
    phone_e164: &str,
) -> TestUser {
    let body = json!({ "username": name, "password": PASSWORD, "displayName": name });
    let session = server.anonymous.post("/auth/sign-up", body).await.expect_success();
    TestUser {
        id: session["user"]["id"].as_str().unwrap().to_owned(),
        client: server.anonymous.with_token(session["token"].as_str().unwrap()),
        phone_e164: phone_e164.to_owned(),
        phone_hash: hash_phone_number(server, phone_e164),
    }
}

pub async fn create_verified_user(server: &TestServer, name: &str) -> TestUser {
    let user = create_user(server, name).await;
    verify_phone_number(server, &user).await;
    user
}

/// Verifies `user.phone_e164`, and takes it from any account that holds it.
pub async fn verify_phone_number(server: &TestServer, user: &TestUser) {
    let code = request_code(server, user).await;
    let body = json!({ "code": code, "allowPhoneNumberTransfer": true });
    user.client.post("/verify/confirm", body).await.expect_success();
}

/// Starts the verification of `user.phone_e164` and returns the code.
pub async fn request_code(server: &TestServer, user: &TestUser) -> String {
    let body = json!({ "phoneE164": user.phone_e164 });
    user.client.post("/verify/start", body).await.expect_success();
    read_latest_code(server, &user.phone_e164).await
}

pub async fn read_latest_code(server: &TestServer, phone_e164: &str) -> String {
    extract_code(server.list_sms_bodies(phone_e164).await.last().unwrap())
}

pub fn extract_code(sms_body: &str) -> String {
    sms_body.chars().filter(char::is_ascii_digit).collect()
}

/// Replaces the contacts of `owner` with the numbers of `contacts`.
pub async fn sync_contacts(owner: &TestUser, contacts: &[&TestUser]) -> Value {
    let hashes: Vec<_> = contacts.iter().map(|contact| &contact.phone_hash).collect();
    owner.client.post("/contacts/sync", json!({ "contactHashes": hashes })).await.expect_success()
}

pub async fn sign_in(server: &TestServer, username: &str, password: &str) -> TestResponse {
    let body = json!({ "username": username, "password": password });
    server.anonymous.post("/auth/sign-in", body).await
}

pub async fn delete_account(user: &TestUser, password: &str) -> TestResponse {
    let request = user.client.build_request(Method::DELETE, "/me");
    send_request(request.json(&json!({ "password": password }))).await
}
