use std::fs::File;

use actix_web::web::Bytes;
use anyhow::{Context, ensure};
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use object_store::{ObjectStore, ObjectStoreExt};
use url::Url;

use super::processing::{EncodedImage, convert_upload};
use super::urls::ImageSize;
use crate::blocking_pool::BlockingPool;
use crate::error::ApiResult;
use crate::values::ImageId;

/// Each conversion holds one core and one decoded image.
const MAX_CONCURRENT_CONVERSIONS: usize = 2;

/// Converts uploads and keeps them at `MEDIA_STORAGE_URL`.
pub struct ImageStore {
    objects: PrefixStore<Box<dyn ObjectStore>>,
    conversion_pool: BlockingPool,
}

impl ImageStore {
    /// An `s3://` location takes its endpoint, region and keys from the `AWS_*` variables.
    pub fn new(storage_url: &Url) -> anyhow::Result<Self> {
        let scheme = storage_url.scheme();
        ensure!(
            matches!(scheme, "file" | "s3"),
            "MEDIA_STORAGE_URL has the scheme {scheme}; the supported schemes are file and s3"
        );
        // object_store also accepts names without the prefix, and would send an unrelated `TOKEN`.
        let options = std::env::vars().filter(|(name, _)| name.starts_with("AWS_"));
        let (store, prefix) = object_store::parse_url_opts(storage_url, options)
            .context("MEDIA_STORAGE_URL is invalid")?;
        Ok(Self {
            objects: PrefixStore::new(store, prefix),
            conversion_pool: BlockingPool::new(MAX_CONCURRENT_CONVERSIONS),
        })
    }

    pub(super) async fn convert_upload(&self, file: File) -> ApiResult<EncodedImage> {
        self.conversion_pool.run_task(move || convert_upload(file)).await?
    }

    pub(super) async fn write_image(&self, id: ImageId, image: EncodedImage) -> ApiResult<()> {
        for (size, jpeg) in [(ImageSize::Full, image.full), (ImageSize::Thumbnail, image.thumbnail)]
        {
            self.objects.put(&build_object_path(id, size), jpeg.into()).await?;
        }
        Ok(())
    }

    pub(super) async fn read_image(
        &self,
        id: ImageId,
        size: ImageSize,
    ) -> ApiResult<Option<Bytes>> {
        match self.objects.get(&build_object_path(id, size)).await {
            Ok(object) => Ok(Some(object.bytes().await?)),
            Err(object_store::Error::NotFound { .. }) => Ok(None),
            Err(error) => Err(error.into()),
        }
    }

    pub(super) async fn delete_image(&self, id: ImageId) -> ApiResult<()> {
        for size in [ImageSize::Full, ImageSize::Thumbnail] {
            match self.objects.delete(&build_object_path(id, size)).await {
                Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
                Err(error) => return Err(error.into()),
            }
        }
        Ok(())
    }
}

fn build_object_path(id: ImageId, size: ImageSize) -> Path {
    match size {
        ImageSize::Full => format!("{id}.jpg").into(),
        ImageSize::Thumbnail => format!("{id}-thumbnail.jpg").into(),
    }
}
