import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ArFrame } from '@/domain/capture/arFrame';
import { addVectors, type Vector3 } from '@/domain/geometry/vector3';
import type {
  ArAvailability,
  ArInstallStatus,
  ArService,
  ArViewProps,
} from '@/services/ar/ArService';
import type { CameraPermission, CameraPermissionStatus } from '@/services/camera/CameraPermission';
import { createAnchorSession, type AnchorSession } from './anchorSession';
import { createFrame, createPlane, SCRIPTED_CAMERA_POSITION } from './scriptedFrames';

const FRAME_INTERVAL_MS = 50;
/** Enough frames to outlast the aim filter and the double-tap timeout. */
const STEADY_FRAME_COUNT = 6;

export interface ScriptedAr {
  ar: ArService;
  cameraPermission: CameraPermission;
  setAvailability(availability: ArAvailability): void;
  setInstallStatus(installStatus: ArInstallStatus): void;
  /** promptResult is the user's response when status is `undetermined`. */
  setPermission(status: CameraPermissionStatus, promptResult?: CameraPermissionStatus): void;
  /** Emits steady frames aimed at target, which is given as if shiftWorld had not been called. */
  aimCamera(target: Vector3, fields?: Partial<ArFrame>): void;
  /** Simulates a tracking correction: the camera, planes, hits and anchors all move by offset. */
  shiftWorld(offset: Vector3): void;
  /** Keeps every addAnchor call pending until the returned function is called. */
  deferAnchors(): () => void;
  failSession(message: string): void;
  /** Counts the mounted views whose isRunning is true. */
  getLiveSessionCount(): number;
  getAnchorCount(): number;
  getInstallPromptCount(): number;
  getSettingsOpenCount(): number;
}

/** An AR service for tests, which emits frames only on request. */
export function createScriptedAr(): ScriptedAr {
  const views = new Map<AnchorSession, Omit<ArViewProps, 'ref'>>();
  let availability: ArAvailability = 'supported';
  let installStatus: ArInstallStatus = 'installed';
  let permissionStatus: CameraPermissionStatus = 'granted';
  let permissionPromptResult: CameraPermissionStatus = 'granted';
  let installPromptCount = 0;
  let settingsOpenCount = 0;
  let anchorDelay = Promise.resolve();
  let timestampMs = 0;
  let worldOffset: Vector3 = { x: 0, y: 0, z: 0 };

  function ArView({ ref, isRunning, onFrame, onError, style }: ArViewProps): ReactElement {
    const [session] = useState(() => createAnchorSession(() => anchorDelay));
    useImperativeHandle(ref, () => session, [session]);
    useEffect(() => {
      views.set(session, { isRunning, onFrame, onError });
      return () => void views.delete(session);
    }, [session, isRunning, onFrame, onError]);
    return <View style={style} />;
  }

  function emitFrame(target: Vector3, fields: Partial<ArFrame>): void {
    const { cameraPosition = SCRIPTED_CAMERA_POSITION, planes = [createPlane()] } = fields;
    timestampMs += FRAME_INTERVAL_MS;
    const frame = createFrame(addVectors(target, worldOffset), {
      ...fields,
      timestampMs,
      cameraPosition: addVectors(cameraPosition, worldOffset),
      planes: planes.map((plane) => ({ ...plane, center: addVectors(plane.center, worldOffset) })),
    });
    for (const [session, view] of [...views]) {
      if (view.isRunning) view.onFrame({ ...frame, anchors: session.listAnchors() });
    }
  }

  return {
    ar: {
      ArView,
      getAvailability: async () => availability,
      async requestInstall(isUserRequested) {
        if (isUserRequested) installPromptCount++;
        return installStatus;
      },
    },
    cameraPermission: {
      getStatus: async () => permissionStatus,
      async requestAccess() {
        if (permissionStatus === 'undetermined') permissionStatus = permissionPromptResult;
        return permissionStatus;
      },
      async openSettings() {
        settingsOpenCount++;
      },
    },
    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
    setInstallStatus(nextInstallStatus) {
      installStatus = nextInstallStatus;
    },
    setPermission(status, promptResult = 'granted') {
      permissionStatus = status;
      permissionPromptResult = promptResult;
    },
    aimCamera(target, fields = {}) {
      for (let index = 0; index < STEADY_FRAME_COUNT; index++) emitFrame(target, fields);
    },
    shiftWorld(offset) {
      worldOffset = addVectors(worldOffset, offset);
      for (const session of views.keys()) session.shiftAnchors(offset);
    },
    deferAnchors() {
      let resolveDelay: () => void;
      anchorDelay = new Promise((resolve) => (resolveDelay = resolve));
      return () => resolveDelay();
    },
    failSession(message) {
      for (const view of [...views.values()]) view.onError(message);
    },
    getLiveSessionCount: () => [...views.values()].filter((view) => view.isRunning).length,
    getAnchorCount: () => [...views.keys()].flatMap((session) => session.listAnchors()).length,
    getInstallPromptCount: () => installPromptCount,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
