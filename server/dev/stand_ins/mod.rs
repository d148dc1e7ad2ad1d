//! Stand-ins that the development entry point and the tests share.

mod clock;
mod database;
mod sms;
mod variables;

pub use clock::AdjustableClock;
pub use database::DisposableDatabase;
pub use sms::{RecordedSms, RecordingSmsSender};
pub use variables::{create_default_variables, get_database_url};
