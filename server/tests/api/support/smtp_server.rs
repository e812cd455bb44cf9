use std::{future, io};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};

/// A minimal SMTP server on loopback. It refuses the recipient `unknown@` and defers `busy@`.
/// It never answers a message whose subject is "Stall".
pub struct SmtpServer {
    pub url: String,
    messages: UnboundedReceiver<String>,
}

impl SmtpServer {
    pub const MAX_MESSAGE_BYTES: usize = 1_000_000;

    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, messages) = unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_session(stream, sender.clone()));
            }
        });
        Self { url, messages }
    }

    /// Waits for the next accepted message and parses it with a reader that is not lettre.
    pub async fn receive_message(&mut self) -> mail_parser::Message<'static> {
        let source = super::wait_with_timeout(self.messages.recv())
            .await
            .unwrap();
        mail_parser::MessageParser::default()
            .parse(&source)
            .unwrap()
            .into_owned()
    }
}

async fn serve_session(stream: TcpStream, messages: UnboundedSender<String>) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let reply = if command == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += line.strip_prefix('.').unwrap_or(&line);
                message += "\r\n";
            }
            let is_stalled = message.contains("Subject: Stall\r\n");
            let reply = accept_message(message, &messages);
            if is_stalled {
                return future::pending().await;
            }
            reply
        } else if command.starts_with("RCPT TO:<unknown@") {
            "550 5.1.1 User unknown\r\n"
        } else if command.starts_with("RCPT TO:<busy@") {
            "451 4.3.0 Try again later\r\n"
        } else {
            "250 OK\r\n"
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

fn accept_message(message: String, messages: &UnboundedSender<String>) -> &'static str {
    if message.len() > SmtpServer::MAX_MESSAGE_BYTES {
        return "552 5.3.4 Message exceeds the limit\r\n";
    }
    messages
        .send(message)
        .map_or("421 Closing\r\n", |()| "250 Queued\r\n")
}
