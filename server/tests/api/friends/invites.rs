//! Creating and opening invite links.

use sqlx::PgPool;

use crate::{
    blocks::helpers::block_student,
    support::{MIGRATOR, ResponseExt, TestApp, TestUser},
};

/// Returns the API path of the code in `owner`'s invite link.
async fn create_invite_path(owner: &TestUser) -> String {
    let invite = owner.put("/me/invite").await.expect_json();
    let url = invite["url"].as_str().unwrap();
    let code = url.strip_prefix("https://hallnote.test/links/invite/");
    format!("/invites/{}", code.unwrap())
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn invite_link_stays_the_same(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;

    assert_eq!(
        create_invite_path(&yuna).await,
        create_invite_path(&yuna).await
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn invite_shows_its_owner_without_creating_a_friendship(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;

    let owner = minseo.get_json(&create_invite_path(&yuna).await).await;

    assert_eq!(owner["nickname"], "Yuna");
    assert_eq!(owner["relationship"], "none");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn owner_recognizes_their_own_invite(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;

    let owner = yuna.get_json(&create_invite_path(&yuna).await).await;

    assert_eq!(owner["relationship"], "self");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn invite_of_another_school_is_refused_like_an_unknown_code(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let outsider = app.create_student_of_another_school("Hana").await;

    let response = outsider.get(&create_invite_path(&yuna).await).await;

    response.assert_error(404, "not_found");
    assert_eq!(
        response.text(),
        outsider.get("/invites/AAAAAAAAAAAA").await.text()
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blocked_student_cannot_open_the_invite(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;
    block_student(&yuna, &minseo).await;

    let response = minseo.get(&create_invite_path(&yuna).await).await;

    response.assert_error(404, "not_found");
}
