// Usage: npm run -s render:plans -- PLANS_FILE OUTPUT_DIRECTORY
import { mkdirSync } from 'node:fs';
import { readFontFile } from '@/dev/fakes/readFontFile';
import { createPlanFile } from '@/domain/export/createPlanFile';
import { createCsvFile } from '@/domain/export/csv/createCsvFile';
import { formatTakeoffCsv } from '@/domain/export/csv/formatTakeoffCsv';
import {
  EXPORT_FORMATS,
  getDefaultExportOptions,
  type ExportOptions,
} from '@/domain/export/exportOptions';
import { layoutPaperDocument, type PlanDocument } from '@/domain/export/planDocument';
import type { Plan } from '@/domain/plan/schema';
import { readPlansFile } from './readPlansFile';
import { writeExportFile } from './writeExportFile';

/** A plan that exceeds the page gets the next scale that fits, or is tiled at the smallest. */
async function layoutOnA3(plan: Plan, scaleDenominator: number): Promise<PlanDocument> {
  const options: ExportOptions = {
    ...getDefaultExportOptions(plan),
    paperSize: 'A3',
    orientation: 'landscape',
    scaleDenominator,
  };
  const document = await layoutPaperDocument(plan, options, readFontFile, new Date());
  const fittingDenominator = document.fitAlternatives?.scaleDenominator;
  return fittingDenominator ? layoutOnA3(plan, fittingDenominator) : document;
}

async function renderPlans([plansFile, outputDirectory]: string[]): Promise<void> {
  if (!outputDirectory) throw new Error('Usage: render:plans PLANS_FILE OUTPUT_DIRECTORY');
  const entries = readPlansFile(plansFile);
  mkdirSync(outputDirectory, { recursive: true });
  for (const { plan } of entries) {
    const document = await layoutOnA3(plan, 50);
    // An EPS or SVG file holds one page, so the schedule's own pages would make it a zip archive.
    const planPages = document.pages.filter((page, index) => index === 0 || page.viewport);
    const files = EXPORT_FORMATS.map((format) =>
      createPlanFile(format === 'pdf' ? document : { ...document, pages: planPages }, format),
    );
    files.push(createCsvFile(plan.project.name, formatTakeoffCsv(plan, '.')));
    for (const file of files) await writeExportFile(file, outputDirectory);
  }
}

renderPlans(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
