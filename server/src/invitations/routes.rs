use std::collections::HashSet;

use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::cards::{get_card, save_card};
use super::models::{
    Invitation, InvitationCard, InvitationCardInput, InvitationDraft, InvitationSelection,
    SendInvitationsRequest,
};
use super::queries::{InvitationRecord, list_invitation_records, list_pending_invitees};
use super::sending::{
    create_invitations, release_scheduled_invitations, retry_failed_sms, send_as_sms,
};
use super::{build_link_url, rewrite_queued_sms};
use crate::error::{ApiError, ApiResult};
use crate::events::{HostedEvent, find_event_content, lock_event};
use crate::http::{Page, PageQuery, ValidJson, ValidQuery};
use crate::images::{build_image_url, resolve_image_url};
use crate::sms::{SmsTemplate, SmsTopic, get_sms_quota};
use crate::state::AppState;
use crate::values::{EventId, InvitationId};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_invitation_draft)
        .service(update_invitation_card)
        .service(send_invitations)
        .service(list_invitations)
        .service(retry_invitations)
        .service(send_invitations_as_text)
        .service(send_scheduled_invitations);
}

/// Returns the card, the exact SMS text and the invitees who have no invitation yet.
#[utoipa::path(
    tag = "invitations",
    params(("id" = EventId, Path)),
    responses((status = OK, body = InvitationDraft))
)]
#[get("/events/{id}/invitation-draft")]
async fn get_invitation_draft(
    state: Data<AppState>,
    event: HostedEvent,
) -> ApiResult<Json<InvitationDraft>> {
    event.viewer.require_verification()?;
    Ok(Json(load_draft(&state, &event).await?))
}

/// Replaces the card. Links that were already sent show the new one.
#[utoipa::path(
    tag = "invitations",
    params(("id" = EventId, Path)),
    request_body = InvitationCardInput,
    responses((status = OK, body = InvitationDraft))
)]
#[put("/events/{id}/invitation-card")]
async fn update_invitation_card(
    state: Data<AppState>,
    event: HostedEvent,
    ValidJson(card): ValidJson<InvitationCardInput>,
) -> ApiResult<Json<InvitationDraft>> {
    event.viewer.require_verification()?;
    let image_id = match &card.image_url {
        Some(url) => Some(resolve_image_url(&state.pool, event.host_id, url, "imageUrl").await?),
        None => None,
    };
    let mut transaction = state.pool.begin().await?;
    lock_event(&mut transaction, event.id).await?;
    save_card(&mut *transaction, event.id, &card, image_id).await?;
    rewrite_queued_sms(&mut transaction, &state, event.id).await?;
    transaction.commit().await?;
    Ok(Json(load_draft(&state, &event).await?))
}

/// Invites members by push and others by SMS, and returns the invitation of each recipient.
/// A recipient who already has an invitation gets no second one.
#[utoipa::path(
    tag = "invitations",
    params(("id" = EventId, Path)),
    request_body = SendInvitationsRequest,
    responses((status = OK, body = Page<Invitation>))
)]
#[post("/events/{id}/invitations")]
async fn send_invitations(
    state: Data<AppState>,
    event: HostedEvent,
    ValidJson(request): ValidJson<SendInvitationsRequest>,
) -> ApiResult<Json<Page<Invitation>>> {
    event.viewer.require_verification()?;
    create_invitations(&state, &event, &request).await?;

    let hashes: HashSet<_> =
        request.recipients.iter().map(|recipient| recipient.phone_hash).collect();
    let items =
        load_invitations(&state, event.id, |record| hashes.contains(&record.recipient_hash))
            .await?;
    Ok(Json(Page { items, next_cursor: None }))
}

/// Lists the result per recipient, oldest first.
#[utoipa::path(
    tag = "invitations",
    params(("id" = EventId, Path), PageQuery),
    responses((status = OK, body = Page<Invitation>))
)]
#[get("/events/{id}/invitations")]
async fn list_invitations(
    state: Data<AppState>,
    event: HostedEvent,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Invitation>>> {
    let cursor_id = page.decode_cursor::<InvitationId>()?;
    let items = load_invitations(&state, event.id, |record| Some(record.id) > cursor_id).await?;
    Ok(Json(page.build_page(items, |invitation| invitation.id)))
}

/// Queues failed texts again.
#[utoipa::path(
    tag = "invitations",
    params(("id" = EventId, Path)),
    request_body = InvitationSelection,
    responses((status = NO_CONTENT))
)]
#[post("/events/{id}/invitations/retry")]
async fn retry_invitations(
    state: Data<AppState>,
    event: HostedEvent,
    ValidJson(selection): ValidJson<InvitationSelection>,
) -> ApiResult<HttpResponse> {
    event.viewer.require_verification()?;
    retry_failed_sms(&state, &event, &selection.invitation_ids).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Texts members whose push invitation has not arrived.
#[utoipa::path(
    tag = "invitations",
    params(("id" = EventId, Path)),
    request_body = InvitationSelection,
    responses((status = NO_CONTENT))
)]
#[post("/events/{id}/invitations/send-as-text")]
async fn send_invitations_as_text(
    state: Data<AppState>,
    event: HostedEvent,
    ValidJson(selection): ValidJson<InvitationSelection>,
) -> ApiResult<HttpResponse> {
    event.viewer.require_verification()?;
    send_as_sms(&state, &event, &selection.invitation_ids).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Sends the scheduled invitations at once.
#[utoipa::path(
    tag = "invitations",
    params(("id" = EventId, Path)),
    responses((status = NO_CONTENT))
)]
#[post("/events/{id}/invitations/send-now")]
async fn send_scheduled_invitations(
    state: Data<AppState>,
    event: HostedEvent,
) -> ApiResult<HttpResponse> {
    event.viewer.require_verification()?;
    release_scheduled_invitations(&state, &event).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn load_invitations(
    state: &AppState,
    event_id: EventId,
    is_included: impl Fn(&InvitationRecord) -> bool,
) -> ApiResult<Vec<Invitation>> {
    let records = list_invitation_records(&state.pool, event_id).await?.into_iter();
    let now = state.clock.now();
    Ok(records
        .filter(is_included)
        .map(|record| record.into_invitation(&state.config, now))
        .collect())
}

async fn load_draft(state: &AppState, event: &HostedEvent) -> ApiResult<InvitationDraft> {
    let pool = &state.pool;
    let content =
        find_event_content(pool, event.id).await?.ok_or_else(|| ApiError::not_found("event"))?;
    let card = get_card(pool, event.id).await?;
    let template =
        SmsTemplate::new(&content, SmsTopic::Invitation, card.sender_relation.as_deref());
    Ok(InvitationDraft {
        card: InvitationCard {
            message: card.message,
            image_url: card.image_id.map(|image_id| build_image_url(&state.config, image_id)),
            sender_relation: card.sender_relation,
        },
        sms_text: template.render_body(None),
        link_prefix: build_link_url(&state.config, ""),
        pending_invitees: list_pending_invitees(pool, event.id, event.host_id).await?,
        sms_quota: get_sms_quota(pool, event.host_id, state.clock.now()).await?,
    })
}
