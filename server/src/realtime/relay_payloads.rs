//! Splits a relayed batch into `NOTIFY` payloads of the form `{origin_id} {remaining_count} {chunk}`.
//!
//! PostgreSQL delivers the notifications of one transaction together and in order. It drops equal
//! ones, which `remaining_count` prevents.

use uuid::Uuid;

/// With its prefix, a chunk stays under PostgreSQL's payload limit of 8,000 bytes.
const MAX_CHUNK_BYTES: usize = 7900;

pub struct Payload<'a> {
    /// The process that sent the batch.
    pub origin_id: Uuid,
    pub is_last: bool,
    pub chunk: &'a str,
}

pub fn encode_payloads(origin_id: Uuid, mut batch: &str) -> Vec<String> {
    let mut chunks = Vec::new();
    while !batch.is_empty() {
        let (chunk, remainder) = batch.split_at(batch.floor_char_boundary(MAX_CHUNK_BYTES));
        chunks.push(chunk);
        batch = remainder;
    }
    (0..chunks.len())
        .rev()
        .zip(chunks)
        .map(|(remaining_count, chunk)| format!("{origin_id} {remaining_count} {chunk}"))
        .collect()
}

pub fn decode_payload(payload: &str) -> Option<Payload<'_>> {
    let (origin_id, remainder) = payload.split_once(' ')?;
    let (remaining_count, chunk) = remainder.split_once(' ')?;
    Some(Payload {
        origin_id: origin_id.parse().ok()?,
        is_last: remaining_count == "0",
        chunk,
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn payloads_stay_under_the_notify_limit() {
        let payloads = encode_payloads(Uuid::max(), &"a".repeat(1_000_000));

        assert!(payloads.iter().all(|payload| payload.len() < 8000));
    }

    #[test]
    fn chunks_of_multibyte_text_join_to_the_batch() {
        let batch = "한 🎉".repeat(5000);

        let payloads = encode_payloads(Uuid::max(), &batch);

        let chunks = payloads
            .iter()
            .map(|payload| decode_payload(payload).unwrap().chunk);
        assert_eq!(chunks.collect::<String>(), batch);
    }
}
