import type { LocalFile } from "../files";
import { expoIncomingShare } from "./incomingShare";

const PDF_PAYLOAD = {
  contentUri: "file:///shared/1",
  contentMimeType: "application/pdf",
  originalName: "Offer.pdf",
};
const IMAGE_PAYLOAD = {
  ...PDF_PAYLOAD,
  contentMimeType: "image/jpeg",
  originalName: "House.jpg",
};

let mockPayloads: object[] = [];

jest.mock("expo-sharing", () => ({
  getSharedPayloads: () => mockPayloads,
  getResolvedSharedPayloadsAsync: async () => mockPayloads,
  clearSharedPayloads: () => {
    mockPayloads = [];
  },
}));
jest.mock("./temporaryFiles", () => ({
  copyToTemporaryPdf: async (uri: string, name: string) => ({
    uri,
    name,
    size: 1,
  }),
}));

function receiveShare(payloads: object[]) {
  mockPayloads = payloads;
  return new Promise<LocalFile[]>((resolve) =>
    expoIncomingShare.subscribe(resolve),
  );
}

test("a share that preceded the subscription delivers only its PDFs", async () => {
  expect(await receiveShare([IMAGE_PAYLOAD, PDF_PAYLOAD])).toMatchObject([
    { name: "Offer.pdf" },
  ]);
});

test("a delivered share is cleared, so it does not open again", async () => {
  await receiveShare([PDF_PAYLOAD]);
  expect(mockPayloads).toEqual([]);
});
