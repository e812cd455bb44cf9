import ScanSearch from "lucide-react-native/icons/scan-search";
import type { ReactElement } from "react";
import Banner from "@/components/common/Banner";
import { type DraftField, isUncertain } from "@/services/fields/draft";

export type ReviewPromptProps = {
  field: DraftField;
  /** How many other fields need review. */
  remainingCount: number;
  onConfirm: () => void;
  onNext: () => void;
};

export default function ReviewPrompt({
  field,
  remainingCount,
  onConfirm,
  onNext,
}: ReviewPromptProps): ReactElement {
  const hasNext = remainingCount > 0;
  if (field.role === null) {
    return (
      <Banner
        tone="warning"
        icon={ScanSearch}
        message="Choose who fills this in."
        action={{ label: "Skip", onPress: onNext }}
      />
    );
  }
  if (isUncertain(field)) {
    return (
      <Banner
        tone="warning"
        icon={ScanSearch}
        message="Is this field right?"
        action={{ label: "Looks right", onPress: onConfirm }}
      />
    );
  }
  return (
    <Banner
      tone="success"
      message={
        hasNext ? `${remainingCount} more to check` : "All fields checked"
      }
      action={{ label: hasNext ? "Next" : "Done", onPress: onNext }}
    />
  );
}
