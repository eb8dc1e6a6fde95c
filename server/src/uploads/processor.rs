//! Bounds the memory and the CPU time that concurrent uploads take from one process.

use std::{sync::Arc, time::Duration};

use anyhow::Context;
use axum::extract::multipart::Field;
use tokio::{
    sync::{OwnedSemaphorePermit, Semaphore},
    task::spawn_blocking,
    time::timeout,
};

use super::encoding::{EncodedPhoto, reencode_photo};
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_PHOTO_BYTES: usize = 10 * 1024 * 1024;
/// One photo, plus the multipart framing and a few text fields.
pub const MAX_PHOTO_FORM_BYTES: usize = MAX_PHOTO_BYTES + 16 * 1024;
const MAX_BUFFERED_BYTES: usize = 24 * MAX_PHOTO_BYTES;
const MAX_CONCURRENT_DECODERS: usize = 2;
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(120);

pub struct PhotoProcessor {
    /// One permit per byte of the files that are being received or wait for a decoder.
    buffer_permits: Arc<Semaphore>,
    decoder_permits: Arc<Semaphore>,
}

/// An uploaded file, which counts against `MAX_BUFFERED_BYTES` until it is dropped.
pub struct BufferedFile {
    bytes: Vec<u8>,
    permit: OwnedSemaphorePermit,
}

impl Default for PhotoProcessor {
    fn default() -> Self {
        Self {
            buffer_permits: Arc::new(Semaphore::new(MAX_BUFFERED_BYTES)),
            decoder_permits: Arc::new(Semaphore::new(MAX_CONCURRENT_DECODERS)),
        }
    }
}

impl PhotoProcessor {
    pub async fn receive_file(&self, field: Field<'_>) -> ApiResult<BufferedFile> {
        timeout(RECEIVE_TIMEOUT, self.buffer_chunks(field))
            .await
            .map_err(|_| {
                ApiError::from(ErrorCode::InvalidRequest).with_message(format!(
                    "the file did not arrive within {RECEIVE_TIMEOUT:?}"
                ))
            })?
    }

    /// Waits for a free decoder, then re-encodes `file` on a blocking thread.
    pub async fn encode_file(&self, file: BufferedFile) -> ApiResult<EncodedPhoto> {
        let decoder_permit = Arc::clone(&self.decoder_permits)
            .acquire_owned()
            .await
            .context("the decoder semaphore is closed")?;

        // The thread owns both permits, because it outlives a cancelled request.
        spawn_blocking(move || {
            let result = reencode_photo(&file.bytes);
            drop((file, decoder_permit));
            result
        })
        .await
        .context("the photo decoder panicked")?
    }

    async fn buffer_chunks(&self, mut field: Field<'_>) -> ApiResult<BufferedFile> {
        let mut file = BufferedFile {
            bytes: Vec::new(),
            permit: self.reserve_bytes(0)?,
        };
        while let Some(chunk) = field.chunk().await? {
            if file.bytes.len() + chunk.len() > MAX_PHOTO_BYTES {
                return Err(ErrorCode::PhotoTooLarge.into());
            }
            file.permit.merge(self.reserve_bytes(chunk.len())?);
            file.bytes.extend_from_slice(&chunk);
        }
        Ok(file)
    }

    /// Never waits: partly received files that wait for each other's permits would deadlock.
    fn reserve_bytes(&self, byte_count: usize) -> ApiResult<OwnedSemaphorePermit> {
        Arc::clone(&self.buffer_permits)
            .try_acquire_many_owned(byte_count as u32)
            .map_err(|_| ErrorCode::ServiceUnavailable.into())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn full_buffer_refuses_further_bytes() {
        let processor = PhotoProcessor::default();
        let _permit = processor.reserve_bytes(MAX_BUFFERED_BYTES).unwrap();

        let error = processor.reserve_bytes(1).unwrap_err();

        assert_eq!(error.code, ErrorCode::ServiceUnavailable);
    }
}
