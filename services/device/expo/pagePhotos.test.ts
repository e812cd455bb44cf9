import { Platform } from "react-native";
import { resizePhotoToPage } from "./pagePhotos";

const mockSizesByUri: Record<string, number> = {};
const mockDeleteFile = jest.fn();
const mockContext = {
  resize: jest.fn(() => mockContext),
  rotate: jest.fn(() => mockContext),
  release() {},
  renderAsync: async () => ({
    saveAsync: async ({ compress }) => ({ uri: `quality-${compress}.jpg` }),
    release() {},
  }),
};

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({
    size: mockSizesByUri[uri] ?? 1,
    delete: () => mockDeleteFile(uri),
  })),
}));

function resizePhoto(width: number, height: number) {
  return resizePhotoToPage({
    uri: "original.jpg",
    width,
    height,
    format: "jpg",
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSizesByUri["quality-0.7.jpg"] = 1;
});

test("a portrait photo is scaled to the 1650 px page height", async () => {
  await resizePhoto(3024, 4032);
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 1237 });
  expect(mockContext.rotate).toHaveBeenCalledWith(0);
});

test("a landscape photo gets the same resolution and becomes portrait", async () => {
  await resizePhoto(4032, 3024);
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 1650 });
  expect(mockContext.rotate).toHaveBeenCalledWith(90);
});

test("the full-resolution original is deleted", async () => {
  await resizePhoto(3024, 4032);
  expect(mockDeleteFile.mock.calls).toEqual([["original.jpg"]]);
});

test("a page too large for 30 to fit in 25 MiB is compressed further", async () => {
  mockSizesByUri["quality-0.7.jpg"] = 900_000;
  expect(await resizePhoto(3024, 4032)).toBe("quality-0.5.jpg");
});

test("a page too large for 30 to fit in Android's print view is compressed further only there", async () => {
  mockSizesByUri["quality-0.7.jpg"] = 400_000;
  expect(await resizePhoto(3024, 4032)).toBe(
    Platform.OS === "android" ? "quality-0.5.jpg" : "quality-0.7.jpg",
  );
});
