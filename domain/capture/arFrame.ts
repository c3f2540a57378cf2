import type { Vector3 } from '@/domain/geometry/vector3';

type TrackingState = 'normal' | 'limited' | 'notAvailable';

type TrackingFailureReason =
  | 'initializing'
  | 'excessiveMotion'
  | 'insufficientLight'
  | 'insufficientFeatures'
  | 'relocalizing'
  | 'cameraUnavailable';

type PlaneAlignment = 'horizontal' | 'vertical';

export interface ArPlane {
  id: string;
  alignment: PlaneAlignment;
  center: Vector3;
  /** Unit length. Ceilings are reported too, as horizontal planes. */
  normal: Vector3;
  /** Area of the plane's bounding rectangle. */
  areaM2: number;
  /** Always false on devices without plane classification, which includes all of ARCore. */
  isClassifiedAsFloor: boolean;
}

export interface ArAnchor {
  id: string;
  position: Vector3;
}

/** One camera frame. World coordinates are comparable only within the same frame. */
export interface ArFrame {
  /** Monotonic, with an arbitrary origin. */
  timestampMs: number;
  trackingState: TrackingState;
  trackingFailureReason: TrackingFailureReason | null;
  /** The nearest surface on the ray through the view's center. */
  hitPoint: Vector3 | null;
  /** The plane that hitPoint is on, or null for an estimated surface or no hit. */
  planeId: string | null;
  /** Alignment of the surface at hitPoint; `horizontal` when there is no hit. */
  planeAlignment: PlaneAlignment;
  cameraPosition: Vector3;
  /** Unit direction of the ray through the view's center. */
  cameraDirection: Vector3;
  /** 4 × 4, column-major, from world to clip space, for the view's size and rotation. */
  viewProjectionMatrix: number[];
  planes: ArPlane[];
  anchors: ArAnchor[];
}
