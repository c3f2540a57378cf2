import { getMmPerPt } from '@/domain/units/scales';
import { buildModelDrawing } from './buildModelDrawing';
import type { ExportFile } from './exportFile';
import { getExportedLevels, type ExportFormat } from './exportOptions';
import type { PlanDocument } from './planDocument';
import { bundleTextFiles } from './writers/bundleTextFiles';
import { formatDxf } from './writers/dxf/formatDxf';
import { formatEps } from './writers/formatEps';
import { formatSvg } from './writers/formatSvg';
import { createPdfFile } from './writers/pdf/createPdfFile';

const PAGE_FORMATTERS = { eps: formatEps, svg: formatSvg };

function formatLevelDxf({ plan, options, typesetter }: PlanDocument, levelId: string): string {
  const drawing = buildModelDrawing(plan, levelId, options, typesetter.measureText);
  return formatDxf(plan, drawing, getMmPerPt(options.scaleDenominator));
}

/** An EPS or SVG file holds one page and a DXF file one level, so several are zipped together. */
export function createPlanFile(document: PlanDocument, format: ExportFormat): ExportFile {
  const { plan, options, pages, typesetter } = document;
  const title = plan.project.name;
  if (format === 'pdf') return createPdfFile({ title, pages, typesetter });

  const files =
    format === 'dxf'
      ? getExportedLevels(plan, options).map((level) => ({
          title: level.name,
          formatText: () => formatLevelDxf(document, level.id),
        }))
      : pages.map((page) => ({
          title,
          formatText: () => PAGE_FORMATTERS[format](page, typesetter),
        }));
  return bundleTextFiles(title, format, files);
}
