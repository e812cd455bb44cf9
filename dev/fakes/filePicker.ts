import type { FilePicker } from "@/services/device/filePicker";
import type { LocalFile } from "@/services/device/files";

export function convertToLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, size: file.size };
}

export const browserFilePicker: FilePicker = {
  pickPdfs: ({ allowsMultiple }) =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.accept = "application/pdf";
      input.multiple = allowsMultiple;
      input.hidden = true;

      const handleClose = (): void => {
        resolve(Array.from(input.files ?? [], convertToLocalFile));
        input.remove();
      };
      input.addEventListener("change", handleClose);
      input.addEventListener("cancel", handleClose);
      document.body.append(input);
      input.click();
    }),
};
