//! The rules that a draft must meet to be sent.

use itertools::Itertools;

use crate::documents::field::{Field, FieldType};
use crate::documents::party::PartyRecord;
use crate::documents::role::format_role;
use crate::email_address::parse_email_address;
use crate::error::{SendProblem, SendProblemCode};

/// Returns every reason why the draft cannot be sent. `fields` holds only the enabled fields.
pub fn list_send_problems(parties: &[PartyRecord], fields: &[Field]) -> Vec<SendProblem> {
    let mut problems = Vec::new();
    if parties.is_empty() {
        problems.push(SendProblem {
            code: SendProblemCode::NoParties,
            message: "Add at least one party to sign.".to_owned(),
            field_id: None,
            party_id: None,
        });
    }
    let unbound_fields = fields.iter().filter(|field| field.party_id.is_none());
    problems.extend(
        unbound_fields
            .unique_by(|field| (field.role, field.role_index))
            .map(describe_unbound_field),
    );
    for (index, party) in parties.iter().enumerate() {
        problems.extend(check_name(party));
        problems.extend(check_email(party, &parties[..index]));
        problems.extend(check_signature(party, fields));
    }
    problems.extend(check_choices(fields));
    problems
}

fn describe_unbound_field(field: &Field) -> SendProblem {
    let verb = if field.field_type == FieldType::Initials {
        "have"
    } else {
        "has"
    };
    let message = format!("The {} {verb} no signer.", field.format_name());
    let Some((role, role_index)) = field.role.zip(field.role_index) else {
        return create_field_problem(SendProblemCode::UnassignedField, field, message);
    };
    let role = format_role(role, role_index, field.role_label.as_deref());
    let message = format!("{message} Add {role} as a party, or turn off their fields.");
    create_field_problem(SendProblemCode::MissingParty, field, message)
}

fn check_name(party: &PartyRecord) -> Option<SendProblem> {
    party.name.is_empty().then(|| {
        let message = format!("{} needs a name.", party.format_role());
        create_party_problem(SendProblemCode::MissingName, party, message)
    })
}

fn check_email(party: &PartyRecord, earlier_parties: &[PartyRecord]) -> Option<SendProblem> {
    let name = format_party(party);
    if parse_email_address(&party.email).is_none() {
        let message = format!("{name} needs a valid email address.");
        return Some(create_party_problem(
            SendProblemCode::InvalidEmail,
            party,
            message,
        ));
    }
    let earlier_party = earlier_parties
        .iter()
        .find(|other| other.email == party.email)?;
    let message = format!(
        "{} and {name} have the same email address. If they share a mailbox, try {} for {name}.",
        format_party(earlier_party),
        party.email.replacen('@', "+2@", 1),
    );
    Some(create_party_problem(
        SendProblemCode::DuplicateEmail,
        party,
        message,
    ))
}

fn check_signature(party: &PartyRecord, fields: &[Field]) -> Option<SendProblem> {
    let has_signature = fields
        .iter()
        .any(|field| field.field_type == FieldType::Signature && field.belongs_to(&party.id));
    (!has_signature).then(|| {
        let message = format!(
            "{} has no signature field. Add one for them.",
            format_party(party)
        );
        create_party_problem(SendProblemCode::MissingSignature, party, message)
    })
}

/// A choice with one option would force the signer to take it.
fn check_choices(fields: &[Field]) -> Vec<SendProblem> {
    let options = fields
        .iter()
        .filter(|field| field.choice_group.is_some() && field.party_id.is_some());
    let option_counts = options
        .clone()
        .counts_by(|field| (&field.party_id, &field.choice_group));
    options
        .filter(|field| option_counts[&(&field.party_id, &field.choice_group)] == 1)
        .map(|field| {
            let message = format!(
                "The choice on page {} needs at least two options.",
                field.page
            );
            create_field_problem(SendProblemCode::InvalidChoice, field, message)
        })
        .collect()
}

fn format_party(party: &PartyRecord) -> String {
    if party.name.is_empty() {
        party.format_role()
    } else {
        party.name.clone()
    }
}

fn create_field_problem(code: SendProblemCode, field: &Field, message: String) -> SendProblem {
    SendProblem {
        code,
        message,
        field_id: Some(field.id.clone()),
        party_id: None,
    }
}

fn create_party_problem(
    code: SendProblemCode,
    party: &PartyRecord,
    message: String,
) -> SendProblem {
    SendProblem {
        code,
        message,
        field_id: None,
        party_id: Some(party.id.clone()),
    }
}
