//! Bounds the memory and the CPU time that concurrent uploads take from one process.

use std::{sync::Arc, time::Duration};

use anyhow::Context;
use axum::{BoxError, body::Body, extract::multipart::Field};
use futures_util::StreamExt;
use tokio::{
    sync::{OwnedSemaphorePermit, Semaphore},
    task::spawn_blocking,
    time::timeout,
};

use super::encoding::{EncodedPhoto, reencode_photo};
use crate::error::{ApiError, ApiResult, ErrorCode};

pub(super) const MAX_PHOTO_BYTES: usize = 10 * 1024 * 1024;
const MAX_BUFFERED_BYTES: usize = 24 * MAX_PHOTO_BYTES;
const MAX_CONCURRENT_DECODERS: usize = 2;
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(120);

pub struct PhotoProcessor {
    /// One permit per byte of the multipart bodies that are being parsed.
    form_permits: Arc<Semaphore>,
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
            form_permits: Arc::new(Semaphore::new(MAX_BUFFERED_BYTES)),
            buffer_permits: Arc::new(Semaphore::new(MAX_BUFFERED_BYTES)),
            decoder_permits: Arc::new(Semaphore::new(MAX_CONCURRENT_DECODERS)),
        }
    }
}

impl PhotoProcessor {
    /// Counts `body` against `MAX_BUFFERED_BYTES` until it is dropped. The multipart parser buffers
    /// a preamble or a part header of any length, and `receive_file` never sees those bytes.
    pub fn limit_form_body(&self, body: Body) -> Body {
        let form_permits = Arc::clone(&self.form_permits);
        let mut reservation: Option<OwnedSemaphorePermit> = None;
        Body::from_stream(body.into_data_stream().map(move |chunk| {
            let chunk = chunk?;
            let permit = reserve_bytes(&form_permits, chunk.len())?;
            match &mut reservation {
                Some(reservation) => reservation.merge(permit),
                None => reservation = Some(permit),
            }
            Ok::<_, BoxError>(chunk)
        }))
    }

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
            permit: reserve_bytes(&self.buffer_permits, 0)?,
        };
        while let Some(chunk) = field.chunk().await? {
            if file.bytes.len() + chunk.len() > MAX_PHOTO_BYTES {
                return Err(ErrorCode::PhotoTooLarge.into());
            }
            file.permit
                .merge(reserve_bytes(&self.buffer_permits, chunk.len())?);
            file.bytes.extend_from_slice(&chunk);
        }
        Ok(file)
    }
}

/// Never waits: partly received files that wait for each other's permits would deadlock.
fn reserve_bytes(permits: &Arc<Semaphore>, byte_count: usize) -> ApiResult<OwnedSemaphorePermit> {
    Arc::clone(permits)
        .try_acquire_many_owned(byte_count as u32)
        .map_err(|_| ErrorCode::ServiceUnavailable.into())
}

#[cfg(test)]
mod tests {
    use axum::extract::{FromRequest, Multipart, Request};

    use super::*;

    async fn parse_unterminated_header(processor: &PhotoProcessor) -> ApiError {
        let request = Request::builder()
            .header("content-type", "multipart/form-data; boundary=b")
            .body(processor.limit_form_body(Body::from("--b\r\nx-padding: aaaa")))
            .unwrap();
        let mut multipart = Multipart::from_request(request, &()).await.unwrap();
        multipart.next_field().await.unwrap_err().into()
    }

    #[tokio::test]
    async fn part_header_counts_against_the_limit() {
        let processor = PhotoProcessor::default();
        let _permit = reserve_bytes(&processor.form_permits, MAX_BUFFERED_BYTES).unwrap();

        let error = parse_unterminated_header(&processor).await;

        assert_eq!(error.code, ErrorCode::ServiceUnavailable);
    }

    #[tokio::test]
    async fn dropped_form_frees_its_bytes() {
        let processor = PhotoProcessor::default();

        parse_unterminated_header(&processor).await;

        assert_eq!(
            processor.form_permits.available_permits(),
            MAX_BUFFERED_BYTES
        );
    }

    #[test]
    fn full_buffer_refuses_further_bytes() {
        let processor = PhotoProcessor::default();
        let _permit = reserve_bytes(&processor.buffer_permits, MAX_BUFFERED_BYTES).unwrap();

        let error = reserve_bytes(&processor.buffer_permits, 1).unwrap_err();

        assert_eq!(error.code, ErrorCode::ServiceUnavailable);
    }
}
