import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { FIELD_TYPE_ICONS } from "@/components/field-review/icons";
import { colors, fontFamilies } from "@/constants/theme";
import { type DraftField, isUncertain } from "@/services/fields/draft";
import { fitCaption, getBoxColor } from "@/services/fields/labels";

const STROKE_WIDTH = 1.25;
const CORNER_RADIUS = 3;
const FILL_OPACITY = 0.1;
const DASH_PATTERN = [4, 3];
const ICON_SIZE_RATIO = 1.2;

export type FieldShapeProps = {
  field: DraftField;
  signerLabel: string | undefined;
  width: number;
  height: number;
  /** Filled solid, as one of several selected boxes. */
  isChecked: boolean;
};

function FieldShape({
  field,
  signerLabel,
  width,
  height,
  isChecked,
}: FieldShapeProps): ReactElement {
  const color = getBoxColor(field);
  const captionColor = isChecked ? colors.card : color;
  const { text, fontSize, hasIcon } = fitCaption(field.type, signerLabel, {
    w: width,
    h: height,
  });
  const Icon = FIELD_TYPE_ICONS[field.type];

  return (
    <>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none"
      >
        <Rect
          x={STROKE_WIDTH / 2}
          y={STROKE_WIDTH / 2}
          width={width - STROKE_WIDTH}
          height={height - STROKE_WIDTH}
          // The options of a choice are round, like radio buttons.
          rx={field.choiceGroup ? height / 2 : CORNER_RADIUS}
          fill={color}
          fillOpacity={isChecked ? 1 : FILL_OPACITY}
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={isUncertain(field) ? DASH_PATTERN : undefined}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.caption]}>
        {hasIcon && (
          <Icon size={fontSize * ICON_SIZE_RATIO} color={captionColor} />
        )}
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, { fontSize, color: captionColor }]}
        >
          {text}
        </Text>
      </View>
    </>
  );
}

export default memo(FieldShape);

const styles = StyleSheet.create({
  caption: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
  },
  text: { fontFamily: fontFamilies.semibold, includeFontPadding: false },
});
