import { formatNoteFilter, type NoteFilter } from '@/domain/plan/notes/noteFilter';
import { formatNoteCounts } from '@/domain/plan/notes/noteEntries';
import { listNoteGroups, type NoteGrouping } from '@/domain/plan/notes/noteGroups';
import type { Note, Plan } from '@/domain/plan/schema';
import type { FontLoader } from '@/domain/text/fontIds';
import { loadTypesetter, type Typesetter } from '@/domain/text/typesetter';
import { getDefaultExportOptions, getExportedLevels, type ExportOptions } from '../exportOptions';
import { findFitAlternatives } from '../layout/fitAlternatives';
import { layoutLevelSheets } from '../layout/levelSheets';
import { createPageFrame, frameSheets, type PageFrame, type Sheet } from '../layout/pageFrame';
import { listUserTexts } from '../listUserTexts';
import type { Page } from '../page';
import type { PhotoLoader } from './noteBlocks';
import { layoutNoteSheets } from './noteSheets';

interface ReportRequest {
  plan: Plan;
  filter: NoteFilter;
  grouping: NoteGrouping;
  date: Date;
  loadFont: FontLoader;
  loadPhoto: PhotoLoader;
}

export interface Report {
  title: string;
  pages: Page[];
  typesetter: Typesetter;
}

/** A level that exceeds the page takes the next scale that fits, or is tiled at the smallest. */
function layoutPlanSheets(options: ExportOptions, frame: PageFrame): Sheet[] {
  return getExportedLevels(frame.plan, options).flatMap((level) => {
    const sheets = layoutLevelSheets(level, options, frame);
    if (!sheets.some((sheet) => sheet.viewport)) return sheets;
    const alternatives = findFitAlternatives({ ...options, levelIds: [level.id] }, frame);
    const scaleDenominator = alternatives.scaleDenominator ?? options.scaleDenominator;
    return layoutLevelSheets(level, { ...options, scaleDenominator }, frame);
  });
}

/** Lays out each level that has a listed note, with markers and key notes, and then the notes. */
export async function layoutReport({
  plan,
  filter,
  grouping,
  date,
  loadFont,
  loadPhoto,
}: ReportRequest): Promise<Report> {
  const groups = listNoteGroups(plan, filter, grouping);
  const notes = groups.flatMap(({ entries }) =>
    entries.map(({ note }): Note => ({ ...note, displayMode: 'marker' })),
  );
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
  const noteSheets = await layoutNoteSheets(groups, summary, frame, loadPhoto);
  const pages = frameSheets([...layoutPlanSheets(options, frame), ...noteSheets], frame);
  return { title: `${plan.project.name} report`, pages, typesetter };
}
