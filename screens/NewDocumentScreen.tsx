import type { ReactElement } from "react";
import Banner from "@/components/common/Banner";
import Card from "@/components/common/Card";
import ConfirmSheet from "@/components/common/ConfirmSheet";
import OfflineBanner from "@/components/common/OfflineBanner";
import Screen from "@/components/common/Screen";
import ScreenHeader from "@/components/common/ScreenHeader";
import PacketActions from "@/components/new-document/PacketActions";
import PacketList from "@/components/new-document/PacketList";
import ShareTip from "@/components/new-document/ShareTip";
import SourceOptions from "@/components/new-document/SourceOptions";
import TitleField from "@/components/new-document/TitleField";
import { useNewDocument } from "@/hooks/new-document/useNewDocument";
import type { RootScreenProps } from "@/navigation/routes";

export default function NewDocumentScreen({
  route,
}: RootScreenProps<"NewDocument">): ReactElement {
  const {
    control,
    packet,
    upload,
    leaveConfirmation,
    handleContinue,
    handleTakePhotos,
  } = useNewDocument(route.params?.sharedFiles);
  const hasFiles = packet.files.length > 0;
  const isUploading = upload.progress !== null;

  return (
    <Screen
      header={<ScreenHeader title="New document" />}
      footer={
        hasFiles && (
          <PacketActions
            packet={packet}
            upload={upload}
            submitLabel="Continue"
            onSubmit={handleContinue}
          />
        )
      }
    >
      <OfflineBanner message="You’re offline. Uploading a PDF needs a connection." />
      {packet.problem && <Banner tone="error" message={packet.problem} />}
      {!hasFiles && (
        <SourceOptions
          onChoosePdf={packet.pickFiles}
          onTakePhotos={handleTakePhotos}
        />
      )}
      <Card>
        <TitleField control={control} readOnly={isUploading} />
      </Card>
      {hasFiles ? (
        <PacketList
          packet={packet}
          failure={upload.failure}
          isUploading={isUploading}
        />
      ) : (
        <ShareTip />
      )}
      <ConfirmSheet
        {...leaveConfirmation}
        isDestructive
        title="Discard this document?"
        message="It isn’t saved as a draft yet. Your original files aren’t affected."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
      />
    </Screen>
  );
}
