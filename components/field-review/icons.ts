import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import CaseUpper from "lucide-react-native/icons/case-upper";
import Signature from "lucide-react-native/icons/signature";
import SquareCheck from "lucide-react-native/icons/square-check";
import Type from "lucide-react-native/icons/type";
import type { FieldType } from "@/api/generated/types.gen";

export const FIELD_TYPE_ICONS: Record<FieldType, LucideIcon> = {
  signature: Signature,
  initials: CaseUpper,
  date: Calendar,
  text: Type,
  checkbox: SquareCheck,
};
