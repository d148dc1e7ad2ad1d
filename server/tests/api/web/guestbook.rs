use serde_json::json;

use super::fixture::*;
use crate::support::*;

const DELETE_ACTION_PATTERN: &str = r#"(/guestbook/[^"]+/delete)"#;
const MESSAGE_PATTERN: &str = r">Message (\d+)<";

#[tokio::test]
async fn entry_is_shown_to_other_guests_and_to_the_host() {
    let fixture = Fixture::new().await;

    fixture.open_invitation().await.sign_guestbook("축하해요 🎉", RECIPIENT_NUMBER).await;

    fixture.open_share_link().await.get("").await.assert_page(200, "축하해요 🎉");
    assert_eq!(fixture.get_as_host("/guestbook").await["items"][0]["message"], "축하해요 🎉");
}

#[tokio::test]
async fn message_over_300_characters_is_refused_and_kept() {
    let fixture = Fixture::new().await;
    let message = "가".repeat(301);

    let page = fixture.open_invitation().await.sign_guestbook(&message, RECIPIENT_NUMBER).await;

    page.assert_page(422, "Shorten this to 300 characters");
    page.assert_page(422, &format!("{message}</textarea>"));
}

#[tokio::test]
async fn line_break_from_a_browser_counts_as_one_character() {
    let fixture = Fixture::new().await;
    let message = format!("{}\r\n나", "가".repeat(298));

    let page = fixture.open_invitation().await.sign_guestbook(&message, RECIPIENT_NUMBER).await;

    page.assert_page(200, "가\n나");
}

#[tokio::test]
async fn author_deletes_their_entry() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_share_link().await;
    let page = browser.sign_guestbook("See you soon", OTHER_NUMBER).await;

    browser.post(&page.list_captures(DELETE_ACTION_PATTERN)[0], &[]).await;

    assert_eq!(fixture.server.count_rows("guestbook_entries").await, 0);
}

#[tokio::test]
async fn repeated_deletion_returns_to_the_invitation() {
    let fixture = Fixture::new().await;
    let browser = fixture.open_share_link().await;
    let page = browser.sign_guestbook("See you soon", OTHER_NUMBER).await;
    let delete_action = &page.list_captures(DELETE_ACTION_PATTERN)[0];
    browser.post(delete_action, &[]).await;

    browser.post(delete_action, &[]).await.assert_page(200, "No messages yet.");
}

#[tokio::test]
async fn other_browsers_cannot_delete_an_entry() {
    let fixture = Fixture::new().await;
    let page = fixture.open_invitation().await.sign_guestbook("Hello", RECIPIENT_NUMBER).await;
    let delete_action = &page.list_captures(DELETE_ACTION_PATTERN)[0];
    let web_guest_browser = fixture.open_invitation().await;
    web_guest_browser.confirm_rsvp("yes", "Friend", OTHER_NUMBER).await;

    for browser in [fixture.open_invitation().await, web_guest_browser] {
        browser.get("").await.assert_text_absent(delete_action);
        assert_eq!(browser.post(delete_action, &[]).await.status, 403);
    }
    assert_eq!(fixture.server.count_rows("guestbook_entries").await, 1);
}

#[tokio::test]
async fn invitation_shows_the_newest_entries_and_leads_to_all_others() {
    let fixture = Fixture::new().await;
    for index in 1..=22 {
        let body = json!({ "name": "Mina", "message": format!("Message {index}") });
        let path = build_event_path(&fixture.event, "/guestbook");
        fixture.host.client.post(&path, body).await.expect_success();
    }
    let browser = fixture.open_invitation().await;

    let invitation = browser.get("").await;
    let first_page = browser.get("/guestbook").await;
    let next_query = &first_page.list_captures(r#"href="(\?cursor=[^"]+)""#)[0];
    let second_page = browser.get(&format!("/guestbook{next_query}")).await;

    invitation.assert_page(200, "See all messages");
    assert_eq!(invitation.list_captures(MESSAGE_PATTERN), ["22", "21", "20", "19"]);
    assert_eq!(first_page.list_captures(MESSAGE_PATTERN).len(), 20);
    assert_eq!(second_page.list_captures(MESSAGE_PATTERN), ["2", "1"]);
}
