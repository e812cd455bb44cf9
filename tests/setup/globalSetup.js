const { execFileSync } = require("node:child_process");
const path = require("node:path");

module.exports = () => {
  // A fixed zone with a non-zero UTC offset makes formatted times predictable.
  process.env.TZ = "America/Toronto";

  // Compiles the same CSS that Metro gives to NativeWind on a device.
  const cssPath = path.resolve("node_modules/.cache/nativewind-test.css");
  process.env.NATIVEWIND_TEST_CSS_PATH = cssPath;
  execFileSync("npx", ["tailwindcss", "-i", "global.css", "-o", cssPath], {
    env: { ...process.env, NATIVEWIND_OS: "ios" },
    stdio: "pipe",
  });
};
