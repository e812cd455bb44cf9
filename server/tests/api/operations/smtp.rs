use curbsign::mail::{
    Attachment, EmailContent, MailError, Mailer, OutgoingEmail, Recipient, SmtpMailer,
};
use mail_parser::MimeHeaders;
use tokio::net::TcpListener;

use crate::support::SmtpServer;

fn create_email(address: &str) -> OutgoingEmail {
    OutgoingEmail {
        to: Recipient {
            name: Some("Zoë O'Neil".into()),
            email: address.into(),
        },
        from_name: Some("Dana via Curbsign".into()),
        reply_to: Some(Recipient {
            name: None,
            email: "dana@example.com".into(),
        }),
        content: EmailContent {
            subject: "Please sign: 王秀英".into(),
            html: "<p>Hello</p>".into(),
            text: "Hello".into(),
        },
        attachment: None,
    }
}

fn create_mailer(smtp_url: &str) -> SmtpMailer {
    SmtpMailer::new(smtp_url, "Curbsign <sign@example.com>".parse().unwrap()).unwrap()
}

async fn send_email(smtp_url: &str, email: OutgoingEmail) -> Result<(), MailError> {
    create_mailer(smtp_url).send(email).await
}

#[tokio::test]
async fn message_arrives_with_its_headers_and_an_unchanged_attachment() {
    let mut server = SmtpServer::start().await;
    let pdf = b"%PDF-1.7\n.\nline feeds must not be rewritten\n";
    let mut email = create_email("zoe@example.com");
    email.attachment = Some(Attachment {
        file_name: "Offre signée.pdf".into(),
        bytes: pdf.into(),
    });

    send_email(&server.url, email).await.unwrap();

    let message = server.receive_message().await;
    let [from, to, reply_to] = [message.from(), message.to(), message.reply_to()]
        .map(|list| list.unwrap().first().unwrap());
    assert_eq!(
        (from.name(), from.address()),
        (Some("Dana via Curbsign"), Some("sign@example.com"))
    );
    assert_eq!(
        (to.name(), to.address()),
        (Some("Zoë O'Neil"), Some("zoe@example.com"))
    );
    assert_eq!(reply_to.address(), Some("dana@example.com"));
    assert_eq!(message.subject(), Some("Please sign: 王秀英"));
    assert_eq!(message.body_text(0).unwrap(), "Hello");
    let attachment = message.attachment(0).unwrap();
    assert_eq!(attachment.attachment_name(), Some("Offre signée.pdf"));
    assert_eq!(attachment.contents(), pdf);
}

#[tokio::test]
async fn line_breaks_and_quotes_in_names_stay_text() {
    let mut server = SmtpServer::start().await;
    let text = "\"Zoe\", <lee@example.com>\r\nBcc: lee@example.com";
    let mut email = create_email("zoe@example.com");
    email.to.name = Some(text.into());
    email.from_name = Some(text.into());
    email.content.subject = text.into();

    send_email(&server.url, email).await.unwrap();

    let message = server.receive_message().await;
    let recipients: Vec<_> = message
        .to()
        .unwrap()
        .iter()
        .map(|to| to.address())
        .collect();
    assert_eq!(recipients, [Some("zoe@example.com")]);
    assert_eq!(message.bcc(), None);
    assert_eq!(message.subject().unwrap(), text.replace("\r\n", " "));
}

#[tokio::test]
async fn unknown_recipient_is_a_permanent_failure() {
    let server = SmtpServer::start().await;

    let result = send_email(&server.url, create_email("unknown@example.com")).await;

    assert_eq!(result, Err(MailError::RecipientRefused));
}

#[tokio::test]
async fn deferred_recipient_is_a_temporary_failure() {
    let server = SmtpServer::start().await;

    let result = send_email(&server.url, create_email("busy@example.com")).await;

    assert_eq!(result, Err(MailError::Temporary));
}

#[tokio::test]
async fn oversized_message_is_reported_as_too_large() {
    let server = SmtpServer::start().await;
    let mut email = create_email("zoe@example.com");
    email.attachment = Some(Attachment {
        file_name: "Offer.pdf".into(),
        bytes: vec![0; SmtpServer::MAX_MESSAGE_BYTES],
    });

    assert_eq!(
        send_email(&server.url, email).await,
        Err(MailError::MessageTooLarge)
    );
}

#[tokio::test]
async fn closed_connection_is_a_temporary_failure() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp_url = format!("smtp://{}", listener.local_addr().unwrap());
    tokio::spawn(async move { drop(listener.accept().await) });

    let result = send_email(&smtp_url, create_email("zoe@example.com")).await;

    assert_eq!(result, Err(MailError::Temporary));
}

#[tokio::test]
async fn abandoned_connection_does_not_stall_later_emails() {
    let mut server = SmtpServer::start().await;
    let mailer = create_mailer(&server.url);
    let mut stalled_email = create_email("zoe@example.com");
    stalled_email.content.subject = "Stall".into();
    tokio::select! {
        result = mailer.send(stalled_email) => panic!("the server answered: {result:?}"),
        _ = server.receive_message() => {}
    }
    // lettre releases a dropped connection in a spawned task.
    tokio::task::yield_now().await;

    assert_eq!(mailer.send(create_email("zoe@example.com")).await, Ok(()));
}
