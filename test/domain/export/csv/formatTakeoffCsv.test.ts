import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { formatTakeoffCsv } from '@/domain/export/csv/formatTakeoffCsv';
import { RECTANGLE_MM, TWO_LEVELS } from '@/test/support/samplePlans';

const LIVING_ROOM = { name: 'Séjour', cornersMm: RECTANGLE_MM };

function formatLines(rooms, projectFields) {
  return formatTakeoffCsv(buildPlan(rooms, projectFields), '.').trim().split('\r\n');
}

it('writes units in the header, a row for each room, and the total', () => {
  expect(formatLines([LIVING_ROOM])).toEqual([
    'Level,Room,Ceiling height (m),Floor area (m²),Perimeter (m),Gross wall area (m²),Net wall area (m²),Skirting (m),Volume (m³),Doors,Windows,Flooring (m²),Wall paint (L)',
    'Ground floor,Séjour,2.4,12,14,33.6,33.6,14,28.8,0,0,13.2,6.72',
    ',Project total,,12,14,33.6,33.6,14,28.8,0,0,13.2,6.72',
  ]);
});

it('converts to feet and US gallons in an imperial project', () => {
  const room = { name: 'Den', cornersMm: getRectangleCorners(0, 0, 3048, 3048) };

  expect(formatLines([room], { units: 'imperial' })[1]).toBe(
    'Ground floor,Den,8,100,40,320,320,40,800,0,0,110,1.6',
  );
});

it('adds level totals when rooms are on several levels', () => {
  const lines = formatLines([LIVING_ROOM, { ...LIVING_ROOM, levelId: 'level-2' }], {
    levels: TWO_LEVELS,
  });

  expect(lines[4]).toBe('Loft,Level total,,12,14,33.6,33.6,14,28.8,0,0,13.2,6.72');
});
