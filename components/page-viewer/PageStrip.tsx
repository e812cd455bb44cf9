import { type ReactElement, useEffect, useRef } from "react";
import { FlatList } from "react-native";
import type { PageImage } from "@/api/generated/types.gen";
import type { PageViewerState } from "@/hooks/page-viewer/usePageViewer";
import PageStripItem, {
  PAGE_STRIP_ITEM_WIDTH,
  type PageSummary,
} from "./PageStripItem";

export type PageStripProps = {
  viewer: PageViewerState;
  getPageSummary?: (page: number) => PageSummary;
};

export default function PageStrip({
  viewer,
  getPageSummary,
}: PageStripProps): ReactElement {
  const listRef = useRef<FlatList<PageImage>>(null);
  const currentPage = viewer.visiblePages.current;

  useEffect(() => {
    // Keeps two earlier pages in view.
    const offset = Math.max(currentPage - 3, 0) * PAGE_STRIP_ITEM_WIDTH;
    listRef.current?.scrollToOffset({ offset });
  }, [currentPage]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      windowSize={5}
      data={viewer.pages}
      keyExtractor={({ page }) => String(page)}
      getItemLayout={(_pages, index) => ({
        index,
        length: PAGE_STRIP_ITEM_WIDTH,
        offset: index * PAGE_STRIP_ITEM_WIDTH,
      })}
      renderItem={({ item: { page } }) => (
        <PageStripItem
          page={page}
          summary={getPageSummary?.(page)}
          isCurrent={page === currentPage}
          onPress={() => viewer.goToPage(page)}
        />
      )}
    />
  );
}
