use serde_json::json;

use super::fixture::*;

#[tokio::test]
async fn saved_card_appears_in_the_draft_without_blank_fields() {
    let fixture = Fixture::new().await;

    fixture.update_card(json!({ "message": " Come!\nPlease ", "senderRelation": " " })).await;

    let expected = json!({ "message": "Come!\nPlease", "imageUrl": null, "senderRelation": null });
    assert_eq!(fixture.get_draft().await["card"], expected);
}

#[tokio::test]
async fn message_of_301_characters_is_rejected() {
    let fixture = Fixture::new().await;

    fixture
        .update_card(json!({ "message": "가".repeat(301) }))
        .await
        .assert_invalid_field("message");
}

#[tokio::test]
async fn image_from_another_site_is_rejected() {
    let fixture = Fixture::new().await;

    let response = fixture.update_card(json!({ "imageUrl": "https://a.example/a.jpg" })).await;

    response.assert_invalid_field("imageUrl");
}

#[tokio::test]
async fn queued_text_carries_a_relation_that_is_saved_later() {
    let mut fixture = Fixture::new().await;
    fixture.update_event(json!({ "category": "wedding" })).await;
    fixture.invite_numbers(&[GUEST_NUMBER]).await.expect_success();

    fixture.update_card(json!({ "senderRelation": "장녀" })).await.expect_success();
    fixture.server.run_jobs().await;

    let texts = fixture.list_guest_texts().await;
    assert!(matches!(&texts[..], [text] if text.contains("장녀")), "{texts:?}");
}
