/** The bundled Noto Sans faces. `sans` and `sansBold` cover Latin, Greek and Cyrillic. */
export type FontId =
  | 'sans'
  | 'sansBold'
  | 'arabic'
  | 'hebrew'
  | 'devanagari'
  | 'thai'
  | 'simplifiedChinese'
  | 'korean';

/** Resolves with the bytes of the TrueType file. */
export type FontLoader = (fontId: FontId) => Promise<Uint8Array>;
