import * as fc from 'fast-check';
import { generateStorey } from '@/dev/samples/generateStorey';
import { createDragSession } from '@/domain/editor/dragSession';
import { buildDragLayer } from '@/domain/editor/layers/buildDragLayer';
import { TOOLS } from '@/domain/editor/tools/tools';
import { hasSelfIntersection } from '@/domain/geometry/simpleOutline';
import { planSchema } from '@/domain/plan/schema';
import { applyResult, createContext, tapPoints } from '../toolHarness';

const coordinateMm = fc.noBias(fc.integer({ min: -1000, max: 9000 }));
const point = fc.record({ x: coordinateMm, y: coordinateMm });
const gesture = fc.record({
  activeTool: fc.constantFrom('select', 'select', 'select', 'dimension', 'door', 'window'),
  handlerName: fc.constantFrom('startDrag', 'startLongPress'),
  start: point,
  end: point,
});

/** Taps start, which selects or places an element, and then drags from it with a preview. */
function performGesture(previousContext, { activeTool, handlerName, start, end }) {
  const context = tapPoints({ ...previousContext, activeTool }, [start.x, start.y]);
  const drag = TOOLS[context.activeTool][handlerName]?.(context, start);
  if (!drag) return context;
  buildDragLayer(context, createDragSession(context.plan, drag), end);
  return applyResult(context, drag.getStep(end));
}

it('leaves a valid plan after any sequence of gestures', () => {
  const context = createContext([], { plan: generateStorey(4), mmPerPt: 25 });

  const property = fc.property(fc.array(gesture, { minLength: 8 }), (gestures) => {
    const { plan } = gestures.reduce(performGesture, context);

    expect(planSchema.safeParse(plan).error).toBeUndefined();
    expect(plan.rooms.filter(({ corners }) => hasSelfIntersection(corners, true))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});
