// Usage: npm run -s check:labels -- PLANS_FILE [SCALE_DENOMINATOR]
// Reports label overlaps and coverage for each kind of plan, and fails if any labels overlap.
// The overlap test shares no code with the layout: it uses Noto Sans metrics and polygon clipping.
import { areaPathsD, FillRule, intersectD, type PathD } from 'clipper2-ts';
import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { buildDrawing } from '@/domain/drawing/buildDrawing';
import type { TextPrimitive } from '@/domain/drawing/primitives';
import { PAPER_STYLE } from '@/domain/drawing/styles';
import { doBoundsOverlap, getBounds } from '@/domain/geometry/bounds';
import { addPoints, rotatePoint, scalePoint } from '@/domain/geometry/point';
import { sumValues } from '@/domain/geometry/scalar';
import { getSegmentLength } from '@/domain/geometry/segment';
import type { Plan } from '@/domain/plan/schema';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { getMmPerPt } from '@/domain/units/scales';
import { groupByKey } from '@/domain/utils/groupByKey';
import { readPlansFile } from './readPlansFile';

const MIN_WALL_LENGTH_MM = 1000;
const REGULAR_FONT = readFont('400Regular');
const BOLD_FONT = readFont('700Bold');

function readFont(weight: string): Font {
  const filePath = `node_modules/@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`;
  return create(readFileSync(filePath)) as Font;
}

const measureText: TextMeasurer = (text, fontSizePt, isBold) => {
  const font = isBold ? BOLD_FONT : REGULAR_FONT;
  return (font.layout(text).advanceWidth * fontSizePt) / font.unitsPerEm;
};

/** Returns the box of centered text, from the font's ascent to its descent. */
function getTextOutline(primitive: TextPrimitive, mmPerPt: number): PathD {
  const { text, position, angleRad, fontSizePt, isBold } = primitive;
  const right = measureText(text, fontSizePt, isBold) / 2;
  const top = (-REGULAR_FONT.ascent * fontSizePt) / REGULAR_FONT.unitsPerEm;
  const bottom = (-REGULAR_FONT.descent * fontSizePt) / REGULAR_FONT.unitsPerEm;
  return [
    { x: -right, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: -right, y: bottom },
  ].map((corner) => addPoints(position, rotatePoint(scalePoint(corner, mmPerPt), angleRad)));
}

function countLabels(plan: Plan, mmPerPt: number): Record<string, number> {
  const options = { levelId: plan.project.levels[0].id, mmPerPt, style: PAPER_STYLE, measureText };
  const { primitives, regions } = buildDrawing(plan, options);
  const texts = primitives.filter((primitive) => primitive.kind === 'text');
  const outlines = texts.map((text) => getTextOutline(text, mmPerPt));
  const hasIntersection = (outline: PathD, paths: PathD[]): boolean => {
    const nearPaths = paths.filter((path) => doBoundsOverlap(getBounds(path), getBounds(outline)));
    return areaPathsD(intersectD([outline], nearPaths, FillRule.NonZero)) > 0;
  };
  const wallPaths = primitives.flatMap((primitive) =>
    primitive.kind === 'path' && primitive.layer === 'walls' && primitive.fillColor
      ? primitive.contours.map(({ points }) => points)
      : [],
  );
  const labeledIds = new Set(regions.map(({ id }) => id));
  const walls = plan.dimensions.filter((wall) => getSegmentLength(wall) >= MIN_WALL_LENGTH_MM);
  const roomTexts = texts.filter(({ layer }) => layer === 'rooms');
  return {
    plans: 1,
    labels: texts.length,
    overlapping: outlines.filter((outline, index) =>
      hasIntersection(outline, outlines.slice(0, index)),
    ).length,
    onWalls: outlines.filter((outline) => hasIntersection(outline, wallPaths)).length,
    walls: walls.length,
    withLength: walls.filter(({ id }) => labeledIds.has(id)).length,
    rooms: plan.rooms.length,
    withName: plan.rooms.filter(({ id }) => labeledIds.has(id)).length,
    withArea: roomTexts.filter(({ isBold }) => !isBold).length,
    truncated: roomTexts.filter(({ text }) => text.endsWith('…')).length,
  };
}

const [plansFile, scaleDenominator = '50'] = process.argv.slice(2);
if (!plansFile) throw new Error('Usage: npm run check:labels -- PLANS_FILE [SCALE_DENOMINATOR]');

const totalsByKind: Record<string, Record<string, number>> = {};
for (const [kind, entries] of groupByKey(
  readPlansFile(plansFile),
  (entry) => entry.kind ?? 'plan',
)) {
  const counts = entries.map(({ plan }) => countLabels(plan, getMmPerPt(Number(scaleDenominator))));
  totalsByKind[kind] = Object.fromEntries(
    Object.keys(counts[0]).map((key) => [key, sumValues(counts.map((count) => count[key]))]),
  );
}
console.table(totalsByKind);
if (Object.values(totalsByKind).some(({ overlapping }) => overlapping > 0)) process.exitCode = 1;
