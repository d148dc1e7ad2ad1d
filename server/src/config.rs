use std::collections::HashMap;
use std::fmt::Display;
use std::net::SocketAddr;
use std::num::NonZeroU32;
use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, Result, anyhow, ensure};
use lettre::message::Mailbox;
use secrecy::SecretString;
use url::Url;

use crate::app_links::AppLinksConfig;
use crate::sms::{AllowedCountries, RecipientTemplate};

const MIN_JWT_SECRET_BYTES: usize = 32;
const DEFAULT_IP_RATE_LIMIT: NonZeroU32 = NonZeroU32::new(600).unwrap();

pub struct Config {
    pub database_url: SecretString,
    pub database_pool_size: u32,
    pub bind_address: SocketAddr,
    pub metrics_bind_address: Option<SocketAddr>,
    pub shutdown_timeout: Duration,
    pub public_base_url: Url,
    pub jwt_secret: SecretString,
    pub phone_hash_salt: String,
    pub media_storage_url: Url,
    pub trusted_proxy_count: usize,
    pub sms_allowed_countries: AllowedCountries,
    pub verification_sms_daily_limit: u32,
    pub event_sms_daily_limit: u32,
    pub app_links: AppLinksConfig,
    pub ip_rate_limit_per_minute: NonZeroU32,
    /// The operator's name and address for the privacy page.
    pub privacy_contact: Option<String>,
}

impl Config {
    pub fn from_variables(variables: &Variables) -> Result<Self> {
        let jwt_secret: String = variables.parse_required("JWT_SECRET")?;
        ensure!(
            jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET has {} bytes; the minimum is {MIN_JWT_SECRET_BYTES}",
            jwt_secret.len()
        );
        let public_base_url: Url = variables.parse_required("PUBLIC_BASE_URL")?;
        // The server does not terminate TLS, so an https base URL implies a proxy.
        let trusted_proxy_count = if public_base_url.scheme() == "https" {
            variables.parse_required("TRUSTED_PROXY_COUNT")?
        } else {
            variables.parse_or("TRUSTED_PROXY_COUNT", 0)?
        };
        Ok(Self {
            database_url: variables.parse_required::<String>("DATABASE_URL")?.into(),
            database_pool_size: variables.parse_or("DATABASE_POOL_SIZE", 16)?,
            bind_address: variables.parse_required("BIND_ADDRESS")?,
            metrics_bind_address: variables.parse_optional("METRICS_BIND_ADDRESS")?,
            shutdown_timeout: Duration::from_millis(
                variables.parse_or("SHUTDOWN_TIMEOUT_MS", 20_000)?,
            ),
            public_base_url,
            jwt_secret: jwt_secret.into(),
            phone_hash_salt: variables.parse_required("PHONE_HASH_SALT")?,
            media_storage_url: variables.parse_required("MEDIA_STORAGE_URL")?,
            trusted_proxy_count,
            sms_allowed_countries: variables
                .parse_or("SMS_ALLOWED_COUNTRIES", AllowedCountries::default())?,
            verification_sms_daily_limit: variables
                .parse_or("VERIFICATION_SMS_DAILY_LIMIT", 5_000)?,
            event_sms_daily_limit: variables.parse_or("EVENT_SMS_DAILY_LIMIT", 50_000)?,
            app_links: AppLinksConfig::from_variables(variables)?,
            ip_rate_limit_per_minute: variables
                .parse_or("IP_RATE_LIMIT_PER_MINUTE", DEFAULT_IP_RATE_LIMIT)?,
            privacy_contact: variables.parse_optional("PRIVACY_CONTACT")?,
        })
    }

    /// Returns the absolute URL of `path`, which starts with a slash.
    pub fn build_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_base_url.as_str().trim_end_matches('/'))
    }
}

pub struct SmtpConfig {
    pub url: SecretString,
    pub from_address: Mailbox,
    pub recipient_template: RecipientTemplate,
    pub timeout: Duration,
}

impl SmtpConfig {
    pub fn from_variables(variables: &Variables) -> Result<Self> {
        Ok(Self {
            url: variables.parse_required::<String>("SMTP_URL")?.into(),
            from_address: variables.parse_required("SMS_FROM_ADDRESS")?,
            recipient_template: variables.parse_required("SMS_RECIPIENT_TEMPLATE")?,
            timeout: Duration::from_millis(variables.parse_or("SMTP_TIMEOUT_MS", 10_000)?),
        })
    }
}

/// Environment variables. A later pair replaces an earlier one, and an empty value is unset.
pub struct Variables(HashMap<String, String>);

impl<N: Into<String>, V: Into<String>> FromIterator<(N, V)> for Variables {
    fn from_iter<I: IntoIterator<Item = (N, V)>>(pairs: I) -> Self {
        let mut variables = Self(HashMap::new());
        variables.extend(pairs);
        variables
    }
}

impl<N: Into<String>, V: Into<String>> Extend<(N, V)> for Variables {
    fn extend<I: IntoIterator<Item = (N, V)>>(&mut self, pairs: I) {
        self.0.extend(pairs.into_iter().map(|(name, value)| (name.into(), value.into())));
    }
}

impl Variables {
    pub fn parse_optional<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Option<T>> {
        let value = self.0.get(name).filter(|value| !value.is_empty());
        value
            .map(|value| value.parse().map_err(|error| anyhow!("{name} is invalid: {error}")))
            .transpose()
    }

    pub fn parse_required<T: FromStr<Err: Display>>(&self, name: &str) -> Result<T> {
        self.parse_optional(name)?
            .with_context(|| format!("the environment variable {name} is required"))
    }

    pub fn parse_or<T: FromStr<Err: Display>>(&self, name: &str, default: T) -> Result<T> {
        Ok(self.parse_optional(name)?.unwrap_or(default))
    }
}
