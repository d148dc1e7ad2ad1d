use futures_util::future::join_all;
use reqwest::Method;

use super::fixture::*;
use crate::support::*;

async fn assert_counts(fixture: &Fixture, expected_view_count: u32, expected_state: &str) {
    assert_eq!(fixture.get_as_host("/insights").await["viewCount"], expected_view_count);
    assert_eq!(fixture.get_as_host("/invitations").await["items"][0]["state"], expected_state);
}

#[tokio::test]
async fn link_preview_changes_nothing() {
    let fixture = Fixture::new().await;

    for method in [Method::HEAD, Method::GET] {
        let request = fixture.server.anonymous.build_request(method, &fixture.invitation_path);
        assert_eq!(send_request(request).await.status, 200);
    }

    assert_counts(&fixture, 0, "sent").await;
    assert_eq!(fixture.server.count_rows("guests").await, 0);
}

#[tokio::test]
async fn invitation_counts_once_in_any_number_of_browsers() {
    let fixture = Fixture::new().await;
    let browsers = join_all((0..5).map(|_| fixture.open_invitation())).await;

    join_all(browsers.iter().map(|browser| browser.post("/view", &[]))).await;

    assert_counts(&fixture, 1, "opened").await;
}

#[tokio::test]
async fn share_link_counts_once_per_browser() {
    let fixture = Fixture::new().await;

    for _ in 0..2 {
        let browser = fixture.open_share_link().await;
        browser.post("/view", &[]).await;
        browser.get("").await;
        browser.post("/view", &[]).await;
    }

    assert_counts(&fixture, 2, "sent").await;
}

#[tokio::test]
async fn answer_without_javascript_counts_as_a_view() {
    let fixture = Fixture::new().await;

    fixture.open_invitation().await.submit_rsvp("yes", "Sunja", RECIPIENT_NUMBER).await;

    assert_counts(&fixture, 1, "opened").await;
}
