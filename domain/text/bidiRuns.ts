import createBidi, { type Bidi } from 'bidi-js';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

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

/** Returns the form that character takes in a right-to-left run, such as `)` for `(`. */
export function mirrorCharacter(character: string): string {
  return getBidi().getMirroredCharacter(character) ?? character;
}
