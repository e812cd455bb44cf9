import type { IncomingShare } from "@/services/device/incomingShare";
import { convertToLocalFile } from "./filePicker";

/** Dropping files on the window stands in for sharing them from another app. */
export const browserIncomingShare: IncomingShare = {
  subscribe(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };

    const handleDrop = (event: DragEvent): void => {
      event.preventDefault();
      const files = Array.from(event.dataTransfer?.files ?? []);
      const pdfs = files.filter((file) => file.type === "application/pdf");
      listener(pdfs.map(convertToLocalFile));
    };

    window.addEventListener(
      "dragover",
      (event) => event.preventDefault(),
      options,
    );
    window.addEventListener("drop", handleDrop, options);
    return () => controller.abort();
  },
};
