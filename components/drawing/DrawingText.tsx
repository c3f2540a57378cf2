import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { BASELINE_OFFSET_EM, type TextPrimitive } from '@/domain/drawing/primitives';

/** Tall and wide enough for any script, so that the text is never clipped or ellipsized. */
const LINE_HEIGHT_EM = 2;
const MAX_CHARACTER_WIDTH_EM = 1.5;

const TEXT_ALIGNMENTS = { start: 'left', middle: 'center', end: 'right' } as const;
/** The distance from the anchor to the center of the text's frame, as a share of its width. */
const CENTER_OFFSETS = { start: 0.5, middle: 0, end: -0.5 };

interface DrawingTextProps {
  primitive: TextPrimitive;
  unitsPerPt: number;
}

/** Uses Text, because Android lays out SVG text per character, which breaks shaped scripts. */
export function DrawingText({ primitive, unitsPerPt }: DrawingTextProps): ReactElement {
  const { text, position, anchor, angleRad, fontSizePt, isBold, color } = primitive;
  const width = Math.ceil((text.length + 1) * fontSizePt * MAX_CHARACTER_WIDTH_EM);
  const height = Math.ceil(fontSizePt * LINE_HEIGHT_EM);
  // A transform's origin is the center of the frame, so that center is first moved to the anchor.
  const transform = [
    { translateX: position.x / unitsPerPt - width / 2 },
    { translateY: position.y / unitsPerPt - height / 2 },
    { rotate: `${angleRad.toFixed(4)}rad` },
    { translateX: CENTER_OFFSETS[anchor] * width },
    { translateY: -BASELINE_OFFSET_EM * fontSizePt },
  ];
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.text,
        isBold && styles.bold,
        {
          width,
          maxWidth: width,
          height,
          lineHeight: height,
          fontSize: fontSizePt,
          color,
          transform,
        },
        { textAlign: TEXT_ALIGNMENTS[anchor] },
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', left: 0, top: 0, includeFontPadding: false },
  bold: { fontWeight: '700' },
});
