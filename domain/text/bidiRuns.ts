import createBidi, { type Bidi } from 'bidi-js';

const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const STRONG_CHARACTER_PATTERN = /[\p{L}\u200E\u200F]/u;

/** text is in logical order. */
export interface BidiRun {
  text: string;
  isRightToLeft: boolean;
}

interface BidiLine {
  /** In visual order, from left to right. */
  runs: BidiRun[];
  /** The base direction, which is that of the first letter. */
  isRightToLeft: boolean;
}

let bidi: Bidi | undefined;

function getBidi(): Bidi {
  return (bidi ??= createBidi());
}

/** Returns the base direction without the cost of reordering. */
export function isTextRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text.match(STRONG_CHARACTER_PATTERN)?.[0] ?? '');
}

/** Applies the Unicode Bidirectional Algorithm to one line. */
export function splitBidiRuns(text: string): BidiLine {
  if (!RIGHT_TO_LEFT_PATTERN.test(text)) {
    return { runs: [{ text, isRightToLeft: false }], isRightToLeft: false };
  }
  const embedding = getBidi().getEmbeddingLevels(text);
  const runs: BidiRun[] = [];
  let previousLevel = -1;
  for (const index of getBidi().getReorderedIndices(text, embedding)) {
    const level = embedding.levels[index];
    if (level !== previousLevel) runs.push({ text: '', isRightToLeft: level % 2 === 1 });
    const run = runs[runs.length - 1];
    run.text = run.isRightToLeft ? text[index] + run.text : run.text + text[index];
    previousLevel = level;
  }
  return { runs, isRightToLeft: embedding.paragraphs[0].level === 1 };
}

/** Prefixes a direction mark to each line whose first letter opposes the direction of paragraph. */
export function inheritDirection(lines: string[], paragraph: string): string[] {
  if (!RIGHT_TO_LEFT_PATTERN.test(paragraph)) return lines;
  const isRightToLeft = isTextRightToLeft(paragraph);
  const mark = isRightToLeft ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
  return lines.map((line) => (isTextRightToLeft(line) === isRightToLeft ? line : mark + line));
}

/** Returns the form that character takes in a right-to-left run, such as `)` for `(`. */
export function mirrorCharacter(character: string): string {
  return getBidi().getMirroredCharacter(character) ?? character;
}
