import { clampValue } from '@/domain/geometry/scalar';
import type { DrawingStyle } from './styles';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const MAX_CHANNEL = 255;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const MIN_CONTRAST_ON_DARK = 4.5;
/** Low, so that a color the user chose is changed only when it would be almost invisible. */
const MIN_CONTRAST_ON_LIGHT = 1.6;
const MIX_STEP_COUNT = 20;
/** The smallest channel of a floor on a dark background, and the fraction of chroma it retains. */
const DARK_FLOOR_MIN_CHANNEL = 30;
const DARK_FLOOR_CHROMA_RATIO = 0.7;

function parseColor(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function formatColor(channels: number[]): string {
  const hexChannels = channels.map((channel) =>
    clampValue(Math.round(channel), 0, MAX_CHANNEL).toString(16).padStart(2, '0'),
  );
  return `#${hexChannels.join('').toUpperCase()}`;
}

/** WCAG 2 relative luminance. */
function getLuminance(color: string): number {
  return parseColor(color).reduce((sum, channel, index) => {
    const value = channel / MAX_CHANNEL;
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + linearValue * LUMINANCE_WEIGHTS[index];
  }, 0);
}

function getContrastRatio(a: string, b: string): number {
  const ratio = (getLuminance(a) + 0.05) / (getLuminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function isDark(color: string): boolean {
  return getContrastRatio(color, WHITE) > getContrastRatio(color, BLACK);
}

function mixColors(color: string, targetColor: string, targetRatio: number): string {
  const target = parseColor(targetColor);
  return formatColor(
    parseColor(color).map((channel, index) => channel + (target[index] - channel) * targetRatio),
  );
}

type ColorAdapter = (color: string, backgroundColor: string) => string;

/** The cache is unbounded, because a plan uses few distinct colors. */
function memoizeByColors(adaptColor: ColorAdapter): ColorAdapter {
  const results: Record<string, Record<string, string>> = {};
  return (color, backgroundColor) => {
    const resultsByColor = (results[backgroundColor] ??= {});
    return (resultsByColor[color] ??= adaptColor(color, backgroundColor));
  };
}

/** Returns color, lightened or darkened only as far as is needed on backgroundColor. */
export const getLegibleColor = memoizeByColors((color, backgroundColor) => {
  const [targetColor, minContrast] = isDark(backgroundColor)
    ? [WHITE, MIN_CONTRAST_ON_DARK]
    : [BLACK, MIN_CONTRAST_ON_LIGHT];
  for (let stepIndex = 0; stepIndex < MIX_STEP_COUNT; stepIndex++) {
    const mixedColor = mixColors(color, targetColor, stepIndex / MIX_STEP_COUNT);
    if (getContrastRatio(mixedColor, backgroundColor) >= minContrast) return mixedColor;
  }
  return targetColor;
});

const adaptFillColor = memoizeByColors((color, backgroundColor) => {
  if (!isDark(backgroundColor) || isDark(color)) return color;
  const channels = parseColor(color);
  const minChannel = Math.min(...channels);
  return formatColor(
    channels.map(
      (channel) => DARK_FLOOR_MIN_CHANNEL + (channel - minChannel) * DARK_FLOOR_CHROMA_RATIO,
    ),
  );
});

/** Returns fillColor, or a dark shade of its hue when style has a dark background. */
export function getFloorColor(fillColor: string, style: DrawingStyle): string {
  return adaptFillColor(fillColor, style.backgroundColor);
}
