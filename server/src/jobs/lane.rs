/// A group of jobs with its own concurrency limit, so that slow work never delays another kind.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(rename_all = "snake_case")]
pub enum Lane {
    /// Sign-in codes, for which a user is waiting.
    SignIn,
    /// Emails and pushes.
    Delivery,
    /// Field detection, which can take a minute.
    Detection,
    /// Rendering and sealing.
    Pdf,
    /// Expiry, reminders and deletion.
    Maintenance,
}

impl Lane {
    pub const ALL: [Self; 5] = [
        Self::SignIn,
        Self::Delivery,
        Self::Detection,
        Self::Pdf,
        Self::Maintenance,
    ];

    pub fn get_concurrency_limit(self) -> usize {
        match self {
            Self::SignIn | Self::Delivery => 8,
            Self::Detection => 4,
            Self::Pdf | Self::Maintenance => 2,
        }
    }
}
