import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import type { Tone } from "@/constants/theme";
import {
  type StatusSource,
  summarizeStatus,
} from "@/services/documents/status";
import StatusChip, { type StatusChipProps } from "./StatusChip";

const TONE_ICONS: Partial<Record<Tone, StatusChipProps["icon"]>> = {
  success: Check,
  error: TriangleAlert,
};

export type DocumentStatusChipProps = { document: StatusSource };

export default function DocumentStatusChip({
  document,
}: DocumentStatusChipProps): ReactElement {
  const { label, tone } = summarizeStatus(document);
  return <StatusChip label={label} tone={tone} icon={TONE_ICONS[tone]} />;
}
