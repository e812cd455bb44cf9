//! Development server with a mail catcher, a push recorder and demo data.
