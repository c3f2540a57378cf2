export const LIGHT_COLORS = {
  screenBackground: '#F2F2F7',
  cardBackground: '#FFFFFF',
  canvasBackground: '#F8FAFC',
  controlBackground: '#F1F5F9',
  /** Icons, selection and handles. */
  brand: '#3B82F6',
  /** Behind onFill text. */
  brandFill: '#2563EB',
  brandText: '#1D4ED8',
  brandTint: '#DBEAFE',
  foreground: '#0F172A',
  secondaryForeground: '#475569',
  placeholderForeground: '#64748B',
  disabledForeground: '#94A3B8',
  separator: '#E2E8F0',
  controlBorder: '#CBD5E1',
  statusOk: '#10B981',
  statusWarning: '#F59E0B',
  statusError: '#DC2626',
  /** Behind onFill text. */
  errorFill: '#DC2626',
  /** Toasts and cards over the camera image, behind onFill text. */
  overlayFill: '#1A2233',
  onFill: '#FFFFFF',
  backdrop: '#0F172A99',
  purple: '#AF52DE',
  pink: '#FF2D55',
  orange: '#FF9500',
  green: '#34C759',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  screenBackground: '#111113',
  cardBackground: '#1C1C1F',
  canvasBackground: '#111113',
  controlBackground: '#252528',
  brand: '#0A84FF',
  brandFill: '#0066CC',
  brandText: '#409CFF',
  brandTint: '#0A84FF20',
  foreground: '#FFFFFF',
  secondaryForeground: '#AEAEB2',
  placeholderForeground: '#8E8E93',
  disabledForeground: '#8E8E93',
  separator: '#38383A',
  controlBorder: '#48484A',
  statusOk: '#30D158',
  statusWarning: '#FF9F0A',
  statusError: '#FF453A',
  errorFill: '#DC2626',
  overlayFill: '#38383A',
  onFill: '#FFFFFF',
  backdrop: '#000000B3',
  purple: '#BF5AF2',
  pink: '#FF375F',
  orange: '#FF9F0A',
  green: '#30D158',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const;

export const RADIUS = { tile: 10, control: 16, card: 24, full: 999 } as const;

export const CARD_TOP_RADII = {
  borderTopLeftRadius: RADIUS.card,
  borderTopRightRadius: RADIUS.card,
};
export const CARD_BOTTOM_RADII = {
  borderBottomLeftRadius: RADIUS.card,
  borderBottomRightRadius: RADIUS.card,
};

export const TYPOGRAPHY = {
  display: { fontSize: 34, fontWeight: '800', lineHeight: 42 },
  heading: { fontSize: 28, fontWeight: '700', lineHeight: 36 },
  title: { fontSize: 22, fontWeight: '700', lineHeight: 28 },
  headline: { fontSize: 17, fontWeight: '600', lineHeight: 24 },
  body: { fontSize: 16, fontWeight: '400', lineHeight: 24 },
  label: { fontSize: 14, fontWeight: '600', lineHeight: 20 },
  caption: { fontSize: 13, fontWeight: '500', lineHeight: 18 },
  tabLabel: { fontSize: 11, fontWeight: '600', lineHeight: 14 },
  fieldLabel: {
    fontSize: 13,
    fontWeight: '500',
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

/** Values for the boxShadow style. */
export const SHADOWS = {
  low: '0 1px 2px rgba(0, 0, 0, 0.05)',
  medium: '0 2px 8px rgba(0, 0, 0, 0.08)',
  high: '0 4px 16px rgba(0, 0, 0, 0.12)',
} as const;

export const DISABLED_OPACITY = 0.45;
export const MIN_TOUCH_SIZE_PT = 44;
export const DOUBLE_TAP_TIMEOUT_MS = 300;
export const CONTROL_HEIGHT_PT = 56;
export const MAX_CONTENT_WIDTH_PT = 720;

/** Returns a #RRGGBB color at 12% opacity. */
export function getTint(color: string): string {
  return `${color}1F`;
}
