import { type ReactElement, useEffect } from "react";
import ErrorState from "@/components/common/ErrorState";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import PartiesForm from "@/components/parties/PartiesForm";
import PartiesSkeleton from "@/components/parties/PartiesSkeleton";
import { useChangeLog } from "@/hooks/autosave/useChangeLog";
import { useAccount } from "@/hooks/queries/useAccount";
import { useDocument } from "@/hooks/queries/useDocuments";
import { useFields } from "@/hooks/queries/useFields";
import { openAboveTabs } from "@/navigation/openAboveTabs";
import type { RootScreenProps } from "@/navigation/routes";
import { isDraft } from "@/services/documents/status";
import { FIELD_LOG_FORMAT } from "@/services/fields/changeLogFormat";
import { PARTY_LOG_FORMAT } from "@/services/parties/changeLogFormat";

export default function PartiesScreen({
  route,
  navigation,
}: RootScreenProps<"Parties">): ReactElement {
  const { documentId } = route.params;
  const account = useAccount();
  const document = useDocument(documentId);
  const fields = useFields(documentId);
  const fieldLog = useChangeLog(documentId, FIELD_LOG_FORMAT);
  const partyLog = useChangeLog(documentId, PARTY_LOG_FORMAT);

  // Following the status also covers a Send whose response was lost.
  const isSent = document.data !== undefined && !isDraft(document.data.status);
  useEffect(() => {
    if (isSent) openAboveTabs(navigation, "DocumentDetail", documentId);
  }, [isSent, navigation, documentId]);

  if (
    account.data &&
    document.data &&
    fields.data &&
    fieldLog.data &&
    partyLog.data
  ) {
    return (
      <PartiesForm
        agent={account.data}
        document={document.data}
        fieldList={fields.data}
        fieldLog={fieldLog.data}
        partyLog={partyLog.data}
      />
    );
  }

  const failedQueries = [account, document, fields, fieldLog, partyLog].filter(
    ({ data, isError, isPaused }) => !data && (isError || isPaused),
  );
  return (
    <Screen
      header={<ScreenHeader title="Parties" subtitle={document.data?.title} />}
    >
      {failedQueries.length > 0 ? (
        <ErrorState
          title="Couldn’t load the parties"
          error={failedQueries[0]?.error}
          onRetry={() =>
            Promise.all(failedQueries.map((query) => query.refetch()))
          }
        />
      ) : (
        <PartiesSkeleton />
      )}
    </Screen>
  );
}
