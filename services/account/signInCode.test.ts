import { parseCodeInput } from "./signInCode";

test.each([
  ["a typed digit", "12", "123", "123"],
  ["a deleted digit", "123", "12", "12"],
  ["a typed letter", "12", "12a", "12"],
  ["a seventh digit", "123456", "1234567", "123456"],
  ["a pasted code with a space", "", " 482 913\n", "482913"],
  ["a pasted sentence", "", "Valid for 10 minutes: 482913.", "482913"],
  ["a code pasted after typed digits", "48", "48482913", "482913"],
])("handles %s", (_description, previousCode, text, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
