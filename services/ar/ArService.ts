import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ArFrame } from '@/domain/capture/arFrame';
import type { Vector3 } from '@/domain/geometry/vector3';

/** `unknown` means that the platform has no result yet; the caller retries with a timeout. */
export type ArAvailability = 'supported' | 'installRequired' | 'unsupported' | 'unknown';

export type ArInstallStatus = 'installed' | 'installRequested' | 'declined' | 'unsupported';

/** The session of a mounted ArView. Unmounting releases it; remounting starts a new world. */
export interface ArSession {
  /** Resolves with the id under which subsequent frames list the anchor. */
  addAnchor(position: Vector3): Promise<string>;
  removeAnchor(anchorId: string): Promise<void>;
}

export interface ArViewProps {
  ref: Ref<ArSession>;
  /** False pauses the camera and retains the anchors. */
  isRunning: boolean;
  onFrame: (frame: ArFrame) => void;
  /** The session has stopped and cannot resume. message is technical, not for display. */
  onError: (message: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface ArService {
  getAvailability(): Promise<ArAvailability>;
  /**
   * Starts the ARCore install flow when isUserRequested is true. After `installRequested`, call it
   * again with false when the app returns to the foreground, to read the result without a prompt.
   */
  requestInstall(isUserRequested: boolean): Promise<ArInstallStatus>;
  /** Draws the camera image and the detected planes. */
  ArView: ComponentType<ArViewProps>;
}
