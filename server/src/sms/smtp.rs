use std::str::FromStr;
use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use lettre::address::AddressError;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp::PoolConfig;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;

use super::claim::LEASE_DURATION;
use super::{SmsSendError, SmsSender};
use crate::config::SmtpConfig;
use crate::values::PhoneNumber;

pub struct SmtpSmsSender {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from_address: Mailbox,
    recipient_template: RecipientTemplate,
    timeout: Duration,
}

impl SmtpSmsSender {
    pub fn new(config: SmtpConfig) -> anyhow::Result<Self> {
        // A send that outlasts its lease would be repeated by another worker.
        let max_timeout = LEASE_DURATION / 2;
        anyhow::ensure!(
            config.timeout <= max_timeout,
            "SMTP_TIMEOUT_MS is {}; the maximum is {}",
            config.timeout.as_millis(),
            max_timeout.as_millis()
        );
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.url.expose_secret())
            .context("SMTP_URL is invalid")?
            // The connect times out first, so a host that drops packets counts as unreachable.
            .timeout(Some(config.timeout / 2))
            // lettre would reuse a timed-out connection and read its late reply as the next one's.
            .pool_config(PoolConfig::new().max_size(0))
            .build();
        Ok(Self {
            transport,
            from_address: config.from_address,
            recipient_template: config.recipient_template,
            timeout: config.timeout,
        })
    }

    fn build_message(&self, recipient: &PhoneNumber, body: &str) -> anyhow::Result<Message> {
        Ok(Message::builder()
            .from(self.from_address.clone())
            .to(self.recipient_template.build_address(recipient)?.into())
            .header(ContentType::TEXT_PLAIN)
            .body(body.to_owned())?)
    }
}

#[async_trait]
impl SmsSender for SmtpSmsSender {
    async fn send_sms(&self, recipient: &PhoneNumber, body: &str) -> Result<(), SmsSendError> {
        let message =
            self.build_message(recipient, body).map_err(|_| SmsSendError::PermanentRefusal)?;
        // lettre's own timeout covers only the connect.
        match tokio::time::timeout(self.timeout, self.transport.send(message)).await {
            Ok(Ok(_)) => Ok(()),
            Ok(Err(error)) if error.is_permanent() => Err(SmsSendError::PermanentRefusal),
            Ok(Err(error)) if error.is_transient() => Err(SmsSendError::TransientRefusal),
            Ok(Err(_)) => Err(SmsSendError::Unreachable),
            Err(_elapsed) => Err(SmsSendError::TimedOut),
        }
    }
}

/// A mail address with a placeholder for the number, such as `{digits}@sms.example.com`.
pub struct RecipientTemplate(String);

impl RecipientTemplate {
    fn build_address(&self, recipient: &PhoneNumber) -> Result<Address, AddressError> {
        let mut national_digits = recipient.format_national();
        national_digits.retain(|character| character.is_ascii_digit());
        self.0
            .replace("{e164}", recipient.as_str())
            .replace("{digits}", recipient.as_str().trim_start_matches('+'))
            .replace("{national}", &national_digits)
            .parse()
    }
}

impl FromStr for RecipientTemplate {
    type Err = anyhow::Error;

    fn from_str(template: &str) -> anyhow::Result<Self> {
        let placeholders = ["{e164}", "{digits}", "{national}"];
        anyhow::ensure!(
            placeholders.iter().any(|placeholder| template.contains(placeholder)),
            "it contains none of {placeholders:?}"
        );
        // Braces are valid in a local part, so a valid template is itself a valid address.
        template.parse::<Address>()?;
        Ok(Self(template.to_owned()))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn build_address_fills_each_placeholder() {
        let template: RecipientTemplate = "{e164}.{digits}.{national}@sms.test".parse().unwrap();

        let address = template.build_address(&PhoneNumber::parse("010-2345-6789").unwrap());

        assert_eq!(address.unwrap().user(), "+821023456789.821023456789.01023456789");
    }
}
