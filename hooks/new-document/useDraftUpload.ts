import { useRef } from "react";
import type { Document } from "@/api/generated/types.gen";
import { useDeleteDraft } from "@/hooks/queries/useDocumentActions";
import type { LocalFile } from "@/services/device/files";
import { type PacketUpload, usePacketUpload } from "./usePacketUpload";

export type DraftUpload = Pick<
  PacketUpload,
  "progress" | "failure" | "cancelUpload"
> & {
  /** Resolves to a draft with exactly these files and this title, or to null. */
  createDraft: (files: LocalFile[], title: string) => Promise<Document | null>;
  /** Deletes the draft that an unfinished upload has left on the server. */
  discardPartialDraft: () => void;
};

export function useDraftUpload(): DraftUpload {
  const { attempts, uploadFiles, resetUpload, ...upload } = usePacketUpload();
  const deleteDraft = useDeleteDraft();
  const attemptedTitle = useRef("");

  function discardPartialDraft(): void {
    const [firstAttempt] = attempts.values();
    if (firstAttempt?.document) deleteDraft.mutate(firstAttempt.document.id);
    resetUpload();
  }

  const createDraft: DraftUpload["createDraft"] = async (files, title) => {
    const attemptedFiles = [...attempts.keys()];
    const isResumable =
      title === attemptedTitle.current &&
      attemptedFiles.every((file, index) => file === files[index]);

    if (!isResumable) {
      // A lost response hides the draft's id. Repeating that upload reveals it.
      const [firstFile] = attemptedFiles;
      if (firstFile && files.includes(firstFile)) {
        const partialDraft = await uploadFiles([firstFile], { title });
        if (!partialDraft) return null;
      }
      discardPartialDraft();
    }
    attemptedTitle.current = title;
    return uploadFiles(files, { title });
  };

  return { ...upload, createDraft, discardPartialDraft };
}
