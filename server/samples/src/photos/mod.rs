//! Simulated photos and scans of the sample forms.
