import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import type { Document, Download } from "@/api/generated/types.gen";
import AppText from "@/components/common/AppText";
import Banner from "@/components/common/Banner";
import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import Card from "@/components/common/Card";
import ErrorBanner from "@/components/common/ErrorBanner";
import {
  type RemoteFile,
  useRequestDownload,
  useShareDownload,
} from "@/hooks/queries/useDownloads";
import type { Sheet } from "@/hooks/useSheet";
import SealHash from "./SealHash";

type DownloadKind = "pdf" | "auditTrail";

export type DownloadSheetProps = Sheet["props"] & { document: Document };

function selectFile(download: Download, kind: DownloadKind): RemoteFile {
  return kind === "pdf"
    ? {
        url: download.url,
        fileName: download.fileName,
        mimeType: "application/pdf",
      }
    : {
        url: download.auditTrailUrl,
        fileName: download.auditTrailFileName,
        mimeType: "application/json",
      };
}

export default function DownloadSheet({
  document,
  isVisible,
  onClose,
}: DownloadSheetProps): ReactElement {
  const request = useRequestDownload(document.id);
  const sharing = useShareDownload();
  const [requestedKind, setRequestedKind] = useState<DownloadKind | null>(null);
  const pendingKind =
    request.isPending || sharing.isPending ? requestedKind : null;
  const isAltered = document.verificationStatus === "altered";

  function handleDownload(kind: DownloadKind): void {
    if (pendingKind) return;
    setRequestedKind(kind);
    sharing.reset();
    request.mutate(undefined, {
      onSuccess: (download) => {
        // The agent sees the warning before an altered PDF can be passed on.
        const isNewlyAltered =
          download.verificationStatus === "altered" && !isAltered;
        if (kind === "auditTrail" || !isNewlyAltered)
          sharing.mutate(selectFile(download, kind));
      },
    });
  }

  const footer = (
    <>
      <Button
        icon={Share}
        label={isAltered ? "Save or share anyway" : "Save or share PDF"}
        isLoading={pendingKind === "pdf"}
        onPress={() => handleDownload("pdf")}
      />
      <Button
        label="Audit trail as a data file"
        variant="text"
        isLoading={pendingKind === "auditTrail"}
        onPress={() => handleDownload("auditTrail")}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Download"
      footer={footer}
      onClose={onClose}
      onClosed={request.reset}
    >
      <AppText color="muted">
        {document.sealHash
          ? "One PDF with the signed pages and the audit certificate. Curbsign checks the seal each time."
          : `One PDF with the pages, marked ${document.status}, and the audit trail.`}
      </AppText>
      {isAltered && (
        <Banner
          tone="error"
          message="This PDF has been altered. It no longer matches the hash below."
        />
      )}
      {document.sealHash && (
        <Card>
          <SealHash hash={document.sealHash} />
        </Card>
      )}
      <ErrorBanner error={request.error ?? sharing.error} />
    </BottomSheet>
  );
}
