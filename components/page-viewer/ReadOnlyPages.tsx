import type { ReactElement } from "react";
import { View } from "react-native";
import type { PageImage } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import OfflineBanner from "@/components/common/OfflineBanner";
import { usePageViewer } from "@/hooks/page-viewer/usePageViewer";
import PageStrip from "./PageStrip";
import PageViewer from "./PageViewer";

export type ReadOnlyPagesProps = {
  pages: PageImage[];
  onRenewUrls: () => void;
};

export default function ReadOnlyPages({
  pages,
  onRenewUrls,
}: ReadOnlyPagesProps): ReactElement {
  const viewer = usePageViewer(pages);
  return (
    <PageViewer
      viewer={viewer}
      onRenewUrls={onRenewUrls}
      topBar={<OfflineBanner className="mx-4 mb-2" />}
      bottomBar={
        <View className="gap-1 border-t border-border bg-screen px-3 py-2">
          <AppText variant="secondary" className="px-1">
            Page {viewer.visiblePages.current} of {pages.length}
          </AppText>
          {pages.length > 1 && <PageStrip viewer={viewer} />}
        </View>
      }
    />
  );
}
