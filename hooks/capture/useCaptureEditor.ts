import { type RefObject, useRef, useState } from "react";
import { MAX_CAPTURE_PAGE_COUNT } from "@/constants/limits";
import { useDevice } from "@/hooks/useDevice";
import { useToast } from "@/hooks/useToast";
import type { Capture } from "@/services/capture/capture";
import type { CaptureStore } from "@/services/capture/captureStore";
import type { CameraHandle } from "@/services/device/camera";

const FAILURE_MESSAGES = {
  photo:
    "Couldn’t take that photo. Check your phone’s free space and try again.",
  edit: "Couldn’t change that page. Try again.",
  pdf: "Couldn’t make the PDF. Your photos are safe. Check your phone’s free space and try again.",
};

type Operation = keyof typeof FAILURE_MESSAGES;

/** The page that is shown in place of the camera, or that the next photo replaces. */
export type PageSelection = { index: number; mode: "review" | "retake" };

export type CaptureEditor = {
  cameraRef: RefObject<CameraHandle | null>;
  selection: PageSelection | null;
  runningOperation: Operation | null;
  /** Whether the page limit leaves no room for the next photo. */
  isFull: boolean;
  setSelection: (selection: PageSelection | null) => void;
  takePhoto: () => void;
  rotatePage: (index: number) => void;
  movePage: (fromIndex: number, toIndex: number) => void;
  deletePage: (index: number) => void;
  buildPdf: () => void;
};

export function useCaptureEditor(
  store: CaptureStore,
  capture: Capture,
): CaptureEditor {
  const { camera, haptics } = useDevice();
  const showToast = useToast();
  const cameraRef = useRef<CameraHandle>(null);
  const [selection, setSelection] = useState<PageSelection | null>(null);
  const [runningOperation, setRunningOperation] = useState<Operation | null>(
    null,
  );
  const isRunning = useRef(false);
  const photoIndex = selection?.index ?? capture.pageIds.length;

  /** Ignores an operation while another runs, since each starts from the rendered `capture`. */
  async function runOperation(
    operation: Operation,
    perform: () => Promise<void>,
  ): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningOperation(operation);
    try {
      await perform();
    } catch {
      showToast({ tone: "error", message: FAILURE_MESSAGES[operation] });
    }
    isRunning.current = false;
    setRunningOperation(null);
  }

  return {
    cameraRef,
    selection,
    runningOperation,
    isFull: photoIndex >= MAX_CAPTURE_PAGE_COUNT,
    setSelection,
    takePhoto: () =>
      runOperation("photo", async () => {
        if (!cameraRef.current) return;
        haptics.playLight();
        await store.savePage(
          capture,
          photoIndex,
          await cameraRef.current.takePhoto(),
        );
        setSelection(null);
      }),
    rotatePage: (index) =>
      runOperation("edit", async () => {
        const pageId = capture.pageIds[index];
        if (!pageId) return;
        const uri = await store.getPageUri(capture.id, pageId);
        await store.savePage(capture, index, await camera.rotatePhoto(uri));
      }),
    movePage: (fromIndex, toIndex) =>
      runOperation("edit", async () => {
        await store.movePage(capture, fromIndex, toIndex);
        setSelection(selection && { index: toIndex, mode: "review" });
      }),
    deletePage: (index) =>
      runOperation("edit", async () => {
        setSelection(null);
        await store.deletePage(capture, index);
      }),
    buildPdf: () => runOperation("pdf", () => store.buildPdf(capture)),
  };
}
