/** Returns the advance width, in points, of one line of text. */
export type TextMeasurer = (text: string, fontSizePt: number, isBold: boolean) => number;

export interface FontStyle {
  fontSizePt: number;
  isBold: boolean;
}
