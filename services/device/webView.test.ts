import { isNavigationAllowed } from "./webView";

const source = { url: "https://sign.example.test/sign/token" };

test("a url source can navigate within its origin", () => {
  expect(isNavigationAllowed(source, "https://sign.example.test/verify")).toBe(
    true,
  );
});

test.each([
  "https://other.example.test/",
  "https://sign.example.test.other.test/",
  "https://sign.example.test@other.test/",
  "https://sign.example.test:8443/",
  "http://sign.example.test/",
  "mailto:dana@example.test",
  "curbsign://documents",
])("a url source cannot navigate to %s", (targetUrl) => {
  expect(isNavigationAllowed(source, targetUrl)).toBe(false);
});

test("an html source loads itself and nothing else", () => {
  expect(isNavigationAllowed({ html: "" }, "about:blank")).toBe(true);
  expect(isNavigationAllowed({ html: "" }, source.url)).toBe(false);
});
