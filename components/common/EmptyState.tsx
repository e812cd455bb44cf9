import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import AppText from "./AppText";
import IconTile from "./IconTile";

export type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export default function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-6 py-6">
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="heading" className="mt-4 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="mt-2 w-full max-w-80 text-center">
        {message}
      </AppText>
      {children && (
        <View className="mt-6 min-w-44 max-w-full gap-2">{children}</View>
      )}
    </View>
  );
}
