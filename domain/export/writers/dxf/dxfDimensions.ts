import { AlignedDimension, BlockFlags, DimensionType, type DxfWriter } from '@tarikjabiri/dxf';
import type { Drawing, Region } from '@/domain/drawing/drawing';
import { PAPER_STYLE } from '@/domain/drawing/styles';
import { offsetPoint, subtractPoints, type Point } from '@/domain/geometry/point';
import type { Dimension, Project } from '@/domain/plan/schema';
import { MM_PER_INCH, MM_PER_METRE } from '@/domain/units/units';
import { groupByKey } from '@/domain/utils/groupByKey';
import { addPrimitive, convertFontSize, convertPoint, type DxfScale } from './dxfEntities';

const GROUP_CODES = { real: 40, integer: 70 };
const LINEAR_UNIT_FORMATS = { decimal: 2, architectural: 4 };
/** The DIMZIN values that retain zero feet and inches, and leading and trailing decimal zeros. */
const ZERO_DISPLAY_MODES = { decimal: 0, architectural: 1 };

/** Since R13 every dimension has this flag, which the library omits. */
class BlockOwningDimension extends AlignedDimension {
  protected override dimensionType = DimensionType.Aligned | DimensionType.ReferencedByThis;
}

/**
 * Sets how a CAD program redraws a dimension after an edit: in metres or in feet and inches, with
 * the project's rounding. AutoCAD reads the style; LibreCAD reads the header variables.
 */
export function setDimensionStyle(writer: DxfWriter, project: Project, scale: DxfScale): void {
  const { units, roundingIncrementMm } = project;
  const isMetric = units === 'metric';
  const format = isMetric ? 'decimal' : 'architectural';
  const increment = roundingIncrementMm / (isMetric ? MM_PER_METRE : MM_PER_INCH);
  const textHeight = convertFontSize(PAPER_STYLE.dimensionFontSizePt, scale);
  const variables = {
    real: {
      DIMSCALE: 1,
      DIMLFAC: isMetric ? 1 / MM_PER_METRE : 1,
      DIMRND: increment,
      DIMTXT: textHeight,
      // The sizes of the arrowhead, the tick, the gap below the text and the extension overshoot.
      DIMASZ: textHeight,
      DIMTSZ: project.defaultDimStyle === 'offset' ? textHeight / 2 : 0,
      DIMGAP: textHeight / 2,
      DIMEXE: textHeight / 2,
    },
    integer: {
      DIMLUNIT: LINEAR_UNIT_FORMATS[format],
      DIMZIN: ZERO_DISPLAY_MODES[format],
      DIMDEC: isMetric ? Math.ceil(-Math.log10(increment)) : Math.round(Math.log2(1 / increment)),
      DIMDSEP: '.'.charCodeAt(0),
      // The text is above the line and parallel to it.
      DIMTAD: 1,
      DIMTIH: 0,
      DIMTOH: 0,
    },
  };
  for (const type of ['real', 'integer'] as const) {
    Object.assign(writer.document.dimStyleStandard, variables[type]);
    for (const [name, value] of Object.entries(variables[type])) {
      writer.setVariable(`$${name}`, { [GROUP_CODES[type]]: value });
    }
  }
}

function getCentersById({ regions }: Drawing, kind: Region['kind']): Map<string, Point> {
  const matchingRegions = regions.filter((region) => region.kind === kind);
  return new Map(matchingRegions.map(({ id, box }) => [id, box.center]));
}

/** Adds a DIMENSION for each one in drawing. Its block holds its primitives as drawn on paper. */
export function addDimensions(
  { document }: DxfWriter,
  dimensions: Dimension[],
  drawing: Drawing,
  scale: DxfScale,
): void {
  const lineCenters = getCentersById(drawing, 'dimensionLine');
  const labelCenters = getCentersById(drawing, 'dimensionLabel');
  const primitivesById = groupByKey(drawing.primitives, (primitive) =>
    primitive.kind === 'arc' ? undefined : primitive.dimensionId,
  );

  dimensions.forEach(({ id, start, end }, index) => {
    const primitives = primitivesById.get(id);
    if (!primitives) return;
    const block = document.blocks.addBlock(`*D${index + 1}`, document.objects, false);
    block.flags = BlockFlags.AnonymousBlock;
    for (const primitive of primitives) addPrimitive(block, primitive, scale);

    const lineEnd = offsetPoint(lineCenters.get(id)!, subtractPoints(end, start), 0.5);
    document.modelSpace.addEntity(
      new BlockOwningDimension(convertPoint(start, scale), convertPoint(end, scale), {
        layerName: 'DIMENSIONS',
        blockName: block.name,
        styleName: document.dimStyleStandard.name,
        definitionPoint: convertPoint(lineEnd, scale),
        middlePoint: convertPoint(labelCenters.get(id)!, scale),
      }),
    );
  });
}
