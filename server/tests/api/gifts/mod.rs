mod import_csv;
mod import_limits;
mod import_xlsx;
mod records;
mod summary;
mod sync;
mod workbook;

use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    TestResponse, TestUser, create_user, merge_objects, send_request, spawn_test_server,
};

fn build_gift(overrides: Value) -> Value {
    let gift = json!({
        "id": Uuid::new_v4(),
        "direction": "received",
        "counterpartName": "김민수",
        "amountKRW": 100_000,
        "method": "cash",
        "date": "2026-05-18",
        "category": "wedding",
    });
    merge_objects(gift, overrides)
}

async fn create_gift(owner: &TestUser, overrides: Value) -> Value {
    owner.client.post("/gifts", build_gift(overrides)).await.expect_success()
}

fn build_gift_path(gift: &Value) -> String {
    format!("/gifts/{}", gift["id"].as_str().unwrap())
}

async fn update_gift(user: &TestUser, gift: &Value, changes: Value) -> TestResponse {
    user.client.put(&build_gift_path(gift), merge_objects(gift.clone(), changes)).await
}

/// Converts an array of objects to an array of rows with the values of `field_names`.
fn select_fields(objects: &Value, field_names: &[&str]) -> Value {
    let select_row =
        |object: &Value| field_names.iter().map(|name| object[name].clone()).collect::<Value>();
    objects.as_array().unwrap().iter().map(select_row).collect()
}

async fn upload_ledger(user: &TestUser, query: &str, file: impl Into<Vec<u8>>) -> TestResponse {
    let form = Form::new().part("file", Part::bytes(file.into()).file_name("ledger"));
    let request = user.client.build_request(Method::POST, &format!("/gifts/import-preview{query}"));
    send_request(request.multipart(form)).await
}

/// Uploads `file` as a new user of a new server.
async fn preview_file(file: impl Into<Vec<u8>>) -> TestResponse {
    let server = spawn_test_server().await;
    upload_ledger(&create_user(&server, "minji").await, "", file).await
}
