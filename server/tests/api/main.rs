//! Tests over HTTP. Each starts the real server on its own database; modules mirror the features.

#![expect(clippy::unwrap_used, reason = "a panic in a test helper is the failure report")]

mod auth;
mod calendar;
mod config;
mod contacts;
mod events;
mod executable;
mod faults;
mod feed;
mod fuzzing;
mod gifts;
mod guests;
mod http;
mod images;
mod invitations;
mod ip_rate_limit;
mod metrics;
mod migrations;
mod notifications;
mod permissions;
mod privacy;
mod safety;
#[path = "../../dev/stand_ins/mod.rs"]
mod stand_ins;
mod support;
mod users;
mod verification;
mod web;
