import { useRef, useState } from "react";
import { useDevice } from "@/hooks/useDevice";
import type { LocalFile } from "@/services/device/files";

type PdfPicker = {
  /** Resolves to an empty array if the agent cancels or the picker fails. */
  pickPdfs: (options: { allowsMultiple: boolean }) => Promise<LocalFile[]>;
  errorMessage: string | null;
};

const PICKER_ERROR_MESSAGE =
  "Couldn’t open that file. If it’s stored online, download it first and try again.";

export function usePdfPicker(): PdfPicker {
  const { filePicker } = useDevice();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isOpen = useRef(false);

  const pickPdfs: PdfPicker["pickPdfs"] = async (options) => {
    // The system picker rejects a second call while the first is open.
    if (isOpen.current) return [];
    isOpen.current = true;
    setErrorMessage(null);
    try {
      return await filePicker.pickPdfs(options);
    } catch {
      setErrorMessage(PICKER_ERROR_MESSAGE);
      return [];
    } finally {
      isOpen.current = false;
    }
  };

  return { pickPdfs, errorMessage };
}
