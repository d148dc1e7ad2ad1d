use std::io::Cursor;

use image::{DynamicImage, ImageFormat};
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::Value;

use super::{TestResponse, TestServer, TestUser, send_request};

pub fn encode_image(image: DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_image(DynamicImage::new_rgb8(width, height), ImageFormat::Jpeg)
}

pub fn build_upload_form(bytes: Vec<u8>) -> Form {
    Form::new().part("file", Part::bytes(bytes).file_name("upload"))
}

pub async fn upload_image_file(user: &TestUser, bytes: Vec<u8>) -> TestResponse {
    let form = build_upload_form(bytes);
    send_request(user.client.build_request(Method::POST, "/images").multipart(form)).await
}

/// Returns the `url` of a new image.
pub async fn upload_image(user: &TestUser) -> Value {
    upload_image_file(user, create_jpeg(8, 8)).await.expect_success()["url"].take()
}

pub fn count_stored_files(server: &TestServer) -> usize {
    server.media_directory.path().read_dir().unwrap().count()
}
