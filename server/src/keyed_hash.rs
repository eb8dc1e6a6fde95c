//! Keyed hashes for sign-in codes, rate limit keys and photo URLs.

use aws_lc_rs::{constant_time, hmac};

/// HMAC-SHA256 under the server's secret. `purpose` keeps a hash from one use invalid in another.
pub struct KeyedHasher(hmac::Key);

impl KeyedHasher {
    pub fn new(secret: &str) -> Self {
        Self(hmac::Key::new(hmac::HMAC_SHA256, secret.as_bytes()))
    }

    pub fn compute_hash(&self, purpose: &str, value: &str) -> Vec<u8> {
        let message = format!("{purpose}\0{value}");
        hmac::sign(&self.0, message.as_bytes()).as_ref().to_vec()
    }

    /// Compares in constant time.
    pub fn verify_hash(&self, purpose: &str, value: &str, hash: &[u8]) -> bool {
        constant_time::verify_slices_are_equal(&self.compute_hash(purpose, value), hash).is_ok()
    }
}
