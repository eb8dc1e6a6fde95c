//! A school with a real item for each placeholder of `rules.txt`.

use std::collections::BTreeMap;

use hallnote_server::auth::{email_codes::create_code, sessions::create_session};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    asks::helpers::{create_answered_ask, create_ask, mute_sender, submit_muted_word},
    billing::helpers::{STORE_KEY, build_claims, encode_store_public_key, sign_claims},
    board::helpers::{
        Authorship::{Anonymous, Named},
        create_comment, create_post, create_post_with,
    },
    chat::helpers::{open_thread, send_text},
    friends::helpers::send_request,
    interests::helpers::deliver_interest,
    moderation::helpers::suspend_author,
    notifications::helpers::insert_notifications,
    passkeys::helpers::{Authenticator, register_passkey},
    reports::helpers::{Target, create_report},
    support::{ResponseExt, TestApp, TestUser, get_id},
    uploads::helpers::upload_photo,
    verifications::helpers::{create_applicant, submit_id_photo},
    votes::helpers::{cast_vote, create_friends},
};

pub struct Fixture {
    pub app: TestApp,
    /// Owns or receives the items.
    pub student: TestUser,
    /// Wrote every item that `student` receives, named or anonymous.
    pub friend: TestUser,
    /// Has sent `student` a friend request.
    pub requester: TestUser,
    pub moderator: TestUser,
    /// The placeholders that are IDs of this school's students and items.
    pub ids: BTreeMap<&'static str, Uuid>,
    other_placeholders: BTreeMap<&'static str, String>,
}

impl Fixture {
    pub async fn new(pool: PgPool) -> Self {
        let app = TestApp::with_overrides(pool, |config, _| {
            config.billing_public_key = Some(encode_store_public_key());
            config.apple_team_id = Some("ABCDE12345".into());
            config.android_certificate_fingerprints = vec![["AB"; 32].join(":").parse().unwrap()];
        })
        .await;
        let student = app.create_student("Yuna").await;
        let mut fixture = Self {
            friend: app.create_friend(&student, "Minseo").await,
            requester: app.create_student("Haneul").await,
            moderator: app.create_moderator(app.school_id).await,
            ids: BTreeMap::new(),
            other_placeholders: BTreeMap::new(),
            student,
            app,
        };

        fixture.add_relationships().await;
        fixture.add_votes_and_interests().await;
        fixture.add_asks().await;
        fixture.add_board_items().await;
        fixture.add_moderation_items().await;
        // Last, because the other steps advance the clock past the lifetime of a challenge.
        fixture.add_account_items().await;
        fixture
    }

    pub fn expand_placeholders(&self, template: &str) -> String {
        let ids = self.ids.iter().map(|(name, id)| (*name, id.to_string()));
        let mut text = template.replace("<new_id>", &Uuid::new_v4().to_string());
        for (name, value) in ids.chain(self.other_placeholders.clone()) {
            text = text.replace(&format!("<{name}>"), &value);
        }
        assert!(!text.contains('<'), "unknown placeholder in {template}");
        text
    }

    async fn add_relationships(&mut self) {
        let (student, friend) = (&self.student, &self.friend);
        send_request(&self.requester, student)
            .await
            .assert_status_ok();
        let message = send_text(&self.app, friend, student, "See you at five").await;
        let invite = friend.put("/me/invite").await.expect_json();

        self.ids.extend([
            ("student", student.id),
            ("friend", friend.id),
            ("requester", self.requester.id),
            ("thread", open_thread(student, friend).await),
            ("message", get_id(&message)),
        ]);
        self.other_placeholders
            .insert("invite_code", get_last_segment(&invite["url"]));
    }

    async fn add_votes_and_interests(&mut self) {
        let (app, student, friend) = (&self.app, &self.student, &self.friend);
        for voter in [student, friend] {
            create_friends(app, voter, 3).await;
            app.grant_prime_with_coins(voter, 10).await;
        }
        app.grant_coins(student, 130).await;
        cast_vote(friend, student).await;
        deliver_interest(app, friend, student).await;

        self.ids.extend([
            ("poll", get_id(&student.get_json("/votes/next").await)),
            ("vote", get_first_id(student, "/inbox").await),
            ("interest", get_first_id(student, "/interests").await),
        ]);
    }

    async fn add_asks(&mut self) {
        let (app, student, friend) = (&self.app, &self.student, &self.friend);
        let (own_ask, answer) = create_answered_ask(app, student, friend).await;
        let (_, muted_answer) = create_answered_ask(app, student, friend).await;
        mute_sender(student, &muted_answer).await;
        submit_muted_word(student, "boring")
            .await
            .assert_status_ok();

        self.ids.extend([
            ("own_ask", get_id(&own_ask)),
            ("friend_ask", get_id(&create_ask(friend).await)),
            ("answer", get_id(&answer)),
            ("sender_mute", get_first_id(student, "/mutes/senders").await),
            ("muted_word", get_first_id(student, "/mutes/words").await),
        ]);
    }

    async fn add_board_items(&mut self) {
        let (app, student, friend) = (&self.app, &self.student, &self.friend);
        let photo = upload_photo(friend).await;
        let content =
            json!({ "category": "exam", "eventDate": "2027-04-01", "photoUrls": [photo["path"]] });
        let post = create_post_with(app, friend, content).await;
        let named_post = create_post(app, friend, Named).await;
        let own_post = create_post(app, student, Anonymous).await;
        let anonymous_comment = create_comment(app, friend, &post, Anonymous).await;
        let named_comment = create_comment(app, friend, &post, Named).await;
        let own_comment = create_comment(app, student, &post, Anonymous).await;

        self.ids.extend([
            ("photo", get_last_segment(&photo["path"]).parse().unwrap()),
            ("anonymous_post", get_id(&post)),
            ("named_post", get_id(&named_post)),
            ("own_post", get_id(&own_post)),
            ("anonymous_comment", get_id(&anonymous_comment)),
            ("named_comment", get_id(&named_comment)),
            ("own_comment", get_id(&own_comment)),
        ]);
        self.other_placeholders
            .insert("variant_and_signature", get_last_segment(&photo["url"]));
    }

    async fn add_moderation_items(&mut self) {
        let suspension_case_id = self.create_case("Dohyun").await;
        suspend_author(&self.moderator, suspension_case_id, "one_day").await;
        let open_case_id = self.create_case("Jun").await;
        let applicant = create_applicant(&self.app).await;
        submit_id_photo(&applicant, self.app.school_id)
            .await
            .assert_status_ok();
        let verification_id = get_first_id(&self.moderator, "/moderation/verifications").await;

        self.ids.extend([
            ("suspension_case", suspension_case_id),
            ("open_case", open_case_id),
            ("verification", verification_id),
        ]);
    }

    /// Requires that no other case is open.
    async fn create_case(&self, nickname: &str) -> Uuid {
        let reported_student = self.app.create_student(nickname).await;
        create_report(&self.friend, Target::from_user(&reported_student), "spam").await;
        get_first_id(&self.moderator, "/moderation/cases").await
    }

    async fn add_account_items(&mut self) {
        let (app, student) = (&self.app, &self.student);
        insert_notifications(app, student, "verification_approved", 1).await;
        register_passkey(student).await;
        let registration = Authenticator::new(student)
            .answer_registration(student)
            .await;
        let receipt = sign_claims(&STORE_KEY, &build_claims(app, student, 0));

        // The public operations sign in to another account, which no test changes.
        let account = app.create_account().await;
        let sign_in = register_passkey(&account).await.answer_sign_in(app).await;
        let tokens = create_session(&app.state, account.id).await.unwrap();
        let email_code = create_code(&app.state, "second@hallnote.test").await;

        self.ids.extend([
            (
                "notification",
                get_first_id(student, "/notifications").await,
            ),
            ("passkey", get_first_id(student, "/passkeys").await),
        ]);
        self.other_placeholders.extend([
            ("passkey_registration", registration.to_string()),
            ("passkey_sign_in", sign_in.to_string()),
            ("receipt", receipt),
            ("refresh_token", tokens.refresh_token),
            ("email_code", email_code.unwrap().unwrap()),
            ("school", app.create_school().await.to_string()),
            ("now", app.state.clock.now().to_rfc3339()),
        ]);
    }
}

async fn get_first_id(viewer: &TestUser, list_path: &str) -> Uuid {
    get_id(&viewer.get_json(list_path).await["items"][0])
}

fn get_last_segment(url: &Value) -> String {
    url.as_str().unwrap().rsplit('/').next().unwrap().to_owned()
}
