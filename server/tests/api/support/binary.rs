use std::process::{Child, Command};

use secrecy::ExposeSecret;
use tempfile::NamedTempFile;

use super::{ApiClient, TestServer, TestUser, wait_until};

/// The `gibyeol-server` executable, configured as another instance of `server`.
pub fn build_binary_command(server: &TestServer) -> Command {
    let config = &server.state.config;
    let mut command = Command::new(env!("CARGO_BIN_EXE_gibyeol-server"));
    command.env_clear().envs([
        ("DATABASE_URL", server.database.url.as_str()),
        ("DATABASE_POOL_SIZE", &config.database_pool_size.to_string()),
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

/// A running executable with its jobs. Dropping it kills the process.
pub struct ServerProcess {
    pub child: Child,
    /// A client without a bearer token.
    pub anonymous: ApiClient,
    log_file: NamedTempFile,
}

impl ServerProcess {
    /// `overrides` are environment variables.
    pub async fn spawn(server: &TestServer, overrides: &[(&str, &str)]) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let mut command = build_binary_command(server);
        command.envs(overrides.iter().copied()).stderr(log_file.reopen().unwrap());
        let mut process =
            Self { child: command.spawn().unwrap(), anonymous: server.anonymous.clone(), log_file };
        process.anonymous.base_url = process.wait_for_log("listening on ").await;
        process
    }

    /// Returns `user` with a client for this instance.
    pub fn connect_user(&self, user: &TestUser) -> TestUser {
        let client = self.anonymous.with_token(user.client.token.as_ref().unwrap());
        TestUser { client, ..user.clone() }
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    /// Returns the rest of the first line that contains `text`.
    pub async fn wait_for_log(&self, text: &str) -> String {
        let find_suffix =
            || Some(self.read_log().split_once(text)?.1.split_once('\n')?.0.to_owned());
        wait_until(async || find_suffix().is_some()).await;
        find_suffix().unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().and_then(|()| self.child.wait()).unwrap();
        if std::thread::panicking() {
            eprintln!("{}", self.read_log());
        }
    }
}
