//! The extractors that apply `event_access` to every route under `/events/{id}`.

use std::ops::Deref;

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use super::EventStatus;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::{ExtractorFuture, get_state};
use crate::values::{Category, EventId, TimeZone, UserId};

/// The event of the path's `{id}`. A missing and an invisible event give the same 404.
#[derive(Clone, Copy)]
pub struct VisibleEvent {
    pub id: EventId,
    pub host_id: UserId,
    pub status: EventStatus,
    pub category: Category,
    pub time_zone: TimeZone,
    pub end_at: DateTime<Utc>,
    pub viewer: CurrentUser,
}

/// A `VisibleEvent` whose viewer is its host. Any other viewer gets a 403.
#[derive(Clone, Copy)]
pub struct HostedEvent(pub VisibleEvent);

impl VisibleEvent {
    pub fn is_host(&self) -> bool {
        self.host_id == self.viewer.id
    }

    pub fn require_active(&self) -> ApiResult<()> {
        match self.status {
            EventStatus::Active => Ok(()),
            EventStatus::Cancelled => {
                Err(ApiError::new(ErrorCode::EventCancelled, "the event is cancelled"))
            }
        }
    }
}

pub async fn find_visible_event(
    db: impl PgExecutor<'_>,
    event_id: EventId,
    viewer: CurrentUser,
) -> sqlx::Result<Option<VisibleEvent>> {
    sqlx::query!(
        "SELECT e.host_id, e.status, e.category, e.time_zone, e.end_at
         FROM events e
         WHERE e.id = $1
           AND EXISTS (SELECT FROM event_access a WHERE a.event_id = $1 AND a.viewer_id = $2)",
        event_id.0,
        viewer.id.0,
    )
    .map(|row| VisibleEvent {
        id: event_id,
        host_id: row.host_id,
        status: row.status,
        category: row.category,
        time_zone: row.time_zone,
        end_at: row.end_at,
        viewer,
    })
    .fetch_optional(db)
    .await
}

impl FromRequest for VisibleEvent {
    type Error = ApiError;
    type Future = ExtractorFuture<Self>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let viewer = CurrentUser::extract(&request).await?;
            let id = request.match_info().query("id").parse();
            let event_id = id.map(EventId).map_err(|_| ApiError::not_found("event"))?;
            find_visible_event(&get_state(&request).pool, event_id, viewer)
                .await?
                .ok_or_else(|| ApiError::not_found("event"))
        })
    }
}

impl FromRequest for HostedEvent {
    type Error = ApiError;
    type Future = ExtractorFuture<Self>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let event = VisibleEvent::extract(request);
        Box::pin(async move {
            let event = event.await?;
            if !event.is_host() {
                let message = "this action is limited to the event's host";
                return Err(ApiError::new(ErrorCode::Forbidden, message));
            }
            Ok(Self(event))
        })
    }
}

impl Deref for HostedEvent {
    type Target = VisibleEvent;

    fn deref(&self) -> &VisibleEvent {
        &self.0
    }
}
