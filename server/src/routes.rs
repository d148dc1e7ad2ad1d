use utoipa_actix_web::service_config::ServiceConfig;

/// Registers every route, for both the running server and the OpenAPI document.
pub fn configure_routes(config: &mut ServiceConfig) {
    // Actix tries the patterns in order, so the busiest routes come first.
    crate::web::configure_routes(config);
    crate::feed::configure_routes(config);
    crate::rsvps::configure_routes(config);
    crate::events::configure_routes(config);

    crate::announcements::configure_routes(config);
    crate::app_links::configure_routes(config);
    crate::auth::configure_routes(config);
    crate::blocks::configure_routes(config);
    crate::calendar::configure_routes(config);
    crate::contacts::configure_routes(config);
    crate::gifts::configure_routes(config);
    crate::guestbook::configure_routes(config);
    crate::images::configure_routes(config);
    crate::insights::configure_routes(config);
    crate::invitations::configure_routes(config);
    crate::live::configure_routes(config);
    crate::notices::configure_routes(config);
    crate::notifications::configure_routes(config);
    crate::privacy::configure_routes(config);
    crate::recurrence::configure_routes(config);
    crate::reminders::configure_routes(config);
    crate::reports::configure_routes(config);
    crate::share_links::configure_routes(config);
    crate::system::configure_routes(config);
    crate::users::configure_routes(config);
    crate::verification::configure_routes(config);
}
