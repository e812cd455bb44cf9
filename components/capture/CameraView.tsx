import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { CaptureEditor } from "@/hooks/capture/useCaptureEditor";
import { useBackButton } from "@/hooks/useBackButton";
import { useDevice } from "@/hooks/useDevice";
import type { Capture } from "@/services/capture/capture";
import CameraHeader from "./CameraHeader";
import LeaveCaptureSheet from "./LeaveCaptureSheet";
import PagePhoto from "./PagePhoto";
import PageTools from "./PageTools";
import ShutterBar from "./ShutterBar";
import ThumbnailStrip from "./ThumbnailStrip";
import Viewfinder from "./Viewfinder";

export type CameraViewProps = {
  capture: Capture;
  editor: CaptureEditor;
  hasPermission: boolean;
  onCameraError: () => void;
  onClose: () => void;
};

export default function CameraView({
  capture,
  editor,
  hasPermission,
  onCameraError,
  onClose,
}: CameraViewProps): ReactElement {
  const { Preview } = useDevice().camera;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);

  const { selection } = editor;
  const pageCount = capture.pageIds.length;
  const reviewedPageId =
    selection?.mode === "review" ? capture.pageIds[selection.index] : undefined;

  function handleBack(): void {
    if (selection) editor.setSelection(null);
    else if (pageCount > 0) setIsLeaving(true);
    else navigation.goBack();
  }
  useBackButton(true, handleBack);

  return (
    <View
      className="flex-1 bg-black"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="light" />}
      <CameraHeader
        pageCount={pageCount}
        selection={selection}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onBack={handleBack}
      />
      <Viewfinder>
        {hasPermission && isFocused && (
          <Preview
            ref={editor.cameraRef}
            isTorchOn={isTorchOn && !reviewedPageId}
            onReady={() => setIsCameraReady(true)}
            onError={onCameraError}
          />
        )}
        {reviewedPageId && (
          <View className="absolute inset-0 bg-black">
            <PagePhoto captureId={capture.id} pageId={reviewedPageId} />
          </View>
        )}
      </Viewfinder>
      <ThumbnailStrip capture={capture} editor={editor} />
      {selection?.mode === "review" ? (
        <PageTools
          editor={editor}
          index={selection.index}
          pageCount={pageCount}
        />
      ) : (
        <ShutterBar
          editor={editor}
          isCameraReady={isCameraReady}
          hasPages={pageCount > 0}
        />
      )}
      <LeaveCaptureSheet
        capture={capture}
        isVisible={isLeaving}
        onClose={() => setIsLeaving(false)}
        onLeave={onClose}
      />
    </View>
  );
}
