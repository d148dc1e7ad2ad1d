//! Text messages, sent through an SMTP-to-SMS gateway.

mod allowed_countries;
mod body;
mod claim;
mod invalidation;
mod opt_outs;
mod queue;
mod quota;
mod sanitize;
mod sender;
mod smtp;
mod worker;

pub use allowed_countries::AllowedCountries;
pub use body::{SmsTemplate, SmsTopic};
pub use invalidation::{delete_queued_reminders, expire_queued_sms, redirect_queued_sms};
pub use opt_outs::{OptOutScope, add_opt_out, delete_opt_outs, find_opt_out};
pub use queue::{SmsBatch, SmsKind, SmsRecipient, enqueue_sms_messages};
pub use quota::{SmsQuota, delete_old_sms_attempts, enforce_sms_limits, get_sms_quota};
pub use sender::{SmsSendError, SmsSender};
pub use smtp::{RecipientTemplate, SmtpSmsSender};
pub use worker::{UNREACHABLE_GATEWAY_DELAY, send_due_sms_messages};
