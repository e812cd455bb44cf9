use super::*;
use crate::mail::EmailContent;

const TITLE: &str = "Offer, 48 Alder Street";
const LINK: &str = "https://sign.example/sign/abc-123_XYZ";
const HOSTILE_TEXT: &str = "<script>alert(\"x\")</script>\r\nBcc: eve@example.com";

fn create_sender() -> Sender {
    Sender {
        name: "Dana Reyes".to_owned(),
        email: "dana@harbour.example".to_owned(),
        brokerage: Some("Harbour Realty".to_owned()),
        phone: Some("(555) 010-0142".to_owned()),
    }
}

fn render_email(kind: DocumentEmailKind) -> EmailContent {
    render_document_email(&DocumentEmail {
        title: TITLE,
        sender: &create_sender(),
        recipient_name: Some("Maria Okafor"),
        kind,
    })
}

fn create_invitation(sign_by_text: Option<&str>) -> DocumentEmailKind {
    DocumentEmailKind::Invitation {
        url: LINK.to_owned(),
        expires_text: "Jan 24, 2027".to_owned(),
        sign_by_text: sign_by_text.map(str::to_owned),
        is_reminder: false,
    }
}

fn create_completion(signer_names: &[&str], download_url: Option<&str>) -> DocumentEmailKind {
    DocumentEmailKind::Completed {
        signer_names: signer_names.iter().map(|name| (*name).to_owned()).collect(),
        seal_hash: "ab".repeat(32),
        verify_url: "https://sign.example/verify".to_owned(),
        download_url: download_url.map(str::to_owned),
    }
}

/// Returns one email of each kind, with `text` as every name and reason.
fn create_all_kinds(text: &str) -> [DocumentEmailKind; 8] {
    [
        create_invitation(None),
        create_completion(&[text], None),
        DocumentEmailKind::Voided {
            reason: Some(text.to_owned()),
        },
        DocumentEmailKind::SignedInPerson {
            signed_at_text: "Jan 10, 2027".to_owned(),
        },
        DocumentEmailKind::Declined {
            party_name: text.to_owned(),
            reason: text.to_owned(),
        },
        DocumentEmailKind::DocumentExpired {
            waiting_for: vec![text.to_owned()],
        },
        DocumentEmailKind::LinkExpired {
            party_name: text.to_owned(),
        },
        DocumentEmailKind::DeadlinePassed {
            sign_by_text: "Jan 11, 2027".to_owned(),
            waiting_for: vec![text.to_owned()],
        },
    ]
}

#[track_caller]
fn assert_both_parts_contain(email: &EmailContent, expected: &str) {
    assert!(
        email.html.contains(expected),
        "HTML part lacks {expected:?}"
    );
    assert!(
        email.text.contains(expected),
        "text part lacks {expected:?}"
    );
}

#[test]
fn code_email_shows_the_code_in_the_subject_and_both_parts() {
    let email = render_code_email("042917");

    assert!(email.subject.starts_with("042917"));
    assert_both_parts_contain(&email, "042917");
}

#[test]
fn every_subject_names_the_document_and_the_signer() {
    for kind in create_all_kinds("Maria Okafor") {
        let subject = render_email(kind).subject;

        assert!(
            subject.contains(TITLE) && subject.contains("Maria Okafor"),
            "{subject}"
        );
    }
}

#[test]
fn invitation_has_the_link_deadline_and_contact_in_both_parts() {
    let email = render_email(create_invitation(Some("Jan 11, 5:00 PM EST")));

    for expected in [
        LINK,
        "Jan 11, 5:00 PM EST",
        "Jan 24, 2027",
        "Harbour Realty",
        "(555) 010-0142",
    ] {
        assert_both_parts_contain(&email, expected);
    }
}

#[test]
fn text_part_has_the_link_on_its_own_line() {
    let email = render_email(create_invitation(None));

    assert!(email.text.lines().any(|line| line == LINK));
}

#[test]
fn invitation_without_a_deadline_mentions_none() {
    assert!(
        !render_email(create_invitation(None))
            .text
            .contains("Sign by")
    );
}

#[test]
fn completion_lists_every_signer() {
    let email = render_email(create_completion(&["Maria", "Sam", "Lee"], None));

    assert_both_parts_contain(&email, "Maria, Sam and Lee");
}

#[test]
fn completion_with_a_download_link_claims_no_attachment() {
    let email = render_email(create_completion(&["Maria"], Some(LINK)));

    assert_both_parts_contain(&email, LINK);
    assert!(!email.text.contains("is attached"));
}

#[test]
fn hostile_text_stays_text_in_every_email() {
    let sender = Sender {
        name: HOSTILE_TEXT.to_owned(),
        email: HOSTILE_TEXT.to_owned(),
        brokerage: Some(HOSTILE_TEXT.to_owned()),
        phone: Some(HOSTILE_TEXT.to_owned()),
    };
    for kind in create_all_kinds(HOSTILE_TEXT) {
        let email = render_document_email(&DocumentEmail {
            title: HOSTILE_TEXT,
            sender: &sender,
            recipient_name: Some(HOSTILE_TEXT),
            kind,
        });

        assert!(!email.html.contains("<script"));
        assert!(!email.subject.contains(['\r', '\n']));
        assert!(email.text.contains("<script>alert(\"x\")</script>"));
    }
}

#[test]
fn phone_url_omits_the_extension() {
    let sender = Sender {
        phone: Some("Office +1 (555) 010-0142 ext. 12".to_owned()),
        ..create_sender()
    };

    assert_eq!(sender.get_phone_url(), "tel:+15550100142");
}

#[test]
fn email_url_cannot_carry_headers() {
    let sender = Sender {
        email: "a?bcc=b@example.com".to_owned(),
        ..create_sender()
    };

    assert_eq!(sender.get_email_url(), "mailto:a%3Fbcc%3Db@example.com");
}
