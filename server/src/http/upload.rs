use actix_multipart::MultipartError;
use actix_web::error::PayloadError;

use crate::error::{ApiError, ErrorCode};

/// Converts the error of a `MultipartForm` whose field `file` is limited to `max_size`.
pub fn to_upload_error(
    error: actix_web::Error,
    too_large_code: ErrorCode,
    max_size: &str,
) -> ApiError {
    match error.as_error() {
        Some(MultipartError::Payload(PayloadError::Overflow)) => ApiError::for_field(
            too_large_code,
            "file",
            format!("exceeds the maximum of {max_size}"),
        ),
        Some(MultipartError::MissingField(field)) => ApiError::invalid_field(field, "is required"),
        _ if error.as_response_error().status_code().is_server_error() => {
            anyhow::anyhow!("cannot buffer the upload: {error:?}").into()
        }
        _ => {
            let message = format!("the body is not a multipart form: {error}");
            ApiError::new(ErrorCode::MalformedRequest, message)
        }
    }
}
