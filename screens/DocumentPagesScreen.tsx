import type { ReactElement } from "react";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import PagesPlaceholder from "@/components/page-viewer/PagesPlaceholder";
import ReadOnlyPages from "@/components/page-viewer/ReadOnlyPages";
import { useDocument } from "@/hooks/queries/useDocuments";
import { usePages } from "@/hooks/queries/usePages";
import type { RootScreenProps } from "@/navigation/routes";

export default function DocumentPagesScreen({
  route,
}: RootScreenProps<"DocumentPages">): ReactElement {
  const { documentId } = route.params;
  const { data: document } = useDocument(documentId);
  const pagesQuery = usePages(documentId);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Pages" subtitle={document?.title} />}
    >
      {pagesQuery.data ? (
        <ReadOnlyPages
          pages={pagesQuery.data.pages}
          onRenewUrls={pagesQuery.refetch}
        />
      ) : (
        <PagesPlaceholder query={pagesQuery} onRetry={pagesQuery.refetch} />
      )}
    </Screen>
  );
}
