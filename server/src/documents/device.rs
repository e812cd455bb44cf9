//! A short description of a signer's device. The audit trail keeps the whole user agent.

/// Pairs of a user-agent token and its name. Earlier rows win, since browsers name each other.
const BROWSERS: [(&str, &str); 7] = [
    ("Edg", "Edge"),
    ("SamsungBrowser/", "Samsung Internet"),
    ("Firefox/", "Firefox"),
    ("FxiOS/", "Firefox"),
    ("Chrome/", "Chrome"),
    ("CriOS/", "Chrome"),
    ("Safari/", "Safari"),
];
const PLATFORMS: [(&str, &str); 7] = [
    ("iPhone", "iPhone"),
    ("iPad", "iPad"),
    ("Android", "Android"),
    ("Windows", "Windows"),
    ("Macintosh", "Mac or iPad"),
    ("CrOS", "ChromeOS"),
    ("Linux", "Linux"),
];

pub fn describe_device(user_agent: &str) -> String {
    match (
        find_name(&BROWSERS, user_agent),
        find_name(&PLATFORMS, user_agent),
    ) {
        (Some(browser), Some(platform)) => format!("{browser} on {platform}"),
        (Some(name), None) | (None, Some(name)) => name.to_owned(),
        (None, None) if user_agent.is_empty() => "Not reported".to_owned(),
        (None, None) => user_agent.to_owned(),
    }
}

fn find_name(table: &[(&str, &'static str)], user_agent: &str) -> Option<&'static str> {
    table
        .iter()
        .find(|(token, _)| user_agent.contains(token))
        .map(|(_, name)| *name)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn most_specific_browser_and_platform_are_named() {
        let user_agent = "Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0.0.0 Mobile Safari/537.36";
        assert_eq!(describe_device(user_agent), "Chrome on Android");
    }

    #[test]
    fn unrecognized_user_agent_is_shown_whole() {
        assert_eq!(describe_device("curl/8.0"), "curl/8.0");
    }
}
