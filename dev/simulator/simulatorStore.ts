import { configureStore, createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';
import type { Point } from '@/domain/geometry/point';
import { clampValue, convertToRadians } from '@/domain/geometry/scalar';
import {
  findAdjacentCorner,
  findSnapTarget,
  getAngleBetween,
  getRotationBetween,
  listCornerTargets,
  type AimTarget,
} from './aimAssist';
import type { Orientation } from './camera';
import { FLAT_ROOMS } from './flat';
import type { TrackingCondition } from './simulatedFrame';

export const DRAG_RAD_PER_PT = convertToRadians(0.3);
const TURN_RAD_PER_MS = convertToRadians(0.45);
const MAX_PITCH_RAD = convertToRadians(85);

export const DEVICE_CONDITIONS = [
  'Working',
  'Camera denied',
  'No AR support',
  'ARCore missing',
  'AR check times out',
] as const;

type DeviceCondition = (typeof DEVICE_CONDITIONS)[number];

interface SimulatorSettings {
  trackingCondition: TrackingCondition;
  deviceCondition: DeviceCondition;
  isNoisy: boolean;
  isPanelOpen: boolean;
}

interface SimulatorState extends SimulatorSettings {
  roomIndex: number;
  orientation: Orientation;
  /** What the camera is turning to, or is aimed at; null during and after a free drag. */
  target: AimTarget | null;
  /** The number of frames emitted since the camera or its target last changed. */
  steadyFrameCount: number;
}

export type SimulatorStore = Store<SimulatorState>;

function createPose(roomIndex: number): Omit<SimulatorState, keyof SimulatorSettings> {
  const [target] = listCornerTargets(FLAT_ROOMS[roomIndex]);
  return { roomIndex, orientation: target, target, steadyFrameCount: 0 };
}

const initialState: SimulatorState = {
  ...createPose(0),
  trackingCondition: 'Normal',
  deviceCondition: 'Working',
  isNoisy: false,
  isPanelOpen: false,
};

const simulatorSlice = createSlice({
  name: 'simulator',
  initialState,
  reducers: {
    changeSettings(state, { payload }: PayloadAction<Partial<SimulatorSettings>>) {
      Object.assign(state, payload);
    },
    enterRoom(state, { payload: roomIndex }: PayloadAction<number>) {
      Object.assign(state, createPose(roomIndex));
    },
    dragView(state, { payload: change }: PayloadAction<Point>) {
      const pitchRad = state.orientation.pitchRad + change.y * DRAG_RAD_PER_PT;
      state.target = null;
      state.steadyFrameCount = 0;
      state.orientation = {
        yawRad: state.orientation.yawRad - change.x * DRAG_RAD_PER_PT,
        pitchRad: clampValue(pitchRad, -MAX_PITCH_RAD, MAX_PITCH_RAD),
      };
    },
    endDrag(state) {
      state.target = findSnapTarget(FLAT_ROOMS[state.roomIndex], state.orientation);
      state.steadyFrameCount = 0;
    },
    turnToCorner(state, { payload: turnDirection }: PayloadAction<1 | -1>) {
      const room = FLAT_ROOMS[state.roomIndex];
      state.target = findAdjacentCorner(room, state.target ?? state.orientation, turnDirection);
      state.steadyFrameCount = 0;
    },
    advanceTime(state, { payload: elapsedMs }: PayloadAction<number>) {
      const { orientation, target } = state;
      const remainingRad = target ? getAngleBetween(orientation, target) : 0;
      state.steadyFrameCount = remainingRad === 0 ? state.steadyFrameCount + 1 : 0;
      if (!target || remainingRad === 0) return;
      const fraction = (elapsedMs * TURN_RAD_PER_MS) / remainingRad;
      const rotation = getRotationBetween(orientation, target);
      state.orientation =
        fraction >= 1
          ? target
          : {
              yawRad: orientation.yawRad + rotation.yawRad * fraction,
              pitchRad: orientation.pitchRad + rotation.pitchRad * fraction,
            };
    },
  },
});

export const { advanceTime, changeSettings, dragView, endDrag, enterRoom, turnToCorner } =
  simulatorSlice.actions;

/** The simulated phone's state, which is separate from the app's store. */
export function createSimulatorStore(): SimulatorStore {
  return configureStore({ reducer: simulatorSlice.reducer, devTools: false });
}
