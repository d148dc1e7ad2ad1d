//! Extractors that deserialize and validate input, and name the invalid field.

use std::fmt::Display;
use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::web::{self, Data};
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use garde::Validate;
use heck::ToLowerCamelCase;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const MAX_JSON_BODY_BYTES: usize = 1024 * 1024;

pub type ExtractorFuture<T> = LocalBoxFuture<'static, ApiResult<T>>;

pub struct ValidJson<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequest for ValidJson<T> {
    type Error = ApiError;
    type Future = ExtractorFuture<Self>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let payload = web::Payload::from_request(request, payload);
        Box::pin(async move {
            let body = read_body(payload.await.map_err(to_malformed_error)?).await?;
            validate_input(parse_json(&body)?).map(Self)
        })
    }
}

pub struct ValidQuery<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequest for ValidQuery<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let pairs = url::form_urlencoded::parse(request.query_string().as_bytes());
        let query = serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs));
        ready(query.map_err(to_field_error).and_then(validate_input).map(Self))
    }
}

/// Returns the state for use in an extractor.
pub fn get_state(request: &HttpRequest) -> &Data<AppState> {
    request.app_data().expect("create_app registers AppState")
}

/// A garde rule for the length of a list: `#[garde(custom(limit_entry_count(3)))]`.
pub fn limit_entry_count<T>(max_count: usize) -> impl FnOnce(&[T], &()) -> garde::Result {
    move |entries, ()| match entries.len() {
        count if count > max_count => {
            Err(garde::Error::new(format!("has {count} entries; the maximum is {max_count}")))
        }
        _ => Ok(()),
    }
}

async fn read_body(payload: web::Payload) -> ApiResult<web::Bytes> {
    let Ok(body) = payload.to_bytes_limited(MAX_JSON_BODY_BYTES).await else {
        let message = format!("the JSON body exceeds the maximum of {MAX_JSON_BODY_BYTES} bytes");
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
    };
    body.map_err(to_malformed_error)
}

fn parse_json<T: DeserializeOwned>(body: &[u8]) -> ApiResult<T> {
    // Parsing to a Value first separates syntax errors (400) from invalid fields (422).
    let object = serde_json::from_slice(body).map_err(to_malformed_error)?;
    serde_path_to_error::deserialize(serde_json::Value::Object(object)).map_err(to_field_error)
}

fn validate_input<T: Validate<Context = ()>>(input: T) -> ApiResult<T> {
    let report = input.validate().err();
    match report.as_ref().and_then(|report| report.iter().next()) {
        Some((path, error)) => Err(ApiError::invalid_field(&to_json_path(path), error)),
        None => Ok(input),
    }
}

/// Converts a path of Rust field names, such as `gift_accounts[0].bank_name`, to camelCase.
fn to_json_path(path: &garde::Path) -> String {
    let convert_segment = |segment: &str| match segment.split_once('[') {
        Some((name, index)) => format!("{}[{index}", name.to_lower_camel_case()),
        None => segment.to_lower_camel_case(),
    };
    path.to_string().split('.').map(convert_segment).collect::<Vec<_>>().join(".")
}

fn to_malformed_error(error: impl Display) -> ApiError {
    ApiError::new(ErrorCode::MalformedRequest, format!("the body is not a JSON object: {error}"))
}

fn to_field_error(error: serde_path_to_error::Error<impl Display>) -> ApiError {
    let problem = error.inner().to_string();
    // For a missing field, serde reports the path of the parent and the name only in the message.
    match problem.strip_prefix("missing field ") {
        Some(name) => {
            let path = format!("{}.{}", error.path(), name.trim_matches('`'));
            ApiError::invalid_field(path.trim_start_matches('.'), "is required")
        }
        None => ApiError::invalid_field(&error.path().to_string(), problem),
    }
}
