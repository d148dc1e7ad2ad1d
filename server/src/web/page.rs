//! What every HTML page shares: its language, its theme and its response headers.

use std::borrow::Cow;
use std::convert::Infallible;
use std::fmt::Display;
use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::http::StatusCode;
use actix_web::http::header::{self, AcceptLanguage, ContentEncoding, ContentType};
use actix_web::{FromRequest, HttpMessage, HttpRequest, HttpResponse};
use anyhow::Context;
use askama::Template;
use flate2::Compression;

use super::assets::build_asset_path;
use super::compression::{accepts_gzip, compress_body};
use crate::error::ApiResult;
use crate::values::{Category, Language};

const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; script-src 'self'; style-src 'self'; \
    img-src 'self'; font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; \
    frame-ancestors 'none'";

/// The `page` field of every template that extends `layout.html`.
#[derive(Clone, Copy)]
pub struct PageContext {
    pub language: Language,
    category: Option<Category>,
    accepts_gzip: bool,
}

impl PageContext {
    pub fn new(request: &HttpRequest) -> Self {
        let language = request.get_header().map(select_language).unwrap_or_default();
        Self { language, category: None, accepts_gzip: accepts_gzip(request) }
    }

    /// Selects the palette and the wording of `category`.
    pub fn with_category(self, category: Category) -> Self {
        Self { category: Some(category), ..self }
    }

    pub fn get_theme(&self) -> &'static str {
        self.category.map_or("default", Category::as_str)
    }

    pub fn get_asset_path(&self, path: &str) -> String {
        build_asset_path(path)
    }

    /// Weddings and funerals have private-use locales, which fall back to the plain language.
    pub fn get_text<'a>(&self, key: &'a str) -> Cow<'a, str> {
        let locale = match (self.category, self.language) {
            (Some(Category::Funeral), Language::Ko) => "ko-x-funeral",
            (Some(Category::Funeral), Language::En) => "en-x-funeral",
            (Some(Category::Wedding), Language::Ko) => "ko-x-wedding",
            (Some(Category::Wedding), Language::En) => "en-x-wedding",
            (_, language) => language.as_str(),
        };
        rust_i18n::t!(key, locale = locale)
    }

    /// Returns the text of `key` with `value` in place of `%{value}`.
    pub fn format_text(&self, key: &str, value: impl Display) -> String {
        self.get_text(key).replace("%{value}", &value.to_string())
    }

    pub fn render_html(
        &self,
        status: StatusCode,
        template: &impl Template,
    ) -> ApiResult<HttpResponse> {
        let html = template.render().context("rendering the template failed")?;
        let mut response = HttpResponse::build(status);
        response
            .insert_header(ContentType::html())
            .insert_header((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
            .insert_header((header::REFERRER_POLICY, "no-referrer"))
            .insert_header((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
            .insert_header(("x-robots-tag", "noindex, nofollow"));
        if !self.accepts_gzip {
            return Ok(response.body(html));
        }
        let gzip_body = compress_body(html.as_bytes(), Compression::fast());
        Ok(response.insert_header(ContentEncoding::Gzip).body(gzip_body))
    }
}

impl FromRequest for PageContext {
    type Error = Infallible;
    type Future = Ready<Result<Self, Infallible>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Ok(Self::new(request)))
    }
}

/// Returns the best supported language. A browser that names only other languages gets English.
fn select_language(accepted_languages: AcceptLanguage) -> Language {
    let mut fallback_language = Language::default();
    for tag in accepted_languages.ranked().iter().filter_map(|preference| preference.item()) {
        match tag.primary_language() {
            "ko" => return Language::Ko,
            "en" => return Language::En,
            _ => fallback_language = Language::En,
        }
    }
    fallback_language
}
