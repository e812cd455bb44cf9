import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import FieldEditor, {
  FIELD_REVIEW_TITLE,
} from "@/components/field-review/FieldEditor";
import PagesPlaceholder from "@/components/page-viewer/PagesPlaceholder";
import { useChangeLog } from "@/hooks/autosave/useChangeLog";
import { useDocument } from "@/hooks/queries/useDocuments";
import { usePages } from "@/hooks/queries/usePages";
import type { RootScreenProps } from "@/navigation/routes";
import { isDraft } from "@/services/documents/status";
import { FIELD_LOG_FORMAT } from "@/services/fields/changeLogFormat";

export default function FieldReviewScreen({
  navigation,
  route,
}: RootScreenProps<"FieldReview">): ReactElement {
  const { documentId } = route.params;
  const documentQuery = useDocument(documentId);
  const pagesQuery = usePages(documentId);
  const changeLogQuery = useChangeLog(documentId, FIELD_LOG_FORMAT);
  const queries = [pagesQuery, documentQuery, changeLogQuery];
  const unloadedQueries = queries.filter(({ data }) => !data);
  const document = documentQuery.data;
  const isSent = document !== undefined && !isDraft(document.status);

  if (document && pagesQuery.data && changeLogQuery.data && !isSent) {
    return (
      <FieldEditor
        key={documentId}
        document={document}
        pages={pagesQuery.data.pages}
        changeLog={changeLogQuery.data}
        onRenewUrls={pagesQuery.refetch}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={FIELD_REVIEW_TITLE} subtitle={document?.title} />
      }
    >
      {isSent ? (
        <EmptyState
          icon={Lock}
          title="Already sent"
          message="Fields can’t change once a document is sent."
        >
          <Button
            label="Open document"
            onPress={() => navigation.replace("DocumentDetail", { documentId })}
          />
        </EmptyState>
      ) : (
        <PagesPlaceholder
          query={unloadedQueries[0] ?? pagesQuery}
          onRetry={() => {
            for (const query of unloadedQueries) void query.refetch();
          }}
        />
      )}
    </Screen>
  );
}
