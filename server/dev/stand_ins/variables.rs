use std::net::SocketAddr;
use std::path::Path;

use gibyeol_server::config::Variables;
use url::Url;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres:postgres@127.0.0.1:5432/gibyeol_dev";

/// Reads `DATABASE_URL` from the environment or the nearest `.env` file.
pub fn get_database_url() -> String {
    let url = std::env::var("DATABASE_URL").ok().or_else(|| find_file_variable("DATABASE_URL"));
    url.unwrap_or_else(|| DEFAULT_DATABASE_URL.to_owned())
}

/// `dotenvy::var` would also export the file's other variables, such as a deployment's `SMTP_URL`.
fn find_file_variable(name: &str) -> Option<String> {
    let mut variables = dotenvy::dotenv_iter().ok()?.flatten();
    variables.find(|(key, _)| key == name).map(|(_, value)| value)
}

/// The configuration for development and tests. `media_directory` is absolute.
pub fn create_default_variables(
    database_url: &str,
    address: SocketAddr,
    media_directory: &Path,
) -> Variables {
    let media_url = Url::from_directory_path(media_directory).expect("media_directory is absolute");
    Variables::from_iter([
        ("DATABASE_URL", database_url),
        ("DATABASE_POOL_SIZE", "5"),
        ("BIND_ADDRESS", &address.to_string()),
        ("PUBLIC_BASE_URL", &format!("http://{address}")),
        ("JWT_SECRET", "development-only-secret-of-32-bytes"),
        ("PHONE_HASH_SALT", "development-salt"),
        ("MEDIA_STORAGE_URL", media_url.as_str()),
        // Demo data and tests send every account's requests from one address.
        ("IP_RATE_LIMIT_PER_MINUTE", "100000"),
        ("SMS_ALLOWED_COUNTRIES", "*"),
        ("SMS_FROM_ADDRESS", "gibyeol@example.com"),
        ("SMS_RECIPIENT_TEMPLATE", "{digits}@sms.example.com"),
    ])
}
