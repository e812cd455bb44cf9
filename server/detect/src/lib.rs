//! Detection of signature, initials and date fields.
