import { DEFAULT_DIMENSION_COLOR } from '@/domain/plan/records';

/** Colors, text sizes and line weights of a drawing. Sizes are output points. */
export interface DrawingStyle {
  /** A screen also shows editing aids, such as the warning on a stale dimension. */
  medium: 'paper' | 'screen';
  backgroundColor: string;
  wallColor: string;
  /** Doors, windows and outlines without walls. */
  lineColor: string;
  textColor: string;
  secondaryTextColor: string;
  /** Replaces DEFAULT_DIMENSION_COLOR. */
  dimensionColor: string;
  levelBelowColor: string;
  noteBackgroundColor: string;
  selectionColor: string;
  selectionHaloColor: string;
  warningColor: string;
  warningFillColor: string;
  /** In ascending order; a room label uses the largest size that fits. */
  roomNameFontSizesPt: number[];
  dimensionFontSizePt: number;
  compactDimensionFontSizePt: number;
  /** Above this mmPerPt, dimensions use their compact size and room names skip their largest. */
  compactMmPerPt: number;
  noteFontSizePt: number;
  thinLineWidthPt: number;
  mediumLineWidthPt: number;
  thickLineWidthPt: number;
  /** Multiplies the lineWidthPt of each dimension. */
  dimensionLineWidthFactor: number;
  /** The distance from the outer face of a wall to the line of its auto dimension. */
  dimensionGapPt: number;
  maxNoteLineCount: number;
  /** Above this mmPerPt, note boxes become markers and short manual dimensions are omitted. */
  overviewMmPerPt: number;
}

export const PAPER_STYLE: DrawingStyle = {
  medium: 'paper',
  backgroundColor: '#FFFFFF',
  wallColor: '#0F172A',
  lineColor: '#0F172A',
  textColor: '#0F172A',
  secondaryTextColor: '#475569',
  dimensionColor: DEFAULT_DIMENSION_COLOR,
  levelBelowColor: '#C3CEDC',
  noteBackgroundColor: '#FFFFFF',
  selectionColor: '#2563EB',
  selectionHaloColor: '#B4D2FD',
  warningColor: '#D97706',
  warningFillColor: '#FDD9A0',
  roomNameFontSizesPt: [6, 7.5, 9],
  dimensionFontSizePt: 7,
  compactDimensionFontSizePt: 5.7,
  compactMmPerPt: 30,
  noteFontSizePt: 7.5,
  thinLineWidthPt: 0.35,
  mediumLineWidthPt: 0.6,
  thickLineWidthPt: 1.2,
  dimensionLineWidthFactor: 1,
  dimensionGapPt: 19,
  maxNoteLineCount: 60,
  overviewMmPerPt: Infinity,
};

export const LIGHT_SCREEN_STYLE: DrawingStyle = {
  ...PAPER_STYLE,
  medium: 'screen',
  backgroundColor: '#F8FAFC',
  roomNameFontSizesPt: [9, 11, 13],
  dimensionFontSizePt: 11,
  compactDimensionFontSizePt: 9.5,
  compactMmPerPt: 40,
  noteFontSizePt: 12,
  thinLineWidthPt: 0.6,
  mediumLineWidthPt: 1,
  thickLineWidthPt: 1.6,
  dimensionLineWidthFactor: 1.4,
  maxNoteLineCount: 8,
  overviewMmPerPt: 80,
};

export const DARK_SCREEN_STYLE: DrawingStyle = {
  ...LIGHT_SCREEN_STYLE,
  backgroundColor: '#111113',
  wallColor: '#D1D1D6',
  lineColor: '#D1D1D6',
  textColor: '#FFFFFF',
  secondaryTextColor: '#AEAEB2',
  dimensionColor: '#B8BCC4',
  levelBelowColor: '#48484A',
  noteBackgroundColor: '#1C1C1F',
  selectionColor: '#409CFF',
  selectionHaloColor: '#14508F',
  warningColor: '#FF9F0A',
  warningFillColor: '#5C3A06',
};
