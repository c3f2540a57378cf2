import { z } from 'zod';
import { EXPORT_FORMATS } from '@/domain/export/exportOptions';
import { DIMENSION_STYLES } from '@/domain/plan/schema';
import { PAPER_SIZES } from '@/domain/units/paper';
import { DEFAULT_ROUNDING_MM } from '@/domain/units/rounding';
import { UNIT_SYSTEMS } from '@/domain/units/units';
import type { KeyValueStore } from '@/services/files/KeyValueStore';
import type { SystemService } from '@/services/system/SystemService';

const SETTINGS_KEY = 'settings';

/** The regions whose default paper is US Letter, according to Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const settingsSchema = z.object({
  defaultUnits: z.enum(UNIT_SYSTEMS),
  defaultRoundingMm: z.number().positive(),
  defaultDimStyle: z.enum(DIMENSION_STYLES),
  defaultPaperSize: z.enum(PAPER_SIZES),
  lastExportFormat: z.enum(EXPORT_FORMATS),
  appearance: z.enum(['system', 'light', 'dark']),
  hasSeenTutorial: z.boolean(),
  isTipDismissed: z.boolean(),
});

export type AppSettings = z.infer<typeof settingsSchema>;

export function getDefaultSettings(system: SystemService): AppSettings {
  const defaultUnits = system.getMeasurementSystem() === 'us' ? 'imperial' : 'metric';
  return {
    defaultUnits,
    defaultRoundingMm: DEFAULT_ROUNDING_MM[defaultUnits],
    defaultDimStyle: 'offset',
    defaultPaperSize: LETTER_REGION_CODES.includes(system.getRegionCode() ?? '') ? 'Letter' : 'A4',
    lastExportFormat: 'pdf',
    appearance: 'system',
    hasSeenTutorial: false,
    isTipDismissed: false,
  };
}

/** Resolves with {} when the stored value is absent or unreadable, so that the defaults apply. */
export async function readSettings(keyValueStore: KeyValueStore): Promise<Partial<AppSettings>> {
  try {
    const text = await keyValueStore.getItem(SETTINGS_KEY);
    return settingsSchema.partial().parse(JSON.parse(text ?? '{}'));
  } catch {
    return {};
  }
}

export function writeSettings(keyValueStore: KeyValueStore, settings: AppSettings): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
