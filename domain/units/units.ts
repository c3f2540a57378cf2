export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const MM_PER_METRE = 1000;
export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 304.8;
export const INCHES_PER_FOOT = 12;
/** PostScript points per millimetre. */
export const PT_PER_MM = 72 / MM_PER_INCH;
