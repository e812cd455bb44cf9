//! The full-text index of titles, party names and addresses.

use itertools::Itertools;
use sqlx::SqliteConnection;

use crate::text::normalize_line;

const MAX_SEARCH_WORD_COUNT: usize = 12;

/// Indexes the document's current title and parties.
pub async fn update_search_index(
    connection: &mut SqliteConnection,
    document_id: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT OR REPLACE INTO document_search (rowid, agent_key, words)
         SELECT sequence, replace(agent_id, '-', ''), title || ' ' || coalesce(
             (SELECT group_concat(name || ' ' || email, ' ') FROM parties
              WHERE document_id = documents.id AND replaced_at IS NULL), '')
         FROM documents WHERE id = ?",
        document_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Builds the FTS5 query for the documents of `agent_id` that have every word of `search` as a
/// word prefix. Each word is a quoted string, so that none is read as an operator.
pub fn build_match_query(agent_id: &str, search: &str) -> String {
    let prefixes = normalize_line(search)
        .split(' ')
        .filter(|word| {
            word.chars()
                .any(|character| !character.is_ascii_punctuation())
        })
        .take(MAX_SEARCH_WORD_COUNT)
        .map(|word| format!(" words:\"{}\"*", word.replace('"', "\"\"")))
        .join("");
    format!("agent_key:\"{}\"{prefixes}", agent_id.replace('-', ""))
}
