import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import { getErrorMessage } from "@/api/errors";
import Chip from "@/components/common/Chip";
import RowGroup from "@/components/common/RowGroup";
import SectionLabel from "@/components/common/SectionLabel";
import type { Packet } from "@/hooks/new-document/usePacket";
import type { PacketFailure } from "@/hooks/new-document/usePacketUpload";
import { findFileProblem } from "@/services/uploads/packet";
import PacketFileRow from "./PacketFileRow";

export type PacketListProps = {
  packet: Packet;
  failure: PacketFailure | null;
  isUploading: boolean;
};

export default function PacketList({
  packet,
  failure,
  isUploading,
}: PacketListProps): ReactElement {
  const { files } = packet;
  return (
    <>
      <SectionLabel>
        {files.length > 1
          ? `${files.length} PDFs, sent as one in this order`
          : "PDF"}
      </SectionLabel>
      <RowGroup>
        {files.map((file, index) => (
          <PacketFileRow
            key={file.uri}
            file={file}
            problem={
              file === failure?.refusedFile
                ? getErrorMessage(failure.error)
                : findFileProblem(file)
            }
            isLocked={isUploading}
            onMoveUp={
              index > 0 ? () => packet.moveFile(index, index - 1) : undefined
            }
            onRemove={() => packet.removeFile(file)}
          />
        ))}
      </RowGroup>
      <View className="-mt-1 flex-row">
        <Chip
          icon={Plus}
          label="Add another PDF"
          isDisabled={isUploading}
          onPress={packet.pickFiles}
        />
      </View>
    </>
  );
}
