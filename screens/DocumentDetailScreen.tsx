import type { ReactElement } from "react";
import ErrorState from "@/components/common/ErrorState";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import DetailSkeleton from "@/components/document-detail/DetailSkeleton";
import DocumentOverview from "@/components/document-detail/DocumentOverview";
import { usePolledDocument } from "@/hooks/document-detail/usePolledDocument";
import type { RootScreenProps } from "@/navigation/routes";

export default function DocumentDetailScreen({
  route,
}: RootScreenProps<"DocumentDetail">): ReactElement {
  const {
    data: document,
    error,
    isPaused,
    refetch,
  } = usePolledDocument(route.params.documentId);

  // A notification can change the route's document, which must not inherit open sheets.
  if (document)
    return (
      <DocumentOverview
        key={document.id}
        document={document}
        refreshError={error}
      />
    );
  return (
    <Screen header={<ScreenHeader title="Document" />}>
      {error || isPaused ? (
        <ErrorState
          title="Couldn’t load this document"
          error={error}
          onRetry={refetch}
        />
      ) : (
        <DetailSkeleton />
      )}
    </Screen>
  );
}
