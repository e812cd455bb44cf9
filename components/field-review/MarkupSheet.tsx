import Check from "lucide-react-native/icons/check";
import Strikethrough from "lucide-react-native/icons/strikethrough";
import Type from "lucide-react-native/icons/type";
import type { ReactElement } from "react";
import type { MarkupType } from "@/api/generated/types.gen";
import MenuSheet from "@/components/common/MenuSheet";
import { MARKUP_TYPE_LABELS } from "@/services/fields/labels";

const TOOLS = [
  {
    type: "strike",
    icon: Strikethrough,
    description: "Cross out a price or a clause",
  },
  {
    type: "text",
    icon: Type,
    description: "Write a change or fill in a blank",
  },
  { type: "check", icon: Check, description: "Tick a box on the form" },
] as const;

export type MarkupSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (type: MarkupType) => void;
};

export default function MarkupSheet({
  onSelect,
  ...sheetProps
}: MarkupSheetProps): ReactElement {
  const items = TOOLS.map(({ type, ...tool }) => ({
    ...tool,
    label: MARKUP_TYPE_LABELS[type],
    onSelect: () => onSelect(type),
  }));
  return <MenuSheet {...sheetProps} title="Mark up the page" items={items} />;
}
