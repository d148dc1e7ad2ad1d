//! The browser that opened a link, and what its cookies prove.

use std::future::{Ready, ready};

use actix_web::cookie::time::Duration;
use actix_web::cookie::{Cookie, SameSite};
use actix_web::dev::Payload;
use actix_web::http::{Method, header};
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest, HttpResponse};
use anyhow::Context;
use hex::FromHex;
use hmac::{Hmac, KeyInit, Mac};
use secrecy::ExposeSecret;
use sha2::{Digest, Sha256};

use super::page::PageContext;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::guests::GuestIdentity;
use crate::http::get_state;
use crate::invitations::{EventLink, LinkedInvitation, is_well_formed_token, resolve_link};
use crate::state::AppState;
use crate::values::PhoneNumber;

const BROWSER_COOKIE_NAME: &str = "gibyeol_browser";
const ROLE_COOKIE_NAME: &str = "gibyeol_role";
/// The longest lifetime that browsers accept.
const COOKIE_LIFETIME: Duration = Duration::days(400);

/// What a browser became on one link by submitting a phone number.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Role {
    Recipient,
    WebGuest,
}

pub struct Visitor {
    pub token: String,
    pub page: PageContext,
    pub role: Option<Role>,
    browser_secret: [u8; 32],
    has_browser_cookie: bool,
    state: Data<AppState>,
}

impl Visitor {
    fn new(request: &HttpRequest) -> ApiResult<Self> {
        let token = request.match_info().query("token");
        if !is_well_formed_token(token) {
            return Err(ApiError::not_found("link"));
        }
        reject_cross_site_post(request)?;

        let browser_secret = read_hex_cookie(request, BROWSER_COOKIE_NAME);
        let mut visitor = Self {
            token: token.to_owned(),
            page: PageContext::new(request),
            role: None,
            browser_secret: browser_secret.unwrap_or_else(rand::random),
            has_browser_cookie: browser_secret.is_some(),
            state: get_state(request).clone(),
        };
        visitor.role = read_hex_cookie(request, ROLE_COOKIE_NAME).and_then(|signature| {
            let is_signed = |role: &Role| visitor.sign_role(*role).verify_slice(&signature).is_ok();
            [Role::Recipient, Role::WebGuest].into_iter().find(is_signed)
        });
        Ok(visitor)
    }

    pub fn is_recipient(&self) -> bool {
        self.role == Some(Role::Recipient)
    }

    /// Returns the path of the link followed by `suffix`.
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/i/{}{suffix}", self.token)
    }

    pub async fn require_link(&self) -> ApiResult<EventLink> {
        let link = resolve_link(&self.state.pool, &self.token).await?;
        link.ok_or_else(|| ApiError::not_found("link"))
    }

    /// Returns the guest whose data this browser may read and change.
    pub fn get_identity(&self, link: &EventLink) -> Option<GuestIdentity> {
        match self.role? {
            Role::Recipient => link.invitation.as_ref().map(get_recipient_identity),
            Role::WebGuest => Some(self.get_browser_identity(link, None)),
        }
    }

    pub fn get_browser_identity(
        &self,
        link: &EventLink,
        typed_phone_number: Option<PhoneNumber>,
    ) -> GuestIdentity {
        // The event's ID keeps the stored hashes from linking one browser across events.
        let hasher = Sha256::new().chain_update(self.browser_secret).chain_update(link.event_id.0);
        GuestIdentity::Browser { secret_hash: hasher.finalize().into(), typed_phone_number }
    }

    pub fn redirect_to(&self, suffix: &str) -> HttpResponse {
        HttpResponse::SeeOther().insert_header((header::LOCATION, self.build_path(suffix))).finish()
    }

    /// Stores `role` in the browser and redirects to the page that shows what was saved. A browser
    /// that refuses cookies would see an empty form there, so it gets a confirmation instead.
    pub fn redirect_after_save(&self, role: Role, suffix: &str) -> ApiResult<HttpResponse> {
        let mut response =
            self.redirect_to(if self.has_browser_cookie { suffix } else { "/saved" });
        let signature = self.sign_role(role).finalize().into_bytes();
        self.add_cookie(&mut response, ROLE_COOKIE_NAME, &signature, self.build_path(""))?;
        self.add_browser_cookie(&mut response)?;
        Ok(response)
    }

    /// The secret is issued with the page, so that a repeated submission names the same guest.
    pub fn add_browser_cookie(&self, response: &mut HttpResponse) -> ApiResult<()> {
        self.add_cookie(response, BROWSER_COOKIE_NAME, &self.browser_secret, "/i".to_owned())
    }

    fn add_cookie(
        &self,
        response: &mut HttpResponse,
        name: &str,
        value: &[u8],
        path: String,
    ) -> ApiResult<()> {
        let cookie = Cookie::build(name, hex::encode(value))
            .path(path)
            .max_age(COOKIE_LIFETIME)
            .http_only(true)
            .same_site(SameSite::Lax)
            .secure(self.state.config.public_base_url.scheme() == "https");
        Ok(response.add_cookie(&cookie.finish()).context("the cookie is not a valid header")?)
    }

    /// The signature holds for one link in one browser.
    fn sign_role(&self, role: Role) -> Hmac<Sha256> {
        let label = match role {
            Role::Recipient => "recipient:",
            Role::WebGuest => "web-guest:",
        };
        Hmac::<Sha256>::new_from_slice(self.state.config.jwt_secret.expose_secret().as_bytes())
            .expect("HMAC accepts a key of any length")
            .chain_update(label)
            .chain_update(&self.token)
            .chain_update(self.browser_secret)
    }
}

impl FromRequest for Visitor {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Self::new(request))
    }
}

pub fn get_recipient_identity(invitation: &LinkedInvitation) -> GuestIdentity {
    match invitation.recipient_user_id {
        Some(user_id) => GuestIdentity::Member(user_id),
        None => GuestIdentity::Recipient(invitation.recipient_hash),
    }
}

fn read_hex_cookie(request: &HttpRequest, name: &str) -> Option<[u8; 32]> {
    FromHex::from_hex(request.cookie(name)?.value()).ok()
}

/// Such a request carries no cookies, so its response would replace the browser's secret.
fn reject_cross_site_post(request: &HttpRequest) -> ApiResult<()> {
    let fetch_site = request.headers().get("sec-fetch-site");
    if request.method() == Method::POST && fetch_site.is_some_and(|site| site == "cross-site") {
        return Err(ApiError::new(ErrorCode::Forbidden, "Sec-Fetch-Site is cross-site"));
    }
    Ok(())
}
