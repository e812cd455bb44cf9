//! Quarter turns of a page.

use std::collections::BTreeMap;
use std::ops::Add;

use serde::{Deserialize, Serialize};

use crate::{PageSize, Rect};

/// The rotation of each 1-based page that has one.
pub type PageRotations = BTreeMap<u32, Rotation>;

/// A clockwise rotation, serialized as 0, 90, 180 or 270 degrees.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize)]
#[serde(try_from = "u32", into = "u32")]
pub struct Rotation {
    quarter_turns: u32,
}

#[derive(Debug, thiserror::Error)]
#[error("a rotation is 0, 90, 180 or 270 degrees, not {0}")]
pub struct InvalidRotation(u32);

impl Rotation {
    pub const NONE: Self = Self::from_quarter_turns(0);

    pub const fn from_quarter_turns(quarter_turns: u32) -> Self {
        Self {
            quarter_turns: quarter_turns % 4,
        }
    }

    pub fn to_degrees(self) -> u32 {
        self.quarter_turns * 90
    }

    /// Returns the position of `rect` after its page is rotated.
    pub fn rotate_rect(self, rect: Rect) -> Rect {
        (0..self.quarter_turns).fold(rect, |Rect { x, y, w, h }, _| Rect {
            x: (1.0 - y - h).max(0.0),
            y: x,
            w: h,
            h: w,
        })
    }

    pub fn rotate_size(self, size: PageSize) -> PageSize {
        (0..self.quarter_turns).fold(size, |PageSize { width, height }, _| PageSize {
            width: height,
            height: width,
        })
    }
}

impl Add for Rotation {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self::from_quarter_turns(self.quarter_turns + other.quarter_turns)
    }
}

impl TryFrom<u32> for Rotation {
    type Error = InvalidRotation;

    fn try_from(degrees: u32) -> Result<Self, InvalidRotation> {
        match degrees {
            0 | 90 | 180 | 270 => Ok(Self::from_quarter_turns(degrees / 90)),
            _ => Err(InvalidRotation(degrees)),
        }
    }
}

impl From<Rotation> for u32 {
    fn from(rotation: Rotation) -> Self {
        rotation.to_degrees()
    }
}
