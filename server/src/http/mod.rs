//! Request and response handling that all features share.

mod extractors;
mod openapi;
mod pagination;
mod request_log;
mod upload;

pub use extractors::{ExtractorFuture, ValidJson, ValidQuery, get_state, limit_entry_count};
pub use openapi::build_openapi;
pub use pagination::{Page, PageQuery};
pub use request_log::log_request;
pub use upload::to_upload_error;
