import { getInitials } from "./text";

test.each([
  ["Maria Santos", "MS"],
  ["nguyễn thị hương", "NH"],
  ["Sam Santos, Jr.", "SS"],
  ["Cher", "C"],
  ["王秀英", "王"],
  ["🏠 Zoë “Zo” O'Neil", "ZO"],
])("the initials of %s are %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
