use std::fs::{self, File};
use std::io::{self, Write};
use std::path::Path;
use std::sync::Mutex;

use serde::Serialize;
use serde::de::DeserializeOwned;

/// An append-only list, optionally mirrored to a JSON Lines file.
pub struct Journal<T> {
    entries: Mutex<Vec<T>>,
    file: Option<File>,
}

impl<T> Default for Journal<T> {
    fn default() -> Self {
        Self {
            entries: Mutex::default(),
            file: None,
        }
    }
}

impl<T: Clone + Serialize + DeserializeOwned> Journal<T> {
    /// Loads the entries of `path`, skipping unreadable lines, and appends later entries to it.
    pub fn open(path: &Path) -> io::Result<Self> {
        let file = File::options().create(true).append(true).open(path)?;
        let entries = fs::read(path)?
            .split(|&byte| byte == b'\n')
            .filter_map(|line| serde_json::from_slice(line).ok())
            .collect();
        Ok(Self {
            entries: Mutex::new(entries),
            file: Some(file),
        })
    }

    pub(crate) fn append_entry(&self, entry: T) -> io::Result<()> {
        if let Some(mut file) = self.file.as_ref() {
            file.write_all(format!("{}\n", serde_json::to_string(&entry)?).as_bytes())?;
        }
        self.entries.lock().unwrap().push(entry);
        Ok(())
    }

    /// Returns the entries that satisfy `predicate`, oldest first.
    pub(crate) fn list_entries(&self, predicate: impl Fn(&T) -> bool) -> Vec<T> {
        let entries = self.entries.lock().unwrap();
        entries
            .iter()
            .filter(|entry| predicate(entry))
            .cloned()
            .collect()
    }
}
