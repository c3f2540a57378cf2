import type { MeasureState } from '@/domain/capture/quickMeasure/measureState';
import type { CaptureState } from '@/domain/capture/room/captureState';
import type { ArStatus } from '@/domain/capture/tracking/trackedWorld';

export interface Guidance {
  severity: 'ok' | 'warning' | 'error';
  title: string;
  message: string;
}

const FINDING_FLOOR: Guidance = {
  severity: 'warning',
  title: 'Getting ready',
  message: 'Move phone slowly to find the floor',
};

const GUIDANCE_BY_STATUS: Record<Exclude<ArStatus, 'ready'>, Guidance> = {
  notAvailable: FINDING_FLOOR,
  initializing: FINDING_FLOOR,
  noFloor: FINDING_FLOOR,
  cameraTooLow: {
    severity: 'warning',
    title: 'Too close',
    message: 'Point at the floor from chest height',
  },
  excessiveMotion: { severity: 'error', title: 'Too fast', message: 'Move the phone more slowly' },
  insufficientLight: { severity: 'error', title: 'Too dark', message: 'Turn on more lights' },
  insufficientFeatures: {
    severity: 'error',
    title: 'Not enough detail',
    message: 'Point at furniture or a patterned surface',
  },
  relocalizing: {
    severity: 'error',
    title: 'Tracking lost',
    message: 'Go back to where you were',
  },
  farAway: { severity: 'warning', title: 'Far away', message: 'Move closer for better accuracy' },
  outOfRange: { severity: 'error', title: 'Too far', message: 'Move closer, or aim lower' },
  aboveHorizon: { severity: 'warning', title: 'Aim lower', message: 'Point at the floor' },
  atFirstCorner: {
    severity: 'ok',
    title: 'First corner',
    message: 'Add it again to close the shape',
  },
  noSurface: {
    severity: 'warning',
    title: 'No surface here',
    message: 'Move phone slowly to find a surface',
  },
  noWall: { severity: 'warning', title: 'No wall here', message: 'Aim at a wall of this room' },
  wallBase: {
    severity: 'warning',
    title: 'No wall detected',
    message: 'Aim where the wall meets the floor',
  },
};

/** Losing the tracking after points were placed is not the same as starting up. */
function getProblemGuidance(status: Exclude<ArStatus, 'ready'>, hasPoints: boolean): Guidance {
  const guidance = GUIDANCE_BY_STATUS[status];
  const isLost = hasPoints && (status === 'notAvailable' || status === 'initializing');
  return isLost ? { ...guidance, severity: 'error', title: 'Tracking lost' } : guidance;
}

function getCaptureInstruction(state: CaptureState): string {
  if (!state.isClosed) {
    if (state.isCornerHidden) return 'Aim where the corner would be';
    return state.corners.length === 0 ? 'Aim at a floor corner' : 'Aim at the next corner';
  }
  if (state.markKind === 'ceiling') return 'Aim where a wall meets the ceiling';
  return state.markStart ? 'Aim at the opposite corner' : `Aim at a ${state.markKind} corner`;
}

export function getCaptureGuidance(status: ArStatus, state: CaptureState): Guidance {
  if (status !== 'ready') return getProblemGuidance(status, state.corners.length > 0);
  const title = state.isClosed ? 'Shape closed' : 'Floor found';
  return { severity: 'ok', title, message: getCaptureInstruction(state) };
}

export function getMeasureGuidance(status: ArStatus, { mode, start }: MeasureState): Guidance {
  if (status !== 'ready') return getProblemGuidance(status, start !== null);
  if (mode === 'wall') {
    const message = start ? 'Aim at the end of the wall' : 'Aim at the start of a wall';
    return { severity: 'ok', title: 'Wall found', message };
  }
  const message = start ? 'Aim at the end point' : 'Aim at the start point';
  return { severity: 'ok', title: 'Surface found', message };
}
