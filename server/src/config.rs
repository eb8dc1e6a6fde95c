//! Settings, read from flags and environment variables.

use std::{net::SocketAddr, num::NonZeroU32, path::PathBuf};

use clap::Args;
use lettre::message::Mailbox;
use url::Url;

use crate::passkeys::association::CertificateFingerprint;

/// The settings of the `serve` command.
#[derive(Args, Clone)]
pub struct Config {
    /// Address of the public listener
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Address of a private listener for Prometheus; without it no metrics are recorded
    #[arg(long, env)]
    pub metrics_bind_address: Option<SocketAddr>,

    /// URL at which phones reach this server
    #[arg(long, env)]
    pub public_url: Url,

    /// Number of reverse proxies in front of the server that append to X-Forwarded-For
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// Secret of at least 32 bytes that signs tokens, sign-in codes and photo URLs
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// SMTP relay, such as smtps://user:password@host
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of sign-in emails
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Contact on the Help screen [default: the address of MAIL_FROM]
    #[arg(long, env)]
    pub support_email: Option<lettre::Address>,

    /// Photo store: file:///directory or s3://bucket/prefix
    #[arg(long, env)]
    pub upload_store_url: Url,

    /// PEM public key (ES256) that signs receipts; without it every receipt is refused
    #[arg(long, env, allow_hyphen_values = true)]
    pub billing_public_key: Option<String>,

    /// Apple Developer team of the iOS app; its passkeys and links need it
    #[arg(long, env)]
    pub apple_team_id: Option<String>,

    /// Comma-separated SHA-256 fingerprints (AB:CD:...) of the Android app's signing certificates;
    /// its passkeys and links need them
    #[arg(long, env, value_delimiter = ',')]
    pub android_certificate_fingerprints: Vec<CertificateFingerprint>,

    /// Votes, answers and interests become visible at multiples of this interval
    #[arg(long, env, default_value = "300")]
    pub anonymous_delivery_interval_seconds: NonZeroU32,

    /// Age that a student confirms before verification
    #[arg(long, env, default_value_t = 14)]
    pub minimum_age: u8,

    /// Chat messages that one account may send per second
    #[arg(long, env, default_value = "10")]
    pub message_rate_limit_per_second: NonZeroU32,

    /// File of extra blocked and allowed entries for the text filter
    #[arg(long, env)]
    pub text_filter_file: Option<PathBuf>,
}

impl Config {
    /// Appends `path`, which starts with a slash, to `public_url`.
    pub fn build_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.as_str().trim_end_matches('/'))
    }

    pub fn get_support_email(&self) -> &lettre::Address {
        self.support_email.as_ref().unwrap_or(&self.mail_from.email)
    }
}
