import Camera from "lucide-react-native/icons/camera";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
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
    <>
      <SourceCard
        icon={FileUp}
        label="Choose PDF"
        description={
          isOnline
            ? "One form, or several to send as a packet"
            : "Needs a connection"
        }
        isDisabled={!isOnline}
        onPress={onChoosePdf}
      />
      <SourceCard
        icon={Camera}
        label="Take photos"
        description={
          isOnline
            ? `A paper form of up to ${MAX_CAPTURE_PAGE_COUNT} pages`
            : "They’ll upload when you’re back online"
        }
        onPress={onTakePhotos}
      />
    </>
  );
}
