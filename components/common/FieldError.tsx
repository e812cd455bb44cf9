import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";
import { colors } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import AppText from "./AppText";

export type FieldErrorProps = { message: string };

export default function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-px">
        <CircleAlert size={16} color={colors.error} />
      </View>
      <AppText
        role="alert"
        variant="secondary"
        color="error"
        className="shrink"
      >
        {message}
      </AppText>
    </View>
  );
}
