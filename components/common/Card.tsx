import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { shadows } from "@/constants/theme";

export default function Card({
  className = "",
  style,
  ...viewProps
}: ViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={`rounded-2xl bg-card p-4 ${className}`}
      style={[shadows.card, style]}
    />
  );
}
