import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { colors } from "@/constants/theme";

export default function SignInBackground(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMin slice"
      style={StyleSheet.absoluteFill}
    >
      <Circle cx={340} cy={80} r={170} fill={colors.accent} opacity={0.08} />
      <Circle cx={0} cy={360} r={110} fill={colors.accent} opacity={0.05} />
    </Svg>
  );
}
