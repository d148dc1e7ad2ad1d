use chrono::TimeDelta;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, GenericImageView, ImageEncoder, ImageFormat, Rgb, RgbImage};
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::*;

const GPS_MAP_DATUM: &[u8] = b"WGS-84\0";

/// Big-endian EXIF with orientation 6 (rotate 90° clockwise) and a GPS directory.
fn build_exif() -> Vec<u8> {
    let header: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x02";
    let orientation_entry = b"\x01\x12\0\x03\0\0\0\x01\0\x06\0\0";
    let gps_pointer_entry = b"\x88\x25\0\x04\0\0\0\x01\0\0\0\x26\0\0\0\0";
    let gps_directory = b"\0\x01\0\x12\0\x02\0\0\0\x07\0\0\0\x38\0\0\0\0";
    [header, orientation_entry, gps_pointer_entry, gps_directory, GPS_MAP_DATUM].concat()
}

fn find_bytes(bytes: &[u8], pattern: &[u8]) -> Option<usize> {
    bytes.windows(pattern.len()).position(|window| window == pattern)
}

async fn fetch_image(server: &TestServer, url: &Value) -> reqwest::Response {
    let path = url.as_str().unwrap().strip_prefix(&server.anonymous.base_url).unwrap();
    server.anonymous.build_request(Method::GET, path).send().await.unwrap()
}

async fn download_image(server: &TestServer, url: &Value) -> DynamicImage {
    image::load_from_memory(&fetch_image(server, url).await.bytes().await.unwrap()).unwrap()
}

#[tokio::test]
async fn rotated_photo_with_gps_data_is_served_upright_and_without_it() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "user").await;
    let white_left_half = RgbImage::from_fn(64, 32, |x, _| Rgb([if x < 32 { 255 } else { 0 }; 3]));
    let mut photo = Vec::new();
    let mut encoder = JpegEncoder::new(&mut photo);
    encoder.set_exif_metadata(build_exif()).unwrap();
    white_left_half.write_with_encoder(encoder).unwrap();

    let uploaded = upload_image_file(&user, photo).await.expect_success();

    for url in [&uploaded["url"], &uploaded["thumbnailUrl"]] {
        let bytes = fetch_image(&server, url).await.bytes().await.unwrap();
        let image = image::load_from_memory(&bytes).unwrap();
        assert_eq!(image.dimensions(), (32, 64));
        assert!(image.get_pixel(16, 8)[0] > 240 && image.get_pixel(16, 56)[0] < 16);
        assert_eq!(find_bytes(&bytes, b"Exif").or(find_bytes(&bytes, GPS_MAP_DATUM)), None);
    }
}

#[tokio::test]
async fn upload_returns_503_when_the_media_location_is_not_writable() {
    let regular_file = tempfile::NamedTempFile::new().unwrap();
    let storage_url = url::Url::from_file_path(regular_file.path()).unwrap();
    let server = spawn_test_server_with(&[("MEDIA_STORAGE_URL", storage_url.as_str())]).await;
    let user = create_user(&server, "user").await;

    let response = upload_image_file(&user, create_jpeg(8, 8)).await;

    response.assert_error(503, "service_unavailable");
}

#[tokio::test]
async fn large_image_is_stored_in_two_reduced_sizes() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "user").await;

    let uploaded = upload_image_file(&user, create_jpeg(4096, 128)).await.expect_success();

    assert_eq!(download_image(&server, &uploaded["url"]).await.dimensions(), (2048, 64));
    assert_eq!(download_image(&server, &uploaded["thumbnailUrl"]).await.dimensions(), (480, 15));
}

#[tokio::test]
async fn transparent_area_becomes_white() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "user").await;

    for format in [ImageFormat::Png, ImageFormat::WebP] {
        let file = encode_image(DynamicImage::new_rgba8(8, 8), format);
        let uploaded = upload_image_file(&user, file).await.expect_success();

        assert_eq!(download_image(&server, &uploaded["url"]).await.get_pixel(4, 4).0, [255; 4]);
    }
}

#[tokio::test]
async fn image_is_served_as_immutable() {
    let server = spawn_test_server().await;
    let url = upload_image(&create_user(&server, "user").await).await;

    let response = fetch_image(&server, &url).await;

    assert_eq!(response.headers()["cache-control"], "private, max-age=31536000, immutable");
}

#[tokio::test]
async fn file_that_is_no_image_is_rejected() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "user").await;

    for file in [b"<svg onload='alert(1)'/>".to_vec(), Vec::new(), create_jpeg(8, 8)[..40].to_vec()]
    {
        upload_image_file(&user, file).await.assert_error(422, "invalid_image");
    }
    assert_eq!(count_stored_files(&server), 0);
}

#[tokio::test]
async fn file_past_15_mib_is_rejected() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "user").await;

    let response = upload_image_file(&user, vec![0; 15 * 1024 * 1024 + 1]).await;

    response.assert_error(413, "image_too_large");
}

#[tokio::test]
async fn image_past_50_megapixels_is_rejected_by_its_header() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "user").await;
    let mut jpeg = create_jpeg(8, 8);
    let dimensions_index = find_bytes(&jpeg, b"\xff\xc0").unwrap() + 5;
    jpeg[dimensions_index..][..4].copy_from_slice(&8_000_u16.to_be_bytes().repeat(2));

    let response = upload_image_file(&user, jpeg).await;

    response.assert_error(413, "image_too_large");
}

#[tokio::test]
async fn upload_without_a_multipart_body_is_rejected() {
    let server = spawn_test_server().await;
    let user = create_user(&server, "user").await;

    user.client.post("/images", json!({})).await.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn event_cannot_use_another_users_image() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let url = upload_image(&create_user(&server, "other").await).await;

    post_event(&host, json!({ "coverUrl": url })).await.assert_invalid_field("coverUrl");
    post_event(&host, json!({ "photoUrls": [url] })).await.assert_invalid_field("photoUrls");
}

#[tokio::test]
async fn edit_reorders_and_removes_photos() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let urls = [upload_image(&host).await, upload_image(&host).await, upload_image(&host).await];
    let event = create_event(&host, json!({ "photoUrls": urls })).await;

    let edited = update_event(&host, &event, json!({ "photoUrls": [urls[2], urls[0]] })).await;

    let photos = edited.json["photos"].as_array().unwrap();
    assert_eq!(photos.iter().map(|photo| &photo["url"]).collect::<Vec<_>>(), [&urls[2], &urls[0]]);
}

#[tokio::test]
async fn event_has_at_most_12_photos() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let url = upload_image(&host).await;

    assert_eq!(post_event(&host, json!({ "photoUrls": vec![&url; 12] })).await.status, 201);
    post_event(&host, json!({ "photoUrls": vec![&url; 13] }))
        .await
        .assert_invalid_field("photoUrls");
}

#[tokio::test]
async fn job_keeps_a_fresh_upload() {
    let server = spawn_test_server().await;
    let url = upload_image(&create_user(&server, "user").await).await;

    server.run_jobs().await;

    assert_eq!(fetch_image(&server, &url).await.status(), 200);
}

#[tokio::test]
async fn job_deletes_only_unused_images_after_a_day() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    let urls = [upload_image(&host).await, upload_image(&host).await, upload_image(&host).await];
    create_event(&host, json!({ "coverUrl": urls[0], "photoUrls": [urls[1]] })).await;

    server.clock.advance_by(TimeDelta::hours(25));
    server.run_jobs().await;

    for (url, expected_status) in urls.iter().zip([200, 200, 404]) {
        assert_eq!(fetch_image(&server, url).await.status(), expected_status);
    }
}

#[tokio::test]
async fn job_deletes_the_images_of_a_deleted_account_at_once() {
    let server = spawn_test_server().await;
    let host = create_verified_user(&server, "host").await;
    create_event(&host, json!({ "coverUrl": upload_image(&host).await })).await;

    sqlx::query("DELETE FROM users").execute(&server.state.pool).await.unwrap();
    server.run_jobs().await;

    assert_eq!(count_stored_files(&server), 0);
}
