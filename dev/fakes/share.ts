import type { Share } from "@/services/device/share";
import { downloadNamesByUri } from "./files";

/** Saves the file through the browser's download manager. */
export const browserShare: Share = {
  async shareFile(uri) {
    const link = document.createElement("a");
    link.href = uri;
    link.download = downloadNamesByUri.get(uri) ?? "";
    link.click();
  },
};
