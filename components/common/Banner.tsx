import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { colors } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import AppText from "./AppText";

const TONES = {
  info: { icon: Info, className: "border-info/20 bg-infoTint" },
  success: { icon: CircleCheck, className: "border-success/20 bg-successTint" },
  warning: {
    icon: TriangleAlert,
    className: "border-warning/20 bg-warningTint",
  },
  error: { icon: CircleAlert, className: "border-error/20 bg-errorTint" },
};

export type BannerProps = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  className?: string;
};

export default function Banner({
  message,
  tone = "info",
  icon: Icon = TONES[tone].icon,
  action,
  className = "",
}: BannerProps): ReactElement {
  useAnnouncement(tone === "info" ? undefined : message);
  return (
    <View
      className={`flex-row items-center rounded-xl border ${TONES[tone].className} ${className}`}
    >
      <View className="flex-1 flex-row gap-2 px-3 py-2.5">
        <View className="pt-px">
          <Icon size={18} color={colors[tone]} />
        </View>
        <AppText
          role="alert"
          variant="label"
          weight="medium"
          color={tone}
          className="flex-1"
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-12 min-w-12 max-w-[40%] justify-center pr-3 active:opacity-60"
        >
          <AppText
            variant="label"
            weight="bold"
            color={tone}
            className="text-right underline"
          >
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
