mod password_change;
mod password_reset;
mod recovery_code;
mod sessions;
mod sign_in;
mod sign_up;

use serde_json::json;

use crate::support::{self, TestResponse, TestServer, TestUser};

const NEW_PASSWORD: &str = "battery staple";

async fn exhaust_password_attempts(server: &TestServer, username: &str) {
    for _ in 0..10 {
        let response = support::sign_in(server, username, "wrong password").await;
        response.assert_error(401, "invalid_credentials");
    }
}

async fn change_password(user: &TestUser, current_password: &str) -> TestResponse {
    let body = json!({ "currentPassword": current_password, "newPassword": NEW_PASSWORD });
    user.client.put("/me/password", body).await
}
