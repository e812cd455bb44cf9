import { readBuildSettings } from "./buildSettings";

test("defaults to a development build, which alone allows cleartext HTTP", () => {
  expect(readBuildSettings({})).toMatchObject({
    applicationId: "app.curbsign.dev",
    allowsCleartext: true,
  });
});

test.each([
  ["preview", "http://sign.example"],
  ["production", "http://sign.example"],
  ["production", undefined],
])("refuses a %s build with the API URL %s", (variant, apiUrl) => {
  expect(() =>
    readBuildSettings({ APP_VARIANT: variant, CURBSIGN_API_URL: apiUrl }),
  ).toThrow(/https URL.*CURBSIGN_API_URL/s);
});

test("refuses an unknown variant", () => {
  expect(() => readBuildSettings({ APP_VARIANT: "prod" })).toThrow(
    "APP_VARIANT",
  );
});
