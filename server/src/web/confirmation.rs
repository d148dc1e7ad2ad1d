//! The page after a submission whose result the invitation cannot show.

use actix_web::http::StatusCode;
use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get};
use askama::Template;

use super::page::PageContext;
use super::queries::get_linked_event;
use super::visitor::Visitor;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Template)]
#[template(path = "confirmation.html")]
struct ConfirmationPage {
    page: PageContext,
    visitor: Visitor,
    outcome: String,
}

#[get("/{outcome:saved|reported}")]
pub async fn get_confirmation_page(
    state: Data<AppState>,
    visitor: Visitor,
    segments: Path<(String, String)>,
) -> ApiResult<HttpResponse> {
    let (_, outcome) = segments.into_inner();
    let event = get_linked_event(&state.pool, &visitor.token).await?;
    let page = visitor.page.with_category(event.category);
    page.render_html(StatusCode::OK, &ConfirmationPage { page, visitor, outcome })
}
