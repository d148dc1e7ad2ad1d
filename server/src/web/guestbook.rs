use actix_web::http::StatusCode;
use actix_web::web::{Data, Form, Path};
use actix_web::{HttpResponse, get, post};
use askama::Template;

use super::form::FormState;
use super::identification::identify_submitter;
use super::invitation::record_link_view;
use super::invitation_page::{RejectedForm, render_invitation};
use super::page::PageContext;
use super::queries::{ListedEntry, get_linked_event};
use super::visitor::Visitor;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::EventContent;
use crate::guestbook::{NewGuestbookEntry, create_entry, delete_own_entry, list_entries};
use crate::http::{Page, PageQuery, ValidQuery};
use crate::state::AppState;
use crate::values::GuestbookEntryId;

#[derive(Template)]
#[template(path = "guestbook.html")]
struct GuestbookPage {
    page: PageContext,
    visitor: Visitor,
    event: EventContent,
    entries: Vec<ListedEntry>,
    next_cursor: Option<String>,
}

#[get("/guestbook")]
pub async fn get_guestbook_page(
    state: Data<AppState>,
    visitor: Visitor,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> ApiResult<HttpResponse> {
    let reader = visitor.get_identity(&visitor.require_link().await?);
    let event = get_linked_event(&state.pool, &visitor.token).await?;
    let Page { items: entries, next_cursor } =
        list_entries(&state.pool, event.id, reader.as_ref(), &query).await?.map(ListedEntry::from);

    let page = visitor.page.with_category(event.category);
    page.render_html(StatusCode::OK, &GuestbookPage { page, visitor, event, entries, next_cursor })
}

#[post("/guestbook")]
pub async fn submit_entry(
    state: Data<AppState>,
    visitor: Visitor,
    Form(mut form): Form<FormState>,
) -> ApiResult<HttpResponse> {
    let link = visitor.require_link().await?;
    let message = form.parse_text("message");
    let name = form.parse_text("name");
    let submitter = identify_submitter(&state, &visitor, &link, &mut form).await?;

    if let (Some(message), Some(name), Some(submitter)) = (message, name, submitter) {
        record_link_view(&state, &visitor, &link).await?;
        let entry = NewGuestbookEntry { id: None, name, message };
        match create_entry(&state, link.event_id, link.host_id, &submitter.identity, &entry).await {
            Ok(_) => return visitor.redirect_after_save(submitter.role, "#guestbook"),
            Err(error) => form.add_save_error(error)?,
        }
    }
    render_invitation(&state, &visitor, Some(RejectedForm::Guestbook(form))).await
}

#[post("/guestbook/{entry_id}/delete")]
pub async fn delete_entry(
    state: Data<AppState>,
    visitor: Visitor,
    segments: Path<(String, GuestbookEntryId)>,
) -> ApiResult<HttpResponse> {
    let (_, entry_id) = segments.into_inner();
    let link = visitor.require_link().await?;
    let identity = visitor.get_identity(&link).ok_or_else(|| {
        ApiError::new(ErrorCode::Forbidden, "the browser has not submitted a phone number")
    })?;

    match delete_own_entry(&state, link.event_id, entry_id, &identity).await {
        Err(error) if error.code() != ErrorCode::NotFound => Err(error),
        // An entry that is already gone must not look like a deleted event.
        _ => Ok(visitor.redirect_to("#guestbook")),
    }
}
