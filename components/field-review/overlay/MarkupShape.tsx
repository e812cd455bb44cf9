// Draws in PDF points, by the same rules as the server's stamping.
import { memo, type ReactElement } from "react";
import Svg, { Line, Polyline, Rect, Text } from "react-native-svg";
import type { Markup } from "@/api/generated/types.gen";
import { colors, fontFamilies } from "@/constants/theme";
import type { Size } from "@/services/fields/geometry";
import { layOutText, type PageSize } from "@/services/fields/markupText";

const STRIKE_WIDTH = 1.2;
const CHECK_STROKE_RATIO = 0.12;
const CHECK_POINTS = [
  { x: 0.15, y: 0.55 },
  { x: 0.4, y: 0.8 },
  { x: 0.85, y: 0.2 },
];
const CHECKED_FILL_OPACITY = 0.3;

export type MarkupShapeProps = {
  markup: Markup;
  page: PageSize;
  /** Shaded, as one of several selected boxes. */
  isChecked: boolean;
};

function StrikeMark({ w, h }: Size): ReactElement {
  return (
    <Line
      x1={0}
      x2={w}
      y1={h / 2}
      y2={h / 2}
      stroke={colors.ink}
      strokeWidth={STRIKE_WIDTH}
    />
  );
}

function CheckMark({ w, h }: Size): ReactElement {
  const side = Math.min(w, h);
  const points = CHECK_POINTS.map(
    ({ x, y }) => `${(w - side) / 2 + x * side},${(h - side) / 2 + y * side}`,
  );
  return (
    <Polyline
      points={points.join(" ")}
      fill="none"
      stroke={colors.ink}
      strokeWidth={side * CHECK_STROKE_RATIO}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function TextMark({
  text,
  ...size
}: Size & Pick<Markup, "text">): ReactElement[] {
  const { fontSize, lines } = layOutText(text, size);
  return lines.map((line) => (
    <Text
      key={line.baseline}
      x={0}
      y={line.baseline}
      fontFamily={fontFamilies.regular}
      fontSize={fontSize}
      fill={text ? colors.ink : colors.inactive}
    >
      {line.text}
    </Text>
  ));
}

function MarkupShape({
  markup,
  page,
  isChecked,
}: MarkupShapeProps): ReactElement {
  const size = { w: markup.w * page.width, h: markup.h * page.height };
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${size.w} ${size.h}`}
      preserveAspectRatio="none"
    >
      {isChecked && (
        <Rect
          width={size.w}
          height={size.h}
          fill={colors.ink}
          fillOpacity={CHECKED_FILL_OPACITY}
        />
      )}
      {markup.type === "strike" && <StrikeMark {...size} />}
      {markup.type === "check" && <CheckMark {...size} />}
      {markup.type === "text" && <TextMark {...size} text={markup.text} />}
    </Svg>
  );
}

export default memo(MarkupShape);
