const { readFileSync } = require("node:fs");
const AsyncStorage = require("@react-native-async-storage/async-storage");
const { timeoutManager } = require("@tanstack/react-query");
const { configure } = require("@testing-library/react-native");
const {
  cssToReactNativeRuntimeOptions,
} = require("nativewind/dist/metro/common");
const {
  registerCSS,
  setupAllComponents,
} = require("react-native-css-interop/test");

const css = readFileSync(process.env.NATIVEWIND_TEST_CSS_PATH, "utf8");

configure({ asyncUtilTimeout: 15_000 });

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// These tests use real timers and sockets, whose updates cannot be wrapped in `act`.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes("not wrapped in act"))
    logError(message, ...details);
};

// Cache garbage collection timers last minutes. Even when unreferenced, each would retain
// the test file's modules and rendered trees in the worker.
const queryTimers = new Set();
let hasFileEnded = false;
function trackTimer(timer) {
  if (hasFileEnded) clearTimeout(timer);
  else queryTimers.add(timer);
  return timer;
}
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => trackTimer(setTimeout(callback, delay)),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});
afterAll(() => {
  hasFileEnded = true;
  for (const timer of queryTimers) clearTimeout(timer);
  queryTimers.clear();
});

beforeEach(async () => {
  // Without the registered CSS, `className` stays an unresolved prop.
  setupAllComponents();
  registerCSS(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  await AsyncStorage.clear();
});
