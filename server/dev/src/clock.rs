use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use curbsign::clock::Clock;
use curbsign::context::AppContext;

/// A clock that runs at an adjustable offset from the system's.
#[derive(Default)]
pub struct AdjustableClock {
    offset: Mutex<TimeDelta>,
}

impl AdjustableClock {
    pub fn advance_by(&self, duration: TimeDelta) {
        *self.offset.lock().unwrap() += duration;
    }

    pub fn set_time(&self, time: DateTime<Utc>) {
        *self.offset.lock().unwrap() = time - Utc::now();
    }
}

impl Clock for AdjustableClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now() + *self.offset.lock().unwrap()
    }
}

/// Makes the job worker notice an adjusted clock. It checks the queue after every commit.
pub async fn wake_worker(context: &AppContext) -> sqlx::Result<()> {
    context.database.begin_write().await?.commit().await
}
