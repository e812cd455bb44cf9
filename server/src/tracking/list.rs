use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use sqlx::SqlitePool;
use utoipa::{IntoParams, ToSchema};

use crate::context::AppContext;
use crate::documents::detail::Party;
use crate::documents::party::{PartyRecord, list_parties_of_documents};
use crate::documents::record::{DocumentRecord, list_documents_by_id};
use crate::documents::search_index::build_match_query;
use crate::documents::status::DocumentStatus;
use crate::documents::verification::VerificationStatus;
use crate::error::{ApiError, ApiResult};

const DEFAULT_PAGE_SIZE: u32 = 30;
const MAX_PAGE_SIZE: u32 = 100;
/// Counting stops here, so that the time of a request does not grow with the account.
const MAX_IN_PROGRESS_COUNT: u32 = 100;

#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(rename_all = "snake_case")]
pub enum DocumentTab {
    InProgress,
    Completed,
    Drafts,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ListQuery {
    /// All documents when absent.
    #[param(inline)]
    tab: Option<DocumentTab>,
    /// Word prefixes of the title, a party's name or an address. Matches are listed newest first.
    search: Option<String>,
    /// `nextCursor` of the previous page.
    cursor: Option<String>,
    limit: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentList {
    documents: Vec<DocumentSummary>,
    #[schema(required)]
    next_cursor: Option<String>,
    /// At most 100.
    in_progress_count: u32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DocumentSummary {
    id: String,
    title: String,
    status: DocumentStatus,
    page_count: u32,
    last_event_at: DateTime<Utc>,
    #[schema(required)]
    sign_by: Option<DateTime<Utc>>,
    #[schema(required)]
    sign_by_time_zone: Option<String>,
    #[schema(required)]
    verification_status: Option<VerificationStatus>,
    parties: Vec<Party>,
}

impl DocumentSummary {
    fn new(document: DocumentRecord, parties: Vec<PartyRecord>, now: DateTime<Utc>) -> Self {
        Self {
            parties: parties
                .into_iter()
                .map(|party| Party::new(party, &document, now))
                .collect(),
            id: document.id,
            title: document.title,
            status: document.status,
            page_count: document.page_count,
            last_event_at: document.last_event_at,
            sign_by: document.sign_by,
            sign_by_time_zone: document.sign_by.and(document.time_zone),
            verification_status: document.verification_status,
        }
    }
}

/// The sort key of the last document of a page.
struct Cursor {
    last_event_at: DateTime<Utc>,
    sequence: i64,
}

impl Cursor {
    const START: Self = Self {
        last_event_at: DateTime::from_timestamp_nanos(i64::MAX),
        sequence: i64::MAX,
    };

    fn encode(document: &DocumentRecord) -> Option<String> {
        Some(format!(
            "{}.{}",
            document.last_event_at.timestamp_nanos_opt()?,
            document.sequence
        ))
    }

    fn decode(text: &str) -> Option<Self> {
        let (nanoseconds, sequence) = text.split_once('.')?;
        Some(Self {
            last_event_at: DateTime::from_timestamp_nanos(nanoseconds.parse().ok()?),
            sequence: sequence.parse().ok()?,
        })
    }
}

pub async fn list_documents(
    context: &AppContext,
    agent_id: &str,
    query: ListQuery,
) -> ApiResult<DocumentList> {
    let reader = context.database.reader();
    let page_size = query
        .limit
        .unwrap_or(DEFAULT_PAGE_SIZE)
        .clamp(1, MAX_PAGE_SIZE);
    // One extra row tells whether another page follows.
    let selected_ids = select_ids(reader, agent_id, &query, page_size + 1).await?;
    let ids = selected_ids
        .iter()
        .take(page_size as usize)
        .map(String::as_str)
        .collect_vec();

    let documents = list_documents_by_id(reader, &ids).await?;
    let mut parties_by_document = list_parties_of_documents(reader, &ids)
        .await?
        .into_iter()
        .into_group_map_by(|party| party.document_id.clone());
    let has_next_page = selected_ids.len() > ids.len();
    let now = context.now();
    Ok(DocumentList {
        next_cursor: documents
            .last()
            .filter(|_| has_next_page)
            .and_then(Cursor::encode),
        in_progress_count: count_in_progress(reader, agent_id).await?,
        documents: documents
            .into_iter()
            .map(|document| {
                let parties = parties_by_document.remove(&document.id).unwrap_or_default();
                DocumentSummary::new(document, parties, now)
            })
            .collect(),
    })
}

/// Each combination of filters has its own statement, so that each reads one index in order.
async fn select_ids(
    reader: &SqlitePool,
    agent_id: &str,
    query: &ListQuery,
    limit: u32,
) -> ApiResult<Vec<String>> {
    let cursor = query
        .cursor
        .as_deref()
        .map_or(Some(Cursor::START), Cursor::decode);
    let Cursor {
        last_event_at,
        sequence,
    } = cursor.ok_or_else(|| {
        ApiError::invalid(
            "invalid_cursor",
            "This list is out of date. Pull down to refresh it.",
        )
    })?;
    let search = query
        .search
        .as_deref()
        .filter(|search| !search.trim().is_empty());

    let ids = if let Some(search) = search {
        let Some(match_query) = build_match_query(agent_id, search) else {
            return Ok(Vec::new());
        };
        sqlx::query_scalar!(
            "SELECT id FROM document_search CROSS JOIN documents ON sequence = document_search.rowid
             WHERE document_search MATCH ?1 AND document_search.rowid < ?2
                 AND agent_id = ?3 AND (?4 IS NULL OR tab = ?4)
             ORDER BY document_search.rowid DESC LIMIT ?5",
            match_query, sequence, agent_id, query.tab, limit,
        )
        .fetch_all(reader)
        .await
    } else if let Some(tab) = query.tab {
        sqlx::query_scalar!(
            "SELECT id FROM documents
             WHERE agent_id = ? AND tab = ? AND (last_event_at, sequence) < (?, ?)
             ORDER BY last_event_at DESC, sequence DESC LIMIT ?",
            agent_id,
            tab,
            last_event_at,
            sequence,
            limit,
        )
        .fetch_all(reader)
        .await
    } else {
        sqlx::query_scalar!(
            "SELECT id FROM documents WHERE agent_id = ? AND (last_event_at, sequence) < (?, ?)
             ORDER BY last_event_at DESC, sequence DESC LIMIT ?",
            agent_id,
            last_event_at,
            sequence,
            limit,
        )
        .fetch_all(reader)
        .await
    };
    Ok(ids?)
}

async fn count_in_progress(reader: &SqlitePool, agent_id: &str) -> sqlx::Result<u32> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!: u32"
           FROM (SELECT 1 FROM documents WHERE agent_id = ? AND tab = 'in_progress' LIMIT ?)"#,
        agent_id,
        MAX_IN_PROGRESS_COUNT,
    )
    .fetch_one(reader)
    .await
}
