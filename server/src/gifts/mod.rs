//! The gift ledger: records, their synchronization between devices, summaries and file import.

mod import;
mod models;
mod queries;
mod routes;
mod summary;
mod sync;
mod writes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use models::{GiftDirection, GiftMethod, GiftRecord};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(import::preview_gift_import)
        .service(summary::get_gift_summary)
        .service(summary::export_gift_summary)
        .service(sync::list_gift_changes)
        .service(sync::apply_gift_batch);
    // `/gifts/{id}` also matches the fixed paths above, so it is registered last.
    routes::configure_routes(config);
}
