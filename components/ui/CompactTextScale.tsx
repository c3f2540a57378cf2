import { createContext, type ReactElement, type ReactNode } from 'react';

const DEFAULT_MAX_FONT_SCALE = 2;
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(DEFAULT_MAX_FONT_SCALE);

/** Limits the text size setting inside a bar or a panel that has no space to grow. */
export function CompactTextScale({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
