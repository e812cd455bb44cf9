use chrono::{DateTime, Utc};
use chrono_tz::Tz;

/// Parses an IANA time zone name.
pub fn parse_time_zone(name: Option<&str>) -> Option<Tz> {
    name?.parse().ok()
}

/// Formats `time` as "Jan 10, 2027, 9:14 PM EST".
pub fn format_local_time(time: DateTime<Utc>, time_zone: Tz) -> String {
    let local_time = time.with_timezone(&time_zone);
    let abbreviation = local_time.format("%Z").to_string();
    // A zone without an abbreviation formats as a bare offset, such as "+04".
    let prefix = if abbreviation.starts_with(['+', '-']) {
        "UTC"
    } else {
        ""
    };
    format!(
        "{} {prefix}{abbreviation}",
        local_time.format("%b %-d, %Y, %-I:%M %p")
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_in(time_zone: Tz) -> String {
        format_local_time("2027-01-11T02:30:00Z".parse().unwrap(), time_zone)
    }

    #[test]
    fn local_time_has_zone_abbreviation() {
        assert_eq!(format_in(Tz::America__Toronto), "Jan 10, 2027, 9:30 PM EST");
    }

    #[test]
    fn zone_without_abbreviation_shows_utc_offset() {
        assert_eq!(format_in(Tz::Asia__Dubai), "Jan 11, 2027, 6:30 AM UTC+04");
    }
}
