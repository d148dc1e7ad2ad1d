use reqwest::Method;
use serde_json::json;

use super::fixture::*;
use crate::support::*;

const MARKUP: &str = r#""><em>=1+1"#;
const ESCAPED_MARKUP: &str = "&#34;&#62;&#60;em&#62;=1+1";

#[tokio::test]
async fn markup_in_host_text_stays_text() {
    for category in ["birthday", "wedding", "funeral"] {
        let fixture = Fixture::with_event(json!({
            "category": category,
            "title": MARKUP,
            "place": MARKUP,
            "description": MARKUP,
            "familyMembers": [{ "name": MARKUP, "relation": MARKUP, "phoneE164": OTHER_NUMBER }],
            "giftAccounts": [{ "holderName": MARKUP, "bankName": MARKUP, "accountNumber": MARKUP }],
            "funeral": { "deceasedName": MARKUP, "room": MARKUP, "burialSite": MARKUP },
        }))
        .await;

        let page = fixture.open_invitation().await.get("").await;

        page.assert_page(200, &format!("<h1>{ESCAPED_MARKUP}</h1>"));
        page.assert_text_absent("<em>");
    }
}

#[tokio::test]
async fn markup_in_guest_text_stays_text_when_refused_and_when_saved() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_invitation().await;

    for (phone_number, expected_status) in [(MARKUP, 422), (RECIPIENT_NUMBER, 200)] {
        let fields = [("name", MARKUP), ("message", MARKUP), ("phoneNumber", phone_number)];

        let page = browser.post("/guestbook", &fields).await;

        page.assert_page(expected_status, ESCAPED_MARKUP);
        page.assert_text_absent("<em>");
    }
}

#[tokio::test]
async fn no_page_holds_a_number_or_hash_of_the_host_or_a_guest() {
    let fixture = Fixture::new().await;
    let recipient_browser = fixture.open_invitation().await;
    recipient_browser.sign_guestbook("Hello", RECIPIENT_NUMBER).await;
    let web_guest_browser = fixture.open_invitation().await;
    web_guest_browser.confirm_rsvp("yes", "Friend", OTHER_NUMBER).await;
    web_guest_browser.sign_guestbook("Hi", "").await;

    for browser in [recipient_browser, web_guest_browser, fixture.open_invitation().await] {
        for suffix in ["", "/guestbook", "/opt-out", "/report", "/calendar.ics"] {
            let response = browser.get(suffix).await;

            assert_eq!(response.status, 200);
            for phone_e164 in [RECIPIENT_NUMBER, OTHER_NUMBER, &fixture.host.phone_e164] {
                let (prefix, line_number) = phone_e164.trim_start_matches("+8210").split_at(4);
                response.assert_text_absent(&format!("{prefix}{line_number}"));
                response.assert_text_absent(&format!("{prefix}-{line_number}"));
                response.assert_text_absent(&hash_phone_number(&fixture.server, phone_e164));
            }
        }
    }
}

#[tokio::test]
async fn pages_forbid_caching_indexing_referrers_and_foreign_content() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_invitation().await;

    for suffix in ["", "/guestbook", "/opt-out", "/report", "/unknown"] {
        let headers = browser.get(suffix).await.headers;

        assert_eq!(headers["cache-control"], "no-store");
        assert_eq!(headers["x-robots-tag"], "noindex, nofollow");
        assert_eq!(headers["referrer-policy"], "no-referrer");
        let policy = headers["content-security-policy"].to_str().unwrap();
        assert!(policy.starts_with("default-src 'none';") && policy.contains("frame-ancestors"));
        for directive in policy.split("; ") {
            assert!(
                matches!(directive.split_once(' '), Some((_, "'self'" | "'none'"))),
                "{directive}"
            );
        }
    }
}

#[tokio::test]
async fn browser_cookie_is_http_only_same_site_and_secure_under_https() {
    let variables = [("PUBLIC_BASE_URL", "https://gibyeol.example"), ("TRUSTED_PROXY_COUNT", "0")];
    let fixture = Fixture::with_server(spawn_test_server_with(&variables).await, json!({})).await;

    let page = fixture.server.anonymous.get(&fixture.invitation_path).await;

    let cookie = page.headers["set-cookie"].to_str().unwrap();
    assert!(cookie.contains("; HttpOnly; SameSite=Lax; Secure; Path=/i;"), "{cookie}");
}

#[tokio::test]
async fn form_on_another_site_is_refused() {
    let fixture = Fixture::new().await;
    let path = format!("{}/rsvp", fixture.invitation_path);
    let fields = [("status", "no"), ("name", "Sunja"), ("phoneNumber", RECIPIENT_NUMBER)];
    let request = fixture.server.anonymous.build_request(Method::POST, &path).form(&fields);

    let page = send_request(request.header("sec-fetch-site", "cross-site")).await;

    assert_eq!(page.status, 403);
    assert!(fixture.list_answers().await.is_empty());
}
