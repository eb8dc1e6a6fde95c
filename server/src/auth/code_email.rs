//! The email that carries a sign-in code.

use std::time::Duration;

use anyhow::Context;
use lettre::{Address, Message, address::Envelope, message::header::ContentType};

use super::email_codes::CODE_LIFETIME;
use crate::{language::Language, state::AppState};

/// Below the app's 15 s request timeout, so that the student sees the specific error.
const SMTP_TIMEOUT: Duration = Duration::from_secs(10);

pub async fn send_code_email(
    state: &AppState,
    recipient: &Address,
    code: &str,
    language: Language,
) -> anyhow::Result<()> {
    let sender = &state.config.mail_from;
    let (subject, body) = format_email(code, language);
    let message = Message::builder()
        .envelope(Envelope::new(
            Some(sender.email.clone()),
            vec![recipient.clone()],
        )?)
        .from(sender.clone())
        .to(recipient.clone().into())
        .subject(subject)
        .header(ContentType::TEXT_PLAIN)
        .body(body)?;

    tokio::time::timeout(SMTP_TIMEOUT, state.mailer.send_message(message))
        .await
        .context("the SMTP relay timed out")?
}

fn format_email(code: &str, language: Language) -> (String, String) {
    let minutes = CODE_LIFETIME.num_minutes();
    match language {
        Language::En => (
            format!("{code} is your Hallnote code"),
            format!(
                "Your Hallnote code is {code}.\n\n\
                 It works for {minutes} minutes. Don't share it, even with a friend.\n\
                 If you didn't ask for it, you can ignore this email.\n"
            ),
        ),
        Language::Ko => (
            format!("Hallnote 인증 코드 {code}"),
            format!(
                "Hallnote 인증 코드: {code}\n\n\
                 {minutes}분 동안 쓸 수 있어요. 친구에게도 알려 주지 마세요.\n\
                 요청한 적이 없다면 이 메일은 무시해도 괜찮아요.\n"
            ),
        ),
    }
}
