//! The state that handlers and jobs share.

use std::{ops::Deref, sync::Arc};

use anyhow::ensure;
use object_store::ObjectStore;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use webauthn_rs::Webauthn;

use crate::{
    asks::{ASK_FEED_QUERY, FriendAskRow},
    auth::{SessionQueue, tokens::TokenCodec},
    billing::receipts::ReceiptVerifier,
    board::{POST_FEED_QUERY, VisiblePost},
    chat::{MessageQueue, MessageRateLimiter},
    clock::Clock,
    config::Config,
    inbox::{INBOX_QUERY, StoredVote},
    keyed_hash::KeyedHasher,
    mail::Mailer,
    page_reader::PageReader,
    passkeys::relying_party::build_relying_party,
    realtime::Hub,
    text_filter::TextFilter,
    uploads::processor::PhotoProcessor,
    votes::{QuestionCache, VOTE_WRITER_COUNT, VoteQueue},
};

const MIN_SECRET_BYTES: usize = 32;

/// The external systems that the caller of `AppState::new` supplies.
pub struct Dependencies {
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub upload_store: Arc<dyn ObjectStore>,
}

/// What handlers and jobs share. Cloning copies one pointer.
#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pub config: Config,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub upload_store: Arc<dyn ObjectStore>,
    pub photo_processor: PhotoProcessor,
    pub hasher: KeyedHasher,
    pub token_codec: TokenCodec,
    pub session_queue: SessionQueue,
    pub receipt_verifier: ReceiptVerifier,
    pub relying_party: Option<Webauthn>,
    pub text_filter: TextFilter,
    pub question_cache: QuestionCache,
    pub vote_queue: VoteQueue,
    pub(crate) inbox_reader: PageReader<StoredVote>,
    pub(crate) ask_feed_reader: PageReader<FriendAskRow>,
    pub(crate) post_feed_reader: PageReader<VisiblePost>,
    pub hub: Hub,
    pub message_queue: MessageQueue,
    pub message_rate_limiter: MessageRateLimiter,
    /// Cancelled when the process starts to shut down.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: Config, dependencies: Dependencies) -> anyhow::Result<Self> {
        ensure!(
            config.jwt_secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_SECRET_BYTES} bytes"
        );

        Ok(Self(Arc::new(SharedState {
            pool: dependencies.pool,
            clock: dependencies.clock.clone(),
            mailer: dependencies.mailer,
            upload_store: dependencies.upload_store,
            photo_processor: PhotoProcessor::default(),
            hasher: KeyedHasher::new(&config.jwt_secret),
            token_codec: TokenCodec::new(&config.jwt_secret)?,
            session_queue: SessionQueue::new(1),
            receipt_verifier: ReceiptVerifier::new(config.billing_public_key.as_deref())?,
            relying_party: build_relying_party(&config)?,
            text_filter: TextFilter::load(config.text_filter_file.as_deref())?,
            question_cache: QuestionCache::default(),
            vote_queue: VoteQueue::new(VOTE_WRITER_COUNT),
            inbox_reader: PageReader::new(INBOX_QUERY),
            ask_feed_reader: PageReader::new(ASK_FEED_QUERY),
            post_feed_reader: PageReader::new(POST_FEED_QUERY),
            hub: Hub::default(),
            message_queue: MessageQueue::default(),
            message_rate_limiter: MessageRateLimiter::new(
                config.message_rate_limit_per_second,
                dependencies.clock,
            ),
            shutdown: CancellationToken::new(),
            config,
        })))
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}
