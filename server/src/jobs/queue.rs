/// A group of jobs with its own concurrency limit, so that slow work never delays another kind.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(rename_all = "snake_case")]
pub enum JobQueue {
    /// Sign-in codes, for which a user is waiting.
    SignIn,
    /// Pushes, and emails without an attachment.
    Delivery,
    /// Completion emails with a small attachment.
    Completion,
    /// Completion emails with a large attachment. Encoding holds several copies of it in memory.
    LargeCompletion,
    /// Field detection, which can take a minute.
    Detection,
    /// Rendering and sealing.
    Pdf,
    /// Expiry, reminders and deletion.
    Maintenance,
}

impl JobQueue {
    pub const ALL: [Self; 7] = [
        Self::SignIn,
        Self::Delivery,
        Self::Completion,
        Self::LargeCompletion,
        Self::Detection,
        Self::Pdf,
        Self::Maintenance,
    ];

    pub fn get_concurrency_limit(self) -> usize {
        match self {
            Self::SignIn | Self::Delivery | Self::Completion => 8,
            Self::Detection => 4,
            Self::Pdf | Self::Maintenance => 2,
            Self::LargeCompletion => 1,
        }
    }
}
