import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { RefreshControl, View } from "react-native";
import type { DocumentSummary } from "@/api/generated/types.gen";
import PendingCaptureRow from "@/components/capture/PendingCaptureRow";
import ErrorBanner from "@/components/common/ErrorBanner";
import OfflineBanner from "@/components/common/OfflineBanner";
import { colors } from "@/constants/theme";
import type { DocumentsState } from "@/hooks/documents/useDocumentsState";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import type { Capture } from "@/services/capture/capture";
import DocumentRow from "./DocumentRow";
import DocumentRowSkeleton from "./DocumentRowSkeleton";

const CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: 16,
  paddingVertical: 4,
};

export type DocumentListProps = {
  state: DocumentsState;
  /** Listed above the documents. */
  captures: Capture[];
  /** Shown while there are no documents. */
  placeholder: ReactElement;
};

export default function DocumentList({
  state,
  captures,
  placeholder,
}: DocumentListProps): ReactElement {
  const now = useNow();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<DocumentSummary>>(null);
  useScrollToTop(listRef);

  const captureRows =
    captures.length === 0 ? null : (
      <View className="mb-3 gap-3">
        {captures.map((capture) => (
          <PendingCaptureRow key={capture.id} capture={capture} />
        ))}
      </View>
    );

  return (
    <>
      {state.documents && <OfflineBanner className="mx-4 mb-2" />}
      {state.documents && isOnline && (
        <ErrorBanner
          error={state.error}
          onRetry={state.retry}
          className="mx-4 mb-2"
        />
      )}
      <FlashList
        ref={listRef}
        testID="document-list"
        data={state.documents}
        keyExtractor={(document) => document.id}
        renderItem={({ item }) => <DocumentRow document={item} now={now} />}
        ListHeaderComponent={captureRows}
        ListEmptyComponent={captureRows && state.documents ? null : placeholder}
        ListFooterComponent={state.isLoadingMore ? DocumentRowSkeleton : null}
        onStartReached={state.refreshLongLists}
        onEndReached={state.loadMore}
        onEndReachedThreshold={2}
        // Anchoring would leave a document that moves to the top above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <RefreshControl
            refreshing={state.isRefreshing}
            onRefresh={state.refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
    </>
  );
}
