use reqwest::header::ACCEPT_ENCODING;
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::*;

const STYLESHEET_AND_SCRIPT_PATTERN: &str = r#""(/assets/[^"]+\.(?:css|js))""#;

async fn get_stylesheet_path(server: &TestServer) -> String {
    server.anonymous.get("/i/unknown").await.list_captures(STYLESHEET_AND_SCRIPT_PATTERN).remove(0)
}

async fn get_compressed_size(server: &TestServer, path: &str) -> usize {
    let client =
        reqwest::Client::builder().no_proxy().tls_certs_only([]).no_gzip().build().unwrap();
    let request = client.get(format!("{}{path}", server.anonymous.base_url));
    let response = request.header(ACCEPT_ENCODING, "gzip").send().await.unwrap();
    response.error_for_status().unwrap().bytes().await.unwrap().len()
}

/// Returns Hangul without repetition, which compresses worse than any real text.
fn generate_hangul(length: u32) -> String {
    let syllable_count = 11_172;
    (0..length).filter_map(|index| char::from_u32(0xAC00 + index * 7919 % syllable_count)).collect()
}

#[tokio::test]
async fn full_wedding_page_with_stylesheet_and_script_is_at_most_30_kb() {
    let build_member = |index| {
        let phone_e164 = format!("+82105550011{index}");
        json!({ "name": format!("가족 {index}"), "relation": "아버지", "phoneE164": phone_e164 })
    };
    let build_account = |index| {
        let account_number = format!("110-{index}23-45678{index}");
        json!({ "holderName": "박성수", "bankName": "신한은행", "accountNumber": account_number })
    };
    let fixture = Fixture::with_event(json!({
        "category": "wedding",
        "place": "서울 강남구 테헤란로 123 라온홀 3층",
        "description": generate_hangul(2000),
        "familyMembers": (0..6).map(build_member).collect::<Value>(),
        "giftAccounts": (0..6).map(build_account).collect::<Value>(),
    }))
    .await;
    let browser = fixture.open_invitation().await;
    for _ in 0..5 {
        browser.sign_guestbook(&generate_hangul(300), RECIPIENT_NUMBER).await;
    }

    let mut total_size = get_compressed_size(&fixture.server, &fixture.invitation_path).await;
    let asset_paths = browser.get("").await.list_captures(STYLESHEET_AND_SCRIPT_PATTERN);
    for path in &asset_paths {
        total_size += get_compressed_size(&fixture.server, path).await;
    }

    assert_eq!(asset_paths.len(), 2);
    assert!(total_size <= 30_000, "total_size is {total_size} bytes");
}

#[tokio::test]
async fn asset_of_the_current_version_is_immutable() {
    let server = spawn_test_server().await;

    let stylesheet = server.anonymous.get(&get_stylesheet_path(&server).await).await;

    assert_eq!(stylesheet.headers["cache-control"], "public, max-age=31536000, immutable");
}

#[tokio::test]
async fn asset_of_another_version_is_served_without_caching() {
    let server = spawn_test_server().await;

    let stylesheet = server.anonymous.get("/assets/0000000000/styles.css").await;

    assert_eq!(stylesheet.status, 200);
    assert_eq!(stylesheet.headers["cache-control"], "no-cache");
}

#[tokio::test]
async fn every_font_and_icon_in_the_stylesheet_is_served() {
    let server = spawn_test_server().await;
    let stylesheet_path = get_stylesheet_path(&server).await;

    let urls = server.anonymous.get(&stylesheet_path).await.list_captures(r"url\('([^']+)'\)");

    assert!(!urls.is_empty());
    for url in urls {
        let response = server.anonymous.get(&stylesheet_path.replace("styles.css", &url)).await;
        assert_eq!(response.status, 200, "{url}");
    }
}
