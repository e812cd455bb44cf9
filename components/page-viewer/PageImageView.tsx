import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import type { PageImage } from "@/api/generated/types.gen";
import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import { usePageImage } from "@/hooks/page-viewer/usePageImage";
import { useDevice } from "@/hooks/useDevice";
import type { Size } from "@/services/fields/geometry";
import { getPageRasterScale } from "@/services/page-viewer/raster";
import PageSkeleton from "./PageSkeleton";

export type PageImageViewProps = {
  image: PageImage;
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
    attempt,
    isVisible,
    hasFailed,
    handleMessage,
    handleError,
    retryLoad,
  } = usePageImage(image);
  const scale = getPageRasterScale(size, PixelRatio.get());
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
            width: size.w * scale,
            height: size.h * scale,
            transform: [{ scale: 1 / scale }],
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
    transformOrigin: "left top",
    pointerEvents: "none",
  },
});
