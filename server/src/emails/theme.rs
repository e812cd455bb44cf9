//! Mail clients support no CSS variables, so emails repeat the tokens of `constants/theme.ts`.

pub const SCREEN: &str = "#f5f6f9";
pub const CARD: &str = "#ffffff";
pub const TEXT: &str = "#20222c";
pub const MUTED: &str = "#63646b";
pub const BORDER: &str = "#e4e5ea";
pub const ACCENT: &str = "#c71c4b";
pub const ACCENT_TINT: &str = "#f9e8ed";
pub const SUCCESS: &str = "#0b7a55";
pub const SUCCESS_TINT: &str = "#e7f2ee";
pub const WARNING: &str = "#a35a00";
pub const WARNING_TINT: &str = "#f8f1e8";
pub const ERROR: &str = "#b42318";
pub const ERROR_TINT: &str = "#f8e9e8";
pub const INFO: &str = "#1c6bc7";
pub const INFO_TINT: &str = "#e8f0f9";

pub const FONT: &str = "Inter,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif";
pub const MONOSPACE_FONT: &str = "Menlo,Consolas,monospace";

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn colors_equal_the_design_tokens() {
        let tokens = include_str!("../../../constants/theme.ts");
        for (name, value) in [
            ("screen", SCREEN),
            ("card", CARD),
            ("text", TEXT),
            ("muted", MUTED),
            ("border", BORDER),
            ("accent", ACCENT),
            ("accentTint", ACCENT_TINT),
            ("success", SUCCESS),
            ("successTint", SUCCESS_TINT),
            ("warning", WARNING),
            ("warningTint", WARNING_TINT),
            ("error", ERROR),
            ("errorTint", ERROR_TINT),
            ("info", INFO),
            ("infoTint", INFO_TINT),
        ] {
            let declaration = format!(" {name}: \"{value}\"");
            assert!(tokens.contains(&declaration), "theme.ts lacks{declaration}");
        }
    }
}
