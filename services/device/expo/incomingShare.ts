import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from "expo-sharing";
import { AppState } from "react-native";
import type { LocalFile } from "../files";
import type { IncomingShare } from "../incomingShare";
import { copyToTemporaryPdf } from "./temporaryFiles";

const DEFAULT_FILE_NAME = "Shared document.pdf";

function hasSharedPayloads(): boolean {
  try {
    return getSharedPayloads().length > 0;
  } catch {
    // iOS throws in a build without the share extension, such as Expo Go.
    return false;
  }
}

/** Copies the PDFs first, because `clearSharedPayloads` deletes the originals. */
async function consumeSharedPdfs(): Promise<LocalFile[]> {
  try {
    const payloads = await getResolvedSharedPayloadsAsync();
    return await Promise.all(
      payloads.flatMap(({ contentUri, contentMimeType, originalName }) =>
        contentUri && contentMimeType === "application/pdf"
          ? [copyToTemporaryPdf(contentUri, originalName ?? DEFAULT_FILE_NAME)]
          : [],
      ),
    );
  } finally {
    clearSharedPayloads();
  }
}

export const expoIncomingShare: IncomingShare = {
  subscribe(listener) {
    let isConsuming = false;

    async function deliverShare(): Promise<void> {
      if (isConsuming || !hasSharedPayloads()) return;
      isConsuming = true;
      const files = await consumeSharedPdfs().catch(() => []);
      isConsuming = false;
      listener(files);
    }

    void deliverShare();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void deliverShare();
    });
    return () => subscription.remove();
  },
};
