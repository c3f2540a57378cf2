import { formatNoteCounts } from '@/domain/plan/notes/noteEntries';
import { formatNoteFilter, type NoteFilter } from '@/domain/plan/notes/noteFilter';
import { listNoteGroups, type NoteGrouping } from '@/domain/plan/notes/noteGroups';
import type { Level, Note, Plan } from '@/domain/plan/schema';
import type { FontLoader } from '@/domain/text/fontIds';
import { loadTypesetter, type Typesetter } from '@/domain/text/typesetter';
import { yieldToEventLoop } from '@/domain/utils/yieldToEventLoop';
import { getDefaultExportOptions, getExportedLevels, type ExportOptions } from '../exportOptions';
import { convertToMarker } from '../layout/buildFittingDrawing';
import { findFittingScale } from '../layout/fitAlternatives';
import { layoutLevelSheets } from '../layout/levelSheets';
import { createPageFrame, frameSheets, type PageFrame, type Sheet } from '../layout/pageFrame';
import { listUserTexts } from '../listUserTexts';
import type { ImageSource, Page } from '../page';
import { layoutNoteSheets } from './noteSheets';

interface ReportRequest {
  plan: Plan;
  filter: NoteFilter;
  grouping: NoteGrouping;
  date: Date;
  loadFont: FontLoader;
  getPhotoSource: (photoFileName: string) => ImageSource;
}

export interface Report {
  title: string;
  notes: Note[];
  pages: Page[];
  typesetter: Typesetter;
}

/** A level that exceeds the page takes the next scale that fits, or is tiled at the smallest. */
function layoutPlanSheets(level: Level, options: ExportOptions, frame: PageFrame): Sheet[] {
  const scaleDenominator = findFittingScale({ ...options, levelIds: [level.id] }, frame);
  return layoutLevelSheets(level, { ...options, scaleDenominator }, frame);
}

/** Lays out each level that has a listed note, with markers and key notes, and then the notes. */
export async function layoutReport({
  plan,
  filter,
  grouping,
  date,
  loadFont,
  getPhotoSource,
}: ReportRequest): Promise<Report> {
  const groups = listNoteGroups(plan, filter, grouping);
  const notes = groups.flatMap(({ entries }) => entries.map(({ note }) => convertToMarker(note)));
  const reportPlan = { ...plan, notes };
  const options: ExportOptions = {
    ...getDefaultExportOptions(plan),
    levelIds: [...new Set(notes.map((note) => note.levelId))],
    content: {
      dimensions: false,
      roomFills: true,
      notes: true,
      roomSchedule: false,
      takeoff: false,
    },
  };
  const summary = `${formatNoteFilter(filter)}: ${formatNoteCounts(notes)}`;
  const typesetter = await loadTypesetter(
    [summary, ...listUserTexts(reportPlan, options)],
    loadFont,
  );
  const frame = createPageFrame(reportPlan, {
    ...options,
    date,
    measureText: typesetter.measureText,
  });
  const planSheets: Sheet[] = [];
  for (const level of getExportedLevels(plan, options)) {
    await yieldToEventLoop();
    planSheets.push(...layoutPlanSheets(level, options, frame));
  }
  const noteSheets = await layoutNoteSheets(groups, summary, frame, getPhotoSource);
  const pages = frameSheets([...planSheets, ...noteSheets], frame);
  return { title: `${plan.project.name} report`, notes, pages, typesetter };
}
