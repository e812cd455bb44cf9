import { suggestEmailCorrection } from "./domainHint";

test.each([
  ["sam@gmial.com", "sam@gmail.com"],
  ["sam@gmai.com", "sam@gmail.com"],
  ["sam@gmail.con", "sam@gmail.com"],
  [" Sam@Yahooo.com", "sam@yahoo.com"],
  ["sam@icloud.co", "sam@icloud.com"],
])("%j is corrected to %j", (typed, expected) => {
  expect(suggestEmailCorrection(typed)).toBe(expected);
});

test.each([
  "sam@gmail.com",
  "sam@mail.com",
  "sam@ymail.com",
  "sam@hotmail.ca",
  "sam@harbour.example",
  "sam@gm",
  "",
])("%j gets no hint", (typed) => {
  expect(suggestEmailCorrection(typed)).toBeNull();
});
