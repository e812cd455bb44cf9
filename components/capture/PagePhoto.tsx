import { Image } from "expo-image";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useCaptureContext } from "@/hooks/capture/useCaptureContext";

export type PagePhotoProps = { captureId: string; pageId: string };

/** Fills its parent. */
export default function PagePhoto({
  captureId,
  pageId,
}: PagePhotoProps): ReactElement {
  const { store } = useCaptureContext();
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    void store?.getPageUri(captureId, pageId).then(setUri);
  }, [store, captureId, pageId]);

  return (
    <Image
      source={uri}
      accessibilityLabel="Photographed page"
      contentFit="contain"
      // A disk cache would keep a copy after the page image is deleted.
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
