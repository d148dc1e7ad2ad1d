use regex::Regex;
use reqwest::header::{ACCEPT_LANGUAGE, HeaderMap};

use crate::support::{TestResponse, send_request};

/// A client on one link. It prefers English, keeps cookies and follows redirects.
pub struct Browser {
    link_url: String,
    http_client: reqwest::Client,
}

impl Browser {
    /// Loads the link once, as a guest does before submitting anything.
    pub async fn open_link(link_url: String) -> Self {
        let headers = HeaderMap::from_iter([(ACCEPT_LANGUAGE, "en".parse().unwrap())]);
        let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]);
        let http_client = builder.cookie_store(true).default_headers(headers).build().unwrap();
        let browser = Self { link_url, http_client };
        browser.get("").await;
        browser
    }

    pub async fn get(&self, suffix: &str) -> TestResponse {
        send_request(self.http_client.get(format!("{}{suffix}", self.link_url))).await
    }

    pub async fn post(&self, suffix: &str, fields: &[(&str, &str)]) -> TestResponse {
        send_request(self.http_client.post(format!("{}{suffix}", self.link_url)).form(fields)).await
    }

    pub async fn submit_rsvp(&self, status: &str, name: &str, phone_number: &str) -> TestResponse {
        self.post("/rsvp", &[("status", status), ("name", name), ("phoneNumber", phone_number)])
            .await
    }

    /// Submits the form as the page returns it after asking to check `phone_e164`.
    pub async fn confirm_rsvp(&self, status: &str, name: &str, phone_e164: &str) -> TestResponse {
        let fields = [
            ("status", status),
            ("name", name),
            ("phoneNumber", phone_e164),
            ("confirmedPhoneNumber", phone_e164),
        ];
        self.post("/rsvp", &fields).await
    }

    pub async fn sign_guestbook(&self, message: &str, phone_number: &str) -> TestResponse {
        let fields = [("message", message), ("name", "Sunja"), ("phoneNumber", phone_number)];
        self.post("/guestbook", &fields).await
    }
}

impl TestResponse {
    #[track_caller]
    pub fn assert_page(&self, expected_status: u16, expected_text: &str) {
        assert_eq!(self.status, expected_status, "{}", self.text);
        assert_eq!(self.headers["content-type"], "text/html; charset=utf-8");
        assert!(self.text.contains(expected_text), "{expected_text:?} is not in {}", self.text);
    }

    #[track_caller]
    pub fn assert_text_absent(&self, unexpected_text: &str) {
        assert!(!self.text.contains(unexpected_text), "{unexpected_text:?} is in {}", self.text);
    }

    /// Returns the first group of each match of `pattern` in the body.
    pub fn list_captures(&self, pattern: &str) -> Vec<String> {
        let regex = Regex::new(pattern).unwrap();
        regex.captures_iter(&self.text).map(|captures| captures[1].to_owned()).collect()
    }
}
