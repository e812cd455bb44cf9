import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { View } from "react-native";
import AppText from "@/components/common/AppText";
import { colors } from "@/constants/theme";

export default function ShareTip(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-2xl border border-border p-4">
      <Share size={20} color={colors.muted} />
      <View className="flex-1">
        <AppText variant="label">Is the PDF in your email?</AppText>
        <AppText variant="secondary">
          Open it there, tap Share and choose Curbsign.
        </AppText>
      </View>
    </View>
  );
}
