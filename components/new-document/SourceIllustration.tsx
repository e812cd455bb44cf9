import type { ReactElement } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { colors } from "@/constants/theme";

const TEXT_LINES_PATH = "M42 37h36M42 45h36M42 53h24";
const SIGNATURE_PATH =
  "M42 76c5-2 8-13 5-13s-3 13 1 13 4-6 7-6 1 6 5 6 5-3 9-3";
const VIEWFINDER_PATH =
  "M20 22v-10a6 6 0 0 1 6-6h10M84 6h10a6 6 0 0 1 6 6v10M100 82v10a6 6 0 0 1-6 6h-10M36 98h-10a6 6 0 0 1-6-6v-10";

export type SourceIllustrationProps = {
  source: "pdf" | "camera";
  color: string;
};

/** A signed page: on a stack for a PDF, in a viewfinder for the camera. */
export default function SourceIllustration({
  source,
  color,
}: SourceIllustrationProps): ReactElement {
  const pageProps = {
    x: 33,
    y: 17,
    width: 54,
    height: 70,
    rx: 6,
    fill: colors.card,
    stroke: color,
    strokeOpacity: 0.2,
    strokeWidth: 1,
  };
  return (
    <Svg width="100%" height={112} viewBox="0 0 120 104">
      <G
        fill="none"
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {source === "pdf" ? (
          <>
            <Rect {...pageProps} transform="rotate(-13 60 96)" />
            <Rect {...pageProps} transform="rotate(13 60 96)" />
          </>
        ) : (
          <Path d={VIEWFINDER_PATH} stroke={color} />
        )}
        <Rect {...pageProps} />
        <Path d="M42 28h18" stroke={colors.muted} />
        <Path d={TEXT_LINES_PATH} stroke={colors.border} />
        <Path d={SIGNATURE_PATH} stroke={color} strokeWidth={2} />
      </G>
    </Svg>
  );
}
