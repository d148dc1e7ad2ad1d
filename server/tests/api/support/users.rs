use serde_json::json;

use super::{ApiClient, TestServer};

pub const PASSWORD: &str = "correct horse";

pub struct TestUser {
    pub id: String,
    pub client: ApiClient,
}

/// Signs up an unverified user whose username and display name are `name`.
pub async fn create_user(server: &TestServer, name: &str) -> TestUser {
    let body = json!({ "username": name, "password": PASSWORD, "displayName": name });
    let session = server.anonymous.post("/auth/sign-up", body).await.expect_success();
    TestUser {
        id: session["user"]["id"].as_str().unwrap().to_owned(),
        client: server.anonymous.with_token(session["token"].as_str().unwrap()),
    }
}
