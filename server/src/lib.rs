//! The Gibyeol server. Each feature directory holds its routes, payload types and SQL.

pub mod audience;
pub mod auth;
pub mod blocking_pool;
pub mod calendar;
pub mod clock;
pub mod config;
pub mod contacts;
pub mod csv_export;
pub mod database;
pub mod error;
pub mod error_code;
pub mod events;
pub mod feed;
pub mod gifts;
pub mod http;
pub mod images;
pub mod jobs;
pub mod limits;
pub mod live;
pub mod logging;
pub mod notifications;
pub mod occasions;
pub mod recurrence;
pub mod reminders;
pub mod routes;
pub mod server;
pub mod sms;
pub mod state;
pub mod system;
pub mod users;
pub mod values;
pub mod verification;
pub mod web;

rust_i18n::i18n!("locales");
