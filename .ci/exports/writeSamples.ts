// Usage: tsx .ci/exports/writeSamples.ts OUTPUT_DIRECTORY
// test_exports.py holds the expected values for these plans.
import { mkdirSync } from 'node:fs';
import { readFontFile } from '@/dev/fakes/readFontFile';
import { appendNotes, buildPlan, type RoomDescription } from '@/dev/samples/buildPlan';
import { generateStorey } from '@/dev/samples/generateStorey';
import { writeExportFile } from '@/dev/scripts/writeExportFile';
import { createPlanFile } from '@/domain/export/createPlanFile';
import { EXPORT_FORMATS, getDefaultExportOptions } from '@/domain/export/exportOptions';
import { layoutPaperDocument } from '@/domain/export/planDocument';
import type { Plan } from '@/domain/plan/schema';
import { DRAWING_SCALES } from '@/domain/units/scales';
import { UNIT_SYSTEMS } from '@/domain/units/units';
import NOTE_TEXTS from './note-texts.json';

/** 4000 × 3000 mm without its bottom right corner. Nothing else on the page is pure green. */
const L_SHAPED_ROOM: RoomDescription = {
  cornersMm: [
    [0, 0],
    [4000, 0],
    [4000, 1800],
    [2500, 1800],
    [2500, 3000],
    [0, 3000],
  ],
  fillColor: '#00FF00',
  openings: [
    { kind: 'door', edgeIndex: 0, positionMm: 1000 },
    { kind: 'window', edgeIndex: 5, positionMm: 900 },
  ],
};

function buildScalePlans(): Plan[] {
  return UNIT_SYSTEMS.flatMap((units) =>
    DRAWING_SCALES[units].map(({ denominator }) =>
      buildPlan([L_SHAPED_ROOM], {
        name: `scale-${denominator}`,
        units,
        scaleDenominator: denominator,
        paperSize: units === 'metric' ? 'A3' : 'Tabloid',
      }),
    ),
  );
}

function buildNotesPlan(): Plan {
  const plan = buildPlan([L_SHAPED_ROOM], { name: 'notes', paperSize: 'A3' });
  const notes = NOTE_TEXTS.map((text, index) => ({ text, position: { x: 6500, y: index * 500 } }));
  return appendNotes(plan, notes);
}

async function writeSamples(outputDirectory: string): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  for (const plan of [...buildScalePlans(), buildNotesPlan(), generateStorey(12)]) {
    const document = await layoutPaperDocument(
      plan,
      getDefaultExportOptions(plan),
      readFontFile,
      new Date(),
    );
    for (const format of EXPORT_FORMATS) {
      await writeExportFile(createPlanFile(document, format), outputDirectory);
    }
  }
}

void writeSamples(process.argv[2]);
