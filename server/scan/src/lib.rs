//! Words and shapes of photographed and scanned pages.
