import { translateBounds } from '@/domain/geometry/bounds';
import type { NoteGroup } from '@/domain/plan/notes/noteGroups';
import { yieldToEventLoop } from '@/domain/utils/yieldToEventLoop';
import type { PageFrame, Sheet } from '../layout/pageFrame';
import { TEXT_STYLES } from '../layout/pagePrimitives';
import { getSize } from '../layout/planSize';
import { getTotalHeightPt, layoutParagraphs, type Paragraph } from '../layout/textBlock';
import { transformPrimitives } from '../layout/transformPrimitives';
import type { ImageSource } from '../page';
import { layoutNoteBlocks, layoutNoteHeader, type ReportBlock } from './noteBlocks';

const REPORT_TITLE = 'Site report';
const HEADING_GAP_PT = 6;
const NOTE_GAP_PT = 8;
const GROUP_TITLE_STYLE = { ...TEXT_STYLES.heading, fontSizePt: 12 };

/**
 * Flows the notes over as many sheets as they need. A note starts a new sheet rather than being
 * divided, unless it is taller than a whole sheet.
 */
export async function layoutNoteSheets(
  groups: NoteGroup[],
  summary: string,
  frame: PageFrame,
  getPhotoSource: (photoFileName: string) => ImageSource,
): Promise<Sheet[]> {
  const { minX, minY, maxY } = frame.contentBounds;
  const contentSize = getSize(frame.contentBounds);
  const sheets: Sheet[] = [];
  let cursorYPt = minY;

  async function startSheet(): Promise<void> {
    sheets.push({ title: REPORT_TITLE, primitives: [], images: [] });
    cursorYPt = minY;
    await yieldToEventLoop();
  }

  function appendBlock({ primitives, images = [], heightPt }: ReportBlock): void {
    const sheet = sheets[sheets.length - 1];
    const origin = { x: minX, y: cursorYPt };
    sheet.primitives.push(...transformPrimitives(primitives, origin));
    sheet.images?.push(
      ...images.map((image) => ({ ...image, bounds: translateBounds(image.bounds, origin) })),
    );
    cursorYPt += heightPt;
  }

  function layoutHeading(paragraphs: Paragraph[]): ReportBlock {
    const block = layoutParagraphs(paragraphs, contentSize.widthPt, frame.measureText);
    return { ...block, heightPt: block.heightPt + HEADING_GAP_PT };
  }

  await startSheet();
  appendBlock(
    layoutHeading([
      { text: REPORT_TITLE, style: TEXT_STYLES.title },
      { text: summary, style: TEXT_STYLES.body },
    ]),
  );
  cursorYPt += HEADING_GAP_PT;

  for (const { title, entries } of groups) {
    for (const entry of entries) {
      const photos = entry.note.photoFileNames.map(getPhotoSource);
      const blocks = layoutNoteBlocks(entry, photos, frame);
      if (entry === entries[0]) {
        blocks.unshift(layoutHeading([{ text: title, style: GROUP_TITLE_STYLE }]));
      }
      const heightPt = getTotalHeightPt(blocks);
      const isFirstEntry = entry === groups[0].entries[0];
      if (cursorYPt + heightPt > maxY && !isFirstEntry) await startSheet();

      for (const block of blocks) {
        if (cursorYPt + block.heightPt > maxY) {
          await startSheet();
          appendBlock(layoutNoteHeader(entry, contentSize.widthPt, frame, true));
        }
        appendBlock(block);
      }
      cursorYPt += NOTE_GAP_PT;
    }
  }
  return sheets;
}
