//! Serves `static/`, which is embedded in the binary, under a URL that changes with its content.

use std::collections::BTreeMap;
use std::sync::LazyLock;

use actix_web::http::header::{self, ContentEncoding};
use actix_web::web::{Bytes, Path};
use actix_web::{HttpRequest, HttpResponse, get};
use flate2::Compression;
use include_dir::{Dir, include_dir};
use sha2::{Digest, Sha256};

use super::compression::{accepts_gzip, compress_body};
use crate::error::{ApiError, ApiResult};

/// All stylesheets are served as this one file, so that a page blocks on a single request.
const STYLESHEET_PATH: &str = "styles.css";

static STATIC_DIRECTORY: Dir = include_dir!("$CARGO_MANIFEST_DIR/static");
static ASSETS: LazyLock<BTreeMap<String, Asset>> = LazyLock::new(load_assets);
static ASSETS_VERSION: LazyLock<String> = LazyLock::new(hash_assets);

struct Asset {
    content_type: &'static str,
    body: Bytes,
    gzip_body: Option<Bytes>,
}

impl Asset {
    fn new(path: &str, body: Bytes) -> Self {
        let (content_type, is_text) = match path.rsplit('.').next() {
            Some("css") => ("text/css; charset=utf-8", true),
            Some("js") => ("text/javascript; charset=utf-8", true),
            Some("svg") => ("image/svg+xml", true),
            Some("jpg") => ("image/jpeg", false),
            Some("woff2") => ("font/woff2", false),
            _ => ("text/plain; charset=utf-8", true),
        };
        let gzip_body = is_text.then(|| compress_body(&body, Compression::best()));
        Self { content_type, body, gzip_body }
    }
}

/// Returns the root-relative URL of the file at `path` within `static/`.
pub fn build_asset_path(path: &str) -> String {
    format!("/assets/{}/{path}", *ASSETS_VERSION)
}

#[get("/assets/{version}/{path:.+}")]
pub async fn get_asset(
    request: HttpRequest,
    segments: Path<(String, String)>,
) -> ApiResult<HttpResponse> {
    let (version, path) = segments.into_inner();
    let asset = ASSETS.get(&path).ok_or_else(|| ApiError::not_found("asset"))?;
    // During a rolling deployment a page can name the version of another instance.
    let cache_control =
        if version == *ASSETS_VERSION { "public, max-age=31536000, immutable" } else { "no-cache" };

    let mut response = HttpResponse::Ok();
    response
        .content_type(asset.content_type)
        .insert_header((header::CACHE_CONTROL, cache_control))
        .insert_header((header::VARY, "Accept-Encoding"))
        .insert_header((header::X_CONTENT_TYPE_OPTIONS, "nosniff"));
    Ok(match asset.gzip_body.as_ref().filter(|_| accepts_gzip(&request)) {
        Some(gzip_body) => response.insert_header(ContentEncoding::Gzip).body(gzip_body.clone()),
        None => response.body(asset.body.clone()),
    })
}

fn load_assets() -> BTreeMap<String, Asset> {
    let files = STATIC_DIRECTORY.files().chain(STATIC_DIRECTORY.dirs().flat_map(Dir::files));
    let (stylesheets, mut bodies): (BTreeMap<_, _>, BTreeMap<_, _>) = files
        .map(|file| (file.path().display().to_string(), Bytes::from_static(file.contents())))
        .partition(|(path, _)| path.ends_with(".css"));
    bodies.insert(STYLESHEET_PATH.to_owned(), stylesheets.into_values().flatten().collect());
    bodies.into_iter().map(|(path, body)| (path.clone(), Asset::new(&path, body))).collect()
}

fn hash_assets() -> String {
    let mut hasher = Sha256::new();
    for asset in ASSETS.values() {
        hasher.update(&asset.body);
    }
    hex::encode(&hasher.finalize()[..5])
}
