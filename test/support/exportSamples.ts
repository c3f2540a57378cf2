import { readFontFile } from '@/dev/fakes/readFontFile';
import { appendNotes, buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { getDefaultExportOptions } from '@/domain/export/exportOptions';
import { layoutPaperDocument } from '@/domain/export/planDocument';

export function buildRoomPlan(projectFields = {}, widthMm = 4000, heightMm = 3000) {
  return buildPlan([{ cornersMm: getRectangleCorners(0, 0, widthMm, heightMm) }], projectFields);
}

export function buildTwoLevelPlan() {
  const levels = [
    { id: 'level-1', name: 'Ground floor' },
    { id: 'level-2', name: 'Attic' },
  ];
  const rooms = [
    { cornersMm: getRectangleCorners(0, 0, 4000, 3000) },
    { cornersMm: getRectangleCorners(0, 0, 2000, 3000), levelId: 'level-2' },
  ];
  return buildPlan(rooms, { levels });
}

/** Adds a marker inside the first room for each element of noteFields. */
export function addNotes(plan, noteFields) {
  return appendNotes(
    plan,
    noteFields.map((fields) => ({ displayMode: 'marker', ...fields })),
  );
}

export function layoutSample(plan, optionChanges = {}, contentChanges = {}) {
  const options = { ...getDefaultExportOptions(plan), ...optionChanges };
  const content = { ...options.content, ...contentChanges };
  return layoutPaperDocument(plan, { ...options, content }, readFontFile, new Date(2027, 0, 7));
}

export function getPageTexts(page) {
  return [...(page.viewport?.primitives ?? []), ...page.primitives]
    .filter((primitive) => primitive.kind === 'text')
    .map((primitive) => primitive.text);
}
