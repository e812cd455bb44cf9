import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";
import { colors, fontFamilies } from "@/constants/theme";

const { regular, semibold, bold } = fontFamilies;

const VARIANT_STYLES = {
  display: {
    fontFamily: bold,
    fontSize: 36,
    lineHeight: 44,
    letterSpacing: -1,
  },
  title: {
    fontFamily: bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  heading: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  header: {
    fontFamily: bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;

export type AppTextProps = TextProps & {
  variant?: keyof typeof VARIANT_STYLES;
  /** Defaults to `muted` for the `secondary` variant and to `text` otherwise. */
  color?: keyof typeof colors;
  weight?: keyof typeof fontFamilies;
};

/** `className` is for layout only: the props set the font and the colour. */
export default function AppText({
  variant = "body",
  color = variant === "secondary" ? "muted" : "text",
  weight,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        VARIANT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
