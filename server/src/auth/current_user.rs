use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest};

use super::sessions::authenticate_token;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::{ExtractorFuture, get_state};
use crate::values::{Language, PhoneHash, SessionId, UserId};

/// The user of the request's bearer token. As an extractor, it answers 401 without one.
#[derive(Clone, Copy)]
pub struct CurrentUser {
    pub id: UserId,
    pub session_id: SessionId,
    /// `None` until the user has verified a phone number.
    pub phone_hash: Option<PhoneHash>,
    pub language: Language,
}

impl CurrentUser {
    pub fn is_verified(&self) -> bool {
        self.phone_hash.is_some()
    }

    pub fn require_verification(&self) -> ApiResult<()> {
        if self.is_verified() {
            return Ok(());
        }
        let message = "this action requires a verified phone number";
        Err(ApiError::new(ErrorCode::VerificationRequired, message))
    }
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = ExtractorFuture<Self>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let token = get_bearer_token(&request).unwrap_or_default();
            authenticate_token(get_state(&request), token).await
        })
    }
}

pub fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let (scheme, token) = request.headers().get(AUTHORIZATION)?.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}
