//! Prometheus metrics, served only on `METRICS_BIND_ADDRESS`.

mod registry;
mod server;

pub use registry::Metrics;
pub use server::spawn_metrics_server;
