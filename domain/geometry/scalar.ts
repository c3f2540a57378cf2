const TIE_TOLERANCE = 1e-7;

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** A tie rounds up, even when floating-point error leaves value just below it. */
export function roundToIncrement(value: number, increment: number): number {
  return Math.round(value / increment + TIE_TOLERANCE) * increment;
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}
