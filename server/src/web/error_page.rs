//! Replaces the JSON error of a page route with a page that says what to do next.

use actix_web::body::{EitherBody, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::error::InternalError;
use actix_web::http::{Method, StatusCode, header};
use actix_web::middleware::Next;
use actix_web::{Error, HttpResponse};
use askama::Template;

use super::page::PageContext;
use crate::error::ApiResult;

const PAGE_PATH_PREFIXES: [&str; 2] = ["/i/", "/privacy"];

#[derive(Template)]
#[template(path = "error.html")]
struct ErrorPage {
    page: PageContext,
    status: StatusCode,
    retry_after_minutes: u32,
    is_form_submission: bool,
}

pub async fn render_page_errors(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<EitherBody<impl MessageBody>>, Error> {
    if !PAGE_PATH_PREFIXES.iter().any(|prefix| request.path().starts_with(prefix)) {
        return Ok(next.call(request).await?.map_into_left_body());
    }
    let page = PageContext::new(request.request());
    let is_form_submission = request.method() == Method::POST;

    match next.call(request).await {
        Ok(response) if response.response().error().is_none() => Ok(response.map_into_left_body()),
        Ok(response) => {
            let error_page = render_error_page(page, response.response(), is_form_submission)?;
            Ok(response.into_response(error_page).map_into_right_body())
        }
        Err(error) => {
            let error_page = render_error_page(page, &error.error_response(), is_form_submission)?;
            Err(InternalError::from_response(error, error_page).into())
        }
    }
}

fn render_error_page(
    page: PageContext,
    error_response: &HttpResponse<impl Sized>,
    is_form_submission: bool,
) -> ApiResult<HttpResponse> {
    let status = error_response.status();
    let retry_after = error_response.headers().get(header::RETRY_AFTER);
    let retry_after_seconds = retry_after.and_then(|value| value.to_str().ok()?.parse().ok());
    let retry_after_minutes = retry_after_seconds.map_or(1, |seconds: u32| seconds.div_ceil(60));

    let template = ErrorPage { page, status, retry_after_minutes, is_form_submission };
    let mut response = page.render_html(status, &template)?;
    if let Some(retry_after) = retry_after {
        response.headers_mut().insert(header::RETRY_AFTER, retry_after.clone());
    }
    Ok(response)
}
