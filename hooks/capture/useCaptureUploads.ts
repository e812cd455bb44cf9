import { useEffect, useEffectEvent, useRef, useState } from "react";
import { isTransientError } from "@/api/errors";
import { useUploadPdf } from "@/hooks/queries/useUploads";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Capture } from "@/services/capture/capture";
import type { CaptureStore } from "@/services/capture/captureStore";

const RETRY_DELAY_MS = 20_000;
const FILE_NAME = "Photographed pages.pdf";

export type CaptureUpload =
  | { status: "uploading"; fraction: number }
  | { status: "failed"; error: unknown }
  | { status: "uploaded"; documentId: string };

export type CaptureUploads = {
  /** By capture id. A capture with a PDF and no entry is waiting for a connection. */
  uploads: Partial<Record<string, CaptureUpload>>;
  startUpload: (capture: Capture) => Promise<void>;
  abortUpload: (capture: Capture) => void;
};

/** Uploads each capture that has a PDF, and retries until the server accepts or refuses it. */
export function useCaptureUploads(
  store: CaptureStore | null,
  captures: Capture[],
): CaptureUploads {
  const uploadPdf = useUploadPdf();
  const isOnline = useIsOnline();
  const [uploads, setUploads] = useState<CaptureUploads["uploads"]>({});
  const controllers = useRef(new Map<string, AbortController>());

  async function startUpload(capture: Capture): Promise<void> {
    const { id, title, documentId, pageIds } = capture;
    if (!store || controllers.current.has(id)) return;
    const controller = new AbortController();
    controllers.current.set(id, controller);
    const setUpload = (upload: CaptureUpload): void =>
      setUploads((current) => ({ ...current, [id]: upload }));

    try {
      setUpload({ status: "uploading", fraction: 0 });
      const document = await uploadPdf({
        uri: await store.getPdfUri(capture),
        target: documentId ? { documentId } : { title },
        uploadId: id,
        fileName: FILE_NAME,
        expectedPageCount: pageIds.length,
        signal: controller.signal,
        onProgress: (fraction) => setUpload({ status: "uploading", fraction }),
      });
      setUpload({ status: "uploaded", documentId: document.id });
      await store.deleteCapture(capture);
    } catch (error) {
      setUpload({ status: "failed", error });
    } finally {
      controllers.current.delete(id);
    }
  }

  const startDueUploads = useEffectEvent((candidates: Capture[]) => {
    for (const capture of candidates) {
      const upload = uploads[capture.id];
      const isDue =
        !upload ||
        (upload.status === "failed" && isTransientError(upload.error));
      if (isDue) void startUpload(capture);
    }
  });

  useEffect(() => {
    const finishedCaptures = captures.filter((capture) => capture.hasPdf);
    if (!isOnline || finishedCaptures.length === 0) return;
    startDueUploads(finishedCaptures);
    const timer = setInterval(
      () => startDueUploads(finishedCaptures),
      RETRY_DELAY_MS,
    );
    return () => clearInterval(timer);
  }, [captures, isOnline]);

  useEffect(
    () => () => {
      for (const controller of controllers.current.values()) controller.abort();
    },
    [],
  );

  return {
    uploads,
    startUpload,
    abortUpload: ({ id }) => controllers.current.get(id)?.abort(),
  };
}
