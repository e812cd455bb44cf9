import type { ReactElement } from "react";
import { getErrorMessage } from "@/api/errors";
import type { Document } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import Banner from "@/components/common/Banner";
import Button from "@/components/common/Button";
import OfflineBanner from "@/components/common/OfflineBanner";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import { useMainActions } from "@/hooks/document-detail/useMainActions";
import { useNewDraftActions } from "@/hooks/document-detail/useNewDraftActions";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow } from "@/hooks/useNow";
import { useSheet } from "@/hooks/useSheet";
import { isDraft } from "@/services/documents/status";
import { formatCount } from "@/services/formatCount";
import AuditTrail from "./AuditTrail";
import DocumentMenu from "./DocumentMenu";
import DownloadSheet from "./DownloadSheet";
import DraftParties from "./DraftParties";
import PagesSection from "./PagesSection";
import PartiesSection from "./PartiesSection";
import SealCard from "./SealCard";
import StatusCard from "./StatusCard";
import VoidSheet from "./VoidSheet";

/** The header truncates a longer title, so the screen repeats it in full. */
const MAX_HEADER_TITLE_LENGTH = 28;
const BROKEN_CHAIN_MESSAGE =
  "The audit trail failed its check: an entry was changed or removed after it was recorded. Don’t rely on it, and tell whoever runs your Curbsign server.";

export type DocumentOverviewProps = {
  document: Document;
  /** The error of the last poll, if it failed. */
  refreshError: Error | null;
};

export default function DocumentOverview({
  document,
  refreshError,
}: DocumentOverviewProps): ReactElement {
  const { title, status, pageCount, sealHash } = document;
  const now = useNow();
  const isOnline = useIsOnline();
  const downloadSheet = useSheet();
  const voidSheet = useSheet();
  const newDraft = useNewDraftActions(document.id);
  const mainActions = useMainActions(document, {
    newDraft,
    onDownload: downloadSheet.open,
    onVoid: voidSheet.open,
  });

  const header = (
    <ScreenHeader
      title={title}
      subtitle={
        formatCount(pageCount, "page") + (sealHash ? " and certificate" : "")
      }
      actions={
        <DocumentMenu
          document={document}
          newDraft={newDraft}
          onVoid={voidSheet.open}
        />
      }
    />
  );
  const footer =
    mainActions.length > 0 &&
    mainActions.map((action) => <Button key={action.label} {...action} />);

  return (
    <Screen header={header} footer={footer}>
      <OfflineBanner />
      {isOnline && refreshError && (
        <Banner
          tone="warning"
          message={`This may be out of date. ${getErrorMessage(refreshError)}`}
        />
      )}
      {!document.isAuditChainIntact && (
        <Banner tone="error" message={BROKEN_CHAIN_MESSAGE} />
      )}
      {title.length > MAX_HEADER_TITLE_LENGTH && (
        <AppText
          selectable
          variant="label"
          weight="medium"
          color="muted"
          className="text-center"
        >
          {title}
        </AppText>
      )}
      <StatusCard document={document} now={now} />
      {sealHash && (
        <SealCard document={document} sealHash={sealHash} now={now} />
      )}
      {isDraft(status) ? (
        <DraftParties parties={document.parties} />
      ) : (
        <PartiesSection document={document} now={now} />
      )}
      <PagesSection document={document} />
      <AuditTrail events={document.auditEvents} now={now} />
      <DownloadSheet {...downloadSheet.props} document={document} />
      <VoidSheet {...voidSheet.props} documentId={document.id} />
    </Screen>
  );
}
