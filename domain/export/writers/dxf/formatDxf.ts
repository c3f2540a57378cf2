import { Colors, DxfWriter, Units as DxfUnits } from '@tarikjabiri/dxf';
import type { Drawing } from '@/domain/drawing/drawing';
import type { DrawingLayer } from '@/domain/drawing/primitives';
import type { Plan } from '@/domain/plan/schema';
import { MM_PER_INCH } from '@/domain/units/units';
import { addDimensions, setDimensionStyle } from './dxfDimensions';
import { addPrimitive, addWallHatches } from './dxfEntities';

/** In paint order, so that a wall's outline covers the room's. */
const LAYER_COLORS: Partial<Record<DrawingLayer, Colors>> = {
  rooms: Colors.Green,
  walls: Colors.White,
  doors: Colors.Red,
  windows: Colors.Cyan,
  dimensions: Colors.White,
  notes: Colors.Magenta,
};

const UNIT_SETTINGS = {
  metric: { insertionUnits: DxfUnits.Millimeters, measurementCode: 1, mmPerUnit: 1 },
  imperial: { insertionUnits: DxfUnits.Inches, measurementCode: 0, mmPerUnit: MM_PER_INCH },
};

/** Writes one level of plan at 1:1. mmPerPt sets only the height of text. */
export function formatDxf(plan: Plan, drawing: Drawing, mmPerPt: number): string {
  const { insertionUnits, measurementCode, mmPerUnit } = UNIT_SETTINGS[plan.project.units];
  const scale = { mmPerUnit, mmPerPt };
  const writer = new DxfWriter();
  writer.setUnits(insertionUnits);
  writer.setVariable('$MEASUREMENT', { 70: measurementCode });
  // The default `txt` shape font has few characters; CAD programs add fallbacks to a TrueType font.
  writer.document.styleStandard.fontFileName = 'arial.ttf';
  setDimensionStyle(writer, plan.project, scale);

  for (const [layer, color] of Object.entries(LAYER_COLORS)) {
    writer.addLayer(layer.toUpperCase(), color);
    if (layer === 'dimensions') {
      addDimensions(writer, plan.dimensions, drawing, scale);
      continue;
    }
    for (const primitive of drawing.primitives.filter((item) => item.layer === layer)) {
      if (layer === 'walls' && primitive.kind === 'path' && primitive.fillColor) {
        addWallHatches(writer.modelSpace, primitive.contours, scale);
      }
      addPrimitive(writer.modelSpace, primitive, scale);
    }
  }
  return `${writer.stringify()}\n`;
}
