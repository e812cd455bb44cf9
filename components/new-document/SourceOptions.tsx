import type { ReactElement } from "react";
import { View } from "react-native";
import { MAX_CAPTURE_PAGE_COUNT } from "@/constants/limits";
import { useIsOnline } from "@/hooks/useIsOnline";
import SourceCard from "./SourceCard";

export type SourceOptionsProps = {
  onChoosePdf: () => void;
  onTakePhotos: () => void;
};

export default function SourceOptions({
  onChoosePdf,
  onTakePhotos,
}: SourceOptionsProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View className="flex-row gap-3">
      <SourceCard
        source="pdf"
        label="Choose PDF"
        description={
          isOnline ? "One form, or several as a packet" : "Needs a connection"
        }
        isDisabled={!isOnline}
        onPress={onChoosePdf}
      />
      <SourceCard
        source="camera"
        label="Take photos"
        description={
          isOnline
            ? `A paper form of up to ${MAX_CAPTURE_PAGE_COUNT} pages`
            : "They’ll upload when you’re back online"
        }
        onPress={onTakePhotos}
      />
    </View>
  );
}
