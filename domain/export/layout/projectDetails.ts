import { getLevelTotals } from '@/domain/plan/adjacency/levelTotals';
import type { Level, Plan } from '@/domain/plan/schema';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { formatArea } from '@/domain/units/formatQuantity';
import { TEXT_STYLES } from './pagePrimitives';
import { layoutParagraphs, type Block } from './textBlock';

function formatLevel(plan: Plan, level: Level): string {
  const { interiorAreaMm2 } = getLevelTotals(plan, level.id);
  if (interiorAreaMm2 === 0) return level.name;
  return `${level.name} · ${formatArea(interiorAreaMm2, plan.project.units)}`;
}

/** Lays out the first cell of the title block. */
export function layoutProjectDetails(
  plan: Plan,
  level: Level | undefined,
  widthPt: number,
  measureText: TextMeasurer,
): Block {
  const { name, address, clientName, preparedBy } = plan.project;
  const { title, heading, body } = TEXT_STYLES;
  const isShortName = measureText(name, title.fontSizePt, title.isBold) <= widthPt;
  const details = [
    level ? formatLevel(plan, level) : '',
    address.trim().replace(/,?\s*[\r\n]\s*/g, ', '),
    clientName && `Client: ${clientName}`,
    preparedBy && `Prepared by: ${preparedBy}`,
  ];
  return layoutParagraphs(
    [
      { text: name, style: isShortName ? title : heading },
      ...details.map((text) => ({ text, style: body })),
    ],
    widthPt,
    measureText,
  );
}
