use actix_web::web::{Data, Form};
use actix_web::{HttpResponse, post};

use super::form::FormState;
use super::identification::identify_submitter;
use super::invitation::record_link_view;
use super::invitation_page::{RejectedForm, render_invitation};
use super::visitor::Visitor;
use crate::error::ApiResult;
use crate::guests::GuestName;
use crate::rsvps::{
    MAX_ADDITIONAL_GUESTS, Rsvp, RsvpAnswer, RsvpSource, RsvpSubmission, save_rsvp,
};
use crate::state::AppState;

#[post("/rsvp")]
pub async fn submit_rsvp(
    state: Data<AppState>,
    visitor: Visitor,
    Form(mut form): Form<FormState>,
) -> ApiResult<HttpResponse> {
    let link = visitor.require_link().await?;
    let answer = parse_answer(&mut form);
    let name: Option<GuestName> = form.parse_text("name");
    let submitter = identify_submitter(&state, &visitor, &link, &mut form).await?;

    if let (Some(answer), Some(name), Some(submitter)) = (answer, name, submitter) {
        record_link_view(&state, &visitor, &link).await?;
        let submission = RsvpSubmission {
            event_id: link.event_id,
            identity: &submitter.identity,
            name: Some(&name),
            answer,
            source: RsvpSource::Web,
        };
        match save_rsvp(&state, submission).await {
            Ok(_) => return visitor.redirect_after_save(submitter.role, "#rsvp"),
            Err(error) => form.add_save_error(error)?,
        }
    }
    render_invitation(&state, &visitor, Some(RejectedForm::Rsvp(form))).await
}

fn parse_answer(form: &mut FormState) -> Option<RsvpAnswer> {
    let status = form.parse_choice("status");
    let additional_guest_count = form.parse_count("additionalGuestCount", MAX_ADDITIONAL_GUESTS);
    Some(RsvpAnswer {
        status: status?,
        additional_guest_count: additional_guest_count?,
        side: form.find_choice("side"),
        has_meal: form.get_value("hasMeal").parse().ok(),
    })
}

/// Returns the form that would submit `rsvp` unchanged.
pub fn build_rsvp_form(rsvp: &Rsvp) -> FormState {
    let mut form = FormState::default();
    form.set_value("name", &rsvp.name);
    form.set_value("status", rsvp.answer.status);
    form.set_value("additionalGuestCount", rsvp.answer.additional_guest_count);
    form.set_value("side", rsvp.answer.side);
    form.set_value("hasMeal", rsvp.answer.has_meal);
    form
}
