use std::process::Command;

use secrecy::ExposeSecret;

use super::TestServer;

/// The `gibyeol-server` executable, configured as another instance of `server`.
pub fn build_binary_command(server: &TestServer) -> Command {
    let config = &server.state.config;
    let mut command = Command::new(env!("CARGO_BIN_EXE_gibyeol-server"));
    command.env_clear().envs([
        ("DATABASE_URL", server.database.url.as_str()),
        ("BIND_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_BASE_URL", config.public_base_url.as_str()),
        ("JWT_SECRET", config.jwt_secret.expose_secret()),
        ("PHONE_HASH_SALT", &config.phone_hash_salt),
        ("MEDIA_STORAGE_URL", config.media_storage_url.as_str()),
        // No connection to port 0 succeeds. A test that sends texts overrides this.
        ("SMTP_URL", "smtp://127.0.0.1:0"),
        ("SMS_FROM_ADDRESS", "gibyeol@example.com"),
        ("SMS_RECIPIENT_TEMPLATE", "{digits}@sms.example.com"),
    ]);
    command
}
