import { getInitials, joinNames } from "./names";

test.each([
  [" maria  de la cruz ", "MC"],
  ["Cher", "C"],
  ["𠮷田 Zoë", "𠮷Z"],
  ["", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [["Maria"], "Maria"],
  [["Maria", "Sam"], "Maria and Sam"],
  [["Maria", "Sam", "you"], "Maria, Sam and you"],
])("joins %j as %j", (names, expected) => {
  expect(joinNames(names)).toBe(expected);
});
