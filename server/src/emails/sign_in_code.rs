use super::layout::{Block, Message};
use crate::mail::EmailContent;

pub fn render_code_email(code: &str) -> EmailContent {
    Message {
        subject: format!("{code} is your Curbsign sign-in code"),
        chip: None,
        heading: "Your sign-in code",
        summary: "Enter this code in the Curbsign app. It works once, for 10 minutes.".to_owned(),
        blocks: vec![
            Block::Code(code),
            Block::Paragraph(
                "Keep it to yourself. Nobody from Curbsign will ask for it.".to_owned(),
            ),
        ],
        sender: None,
        footer: "Didn’t ask for a code? You can ignore this email.",
    }
    .render()
}
