import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import AppText from "@/components/common/AppText";
import Banner from "@/components/common/Banner";
import BottomSheet from "@/components/common/BottomSheet";
import OfflineBanner from "@/components/common/OfflineBanner";
import { usePacket } from "@/hooks/new-document/usePacket";
import { usePacketUpload } from "@/hooks/new-document/usePacketUpload";
import { useAfterClose } from "@/hooks/useAfterClose";
import type { RootNavigation } from "@/navigation/routes";
import { formatCount } from "@/services/formatCount";
import PacketActions from "./PacketActions";
import PacketList from "./PacketList";
import SourceOptions from "./SourceOptions";

export type AddPagesSheetProps = {
  documentId: string;
  isVisible: boolean;
  onClose: () => void;
};

export default function AddPagesSheet({
  documentId,
  isVisible,
  onClose,
}: AddPagesSheetProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const packet = usePacket();
  const upload = usePacketUpload();
  const afterClose = useAfterClose(onClose);
  const hasFiles = packet.files.length > 0;

  function closeSheet(nextAction?: () => void): void {
    upload.cancelUpload();
    afterClose.closeThenRun(nextAction);
  }

  function handleClosed(): void {
    packet.clearFiles();
    upload.resetUpload();
    afterClose.handleClosed();
  }

  async function handleSubmit(): Promise<void> {
    if (await upload.uploadFiles(packet.files, { documentId })) {
      closeSheet();
      return;
    }
    // Files before the failure are now part of the draft and cannot be reordered or removed.
    for (const [file, { document }] of upload.attempts) {
      if (document) packet.removeFile(file);
    }
  }

  const footer = hasFiles && (
    <PacketActions
      packet={packet}
      upload={upload}
      submitLabel={`Add ${formatCount(packet.files.length, "PDF")}`}
      onSubmit={handleSubmit}
    />
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Add pages"
      footer={footer}
      onClose={() => closeSheet()}
      onClosed={handleClosed}
    >
      <AppText color="muted">
        New pages go at the end. Your fields stay where they are.
      </AppText>
      <OfflineBanner message="You’re offline. Uploading a PDF needs a connection." />
      {packet.problem && <Banner tone="error" message={packet.problem} />}
      {hasFiles ? (
        <PacketList
          packet={packet}
          failure={upload.failure}
          isUploading={upload.progress !== null}
        />
      ) : (
        <SourceOptions
          onChoosePdf={packet.pickFiles}
          onTakePhotos={() =>
            closeSheet(() => navigation.navigate("Capture", { documentId }))
          }
        />
      )}
    </BottomSheet>
  );
}
