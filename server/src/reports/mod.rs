//! Reports of fraud and abuse, for the operator to review.

mod models;
mod queries;
mod routes;

pub use models::{NewReport, Report, ReportDetails, ReportReason, Reporter};
pub use queries::{create_report, delete_expired_reports, list_reports};
pub use routes::configure_routes;
