import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const MAX_PHOTO_SIDE_PX = 1600;
export const JPEG_QUALITY = 0.8;

export interface PhotoCamera {
  takePhoto(): Promise<Uint8Array>;
}

export interface PhotoCameraViewProps {
  ref: Ref<PhotoCamera>;
  /** takePhoto must not be called before this event. */
  onReady: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Every photo is an upright JPEG of at most MAX_PHOTO_SIDE_PX a side, with no metadata. */
export interface PhotoService {
  /** Opens the system photo picker. Resolves with [] on cancellation. */
  pickPhotos(): Promise<Uint8Array[]>;
  /** Needs the camera permission, and must not be mounted while an ArView is. */
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
}
