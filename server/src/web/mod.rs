//! The pages that the server renders: the web invitation, its error pages and their assets.

mod assets;
mod compression;
mod confirmation;
mod default_cover;
mod error_page;
mod family;
mod form;
mod guestbook;
mod identification;
mod invitation;
mod invitation_page;
mod map_query;
mod month_grid;
mod opt_out;
mod page;
mod queries;
mod report;
mod rsvp;
mod visitor;

use actix_web::web::{FormConfig, scope};
use utoipa_actix_web::service_config::ServiceConfig;

pub use error_page::render_page_errors;
pub use page::PageContext;

/// Far above any valid form, so that an overlong text gets an error beside its field.
const MAX_FORM_BODY_BYTES: usize = 128 * 1024;

/// Pages are not part of the JSON API, so `map` keeps them out of the OpenAPI document.
pub fn configure_routes(config: &mut ServiceConfig) {
    let link_routes = scope("/i/{token}")
        .app_data(FormConfig::default().limit(MAX_FORM_BODY_BYTES))
        .service(invitation::get_invitation_page)
        .service(invitation::redirect_to_invitation)
        .service(invitation::submit_view)
        .service(invitation::get_calendar_file)
        .service(rsvp::submit_rsvp)
        .service(guestbook::get_guestbook_page)
        .service(guestbook::submit_entry)
        .service(guestbook::delete_entry)
        .service(opt_out::get_opt_out_page)
        .service(opt_out::submit_opt_out)
        .service(report::get_report_page)
        .service(report::submit_report)
        .service(confirmation::get_confirmation_page);
    config.map(|config| config.service(link_routes).service(assets::get_asset));
}
