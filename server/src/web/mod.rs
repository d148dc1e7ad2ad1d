//! The pages that the server renders: the web invitation, its error pages and their assets.

mod assets;
mod compression;
mod error_page;
mod page;

use utoipa_actix_web::service_config::ServiceConfig;

pub use error_page::render_page_errors;
pub use page::PageContext;

/// Pages are not part of the JSON API, so `map` keeps them out of the OpenAPI document.
pub fn configure_routes(config: &mut ServiceConfig) {
    config.map(|config| config.service(assets::get_asset));
}
