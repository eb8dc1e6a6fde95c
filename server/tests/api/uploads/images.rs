//! Generated image files.

use image::{
    DynamicImage, ImageEncoder, Rgb, RgbImage,
    codecs::{jpeg::JpegEncoder, png::PngEncoder},
};

pub const EXIF_ARTIST: &[u8] = b"Yuna Kim\0";
pub const MAX_PHOTO_BYTES: usize = 10 * 1024 * 1024;

/// 64×32 pixels: the left half is black and the right half white.
fn generate_image() -> DynamicImage {
    RgbImage::from_fn(64, 32, |x, _| Rgb([if x < 32 { 0 } else { 255 }; 3])).into()
}

pub fn generate_jpeg() -> Vec<u8> {
    generate_jpeg_with_exif(1)
}

pub fn generate_padded_jpeg(byte_count: usize) -> Vec<u8> {
    let mut file = generate_jpeg();
    file.resize(byte_count, 0);
    file
}

pub fn generate_jpeg_with_exif(orientation: u8) -> Vec<u8> {
    let mut file = Vec::new();
    write_with_exif(JpegEncoder::new(&mut file), orientation);
    file
}

pub fn generate_png_with_exif() -> Vec<u8> {
    let mut file = Vec::new();
    write_with_exif(PngEncoder::new(&mut file), 1);
    file
}

pub fn encode_png(image: impl Into<DynamicImage>) -> Vec<u8> {
    let mut file = Vec::new();
    image
        .into()
        .write_with_encoder(PngEncoder::new(&mut file))
        .unwrap();
    file
}

fn write_with_exif(mut encoder: impl ImageEncoder, orientation: u8) {
    encoder.set_exif_metadata(build_exif(orientation)).unwrap();
    generate_image().write_with_encoder(encoder).unwrap();
}

/// A big-endian TIFF directory. An entry is a tag, a type, a count, and a value or its offset.
fn build_exif(orientation: u8) -> Vec<u8> {
    let header: &[u8] = b"MM\0\x2a\0\0\0\x08";
    let entry_count = [0, 2];
    let orientation_entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
    let artist_entry = [0x01, 0x3b, 0, 2, 0, 0, 0, 9, 0, 0, 0, 38];
    let next_directory_offset = [0; 4];
    [
        header,
        &entry_count,
        &orientation_entry,
        &artist_entry,
        &next_directory_offset,
        EXIF_ARTIST,
    ]
    .concat()
}
