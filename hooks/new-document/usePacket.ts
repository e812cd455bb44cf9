import { useState } from "react";
import { usePdfPicker } from "@/hooks/usePdfPicker";
import type { LocalFile } from "@/services/device/files";
import { moveItem } from "@/services/moveItem";
import { findFileProblem, findPacketProblem } from "@/services/uploads/packet";

/** The PDFs that the agent has chosen, in page order. */
export type Packet = {
  files: LocalFile[];
  /** A problem that belongs to no single file. */
  problem: string | null;
  isUploadable: boolean;
  pickFiles: () => Promise<void>;
  addFiles: (files: LocalFile[]) => void;
  removeFile: (file: LocalFile) => void;
  moveFile: (fromIndex: number, toIndex: number) => void;
  clearFiles: () => void;
};

export function usePacket(): Packet {
  const [files, setFiles] = useState<LocalFile[]>([]);
  const picker = usePdfPicker();
  const limitProblem = findPacketProblem(files);

  function addFiles(addedFiles: LocalFile[]): void {
    setFiles((current) => [...new Set([...current, ...addedFiles])]);
  }

  return {
    files,
    problem: limitProblem ?? picker.errorMessage,
    isUploadable:
      files.length > 0 && !limitProblem && !files.some(findFileProblem),
    pickFiles: async () =>
      addFiles(await picker.pickPdfs({ allowsMultiple: true })),
    addFiles,
    removeFile: (removedFile) =>
      setFiles((current) => current.filter((file) => file !== removedFile)),
    moveFile: (fromIndex, toIndex) =>
      setFiles((current) => moveItem(current, fromIndex, toIndex)),
    clearFiles: () => setFiles([]),
  };
}
