import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { addCapturePoint } from '@/domain/capture/room/captureAim';
import {
  closeShape,
  EMPTY_CAPTURE,
  listCapturePoints,
  type CaptureRejection,
  type CaptureResult,
  type CaptureState,
} from '@/domain/capture/room/captureState';
import { resolveRoom } from '@/domain/capture/room/resolveRoom';
import { createSavedRoom, type SavedRoom } from '@/domain/capture/room/savedRoom';
import type { AnchoredPoint, AnchorPositions } from '@/domain/capture/tracking/anchoredPoint';
import type { TrackedWorld } from '@/domain/capture/tracking/trackedWorld';
import { MAX_CORNER_COUNT, MIN_CORNER_DISTANCE_MM } from '@/domain/plan/limits';
import { DEFAULT_OPENING_SIZES } from '@/domain/plan/records';
import type { Room } from '@/domain/plan/schema';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';
import { useShowToast } from '@/hooks/useShowToast';
import type { CaptureDraft } from '@/services/capture/captureDrafts';
import {
  commitCaptureDraft,
  commitUnfinishedDraft,
  isDraftUsable,
  storeCaptureDraft,
} from '@/store/captureThunks';
import { REJECTION_MESSAGES } from '@/store/errorMessages';
import { useAppDispatch } from '@/store/hooks';
import type { ArTracking } from './useArTracking';
import { useLevelSwitch } from './useLevelSwitch';

const CORNER_LIMITS = { minDistanceMm: MIN_CORNER_DISTANCE_MM, maxCount: MAX_CORNER_COUNT };

const CAPTURE_REJECTION_MESSAGES: Record<CaptureRejection, string> = {
  ...REJECTION_MESSAGES,
  noWall: 'Aim at a wall of this room',
  openingTooNarrow: 'Aim at the corner on the other side',
  ceilingTooLow: 'Aim higher, where the wall meets the ceiling',
};

export interface RoomCaptureControls {
  state: CaptureState;
  kind: Room['kind'];
  savedRooms: SavedRoom[];
  changeState: (state: CaptureState) => void;
  changeKind: (kind: Room['kind']) => void;
  addPoint: () => Promise<void>;
  /** Closes the shape without saving it, so that its walls can be marked. */
  startMarking: () => void;
  /** Closes the shape, adds it to the plan and starts the next room. False means not saved. */
  saveRoom: () => boolean;
  /** Adds the corners to the plan as they are, before their AR session is abandoned. */
  saveUnfinishedRoom: () => boolean;
}

export function useRoomCapture(tracking: ArTracking): RoomCaptureControls {
  const { tracker, sessionId, isPlacingPoint } = tracking;
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const showToast = useShowToast();
  const { units } = useOpenPlan().project;
  const levelId = useActiveLevel().id;
  const [state, setState] = useState(EMPTY_CAPTURE);
  const [kind, setKind] = useState<Room['kind']>('interior');
  const [savedRooms, setSavedRooms] = useState<SavedRoom[]>([]);
  const latestRoom = savedRooms.at(-1);
  const switchLevel = useLevelSwitch(savedRooms);

  function getAnchorPositions(): AnchorPositions {
    return tracker.getWorld()?.anchorPositions ?? new Map();
  }

  function createDraft(draftState: CaptureState): CaptureDraft {
    const room = resolveRoom(draftState, {
      latestRoom,
      anchorPositions: getAnchorPositions(),
      openingDefaults: DEFAULT_OPENING_SIZES[units],
    });
    const savedRoomCount = savedRooms.filter((savedRoom) => savedRoom.levelId === levelId).length;
    // The rooms of one capture are kept from overlapping, so each level is a capture of its own.
    return { room, kind, levelId, captureId: `${sessionId}:${levelId}`, savedRoomCount };
  }

  function changeState(nextState: CaptureState): void {
    if (isPlacingPoint) return;
    setState(nextState);
    tracker.retainAnchors(listCapturePoints(nextState).concat(latestRoom?.anchoredCorners ?? []));
    dispatch(storeCaptureDraft(createDraft(nextState)));
  }

  /** Returns the new state, or the current one after reporting a rejection. */
  function unwrapResult(result: CaptureResult): CaptureState {
    if (!('rejection' in result)) return result;
    system.playHaptic('warning');
    showToast(CAPTURE_REJECTION_MESSAGES[result.rejection]);
    return state;
  }

  function applyPoint(point: AnchoredPoint, world: TrackedWorld): void {
    if (state.corners.length === 0) switchLevel(point.hitPoint.y);
    const nextState = unwrapResult(addCapturePoint(state, point, world, CORNER_LIMITS));
    if (nextState !== state) system.playHaptic('snap');
    changeState(nextState);
  }

  function saveRoom(): boolean {
    if (isPlacingPoint) return false;
    const closedState = unwrapResult(closeShape(state, getAnchorPositions()));
    const draft = createDraft(closedState);
    if (!closedState.isClosed || !dispatch(commitCaptureDraft(draft))) return false;
    system.playHaptic('success');
    setSavedRooms([...savedRooms, createSavedRoom(draft.room, levelId, state.corners)]);
    setState(EMPTY_CAPTURE);
    setKind('interior');
    tracker.retainAnchors(state.corners);
    return true;
  }

  function saveUnfinishedRoom(): boolean {
    const draft = createDraft(state);
    if (isDraftUsable(draft) && !dispatch(commitUnfinishedDraft(draft))) return false;
    setSavedRooms([]);
    setState(EMPTY_CAPTURE);
    return true;
  }

  return {
    state,
    kind,
    savedRooms,
    changeState,
    changeKind(nextKind) {
      setKind(nextKind);
      dispatch(storeCaptureDraft({ ...createDraft(state), kind: nextKind }));
    },
    addPoint: () => tracking.placePoint(applyPoint),
    startMarking: () => changeState(unwrapResult(closeShape(state, getAnchorPositions()))),
    saveRoom,
    saveUnfinishedRoom,
  };
}
