use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use curbsign::clock::Clock;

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
