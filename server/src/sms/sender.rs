use async_trait::async_trait;

use crate::values::PhoneNumber;

#[async_trait]
pub trait SmsSender: Send + Sync {
    /// `Ok` means that the gateway accepted the message, not that the phone received it.
    async fn send_sms(&self, recipient: &PhoneNumber, body: &str) -> Result<(), SmsSendError>;
}

/// Carries no gateway reply, because a reply can quote the recipient's number.
#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum SmsSendError {
    #[error("the SMS gateway is unreachable")]
    Unreachable,
    #[error("the SMS gateway did not answer in time")]
    TimedOut,
    #[error("the SMS gateway refused the message temporarily")]
    TransientRefusal,
    #[error("the SMS gateway refused the message permanently")]
    PermanentRefusal,
}
