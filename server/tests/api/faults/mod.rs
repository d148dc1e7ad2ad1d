//! Runs the `gibyeol-server` executable through outages, shutdowns and overload.

mod database_outage;
mod instances;
#[cfg(target_os = "linux")]
mod memory;
#[cfg(target_os = "linux")]
mod overload;
#[cfg(unix)]
mod raw_request;
#[cfg(unix)]
mod shutdown;
