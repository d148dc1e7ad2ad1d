//! Uploaded images. Anyone who has an image's unguessable URL can read it.

mod cleanup;
mod processing;
mod queries;
mod routes;
mod store;
mod urls;

pub use cleanup::delete_unused_images;
pub use queries::{require_own_images, resolve_image_url};
pub use routes::configure_routes;
pub use store::ImageStore;
pub use urls::{Image, build_image_url, build_thumbnail_url, parse_image_url};
