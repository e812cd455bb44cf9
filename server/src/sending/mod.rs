//! Sending a document and following it up: invitations, reminders, deadlines and notices.

mod deadline;
mod link_email;
mod notice_email;
mod remind;
mod resend;
mod routes;
mod rules;
mod send;
mod signing_session;
mod void;

pub use deadline::remind_before_deadline;
pub use link_email::send_link_email;
pub use notice_email::send_notice_email;
pub use routes::create_router;
