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
    let text = sqlx::query_scalar!(
        r#"SELECT title || ' ' || coalesce(
               (SELECT group_concat(name || ' ' || email, ' ') FROM parties
                WHERE document_id = documents.id AND replaced_at IS NULL), '') AS "text!: String"
           FROM documents WHERE id = ?"#,
        document_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let words = separate_cjk_characters(&text);
    sqlx::query!(
        "INSERT OR REPLACE INTO document_search (rowid, agent_key, words)
         SELECT sequence, replace(agent_id, '-', ''), ? FROM documents WHERE id = ?",
        words,
        document_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Builds the FTS5 query for the documents of `agent_id` that have every word of `search` as a
/// word prefix. Each word is a quoted string, so that none is read as an operator. Returns `None`
/// if `search` has no letter or digit, since nothing else is indexed.
pub fn build_match_query(agent_id: &str, search: &str) -> Option<String> {
    let prefixes = normalize_line(search)
        .split(' ')
        .filter(|word| word.chars().any(char::is_alphanumeric))
        .take(MAX_SEARCH_WORD_COUNT)
        .map(separate_cjk_characters)
        .map(|word| format!(" words:\"{}\"*", word.replace('"', "\"\"")))
        .join("");
    (!prefixes.is_empty()).then(|| format!("agent_key:\"{}\"{prefixes}", agent_id.replace('-', "")))
}

/// CJK names have no spaces, so each character is a token and a search matches them as a phrase.
fn separate_cjk_characters(text: &str) -> String {
    let mut separated = String::with_capacity(text.len());
    for character in text.chars() {
        if is_cjk(character) {
            separated.extend([' ', character, ' ']);
        } else {
            separated.push(character);
        }
    }
    separated
}

/// Matches kana, Han ideographs and Hangul syllables.
fn is_cjk(character: char) -> bool {
    matches!(
        character,
        '\u{3040}'..='\u{30FF}' | '\u{3400}'..='\u{9FFF}' | '\u{AC00}'..='\u{D7A3}'
            | '\u{F900}'..='\u{FAFF}' | '\u{20000}'..='\u{3FFFF}'
    )
}
