import { parseMailbox } from "./emailAddress";

test.each([
  "maria@example.com",
  " Maria@Example.com\n",
  " Maria <Maria@Example.com> ",
  '"Lopez, Maria" <maria@example.com>;',
  "mailto:maria@example.com?subject=Offer",
  "\u202Amaria@example.com\u202C\u00A0",
  "maria@example.com.",
])("%j gives the bare address", (input) => {
  expect(parseMailbox(input)?.email).toBe("maria@example.com");
});

test.each([
  "maria+sam@example.com",
  "zoe.o'neil@mail.example.co.uk",
  "jo@münchen.example",
])("%j is kept unchanged", (input) => {
  expect(parseMailbox(input)?.email).toBe(input);
});

test.each([
  "",
  "maria",
  "maria@example",
  "maria@example.c",
  "maria@@example.com",
  "maria lopez@example.com",
  "maria..lopez@example.com",
  "maria@example.com, sam@example.com",
  "Maria <maria@example.com>, Sam <sam@example.com>",
])("%j is refused", (input) => {
  expect(parseMailbox(input)).toBeNull();
});

test("a quoted display name loses its quotes", () => {
  expect(parseMailbox('"Lopez, Maria" <maria@example.com>')?.name).toBe(
    "Lopez, Maria",
  );
});
