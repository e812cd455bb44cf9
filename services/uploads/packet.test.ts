import { MAX_PDF_BYTES } from "@/constants/limits";
import { findFileProblem, findPacketProblem, formatFileSize } from "./packet";

const buildFile = (size: number) => ({
  uri: "file:///a.pdf",
  name: "a.pdf",
  size,
});

test("a file of exactly 25 MiB is accepted", () => {
  expect(findFileProblem(buildFile(MAX_PDF_BYTES))).toBeNull();
});

test("a file one byte over the limit is refused", () => {
  expect(findFileProblem(buildFile(MAX_PDF_BYTES + 1))).toContain(
    "25 MB limit",
  );
});

test("a size just over the limit does not read as the limit", () => {
  expect(formatFileSize(MAX_PDF_BYTES + 1)).toBe("25.1 MB");
});

test("an empty file is refused", () => {
  expect(findFileProblem(buildFile(0))).toContain("empty");
});

test("an eleventh file asks for one to be removed", () => {
  expect(findPacketProblem(Array(11).fill(buildFile(1)))).toContain("Remove 1");
});

test("files over 50 MiB together are refused with their total", () => {
  expect(findPacketProblem(Array(3).fill(buildFile(MAX_PDF_BYTES)))).toContain(
    "75 MB",
  );
});
