/* The colour variables come from constants/theme.ts; build.ts prepends them. */
@import "./fonts.css";
@import "./base.css";
@import "./icons.css";
@import "./controls.css";
@import "./cards.css";
@import "./layout.css";
@import "./viewer.css";
@import "./panels.css";
@import "./sheets.css";
