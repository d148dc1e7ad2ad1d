mod codes;
mod lockout;
mod number_transfer;
mod send_limits;

use serde_json::json;

use crate::support::{TestResponse, TestUser};

async fn start_verification(user: &TestUser, phone_number: &str) -> TestResponse {
    user.client.post("/verify/start", json!({ "phoneE164": phone_number })).await
}

async fn confirm_code(user: &TestUser, code: &str) -> TestResponse {
    user.client.post("/verify/confirm", json!({ "code": code })).await
}
