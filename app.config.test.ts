import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { dependencies } from "./package.json";

type Element = { $: Record<string, string>; [child: string]: unknown };

/** Runs the config plugins, as a prebuild does, without writing the native projects. */
function generateProductionConfig() {
  const output = execFileSync(
    "npx",
    ["expo", "config", "--type", "introspect", "--json"],
    {
      encoding: "utf8",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        APP_VARIANT: "production",
        CURBSIGN_API_URL: "https://sign.example",
      },
    },
  );
  return JSON.parse(output);
}

const config = generateProductionConfig();
const { ios, android } = config._internal.modResults;

test("passes the API URL to the app", () => {
  expect(config.extra.apiBaseUrl).toBe("https://sign.example");
});

describe("the iOS project", () => {
  test("acceptance 3: asks for the camera only, never the photo library or the microphone", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
      key.endsWith("UsageDescription"),
    );

    expect(usageKeys).toEqual(["NSCameraUsageDescription"]);
  });

  test("refuses cleartext HTTP", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
    });
  });
});

describe("the Android project", () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  function listPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
    return manifest["uses-permission"]
      .filter(({ $ }: Element) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }: Element) => $["android:name"])
      .sort();
  }

  test("acceptance 3: has no storage, media or microphone permission", () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  test("removes the storage, media and microphone permissions that Gradle merges from libraries", () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(
        (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
      )
      .filter(existsSync)
      .flatMap(
        (path) =>
          readFileSync(path, "utf8").match(
            /android\.permission\.\w*(STORAGE|MEDIA|AUDIO)\w*/g,
          ) ?? [],
      );

    expect(libraryPermissions).not.toHaveLength(0);
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  test("refuses cleartext HTTP", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("false");
  });

  test("receives shared PDFs and no other type", () => {
    const mimeTypes = application.activity[0]["intent-filter"]
      .flatMap((filter: Element) => filter.data ?? [])
      .flatMap(({ $ }: Element) => $["android:mimeType"] ?? []);

    expect(new Set(mimeTypes)).toEqual(new Set(["application/pdf"]));
  });
});
