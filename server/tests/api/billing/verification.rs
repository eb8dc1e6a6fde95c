//! Receipts that the server refuses.

use hallnote_server::billing::receipts::ReceiptVerifier;
use jsonwebtoken::{EncodingKey, Header};
use sqlx::PgPool;

use super::helpers::{
    STORE_KEY, build_claims, encode_store_public_key, generate_key_pair, get_prime_status,
    post_receipt, sign_claims, start_with_billing, submit_claims,
};
use crate::support::{MIGRATOR, ResponseExt, TestApp, TestUser};

async fn assert_refusal(student: &TestUser, receipt: &str) {
    let response = post_receipt(student, receipt).await;
    response.assert_error(422, "invalid_receipt");
    assert_eq!(get_prime_status(student).await, (false, 0));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn receipt_signed_by_another_key_is_refused(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let claims = build_claims(&app, &student, 0);

    assert_refusal(&student, &sign_claims(&generate_key_pair(), &claims)).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hmac_receipt_keyed_with_the_public_key_is_refused(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let key = EncodingKey::from_secret(encode_store_public_key().as_bytes()).unwrap();
    let claims = build_claims(&app, &student, 0);
    let receipt = jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap();

    assert_refusal(&student, &receipt).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn receipt_of_another_account_is_refused(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let claims = build_claims(&app, &app.create_student("Jun").await, 0);

    assert_refusal(&student, &sign_claims(&STORE_KEY, &claims)).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn transaction_cannot_be_signed_again_for_a_second_account(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let buyer = app.create_student("Jun").await;
    let mut claims = build_claims(&app, &buyer, 0);
    submit_claims(&buyer, &claims).await;
    claims["sub"] = student.id.to_string().into();

    assert_refusal(&student, &sign_claims(&STORE_KEY, &claims)).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn receipt_with_an_empty_period_is_refused(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let mut claims = build_claims(&app, &student, 0);
    claims["expiresAt"] = claims["purchasedAt"].clone();

    assert_refusal(&student, &sign_claims(&STORE_KEY, &claims)).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn receipt_with_an_empty_transaction_id_is_refused(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let mut claims = build_claims(&app, &student, 0);
    claims["transactionId"] = "".into();

    assert_refusal(&student, &sign_claims(&STORE_KEY, &claims)).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn server_without_a_key_refuses_every_receipt(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let claims = build_claims(&app, &student, 0);

    assert_refusal(&student, &sign_claims(&STORE_KEY, &claims)).await;
}

#[test]
fn malformed_key_is_reported_by_its_setting_name() {
    let error = ReceiptVerifier::new(Some("not a key")).err().unwrap();

    assert!(error.to_string().contains("BILLING_PUBLIC_KEY"));
}
