//! Lets the recipient of an invitation stop and resume texts.

use actix_web::web::{Data, Form};
use actix_web::{HttpResponse, get, post};
use askama::Template;
use serde::{Deserialize, Serialize};

use super::form::FormState;
use super::identification::matches_recipient;
use super::invitation::record_link_view;
use super::page::PageContext;
use super::queries::get_linked_event;
use super::visitor::{Role, Visitor};
use crate::error::{ApiError, ApiResult};
use crate::events::EventContent;
use crate::invitations::{EventLink, LinkedInvitation};
use crate::sms::{OptOutScope, add_opt_out, delete_opt_outs, find_opt_out};
use crate::state::AppState;

#[derive(Clone, Copy, Deserialize, Serialize)]
#[serde(rename_all = "snake_case")]
enum ScopeChoice {
    Host,
    All,
    None,
}

#[derive(Template)]
#[template(path = "opt-out.html")]
struct OptOutPage {
    page: PageContext,
    visitor: Visitor,
    event: EventContent,
    form: FormState,
    /// Whether `form` holds the stored choice.
    is_saved: bool,
}

#[get("/opt-out")]
pub async fn get_opt_out_page(state: Data<AppState>, visitor: Visitor) -> ApiResult<HttpResponse> {
    let (link, invitation) = require_invitation(&visitor).await?;
    let mut form = FormState::default();
    if visitor.is_recipient() {
        let choice =
            match find_opt_out(&state.pool, invitation.get_current_hash(), link.host_id).await? {
                Some(OptOutScope::Host) => ScopeChoice::Host,
                Some(OptOutScope::All) => ScopeChoice::All,
                None => ScopeChoice::None,
            };
        form.set_value("scope", choice);
    }
    render_opt_out_page(&state, visitor, form).await
}

#[post("/opt-out")]
pub async fn submit_opt_out(
    state: Data<AppState>,
    visitor: Visitor,
    Form(mut form): Form<FormState>,
) -> ApiResult<HttpResponse> {
    let (link, invitation) = require_invitation(&visitor).await?;
    let choice = form.parse_choice("scope");
    if !visitor.is_recipient()
        && let Some(phone_number) = form.parse_phone_number()
        && !matches_recipient(&state, &invitation, &phone_number).await?
    {
        form.add_error("phoneNumber", "phone_number_mismatch");
    }
    let scope = match choice.filter(|_| form.is_valid()) {
        Some(ScopeChoice::Host) => Some(OptOutScope::Host),
        Some(ScopeChoice::All) => Some(OptOutScope::All),
        Some(ScopeChoice::None) => None,
        None => return render_opt_out_page(&state, visitor, form).await,
    };

    record_link_view(&state, &visitor, &link).await?;
    let phone_hash = invitation.get_current_hash();
    let mut transaction = state.pool.begin().await?;
    delete_opt_outs(&mut *transaction, phone_hash, link.host_id).await?;
    if let Some(scope) = scope {
        add_opt_out(&mut *transaction, phone_hash, link.host_id, scope).await?;
    }
    transaction.commit().await?;
    visitor.redirect_after_save(Role::Recipient, "/opt-out#top")
}

/// A share link has no recipient and sends no texts.
async fn require_invitation(visitor: &Visitor) -> ApiResult<(EventLink, LinkedInvitation)> {
    let link = visitor.require_link().await?;
    let invitation = link.invitation.ok_or_else(|| ApiError::not_found("invitation"))?;
    Ok((link, invitation))
}

async fn render_opt_out_page(
    state: &AppState,
    visitor: Visitor,
    form: FormState,
) -> ApiResult<HttpResponse> {
    let event = get_linked_event(&state.pool, &visitor.token).await?;
    let page = visitor.page.with_category(event.category);
    let is_saved = visitor.is_recipient() && form.is_valid();
    page.render_html(form.get_status(), &OptOutPage { page, visitor, event, form, is_saved })
}
