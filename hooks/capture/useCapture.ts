import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { Document } from "@/api/generated/types.gen";
import { queryKeys } from "@/constants/queryKeys";
import { openAboveTabs } from "@/navigation/openAboveTabs";
import type { RootNavigation, RootStackParamList } from "@/navigation/routes";
import { type Capture, createDefaultTitle } from "@/services/capture/capture";
import type { CaptureStore } from "@/services/capture/captureStore";
import { generateId } from "@/services/generateId";
import { useCaptureContext } from "./useCaptureContext";

type CaptureScreenState = {
  store: CaptureStore | null;
  capture: Capture;
  /** Leaves a capture that has pages, which New document no longer represents. */
  closeCapture: () => void;
};

/** Resumes or starts a capture, and opens Field review once it is uploaded. */
export function useCapture({
  captureId,
  documentId,
  title,
}: RootStackParamList["Capture"]): CaptureScreenState {
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const { store, captures, uploads } = useCaptureContext();

  // A capture is stored with its first page, so an unused camera leaves nothing behind.
  const [lastCapture, setLastCapture] = useState((): Capture => {
    const draft = documentId
      ? queryClient.getQueryData<Document>(queryKeys.document(documentId))
      : undefined;
    return {
      id: captureId ?? generateId(),
      title: title ?? draft?.title ?? createDefaultTitle(new Date()),
      documentId: documentId ?? null,
      pageIds: [],
      hasPdf: false,
    };
  });
  const storedCapture = captures.find(({ id }) => id === lastCapture.id);
  if (storedCapture && storedCapture !== lastCapture)
    setLastCapture(storedCapture);
  // A finished capture stays on screen after its deletion, while the screen closes.
  const unstoredCapture = lastCapture.hasPdf
    ? lastCapture
    : { ...lastCapture, pageIds: [] };

  const upload = uploads[lastCapture.id];
  const uploadedDocumentId =
    upload?.status === "uploaded" ? upload.documentId : null;
  useEffect(() => {
    if (!uploadedDocumentId || !isFocused) return;
    if (uploadedDocumentId === documentId) navigation.goBack();
    else openAboveTabs(navigation, "FieldReview", uploadedDocumentId);
  }, [uploadedDocumentId, documentId, isFocused, navigation]);

  return {
    store,
    capture: storedCapture ?? unstoredCapture,
    closeCapture: () =>
      documentId ? navigation.goBack() : navigation.popToTop(),
  };
}
