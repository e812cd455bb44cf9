import { useEffect, useRef, useState } from "react";
import type { UploadTarget } from "@/api/endpoints/uploads";
import { ApiError, isTransientError } from "@/api/errors";
import type { Document } from "@/api/generated/types.gen";
import { useUploadPdf } from "@/hooks/queries/useUploads";
import { useDevice } from "@/hooks/useDevice";
import type { LocalFile } from "@/services/device/files";
import { generateId } from "@/services/generateId";

type PacketProgress = {
  fileNumber: number;
  fileCount: number;
  fraction: number;
};

export type PacketFailure = {
  error: unknown;
  /** Set when the server refused this file, so that retrying it is pointless. */
  refusedFile: LocalFile | null;
};

/** `document` is missing until the server confirms the upload. */
type UploadAttempt = { uploadId: string; document?: Document };

export type PacketUpload = {
  /** Null unless an upload is running. */
  progress: PacketProgress | null;
  failure: PacketFailure | null;
  /** The files that the server has, or may have, in upload order. */
  attempts: Map<LocalFile, UploadAttempt>;
  /** Resolves to null after a failure or a cancellation. Calling it again resumes. */
  uploadFiles: (
    files: LocalFile[],
    target: UploadTarget,
  ) => Promise<Document | null>;
  cancelUpload: () => void;
  resetUpload: () => void;
};

/** Uploads one file per request, so that a refusal identifies its file. */
export function usePacketUpload(): PacketUpload {
  const { haptics } = useDevice();
  const uploadPdf = useUploadPdf();
  const [attempts] = useState(() => new Map<LocalFile, UploadAttempt>());
  const [progress, setProgress] = useState<PacketProgress | null>(null);
  const [failure, setFailure] = useState<PacketFailure | null>(null);
  const controller = useRef<AbortController | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function uploadFile(
    file: LocalFile,
    target: UploadTarget,
    onProgress: (fraction: number) => void,
  ): Promise<Document | null> {
    const signal = controller.current?.signal;
    const attempt = attempts.get(file) ?? { uploadId: generateId() };
    attempts.set(file, attempt);
    onProgress(0);
    try {
      const { uploadId } = attempt;
      attempt.document ??= await uploadPdf({
        uri: file.uri,
        fileName: file.name,
        uploadId,
        target,
        signal,
        onProgress,
      });
      return attempt.document;
    } catch (error) {
      if (signal?.aborted) return null;
      const isRefused = error instanceof ApiError && !isTransientError(error);
      if (isRefused) attempts.delete(file);
      setFailure({ error, refusedFile: isRefused ? file : null });
      haptics.playError();
      return null;
    }
  }

  const uploadFiles: PacketUpload["uploadFiles"] = async (
    files,
    firstTarget,
  ) => {
    if (controller.current) return null;
    controller.current = new AbortController();
    setFailure(null);

    let document: Document | null = null;
    for (const [index, file] of files.entries()) {
      const target: UploadTarget = document
        ? { documentId: document.id }
        : firstTarget;
      document = await uploadFile(file, target, (fraction) =>
        setProgress({
          fileNumber: index + 1,
          fileCount: files.length,
          fraction: (index + fraction) / files.length,
        }),
      );
      if (!document) break;
    }
    controller.current = null;
    setProgress(null);
    return document;
  };

  return {
    progress,
    failure,
    attempts,
    uploadFiles,
    cancelUpload: () => controller.current?.abort(),
    resetUpload: () => {
      attempts.clear();
      setFailure(null);
    },
  };
}
