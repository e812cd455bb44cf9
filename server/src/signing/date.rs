//! The date of signing, from the server's clock in the signer's time zone and locale.

use chrono::{DateTime, Datelike, Utc};
use chrono_tz::Tz;
use icu_datetime::FixedCalendarDateTimeFormatter;
use icu_datetime::fieldsets::YMD;
use icu_datetime::input::Date;
use icu_locale_core::{LanguageIdentifier, Locale, langid};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::documents::time_zone::parse_time_zone;

const DEFAULT_LANGUAGE: LanguageIdentifier = langid!("en-US");

/// What the signer's browser reports. A missing or unknown value never blocks signing.
#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignerLocale {
    /// An IANA name. Defaults to the sender's time zone.
    time_zone: Option<String>,
    /// A BCP 47 tag. Defaults to en-US.
    locale: Option<String>,
}

impl SignerLocale {
    pub fn get_time_zone(&self, default: Tz) -> Tz {
        parse_time_zone(self.time_zone.as_deref()).unwrap_or(default)
    }

    /// Formats the Gregorian date of `time`, with the month in letters where the locale has that form.
    pub fn format_date(&self, time: DateTime<Utc>, time_zone: Tz) -> anyhow::Result<String> {
        let local_time = time.with_timezone(&time_zone);
        let date = Date::try_new_gregorian(
            local_time.year(),
            local_time.month() as u8,
            local_time.day() as u8,
        )?;
        let format_with = |language: &LanguageIdentifier, length: YMD| -> anyhow::Result<String> {
            let formatter = FixedCalendarDateTimeFormatter::try_new(language.into(), length)?;
            Ok(formatter.format(&date).to_string())
        };

        let locale = self
            .locale
            .as_deref()
            .and_then(|tag| tag.parse::<Locale>().ok());
        let language = locale.map_or(DEFAULT_LANGUAGE, |locale| locale.id);
        let medium_text = format_with(&language, YMD::medium())?;
        if medium_text == format_with(&LanguageIdentifier::UNKNOWN, YMD::medium())? {
            // ICU has no data for the language, and would write "2027 M01 10".
            format_with(&DEFAULT_LANGUAGE, YMD::medium())
        } else if has_numeric_month(&medium_text) {
            format_with(&language, YMD::long())
        } else {
            Ok(medium_text)
        }
    }
}

/// The day and the year are two numbers, so a third is the month.
fn has_numeric_month(date_text: &str) -> bool {
    let numbers = date_text
        .split(|character: char| !character.is_numeric())
        .filter(|digits| !digits.is_empty());
    numbers.count() > 2
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_in(locale: &str) -> String {
        let signer_locale = SignerLocale {
            time_zone: None,
            locale: Some(locale.to_owned()),
        };
        signer_locale
            .format_date("2027-01-10T12:00:00Z".parse().unwrap(), Tz::UTC)
            .unwrap()
    }

    #[test]
    fn order_of_day_and_month_follows_locale() {
        assert_eq!(
            [format_in("en-US"), format_in("en-GB")],
            ["Jan 10, 2027", "10 Jan 2027"]
        );
    }

    #[test]
    fn locale_with_numeric_medium_date_uses_long_date() {
        assert_eq!(format_in("de-DE"), "10. Januar 2027");
    }

    #[test]
    fn numeric_month_with_a_year_suffix_uses_long_date() {
        assert!(format_in("bg-BG").starts_with("10 януари 2027"));
    }

    #[test]
    fn cjk_dates_keep_their_month_marker() {
        assert_eq!(
            ["zh-CN", "ja-JP", "ko-KR"].map(format_in),
            ["2027年1月10日", "2027年1月10日", "2027년 1월 10일"]
        );
    }

    #[test]
    fn year_is_gregorian_in_every_locale() {
        assert!(format_in("th-TH-u-ca-buddhist").contains("2027"));
    }

    #[test]
    fn unknown_or_malformed_locale_uses_default() {
        assert_eq!(
            [format_in("zz"), format_in("not a tag")],
            ["Jan 10, 2027"; 2]
        );
    }
}
