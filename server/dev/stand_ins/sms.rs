use async_trait::async_trait;
use gibyeol_server::config::{SmtpConfig, Variables};
use gibyeol_server::sms::{SmsSendError, SmsSender, SmtpSmsSender};
use gibyeol_server::values::PhoneNumber;
use serde::Serialize;
use tokio::sync::Mutex;

#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct RecordedSms {
    pub phone_e164: String,
    pub body: String,
}

/// Records messages in memory. When `SMTP_URL` is set, it first sends them over SMTP.
pub struct RecordingSmsSender {
    smtp_sender: Option<SmtpSmsSender>,
    messages: Mutex<Vec<RecordedSms>>,
    failure: Mutex<Option<SmsSendError>>,
}

impl RecordingSmsSender {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let smtp_sender = match variables.parse_optional::<String>("SMTP_URL")? {
            Some(_) => Some(SmtpSmsSender::new(SmtpConfig::from_variables(variables)?)?),
            None => None,
        };
        Ok(Self { smtp_sender, messages: Mutex::default(), failure: Mutex::default() })
    }

    /// Returns the accepted messages, oldest first.
    pub async fn list_messages(&self) -> Vec<RecordedSms> {
        self.messages.lock().await.clone()
    }

    /// Makes every later send fail with `failure`, or succeed again with `None`.
    pub async fn set_failure(&self, failure: Option<SmsSendError>) {
        *self.failure.lock().await = failure;
    }
}

#[async_trait]
impl SmsSender for RecordingSmsSender {
    async fn send_sms(&self, recipient: &PhoneNumber, body: &str) -> Result<(), SmsSendError> {
        if let Some(failure) = *self.failure.lock().await {
            return Err(failure);
        }
        if let Some(smtp_sender) = &self.smtp_sender {
            smtp_sender.send_sms(recipient, body).await?;
        }
        let message = RecordedSms { phone_e164: recipient.as_str().into(), body: body.into() };
        self.messages.lock().await.push(message);
        Ok(())
    }
}
