import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { PageImage, Rect } from "@/api/generated/types.gen";
import {
  type OverlayGestures,
  usePageGestures,
} from "@/hooks/page-viewer/usePageGestures";
import type { PageViewerState } from "@/hooks/page-viewer/usePageViewer";
import { getPageFrame } from "@/services/page-viewer/layout";
import PageFrame from "./PageFrame";
import PageImageView from "./PageImageView";

/** How many pages are mounted on each side of the visible ones. */
const OVERSCAN_PAGE_COUNT = 1;
/** With large text the top bar scrolls instead of covering this much. */
const MIN_VIEWPORT_HEIGHT = 56;

export type PageViewerProps = {
  viewer: PageViewerState;
  /** Requests new signed URLs for the page images. */
  onRenewUrls: () => void;
  /** The bars cover the pages instead of resizing them, so the pages never jump. */
  topBar?: ReactNode;
  bottomBar?: ReactNode;
  /** Draws on one page, in its coordinates at zoom 1. */
  renderPageOverlay?: (page: PageImage, frame: Rect) => ReactNode;
  /** Drawn over all pages, in screen coordinates. */
  screenOverlay?: ReactNode;
  overlayGestures?: OverlayGestures;
};

export default function PageViewer({
  viewer,
  onRenewUrls,
  topBar,
  bottomBar,
  renderPageOverlay,
  screenOverlay,
  overlayGestures,
}: PageViewerProps): ReactElement {
  const gesture = usePageGestures(viewer, overlayGestures);
  const { first, last } = viewer.visiblePages;
  const mountedPages = viewer.pages.slice(
    Math.max(first - 1 - OVERSCAN_PAGE_COUNT, 0),
    last + OVERSCAN_PAGE_COUNT,
  );

  return (
    <View className="flex-1 overflow-hidden">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.canvas}>
          {mountedPages.map((page) => {
            const frame = getPageFrame(viewer.scene.layout, page.page);
            return (
              <PageFrame
                key={page.page}
                page={page.page}
                frame={frame}
                camera={viewer.camera}
              >
                <PageImageView
                  image={page}
                  size={frame}
                  onRenewUrls={onRenewUrls}
                />
                {renderPageOverlay?.(page, frame)}
              </PageFrame>
            );
          })}
          {screenOverlay}
        </View>
      </GestureDetector>
      <ScrollView alwaysBounceVertical={false} className="grow-0 bg-screen">
        {topBar}
      </ScrollView>
      <View
        testID="page-viewport"
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden screen reports an empty layout.
          if (layout.width > 0)
            viewer.setViewport({
              x: 0,
              y: layout.y,
              w: layout.width,
              h: layout.height,
            });
        }}
      />
      {bottomBar}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: "absolute", inset: 0, overflow: "hidden" },
  viewport: { flex: 1, minHeight: MIN_VIEWPORT_HEIGHT, pointerEvents: "none" },
});
