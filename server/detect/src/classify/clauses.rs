//! Initials beside a clause. Only an instruction, possibly on the previous page, tells them from
//! blanks for a check mark, and tells whether the clauses are alternatives.

use itertools::Itertools;

use super::clause_lines::{Line, list_lines};
use crate::FieldType;
use crate::field::{Evidence, Field};
use crate::language::{
    CaptionKind, Party, Signer, Term, contains_term, find_first_signer, mentions_initials,
};
use crate::page::Page;

/// An instruction reaches this many lines ahead, and each clause that follows it extends the reach.
const INSTRUCTION_LINE_COUNT: usize = 7;
const CLAUSE_LINE_COUNT: usize = 18;
/// How many lines above an instruction the heading that names its signer can be.
const HEADING_LINE_COUNT: usize = 4;
/// Clauses of one list have the same indentation, within this tolerance.
const INDENT_TOLERANCE: f64 = 9.0;

struct Instruction {
    signer: Option<Signer>,
    is_choice: bool,
    is_conditional: bool,
    last_line_index: usize,
    /// The left edge of the first clause's blank.
    indent: Option<f64>,
    /// Whether a later line asks for check marks, which leaves only the clauses at `indent`.
    is_interrupted: bool,
}

struct Clause {
    fields: Vec<Field>,
    is_alternative_to_previous: bool,
}

pub fn find_clause_initials(pages: &[&Page]) -> Vec<Field> {
    let lines: Vec<Line> = pages.iter().flat_map(|page| list_lines(page)).collect();
    let mut instruction: Option<Instruction> = None;
    let mut clauses = Vec::new();
    for (index, line) in lines.iter().enumerate() {
        instruction.take_if(|instruction| instruction.last_line_index < index);
        if !line.blanks.is_empty() {
            clauses.extend(read_clause(&lines, index, instruction.as_mut()));
        } else if mentions_initials(&line.tokens) && !line.is_caption {
            instruction = Some(read_instruction(&lines, index));
            continue;
        }
        if let Some(instruction) = &mut instruction {
            instruction.is_interrupted |= contains_term(&line.tokens, Term::Check);
        }
    }
    group_alternatives(&mut clauses);
    clauses
        .into_iter()
        .flat_map(|clause| clause.fields)
        .collect()
}

fn read_instruction(lines: &[Line], index: usize) -> Instruction {
    let tokens = &lines[index].tokens;
    let has_enumerated_choice = tokens.iter().tuple_windows().any(|(first, second, third)| {
        matches!(
            (first.term, second.term, third.term),
            (Term::Number(_), Term::Or, Term::Number(_))
        )
    });
    let mut heading_lines = lines[index.saturating_sub(HEADING_LINE_COUNT)..=index]
        .iter()
        .rev();
    Instruction {
        signer: heading_lines.find_map(|line| find_first_signer(&line.tokens)),
        is_choice: has_enumerated_choice || contains_term(tokens, Term::Choice),
        is_conditional: contains_term(tokens, Term::Condition),
        last_line_index: index + INSTRUCTION_LINE_COUNT,
        indent: None,
        is_interrupted: false,
    }
}

fn read_clause(
    lines: &[Line],
    index: usize,
    instruction: Option<&mut Instruction>,
) -> Option<Clause> {
    let line = &lines[index];
    let left = line.blanks[0].blank.bounds.left;
    let is_aligned = |instruction: &Instruction| -> bool {
        instruction
            .indent
            .is_some_and(|indent| (indent - left).abs() <= INDENT_TOLERANCE)
    };
    let instruction =
        instruction.filter(|instruction| is_aligned(instruction) || !instruction.is_interrupted);
    let is_statement = is_statement_of_principal(lines, index);
    let evidence = if instruction.is_some() || asks_for_own_initials(line, lines.get(index + 1)) {
        Evidence::Explicit
    } else if is_statement {
        Evidence::Context
    } else {
        return None;
    };

    let mut signer = find_first_signer(&line.tokens);
    let mut is_required = !contains_term(&line.tokens, Term::Condition);
    let mut is_alternative_to_previous = index > 0
        && lines[index - 1]
            .tokens
            .last()
            .is_some_and(|token| token.term == Term::Or);
    if let Some(instruction) = instruction {
        let instructed = instruction
            .signer
            .filter(|signer| signer.party.is_principal() || !is_statement);
        signer = choose_signer(instructed, signer);
        is_required &= !instruction.is_conditional;
        is_alternative_to_previous |= instruction.is_choice && is_aligned(instruction);
        instruction.indent.get_or_insert(left);
        instruction.last_line_index = index + CLAUSE_LINE_COUNT;
    }
    let fields = line.blanks.iter().map(|captioned| Field {
        signer: captioned
            .below
            .filter(|caption| caption.meaning.is_exact)
            .and_then(|caption| caption.meaning.signer)
            .or(signer),
        is_inline: true,
        is_required,
        ..Field::new(line.page, FieldType::Initials, captioned, evidence)
    });
    Some(Clause {
        fields: fields.collect(),
        is_alternative_to_previous,
    })
}

/// Returns whether the clause on `line` asks for initials in its caption or its first two lines.
fn asks_for_own_initials(line: &Line, next_line: Option<&Line>) -> bool {
    let continuation =
        next_line.filter(|next| !line.ends_sentence && next.blanks.is_empty() && !next.is_caption);
    line.blanks
        .iter()
        .any(|captioned| captioned.get_kind() == Some(CaptionKind::Initials))
        || [line]
            .into_iter()
            .chain(continuation)
            .any(|line| mentions_initials(&line.tokens))
}

/// "___/___ Buyer has ..." and "___ Buyer acknowledges ..." take initials without an instruction.
fn is_statement_of_principal(lines: &[Line], index: usize) -> bool {
    let line = &lines[index];
    let mut terms = line
        .tokens
        .iter()
        .map(|token| token.term)
        .filter(|term| !matches!(term, Term::Number(_) | Term::Preposition));
    let is_statement = matches!(
        terms.next_tuple(),
        Some((Term::Slash, Term::Principal(_)) | (Term::Principal(_), Term::Acknowledgement))
    );
    is_statement
        && !lines[index.saturating_sub(INSTRUCTION_LINE_COUNT)..index]
            .iter()
            .any(|line| contains_term(&line.tokens, Term::Check))
}

/// The instruction names the signer, unless the clause is more specific about the same role.
fn choose_signer(instructed: Option<Signer>, subject: Option<Signer>) -> Option<Signer> {
    match (
        instructed.map(|signer| signer.party),
        subject.map(|signer| signer.party),
    ) {
        (None, _)
        | (Some(Party::Agent(_, None)), Some(Party::Agent(..)))
        | (Some(Party::EitherPrincipal), Some(Party::Principal(_))) => subject,
        _ => instructed,
    }
}

fn group_alternatives(clauses: &mut [Clause]) {
    let groups = clauses.chunk_by_mut(|clause, next| {
        next.is_alternative_to_previous
            && clause.fields[0].get_party() == next.fields[0].get_party()
    });
    for (number, group) in (1..).zip(groups.filter(|group| group.len() > 1)) {
        for field in group.iter_mut().flat_map(|clause| &mut clause.fields) {
            field.choice_number = Some(number);
            field.is_required = false;
        }
    }
}
