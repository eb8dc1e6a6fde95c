//! The object store, which holds one object per variant of each upload.

use std::{sync::Arc, time::Duration};

use anyhow::Context;
use bytes::Bytes;
use futures_util::{StreamExt, future::try_join, stream};
use object_store::{ObjectStore, ObjectStoreExt, path::Path, prefix::PrefixStore};
use tokio::time::timeout;
use url::Url;
use uuid::Uuid;

use super::{processor::BufferedFile, urls::PhotoVariant};
use crate::{
    error::{ApiResult, ErrorCode},
    state::AppState,
};

/// Shorter than the app's request timeout. The S3 client alone would retry for minutes.
const STORE_TIMEOUT: Duration = Duration::from_secs(5);

/// Opens the store at `url`. An S3 store reads its endpoint and keys from the `AWS_*` variables.
pub fn open_upload_store(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    let options = std::env::vars()
        .filter(|(name, _)| name.starts_with("AWS_"))
        .map(|(name, value)| (name.to_ascii_lowercase(), value));
    let (store, prefix) = object_store::parse_url_opts(url, options)
        .with_context(|| format!("cannot open UPLOAD_STORE_URL {url}"))?;
    Ok(Arc::new(PrefixStore::new(store, prefix)))
}

/// Re-encodes and stores `file` as an unattached upload, and returns the upload's ID.
pub async fn store_photo(state: &AppState, owner_id: Uuid, file: BufferedFile) -> ApiResult<Uuid> {
    let photo = state.photo_processor.encode_file(file).await?;

    // The row precedes the objects, so that the cleanup job finds the remains of a failed write.
    let upload_id = sqlx::query_scalar!(
        "insert into uploads (owner_id, created_at) values ($1, $2) returning id",
        owner_id,
        state.clock.now(),
    )
    .fetch_one(&state.pool)
    .await?;

    let full_key = build_object_key(upload_id, PhotoVariant::Full);
    let thumbnail_key = build_object_key(upload_id, PhotoVariant::Thumbnail);
    run_store_operation(try_join(
        state.upload_store.put(&full_key, photo.full.into()),
        state
            .upload_store
            .put(&thumbnail_key, photo.thumbnail.into()),
    ))
    .await?;
    Ok(upload_id)
}

pub async fn read_object(
    store: &dyn ObjectStore,
    upload_id: Uuid,
    variant: PhotoVariant,
) -> ApiResult<Option<Bytes>> {
    run_store_operation(async {
        match store.get(&build_object_key(upload_id, variant)).await {
            Ok(object) => object.bytes().await.map(Some),
            Err(object_store::Error::NotFound { .. }) => Ok(None),
            Err(error) => Err(error),
        }
    })
    .await
}

/// Deletes every variant of `upload_ids`. A missing object counts as deleted.
pub async fn delete_objects(store: &dyn ObjectStore, upload_ids: &[Uuid]) -> ApiResult<()> {
    let keys: Vec<_> = upload_ids
        .iter()
        .flat_map(|&upload_id| {
            [PhotoVariant::Full, PhotoVariant::Thumbnail]
                .map(|variant| Ok(build_object_key(upload_id, variant)))
        })
        .collect();

    run_store_operation(async {
        let mut results = store.delete_stream(stream::iter(keys).boxed());
        while let Some(result) = results.next().await {
            match result {
                Ok(_) | Err(object_store::Error::NotFound { .. }) => {}
                Err(error) => return Err(error),
            }
        }
        Ok(())
    })
    .await
}

fn build_object_key(upload_id: Uuid, variant: PhotoVariant) -> Path {
    Path::from(format!("{}/{upload_id}.jpg", variant.as_str()))
}

async fn run_store_operation<T>(
    operation: impl Future<Output = object_store::Result<T>>,
) -> ApiResult<T> {
    match timeout(STORE_TIMEOUT, operation).await {
        Ok(Ok(output)) => return Ok(output),
        Ok(Err(error)) => tracing::error!(%error, "photo store operation failed"),
        Err(_) => tracing::error!("photo store operation timed out after {STORE_TIMEOUT:?}"),
    }
    Err(ErrorCode::PhotoStoreUnavailable.into())
}

#[cfg(test)]
mod tests {
    use std::future::pending;

    use super::*;

    #[tokio::test(start_paused = true)]
    async fn stalled_operation_times_out() {
        let error = run_store_operation::<()>(pending()).await.unwrap_err();

        assert_eq!(error.code, ErrorCode::PhotoStoreUnavailable);
    }
}
