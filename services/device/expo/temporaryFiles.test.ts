import { createTemporaryFile } from "./temporaryFiles";

jest.mock("expo-crypto", () => require("node:crypto"));

/** The characters that `java.net.URI` accepts in a path. */
const FILE_URI_PATTERN = /^file:\/\/(\/[\w%.~!*'(),;:$&+=@-]+)+$/;

test.each([
  "Offer [revised] (signed).pdf",
  "Unit #4, 5% deposit.pdf",
  "Zoë’s offer.pdf",
])("encodes %s as one URI path segment", (fileName) => {
  const file = createTemporaryFile(fileName);

  expect(file.uri).toMatch(FILE_URI_PATTERN);
  expect(file.name).toBe(fileName);
});
