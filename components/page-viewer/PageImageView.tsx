import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import { usePageImage } from "@/hooks/page-viewer/usePageImage";
import { useDevice } from "@/hooks/useDevice";
import type { Size } from "@/services/fields/geometry";
import { getPageRasterScale } from "@/services/page-viewer/raster";
import { isSideways, type ViewerPage } from "@/services/page-viewer/rotation";
import PageSkeleton from "./PageSkeleton";

export type PageImageViewProps = {
  image: ViewerPage;
  size: Size;
  onRenewUrls: () => void;
};

export default function PageImageView({
  image,
  size,
  onRenewUrls,
}: PageImageViewProps): ReactElement {
  const { WebView } = useDevice();
  const {
    source,
    turnDegrees,
    attempt,
    isVisible,
    hasFailed,
    handleMessage,
    handleError,
    retryLoad,
  } = usePageImage(image);
  const imageSize = isSideways(turnDegrees) ? { w: size.h, h: size.w } : size;
  const scale = getPageRasterScale(imageSize, PixelRatio.get());
  const [width, height] = [imageSize.w * scale, imageSize.h * scale];
  const label = `Page ${image.page}`;

  function handleRetry(): void {
    onRenewUrls();
    retryLoad();
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        aria-busy={!isVisible && !hasFailed}
        style={[
          styles.raster,
          {
            left: (size.w - width) / 2,
            top: (size.h - height) / 2,
            width,
            height,
            transform: [{ scale: 1 / scale }, { rotate: `${turnDegrees}deg` }],
          },
        ]}
      >
        <WebView
          key={attempt}
          title={label}
          source={source}
          onMessage={handleMessage}
          onError={handleError}
        />
      </View>
      {!isVisible && (
        <View className="absolute inset-0 overflow-hidden bg-card">
          {hasFailed ? (
            <EmptyState
              icon={ImageOff}
              tone="muted"
              title={`${label} didn’t load`}
              message="Check your connection."
            >
              <Button
                label="Try again"
                variant="secondary"
                isCompact
                onPress={handleRetry}
              />
            </EmptyState>
          ) : (
            <PageSkeleton />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  raster: {
    position: "absolute",
    pointerEvents: "none",
  },
});
