use std::fmt::Display;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;

pub use crate::error_code::ErrorCode;

pub type ApiResult<T> = Result<T, ApiError>;

/// Every failure of a handler or job. Internal causes are logged and never returned.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{}", body.message)]
    Rejected { body: ErrorBody, retry_after: Option<TimeDelta> },
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error(transparent)]
    MediaStorage(#[from] object_store::Error),
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// Technical English for developers.
    pub message: String,
    /// The request field that caused the error.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<String>,
}

impl ErrorBody {
    fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self { code, message: message.into(), field: None }
    }
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self::Rejected { body: ErrorBody::new(code, message), retry_after: None }
    }

    /// An error caused by one field. The message is `field`, a colon and `problem`.
    pub fn for_field(code: ErrorCode, field: &str, problem: impl Display) -> Self {
        let message = format!("{field}: {problem}");
        let body = ErrorBody { code, message, field: Some(field.to_owned()) };
        Self::Rejected { body, retry_after: None }
    }

    pub fn invalid_field(field: &str, problem: impl Display) -> Self {
        Self::for_field(ErrorCode::ValidationFailed, field, problem)
    }

    pub fn not_found(resource_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource_name} not found"))
    }

    /// An error with a `Retry-After` header.
    pub fn rate_limited(code: ErrorCode, message: impl Into<String>, delay: TimeDelta) -> Self {
        Self::Rejected { body: ErrorBody::new(code, message), retry_after: Some(delay) }
    }

    pub fn code(&self) -> ErrorCode {
        self.to_body().code
    }

    fn to_body(&self) -> ErrorBody {
        match self {
            Self::Rejected { body, .. } => body.clone(),
            Self::Database(error) if is_transient(error) => {
                ErrorBody::new(ErrorCode::ServiceUnavailable, "the database is unavailable")
            }
            // A concurrent request deleted the event or account after it was authorized.
            Self::Database(sqlx::Error::Database(error)) if error.is_foreign_key_violation() => {
                ErrorBody::new(ErrorCode::NotFound, "a referenced resource no longer exists")
            }
            Self::MediaStorage(_) => {
                ErrorBody::new(ErrorCode::ServiceUnavailable, "the media storage is unavailable")
            }
            Self::Database(_) | Self::Internal(_) => {
                ErrorBody::new(ErrorCode::InternalError, "internal server error")
            }
        }
    }
}

/// Whether repeating the request can succeed.
fn is_transient(error: &sqlx::Error) -> bool {
    // Connection exception, transaction rollback, insufficient resources, operator intervention.
    const TRANSIENT_SQLSTATE_CLASSES: [&str; 4] = ["08", "40", "53", "57"];
    match error {
        sqlx::Error::Io(_) | sqlx::Error::Tls(_) | sqlx::Error::PoolTimedOut => true,
        // SQLx reports a connection that a proxy closes during the TLS negotiation this way.
        sqlx::Error::Protocol(_) => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|sqlstate| {
            TRANSIENT_SQLSTATE_CLASSES.iter().any(|class| sqlstate.starts_with(class))
        }),
        _ => false,
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code().into()
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if let Self::Rejected { retry_after: Some(delay), .. } = self {
            let delay_seconds = delay.as_seconds_f64().ceil().max(1.0);
            response.insert_header((header::RETRY_AFTER, delay_seconds.to_string()));
        }
        response.json(self.to_body())
    }
}
