import ArrowUp from "lucide-react-native/icons/arrow-up";
import FileText from "lucide-react-native/icons/file-text";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import AppText from "@/components/common/AppText";
import FieldError from "@/components/common/FieldError";
import IconButton from "@/components/common/IconButton";
import IconTile from "@/components/common/IconTile";
import type { LocalFile } from "@/services/device/files";
import { formatFileSize } from "@/services/uploads/packet";

export type PacketFileRowProps = {
  file: LocalFile;
  problem: string | null;
  isLocked: boolean;
  /** Omitted for the first file. */
  onMoveUp?: () => void;
  onRemove: () => void;
};

export default function PacketFileRow({
  file,
  problem,
  isLocked,
  onMoveUp,
  onRemove,
}: PacketFileRowProps): ReactElement {
  return (
    <View className="gap-2 py-3">
      <View className="-mr-3 flex-row items-center">
        <IconTile icon={FileText} tone={problem ? "error" : "muted"} />
        <View className="ml-3 flex-1">
          <AppText variant="strong" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="secondary">{formatFileSize(file.size)}</AppText>
        </View>
        {onMoveUp && (
          <IconButton
            icon={ArrowUp}
            label={`Move ${file.name} up`}
            variant="plain"
            isDisabled={isLocked}
            onPress={onMoveUp}
          />
        )}
        <IconButton
          icon={X}
          label={`Remove ${file.name}`}
          variant="plain"
          isDisabled={isLocked}
          onPress={onRemove}
        />
      </View>
      {problem && <FieldError message={problem} />}
    </View>
  );
}
