use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// The stable identifier of an error, which the app translates.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,

    Unauthorized,
    InvalidCredentials,

    Forbidden,
    VerificationRequired,
    AccountSuspended,
    WrongPassword,

    NotFound,

    UsernameTaken,
    PhoneNumberInUse,
    VersionConflict,
    EventCancelled,
    RetryLimitReached,

    PayloadTooLarge,
    ImageTooLarge,
    ImportTooLarge,

    ValidationFailed,
    PhoneNumberNotSupported,
    WrongCode,
    CodeExpired,
    InvalidImage,
    ImportFileUnreadable,
    ImportHeaderNotFound,
    InviteeLimitReached,
    GuestLimitReached,

    RateLimited,
    SignInLocked,
    PhoneNumberLocked,
    CodeLimitReached,
    ContactLimitReached,
    SmsLimitReached,

    InternalError,

    SmsSendFailed,
    ServiceUnavailable,
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        use ErrorCode::*;
        match code {
            MalformedRequest => Self::BAD_REQUEST,
            Unauthorized | InvalidCredentials => Self::UNAUTHORIZED,
            Forbidden | VerificationRequired | AccountSuspended | WrongPassword => Self::FORBIDDEN,
            NotFound => Self::NOT_FOUND,
            UsernameTaken | PhoneNumberInUse | VersionConflict | EventCancelled
            | RetryLimitReached => Self::CONFLICT,
            PayloadTooLarge | ImageTooLarge | ImportTooLarge => Self::PAYLOAD_TOO_LARGE,
            ValidationFailed
            | PhoneNumberNotSupported
            | WrongCode
            | CodeExpired
            | InvalidImage
            | ImportFileUnreadable
            | ImportHeaderNotFound
            | InviteeLimitReached
            | GuestLimitReached => Self::UNPROCESSABLE_ENTITY,
            RateLimited | SignInLocked | PhoneNumberLocked | CodeLimitReached
            | ContactLimitReached | SmsLimitReached => Self::TOO_MANY_REQUESTS,
            InternalError => Self::INTERNAL_SERVER_ERROR,
            SmsSendFailed | ServiceUnavailable => Self::SERVICE_UNAVAILABLE,
        }
    }
}
