//! The injected email transport.

use futures_util::future::BoxFuture;
use lettre::{AsyncTransport, Message};

/// An object-safe view of lettre's `AsyncTransport`.
pub trait Mailer: Send + Sync {
    fn send_message(&self, message: Message) -> BoxFuture<'_, anyhow::Result<()>>;
}

impl<Transport> Mailer for Transport
where
    Transport: AsyncTransport + Send + Sync,
    Transport::Error: std::error::Error + Send + Sync + 'static,
{
    fn send_message(&self, message: Message) -> BoxFuture<'_, anyhow::Result<()>> {
        Box::pin(async move {
            self.send(message).await?;
            Ok(())
        })
    }
}
