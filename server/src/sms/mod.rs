//! Text messages, sent through an SMTP-to-SMS gateway.

mod allowed_countries;
mod sender;
mod smtp;

pub use allowed_countries::AllowedCountries;
pub use sender::{SmsSendError, SmsSender};
pub use smtp::{RecipientTemplate, SmtpSmsSender};
