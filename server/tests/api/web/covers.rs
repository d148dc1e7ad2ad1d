use serde_json::{Value, json};
use uuid::Uuid;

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

/// Returns the page of a new event without a cover, whose ID ends with `last_byte`.
async fn get_default_cover_page(fixture: &Fixture, category: &str, last_byte: u8) -> TestResponse {
    let id = Uuid::from_u128(Uuid::new_v4().as_u128() << 8 | u128::from(last_byte));
    create_event(&fixture.host, json!({ "id": id, "category": category })).await;
    fixture.server.anonymous.get(&create_share_link(&fixture.host, &id.to_string()).await).await
}

#[tokio::test]
async fn last_byte_of_the_event_id_selects_the_default_cover() {
    let page = get_default_cover_page(&Fixture::new().await, "birthday", 4).await;

    page.assert_page(200, "/covers/birthday-balloons.svg");
}

#[tokio::test]
async fn every_default_cover_exists_and_has_a_raster_preview() {
    let fixture = Fixture::new().await;
    let client = &fixture.server.anonymous;

    for category in ["meetup", "appointment", "school", "birthday", "wedding", "funeral", "other"] {
        for last_byte in 0..4 {
            let page = get_default_cover_page(&fixture, category, last_byte).await;

            let preview_path =
                &page.list_captures(r#""og:image" content="http://[^/]+([^"]+)""#)[0];
            let cover_path = &page.list_captures(r#"class="cover"><img src="([^"]+)""#)[0];
            assert_eq!(client.get(preview_path).await.headers["content-type"], "image/jpeg");
            assert_eq!(client.get(cover_path).await.headers["content-type"], "image/svg+xml");
        }
    }
}
