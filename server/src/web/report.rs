//! Lets anyone who has a link report its event to the operator.

use actix_web::web::{Data, Form};
use actix_web::{HttpResponse, get, post};
use askama::Template;

use super::form::FormState;
use super::page::PageContext;
use super::queries::get_linked_event;
use super::visitor::Visitor;
use crate::error::ApiResult;
use crate::events::EventContent;
use crate::reports::{NewReport, ReportDetails, Reporter, create_report};
use crate::state::AppState;
use crate::values::to_optional_str;

#[derive(Template)]
#[template(path = "report.html")]
struct ReportPage {
    page: PageContext,
    visitor: Visitor,
    event: EventContent,
    form: FormState,
}

#[get("/report")]
pub async fn get_report_page(state: Data<AppState>, visitor: Visitor) -> ApiResult<HttpResponse> {
    let event = get_linked_event(&state.pool, &visitor.token).await?;
    render_report_page(visitor, event, FormState::default())
}

#[post("/report")]
pub async fn submit_report(
    state: Data<AppState>,
    visitor: Visitor,
    Form(mut form): Form<FormState>,
) -> ApiResult<HttpResponse> {
    let event = get_linked_event(&state.pool, &visitor.token).await?;
    let reason = form.parse_choice("reason");
    let details: Option<ReportDetails> = form.parse_text("details");
    let Some(reason) = reason.filter(|_| form.is_valid()) else {
        return render_report_page(visitor, event, form);
    };

    let report = NewReport {
        event_id: event.id,
        guestbook_entry_id: None,
        reporter: Reporter::Link(&visitor.token),
        reason,
        details: to_optional_str(&details),
    };
    create_report(&state.pool, report, state.clock.now()).await?;
    Ok(visitor.redirect_to("/reported#top"))
}

fn render_report_page(
    visitor: Visitor,
    event: EventContent,
    form: FormState,
) -> ApiResult<HttpResponse> {
    let page = visitor.page.with_category(event.category);
    page.render_html(form.get_status(), &ReportPage { page, visitor, event, form })
}
