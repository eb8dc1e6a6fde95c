use std::sync::Arc;

use anyhow::Context;
use object_store::{ObjectStore, prefix::PrefixStore};
use url::Url;

/// Opens the store at `url`. An S3 store reads its endpoint and keys from the `AWS_*` variables.
pub fn open_upload_store(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    let options = std::env::vars()
        .filter(|(name, _)| name.starts_with("AWS_"))
        .map(|(name, value)| (name.to_ascii_lowercase(), value));
    let (store, prefix) = object_store::parse_url_opts(url, options)
        .with_context(|| format!("cannot open UPLOAD_STORE_URL {url}"))?;
    Ok(Arc::new(PrefixStore::new(store, prefix)))
}
