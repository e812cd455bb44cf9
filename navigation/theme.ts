import type { Theme } from "@react-navigation/native";
import { colors, fontFamilies } from "@/constants/theme";

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    primary: colors.accent,
    background: colors.screen,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: "normal" },
    medium: { fontFamily: fontFamilies.semibold, fontWeight: "normal" },
    bold: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
    heavy: { fontFamily: fontFamilies.bold, fontWeight: "normal" },
  },
};
