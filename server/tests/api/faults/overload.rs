//! Bursts and oversized input, sent to a server whose memory is capped.

use std::cell::Cell;

use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use tokio::io::{AsyncReadExt, copy, repeat};

use super::memory::{cap_memory_growth, get_peak_memory_mib};
use super::raw_request::start_post_request;
use crate::support::*;

const FEED_PATH: &str = "/events?tab=contacts";
const MEMORY_CAP_MIB: u64 = 512;
const MAX_REFUSAL_MEMORY_MIB: u64 = 100;

struct Fixture {
    process: ServerProcess,
    host: TestUser,
    initial_memory_mib: u64,
    _server: TestServer,
}

impl Fixture {
    async fn create() -> Self {
        let server = spawn_test_server().await;
        let process = ServerProcess::spawn(&server, &[]).await;
        let host = process.connect_user(&create_verified_user(&server, "minji").await);
        host.client.get(FEED_PATH).await.expect_success();
        cap_memory_growth(&process, MEMORY_CAP_MIB);
        Self { initial_memory_mib: get_peak_memory_mib(&process), process, host, _server: server }
    }

    /// Sends all requests at once, and requests the feed after the first response.
    async fn assert_feed_precedes_burst(
        &self,
        request_count: usize,
        send_burst_request: impl AsyncFn() -> TestResponse,
    ) {
        let response_count = Cell::new(0);
        let count_response = async || {
            send_burst_request().await.expect_success();
            response_count.update(|count| count + 1);
        };
        let get_feed = async {
            wait_until(async || response_count.get() > 0).await;
            self.host.client.get(FEED_PATH).await.expect_success();
            assert!(response_count.get() < request_count, "the feed waited for the whole burst");
        };
        tokio::join!(join_all((0..request_count).map(|_| count_response())), get_feed);
    }

    /// Announces 1 GiB and sends a quarter of it, so only an early refusal produces a status.
    async fn post_oversized_body(&self, path: &str, content_type: &str, prefix: &str) -> u16 {
        let header_line = format!("Content-Type: {content_type}");
        let (mut reader, mut writer) =
            start_post_request(&self.host.client, path, &header_line, 1 << 30).await;
        let mut body = prefix.as_bytes().chain(repeat(b'a').take(1 << 28));
        tokio::select! {
            status = reader.read_status() => status,
            Ok(byte_count) = copy(&mut body, &mut writer) => {
                panic!("{path} read {byte_count} bytes that start with {prefix:?}")
            }
        }
    }

    #[track_caller]
    fn assert_memory_growth_below(&self, max_growth_mib: u64) {
        let growth_mib = get_peak_memory_mib(&self.process).saturating_sub(self.initial_memory_mib);
        assert!(growth_mib < max_growth_mib, "the peak memory grew by {growth_mib} MiB");
    }
}

#[tokio::test]
async fn burst_of_sign_ins_neither_stalls_the_feed_nor_exhausts_memory() {
    let fixture = Fixture::create().await;
    let body = json!({ "username": "minji", "password": PASSWORD });
    let send_sign_in = async || fixture.process.anonymous.post("/auth/sign-in", body.clone()).await;

    fixture.assert_feed_precedes_burst(100, send_sign_in).await;

    // All 100 hashes at once would take 1,900 MiB.
    fixture.assert_memory_growth_below(150);
}

#[tokio::test]
async fn burst_of_large_images_neither_stalls_the_feed_nor_exhausts_memory() {
    let jpeg = create_jpeg(12_000, 2_000);
    let fixture = Fixture::create().await;
    let send_upload = async || upload_image_file(&fixture.host, jpeg.clone()).await;

    fixture.assert_feed_precedes_burst(8, send_upload).await;

    // All 8 decoded images at once would take 549 MiB.
    fixture.assert_memory_growth_below(300);
}

#[tokio::test]
async fn oversized_bodies_are_refused_before_their_end() {
    const MULTIPART: &str = "multipart/form-data; boundary=b";
    let fixture = Fixture::create().await;
    let event = create_event(&fixture.host, json!({})).await;
    let form_path = create_share_link(&fixture.host, event["id"].as_str().unwrap()).await + "/rsvp";
    let [file_part, unknown_part] = ["file", "unknown"]
        .map(|name| format!("--b\r\nContent-Disposition: form-data; name=\"{name}\"\r\n\r\n"));

    for (path, content_type, prefix, expected_status) in [
        ("/events", "application/json", "", 413),
        (form_path.as_str(), "application/x-www-form-urlencoded", "", 413),
        ("/gifts/import-preview", MULTIPART, file_part.as_str(), 413),
        ("/images", MULTIPART, file_part.as_str(), 413),
        ("/images", MULTIPART, unknown_part.as_str(), 413),
        ("/images", MULTIPART, "--b\r\nUnterminated-Header: ", 413),
        ("/images", MULTIPART, "no boundary", 413),
    ] {
        let status = fixture.post_oversized_body(path, content_type, prefix).await;
        assert_eq!(status, expected_status, "{path}: {prefix:?}");
    }

    fixture.assert_memory_growth_below(MAX_REFUSAL_MEMORY_MIB);
}

#[tokio::test]
async fn lists_that_fill_a_json_body_are_refused() {
    let fixture = Fixture::create().await;
    let hashes: Vec<_> = (0..15_000).map(|index| format!("{index:064x}")).collect();

    for (path, field) in
        [("/contacts/sync", "contactHashes"), ("/events", "shareList"), ("/events", "inviteList")]
    {
        let body = build_event_input(json!({ field: hashes }));
        fixture.host.client.post(path, body).await.assert_invalid_field(field);
    }

    fixture.assert_memory_growth_below(MAX_REFUSAL_MEMORY_MIB);
}

#[tokio::test]
async fn import_of_a_million_rows_or_columns_is_refused() {
    let fixture = Fixture::create().await;

    for text in ["a,1\n", ","] {
        let form = build_upload_form(text.repeat(1_000_000).into());
        let request = fixture.host.client.build_request(Method::POST, "/gifts/import-preview");
        send_request(request.multipart(form)).await.assert_error(413, "import_too_large");
    }

    fixture.assert_memory_growth_below(MAX_REFUSAL_MEMORY_MIB);
}

#[tokio::test]
async fn image_that_declares_256_megapixels_is_refused_before_decoding() {
    const FRAME_MARKER: [u8; 2] = [0xff, 0xc0];
    let fixture = Fixture::create().await;
    let mut jpeg = create_jpeg(8, 8);
    let size_index = jpeg.windows(2).position(|bytes| bytes == FRAME_MARKER).unwrap() + 5;
    jpeg[size_index..size_index + 4].copy_from_slice(&16_000_u16.to_be_bytes().repeat(2));

    let response = upload_image_file(&fixture.host, jpeg).await;

    response.assert_error(413, "image_too_large");
    fixture.assert_memory_growth_below(MAX_REFUSAL_MEMORY_MIB);
}
