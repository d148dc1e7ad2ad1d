//! The routes that read the invitation and report that it was seen.

use actix_web::web::Data;
use actix_web::{HttpResponse, get, post, route, routes};

use super::invitation_page::render_invitation;
use super::queries::get_linked_event;
use super::visitor::{Visitor, get_recipient_identity};
use crate::calendar::build_ics_response;
use crate::error::ApiResult;
use crate::insights::{ViewSource, record_view};
use crate::invitations::{EventLink, mark_opened};
use crate::state::AppState;

#[route("", method = "GET", method = "HEAD")]
pub async fn get_invitation_page(
    state: Data<AppState>,
    visitor: Visitor,
) -> ApiResult<HttpResponse> {
    render_invitation(&state, &visitor, None).await
}

/// A rejected form leaves its action in the address bar, where it can be reopened or shared.
#[routes]
#[get("/")]
#[get("/rsvp")]
pub async fn redirect_to_invitation(visitor: Visitor) -> HttpResponse {
    visitor.redirect_to("")
}

#[get("/calendar.ics")]
pub async fn get_calendar_file(state: Data<AppState>, visitor: Visitor) -> ApiResult<HttpResponse> {
    Ok(build_ics_response(&get_linked_event(&state.pool, &visitor.token).await?))
}

/// The page's script sends this request, which a link preview does not.
#[post("/view")]
pub async fn submit_view(state: Data<AppState>, visitor: Visitor) -> ApiResult<HttpResponse> {
    record_link_view(&state, &visitor, &visitor.require_link().await?).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// An invitation counts once, as its recipient. A share link counts once per browser.
/// Forms call this too, for browsers without JavaScript.
pub async fn record_link_view(
    state: &AppState,
    visitor: &Visitor,
    link: &EventLink,
) -> ApiResult<()> {
    // The submission that gave the browser its role has recorded the view.
    if visitor.role.is_some() {
        return Ok(());
    }
    let viewer = match &link.invitation {
        Some(invitation) => {
            mark_opened(state, invitation.id).await?;
            get_recipient_identity(invitation)
        }
        None => visitor.get_browser_identity(link, None),
    };
    record_view(state, link.event_id, link.host_id, &viewer, ViewSource::Web).await
}
