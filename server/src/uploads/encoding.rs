//! Re-encoding. Only pixels reach the output, so no metadata of the input survives.

use std::io::Cursor;

use anyhow::Context;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageReader, Limits, Rgba, RgbaImage,
    codecs::jpeg::JpegEncoder, imageops,
};

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_PIXEL_COUNT: u64 = 25_000_000;
/// 8-bit RGBA at the pixel limit. A 16-bit PNG reaches this limit first.
const MAX_DECODED_BYTES: u64 = MAX_PIXEL_COUNT * 4;
/// Bounds the metadata and one row of a PNG file. Both are compressed, so the file's size does not.
const MAX_DECODER_BUFFER_BYTES: u64 = 32 * 1024 * 1024;
const FULL_EDGE_PIXELS: u32 = 2048;
const THUMBNAIL_EDGE_PIXELS: u32 = 640;
const JPEG_QUALITY: u8 = 82;

/// The JPEG files of one photo.
pub struct EncodedPhoto {
    pub full: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

/// Converts a JPEG or PNG file, recognized by its content, to upright and opaque JPEG files.
pub fn reencode_photo(file: &[u8]) -> ApiResult<EncodedPhoto> {
    let mut decoder = open_decoder(file)?;
    let orientation = decoder.orientation()?;
    let mut image = downscale_image(DynamicImage::from_decoder(decoder)?, FULL_EDGE_PIXELS);
    image.apply_orientation(orientation);
    let image = flatten_transparency(image);

    Ok(EncodedPhoto {
        full: encode_jpeg(&image)?,
        thumbnail: encode_jpeg(&downscale_image(image, THUMBNAIL_EDGE_PIXELS))?,
    })
}

/// Reads the header, and refuses a file whose decoding would exceed a limit.
fn open_decoder(file: &[u8]) -> ApiResult<impl ImageDecoder> {
    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_DECODER_BUFFER_BYTES);
    let mut reader = ImageReader::new(Cursor::new(file))
        .with_guessed_format()
        .map_err(ImageError::from)?;
    reader.limits(limits);

    let decoder = reader.into_decoder()?;
    let (width, height) = decoder.dimensions();
    let pixel_count = u64::from(width) * u64::from(height);
    if pixel_count > MAX_PIXEL_COUNT || decoder.total_bytes() > MAX_DECODED_BYTES {
        return Err(ErrorCode::PhotoTooLarge.into());
    }
    Ok(decoder)
}

fn downscale_image(image: DynamicImage, max_edge_pixels: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_edge_pixels {
        return image;
    }
    image.thumbnail(max_edge_pixels, max_edge_pixels)
}

/// Composites onto white. Dropping the alpha channel would expose the color of invisible pixels.
fn flatten_transparency(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image.into_rgb8().into();
    }
    let mut background = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut background, &image.into_rgba8(), 0, 0);
    DynamicImage::from(background).into_rgb8().into()
}

fn encode_jpeg(image: &DynamicImage) -> anyhow::Result<Vec<u8>> {
    let mut file = Vec::new();
    image
        .write_with_encoder(JpegEncoder::new_with_quality(&mut file, JPEG_QUALITY))
        .context("cannot encode the photo as JPEG")?;
    Ok(file)
}

impl From<ImageError> for ApiError {
    fn from(error: ImageError) -> Self {
        match error {
            ImageError::Limits(_) => ErrorCode::PhotoTooLarge.into(),
            _ => ErrorCode::UnsupportedPhoto.into(),
        }
    }
}
