import type { Primitive } from '@/domain/drawing/primitives';
import { sumValues } from '@/domain/geometry/scalar';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { wrapText } from '@/domain/text/wrapText';
import { drawTextLines, getLineHeightPt, type TextStyle } from './pagePrimitives';

/** Content laid out from (0, 0), to be positioned with transformPrimitives. */
export interface Block {
  primitives: Primitive[];
  heightPt: number;
}

export interface Paragraph {
  text: string;
  style: TextStyle;
}

export function getTotalHeightPt(blocks: readonly Block[]): number {
  return sumValues(blocks.map(({ heightPt }) => heightPt));
}

/** Wraps and stacks paragraphs. An empty paragraph takes no space. */
export function layoutParagraphs(
  paragraphs: readonly Paragraph[],
  widthPt: number,
  measureText: TextMeasurer,
): Block {
  const block: Block = { primitives: [], heightPt: 0 };
  for (const { text, style } of paragraphs) {
    if (text.trim() === '') continue;
    const lines = wrapText(text, widthPt, style, measureText);
    block.primitives.push(...drawTextLines(lines, { x: 0, y: block.heightPt }, style));
    block.heightPt += lines.length * getLineHeightPt(style);
  }
  return block;
}
