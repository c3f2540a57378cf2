import { getZoomCenter } from '@/domain/editor/getZoomCenter';
import { ROOM } from '@/test/support/samplePlans';
import { createContext } from './toolHarness';

const CORNER = { kind: 'corner', id: 'room-1', cornerIndex: 2 };

it.each([
  ['the center of a view that is centered on a room', null, 1000, { x: 1000, y: 1000 }],
  ['the nearest room of a view that is centered outside', null, 6000, { x: 2000, y: 1500 }],
  ['the selected room', { kind: 'room', id: 'room-1' }, 1000, { x: 2000, y: 1500 }],
  ['the selected corner', CORNER, 1000, { x: 4000, y: 3000 }],
  ['the center of a view that shows no room', CORNER, 20_000, { x: 20_000, y: 1000 }],
])('returns %s', (_, selection, centerX, expectedCenter) => {
  const visibleBounds = { minX: centerX - 5000, minY: -4000, maxX: centerX + 5000, maxY: 6000 };

  const center = getZoomCenter(createContext([ROOM], { selection }), visibleBounds);

  expect(center).toEqual(expectedCenter);
});
