import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { View } from "react-native";
import { colors } from "@/constants/theme";
import { getTintColor } from "@/lib/color";
import { getInitials } from "@/services/names";
import AppText from "./AppText";

export type AvatarProps = {
  /** An empty name shows a person icon. */
  name: string;
  color?: string;
  isLarge?: boolean;
};

export default function Avatar({
  name,
  color = colors.accent,
  isLarge = false,
}: AvatarProps): ReactElement {
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isLarge ? "h-14 w-14" : "h-11 w-11"}`}
      style={{ backgroundColor: getTintColor(color) }}
    >
      {initials ? (
        <AppText
          variant={isLarge ? "header" : "label"}
          weight="bold"
          allowFontScaling={false}
          style={{ color }}
        >
          {initials}
        </AppText>
      ) : (
        <UserRound size={isLarge ? 26 : 20} color={color} />
      )}
    </View>
  );
}
