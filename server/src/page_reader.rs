//! Reads the pages of several waiting requests with one statement, which PostgreSQL then starts once.

use std::sync::Arc;

use sqlx::{AssertSqlSafe, FromRow, SqlSafeStr, SqlStr, postgres::PgRow};
use tokio::task::JoinSet;
use uuid::Uuid;

use crate::{
    batch_queue::{BatchQueue, send_results},
    database::collect_column,
    error::ApiResult,
    pagination::{Cursor, FETCH_LIMIT},
    state::AppState,
};

/// The most connections that one reader takes from the pool.
const WORKER_COUNT: usize = 6;

struct PageRequest {
    viewer_id: Uuid,
    upper_bound: Cursor,
}

#[derive(FromRow)]
struct BatchRow<Row> {
    request_index: i64,
    #[sqlx(flatten)]
    row: Row,
}

pub struct PageReader<Row> {
    statement: SqlStr,
    queue: BatchQueue<PageRequest, ApiResult<Vec<Row>>>,
}

impl<Row> PageReader<Row>
where
    Row: for<'row> FromRow<'row, PgRow> + Send + Unpin + 'static,
{
    /// `page_query` selects the rows of one page in order, without a limit. It can refer to
    /// `request.viewer_id`, `request.bound_timestamp`, `request.bound_id` and `batch.viewed_at`.
    pub fn new(page_query: &'static str) -> Self {
        // A lateral subquery is always the inner side of a nested loop, which keeps its order.
        let statement = format!(
            "select row_number - 1 as request_index, page.*
             from (select $1 as viewed_at) as batch,
                 unnest($2, $3, $4) with ordinality
                     as request (viewer_id, bound_timestamp, bound_id, row_number),
                 lateral ({page_query} limit {FETCH_LIMIT}) as page"
        );
        Self {
            statement: AssertSqlSafe(Arc::<str>::from(statement)).into_sql_str(),
            queue: BatchQueue::new(WORKER_COUNT),
        }
    }

    /// Returns up to `FETCH_LIMIT` rows.
    pub async fn load_rows(&self, viewer_id: Uuid, upper_bound: Cursor) -> ApiResult<Vec<Row>> {
        let request = PageRequest {
            viewer_id,
            upper_bound,
        };
        self.queue.submit_request(request).await?
    }

    pub fn spawn_workers(
        state: &AppState,
        tasks: &mut JoinSet<()>,
        get_reader: fn(&AppState) -> &Self,
    ) {
        for _ in 0..WORKER_COUNT {
            let state = state.clone();
            tasks.spawn(async move { get_reader(&state).run_worker(&state).await });
        }
    }

    async fn run_worker(&self, state: &AppState) {
        let process_batch = |requests, replies| async {
            send_results(replies, self.load_pages(state, requests).await)
        };
        self.queue.run_worker(process_batch).await;
    }

    async fn load_pages(
        &self,
        state: &AppState,
        requests: Vec<PageRequest>,
    ) -> ApiResult<Vec<Vec<Row>>> {
        let rows: Vec<BatchRow<Row>> = sqlx::query_as(self.statement.clone())
            .bind(state.clock.now())
            .bind(collect_column(&requests, |request| request.viewer_id))
            .bind(collect_column(&requests, |request| {
                request.upper_bound.timestamp
            }))
            .bind(collect_column(&requests, |request| request.upper_bound.id))
            .fetch_all(&state.pool)
            .await?;

        let mut pages: Vec<_> = requests
            .iter()
            .map(|_| Vec::with_capacity(FETCH_LIMIT as usize))
            .collect();
        for BatchRow { request_index, row } in rows {
            pages[request_index as usize].push(row);
        }
        Ok(pages)
    }
}
