const { colors } = require("./constants/theme");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./App.tsx", "./{components,navigation,screens}/**/*.tsx"],
  presets: [require("nativewind/preset")],
  // The design is light only, so the system appearance must not select a scheme.
  darkMode: "class",
  theme: { extend: { colors } },
};
