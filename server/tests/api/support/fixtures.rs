//! Rows that a test needs as a precondition, written without the routes that normally create them.

use chrono::TimeDelta;
use hallnote_server::coins::ledger::{
    CoinReason, Currency, NewCoinTransaction, apply_coin_transaction,
};
use serde_json::Value;
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use super::{TestApp, TestUser, get_id};

pub async fn insert_school(pool: &PgPool) -> Uuid {
    sqlx::query_scalar(
        "insert into schools (school_code, office_code, name, kind, address, lat, lng)
         values (gen_random_uuid(), 'T10', 'Test High School', 'high', '1 Test Road', 37.55, 126.92)
         returning id",
    )
    .fetch_one(pool)
    .await
    .unwrap()
}

impl TestApp {
    pub async fn create_school(&self) -> Uuid {
        insert_school(&self.pool).await
    }

    pub async fn insert_friendship(&self, student: &TestUser, friend: &TestUser) {
        sqlx::query(
            "insert into friendships (user_id, friend_id, created_at) values ($1, $2, $3), ($2, $1, $3)",
        )
        .bind(student.id)
        .bind(friend.id)
        .bind(self.state.clock.now())
        .execute(&self.pool)
        .await
        .unwrap();
    }

    pub async fn delete_friendships(&self, student: &TestUser) {
        sqlx::query("delete from friendships where $1 in (user_id, friend_id)")
            .bind(student.id)
            .execute(&self.pool)
            .await
            .unwrap();
    }

    /// Hides `item` from `reporter`, without opening a case.
    pub async fn insert_report(&self, reporter: &TestUser, target_type: &str, item: &Value) {
        sqlx::query(
            "insert into reports (reporter_id, target_type, target_id, reason, created_at)
             values ($1, $2::report_target_type, $3, 'bullying', $4)",
        )
        .bind(reporter.id)
        .bind(target_type)
        .bind(get_id(item))
        .bind(self.state.clock.now())
        .execute(&self.pool)
        .await
        .unwrap();
    }

    /// Suspends `student` for 7 days, with the reason "Bullying".
    pub async fn insert_suspension(&self, student: &TestUser) {
        let now = self.state.clock.now();
        sqlx::query(
            "insert into suspensions (user_id, reason, ends_at, created_at)
             values ($1, 'Bullying', $2, $3)",
        )
        .bind(student.id)
        .bind(now + TimeDelta::days(7))
        .bind(now)
        .execute(&self.pool)
        .await
        .unwrap();
    }

    /// Creates an unattached upload with no stored object, and returns its path.
    pub async fn insert_upload(&self, owner: &TestUser) -> String {
        sqlx::query_scalar(
            "insert into uploads (owner_id, created_at) values ($1, $2) returning '/uploads/' || id",
        )
        .bind(owner.id)
        .bind(self.state.clock.now())
        .fetch_one(&self.pool)
        .await
        .unwrap()
    }

    pub async fn set_status(&self, user: &TestUser, status: &str) {
        sqlx::query("update users set status = $2::user_status where id = $1")
            .bind(user.id)
            .bind(status)
            .execute(&self.pool)
            .await
            .unwrap();
    }

    /// Makes `student` a Prime member for 7 days.
    pub async fn grant_prime(&self, student: &TestUser) {
        sqlx::query("update users set prime_until = $2 where id = $1")
            .bind(student.id)
            .bind(self.state.clock.now() + TimeDelta::days(7))
            .execute(&self.pool)
            .await
            .unwrap();
    }

    /// Gives `student` 7 days of Prime and `amount` Prime Coins.
    pub async fn grant_prime_with_coins(&self, student: &TestUser, amount: i32) {
        self.grant_prime(student).await;
        self.credit_balance(student, amount, Currency::Prime, CoinReason::WeeklyGrant)
            .await;
    }

    pub async fn grant_coins(&self, student: &TestUser, amount: i32) {
        self.credit_balance(student, amount, Currency::Coin, CoinReason::Vote)
            .await;
    }

    async fn credit_balance(
        &self,
        student: &TestUser,
        amount: i32,
        currency: Currency,
        reason: CoinReason,
    ) {
        let transaction = NewCoinTransaction {
            user_id: student.id,
            amount,
            currency,
            reason,
            reference_id: None,
            created_at: self.state.clock.now(),
        };
        let mut connection = self.pool.acquire().await.unwrap();
        apply_coin_transaction(&mut connection, transaction)
            .await
            .unwrap();
    }

    /// Counts the rows of `source`: a table name, with an optional `where` clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("select count(*) from {source}")))
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }
}
