use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::values::ImageId;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImageSize {
    Full,
    Thumbnail,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Image {
    pub url: String,
    pub thumbnail_url: String,
}

impl Image {
    pub fn new(config: &Config, image_id: ImageId) -> Self {
        Self {
            url: build_image_url(config, image_id),
            thumbnail_url: build_thumbnail_url(config, image_id),
        }
    }
}

pub fn build_image_url(config: &Config, image_id: ImageId) -> String {
    config.build_public_url(&format!("/images/{image_id}/full.jpg"))
}

pub fn build_thumbnail_url(config: &Config, image_id: ImageId) -> String {
    config.build_public_url(&format!("/images/{image_id}/thumbnail.jpg"))
}

/// Extracts the ID from an image URL. The origin is ignored, so `PUBLIC_BASE_URL` can change.
pub fn parse_image_url(url: &str, field: &str) -> ApiResult<ImageId> {
    let id = url.rsplit('/').nth(1).and_then(|segment| segment.parse().ok());
    id.map(ImageId).ok_or_else(|| ApiError::invalid_field(field, "is not a url from POST /images"))
}
