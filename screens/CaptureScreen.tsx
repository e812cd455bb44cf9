import type { ReactElement } from "react";
import CaptureLoading from "@/components/capture/CaptureLoading";
import PhotoStep from "@/components/capture/PhotoStep";
import UploadStep from "@/components/capture/UploadStep";
import { useCapture } from "@/hooks/capture/useCapture";
import type { RootScreenProps } from "@/navigation/routes";

export default function CaptureScreen({
  route,
  navigation,
}: RootScreenProps<"Capture">): ReactElement {
  const { store, capture, closeCapture } = useCapture(route.params);

  if (!store) return <CaptureLoading />;
  if (!capture.hasPdf)
    return <PhotoStep store={store} capture={capture} onClose={closeCapture} />;
  return (
    <UploadStep
      capture={capture}
      onClose={closeCapture}
      onRestart={() =>
        navigation.replace("Capture", {
          title: capture.title,
          documentId: capture.documentId ?? undefined,
        })
      }
    />
  );
}
