//! The privacy notice.

use actix_web::http::StatusCode;
use actix_web::web::{Data, Query};
use actix_web::{HttpResponse, get};
use askama::Template;
use serde::Deserialize;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::state::AppState;
use crate::values::Language;
use crate::web::PageContext;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.map(|config| config.service(get_privacy_page));
}

#[derive(Deserialize)]
struct LanguageQuery {
    lang: Language,
}

#[derive(Template)]
#[template(path = "privacy/page.html")]
struct PrivacyPage<'a> {
    page: PageContext,
    contact: Option<&'a str>,
}

/// `lang` overrides the browser's language, so that the page follows the app's setting.
#[get("/privacy")]
async fn get_privacy_page(
    state: Data<AppState>,
    mut page: PageContext,
    query: Option<Query<LanguageQuery>>,
) -> ApiResult<HttpResponse> {
    if let Some(query) = query {
        page.language = query.lang;
    }
    let contact = state.config.privacy_contact.as_deref();
    page.render_html(StatusCode::OK, &PrivacyPage { page, contact })
}
