//! The per-address rate limit of everything that needs no account. Each instance counts in memory.

use std::collections::HashSet;
use std::net::IpAddr;
use std::num::NonZeroU32;

use actix_web::Error;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::web::Data;
use chrono::TimeDelta;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, RateLimiter};

use super::client_address::get_client_address;
use crate::auth::get_bearer_token;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::build_openapi;
use crate::state::AppState;

/// One page or feed loads dozens of these files, and many guests can share one address.
const FILE_PATH_PREFIXES: [&str; 2] = ["/assets/", "/images/"];

pub struct IpRateLimiter {
    limiter: DefaultKeyedRateLimiter<Option<IpAddr>>,
    authenticated_routes: HashSet<String>,
}

impl IpRateLimiter {
    pub fn new(requests_per_minute: NonZeroU32) -> Self {
        Self {
            limiter: RateLimiter::keyed(governor::Quota::per_minute(requests_per_minute)),
            authenticated_routes: list_authenticated_routes(),
        }
    }

    fn count_request(&self, address: Option<IpAddr>) -> ApiResult<()> {
        self.limiter.check_key(&address).map_err(|denial| {
            let max_count = denial.quota().burst_size();
            let message = format!("the limit of {max_count} requests per minute is reached");
            let delay = TimeDelta::from_std(denial.wait_time_from(self.limiter.clock().now()));
            ApiError::rate_limited(ErrorCode::RateLimited, message, delay.unwrap_or_default())
        })
    }
}

pub async fn limit_request_rate(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    if !is_exempt(&state, &request) {
        let address = get_client_address(request.request(), state.config.trusted_proxy_count);
        if let Err(error) = state.ip_rate_limiter.count_request(address) {
            return Ok(request.error_response(error).map_into_right_body());
        }
    }
    Ok(next.call(request).await?.map_into_left_body())
}

/// Frees the memory of the addresses that are back at their full allowance.
pub async fn evict_idle_addresses(state: &AppState) -> ApiResult<u64> {
    state.ip_rate_limiter.limiter.retain_recent();
    state.ip_rate_limiter.limiter.shrink_to_fit();
    Ok(0)
}

/// A token exempts a request only when this server signed it and the route requires one.
fn is_exempt(state: &AppState, request: &ServiceRequest) -> bool {
    if FILE_PATH_PREFIXES.iter().any(|prefix| request.path().starts_with(prefix)) {
        return true;
    }
    let token = get_bearer_token(request.request());
    let routes = &state.ip_rate_limiter.authenticated_routes;
    token.and_then(|token| state.token_codec.decode_token(token)).is_some()
        && request.match_pattern().is_some_and(|pattern| routes.contains(&pattern))
}

/// Returns the route patterns whose operations all inherit the document's bearer requirement.
fn list_authenticated_routes() -> HashSet<String> {
    let mut paths = build_openapi().paths.paths;
    paths.retain(|_, item| {
        let operations = [&item.get, &item.post, &item.put, &item.patch, &item.delete];
        operations.into_iter().flatten().all(|operation| operation.security.is_none())
    });
    paths.into_keys().collect()
}
