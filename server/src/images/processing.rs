//! Decodes an upload and encodes it anew, so that no metadata and no foreign bytes are stored.

use std::fmt::Display;
use std::fs::File;
use std::io::{BufReader, Seek};

use anyhow::Context;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageReader, Rgba, RgbaImage, imageops};

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_PIXEL_COUNT: u64 = 50_000_000;
/// `MAX_PIXEL_COUNT` with 8-bit RGBA. It stops a 16-bit PNG from taking twice the memory.
const MAX_DECODED_BYTES: u64 = 4 * MAX_PIXEL_COUNT;
const FULL_SIZE_PX: u32 = 2048;
const THUMBNAIL_SIZE_PX: u32 = 480;
const JPEG_QUALITY: u8 = 85;

pub struct EncodedImage {
    pub full: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

pub fn convert_upload(mut file: File) -> ApiResult<EncodedImage> {
    file.rewind().context("cannot rewind the uploaded file")?;
    let reader = ImageReader::new(BufReader::new(file)).with_guessed_format();
    let reader = reader.context("cannot read the uploaded file")?;
    let mut decoder = reader.into_decoder().map_err(to_invalid_image_error)?;
    check_decoded_size(&decoder)?;
    let orientation = decoder.orientation().map_err(to_invalid_image_error)?;
    let decoded = DynamicImage::from_decoder(decoder).map_err(to_invalid_image_error)?;

    let mut image = flatten_onto_white(shrink_image(decoded, FULL_SIZE_PX));
    image.apply_orientation(orientation);
    let full = encode_jpeg(&image)?;
    let thumbnail = encode_jpeg(&shrink_image(image, THUMBNAIL_SIZE_PX))?;
    Ok(EncodedImage { full, thumbnail })
}

fn check_decoded_size(decoder: &impl ImageDecoder) -> ApiResult<()> {
    let (width, height) = decoder.dimensions();
    for (size, max_size, unit) in [
        (u64::from(width) * u64::from(height), MAX_PIXEL_COUNT, "pixels"),
        (decoder.total_bytes(), MAX_DECODED_BYTES, "bytes when decoded"),
    ] {
        if size > max_size {
            let problem = format!("has {size} {unit}; the maximum is {max_size}");
            return Err(ApiError::for_field(ErrorCode::ImageTooLarge, "file", problem));
        }
    }
    Ok(())
}

fn shrink_image(image: DynamicImage, max_size_px: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_size_px {
        return image;
    }
    image.thumbnail(max_size_px, max_size_px)
}

/// JPEG has no alpha channel, and dropping it would turn transparent areas black.
fn flatten_onto_white(image: DynamicImage) -> DynamicImage {
    if !image.color().has_alpha() {
        return image.into_rgb8().into();
    }
    let mut canvas = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut canvas, &image.into_rgba8(), 0, 0);
    DynamicImage::from(canvas).into_rgb8().into()
}

fn encode_jpeg(image: &DynamicImage) -> anyhow::Result<Vec<u8>> {
    let mut jpeg = Vec::new();
    image.write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY))?;
    Ok(jpeg)
}

fn to_invalid_image_error(error: impl Display) -> ApiError {
    let problem = format!("is not a JPEG, PNG or WebP image: {error}");
    ApiError::for_field(ErrorCode::InvalidImage, "file", problem)
}
