use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::*;

async fn upload_cover(fixture: &Fixture) -> Value {
    let url = upload_image(&fixture.host).await;
    update_event(&fixture.host, &fixture.event, json!({ "coverUrl": url })).await.expect_success();
    url
}

async fn assert_page_shows_image(fixture: &Fixture, image_url: &Value) {
    let page = fixture.open_invitation().await.get("").await;
    page.assert_page(200, &format!("<img src={image_url}"));
}

#[tokio::test]
async fn page_shows_the_uploaded_cover() {
    let fixture = Fixture::new().await;

    let cover_url = upload_cover(&fixture).await;

    assert_page_shows_image(&fixture, &cover_url).await;
}

#[tokio::test]
async fn page_prefers_the_card_image_to_the_cover() {
    let fixture = Fixture::new().await;
    upload_cover(&fixture).await;
    let image_url = upload_image(&fixture.host).await;

    let card_path = build_event_path(&fixture.event, "/invitation-card");
    fixture.host.client.put(&card_path, json!({ "imageUrl": image_url })).await.expect_success();

    assert_page_shows_image(&fixture, &image_url).await;
}
