use crate::support::{spawn_test_server, spawn_test_server_with};

#[tokio::test]
async fn page_is_korean_by_default() {
    let server = spawn_test_server().await;

    assert!(server.anonymous.get("/privacy").await.text.contains("<h1>개인정보 처리방침</h1>"));
}

#[tokio::test]
async fn lang_parameter_selects_english() {
    let server = spawn_test_server().await;

    assert!(
        server.anonymous.get("/privacy?lang=en").await.text.contains("<h1>Privacy notice</h1>")
    );
}

#[tokio::test]
async fn both_languages_list_the_same_number_of_retention_periods() {
    let server = spawn_test_server().await;

    let korean_page = server.anonymous.get("/privacy?lang=ko").await.text;
    let english_page = server.anonymous.get("/privacy?lang=en").await.text;

    assert_eq!(korean_page.matches("<tr>").count(), english_page.matches("<tr>").count());
}

#[tokio::test]
async fn page_shows_the_configured_contact() {
    let server = spawn_test_server_with(&[("PRIVACY_CONTACT", "privacy@example.com")]).await;

    assert!(server.anonymous.get("/privacy").await.text.contains("privacy@example.com"));
}
