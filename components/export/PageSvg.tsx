import { Fragment, useId, type ReactElement, type Ref } from 'react';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { DrawingPaths } from '@/components/drawing/DrawingPaths';
import type { Primitive, TextPrimitive } from '@/domain/drawing/primitives';
import { PAPER_STYLE } from '@/domain/drawing/styles';
import type { Page, PageViewport } from '@/domain/export/page';
import { getTextOutline } from '@/domain/export/writers/textOutline';
import type { Typesetter } from '@/domain/text/typesetter';

const PAGE_ORIGIN = { x: 0, y: 0 };

interface PageSvgProps {
  page: Page;
  typesetter: Typesetter;
  /** The size on screen of one point of the page. */
  zoom: number;
  ref?: Ref<Svg>;
}

interface PaintPass {
  shapes: Primitive[];
  texts: TextPrimitive[];
}

interface PrimitivesProps {
  primitives: Primitive[];
  typesetter: Typesetter;
}

/** Each pass paints its shapes and then its text, so a fill that follows text starts a new pass. */
function splitPaintPasses(primitives: Primitive[]): PaintPass[] {
  const passes: PaintPass[] = [{ shapes: [], texts: [] }];
  for (const primitive of primitives) {
    const pass = passes[passes.length - 1];
    if (primitive.kind === 'text') pass.texts.push(primitive);
    else if (primitive.fillColor && pass.texts.length > 0)
      passes.push({ shapes: [primitive], texts: [] });
    else pass.shapes.push(primitive);
  }
  return passes;
}

/** Text is drawn as glyph outlines, because SVG text on Android is not shaped. */
function OutlinedPrimitives({ primitives, typesetter }: PrimitivesProps): ReactElement[] {
  return splitPaintPasses(primitives).map(({ shapes, texts }, passIndex) => (
    <Fragment key={passIndex}>
      <DrawingPaths primitives={shapes} origin={PAGE_ORIGIN} unitsPerPt={1} />
      {texts.map((text, index) => (
        <Path key={index} fill={text.color} {...getTextOutline(text, typesetter)} />
      ))}
    </Fragment>
  ));
}

function ClippedPrimitives({
  bounds,
  primitives,
  typesetter,
}: PageViewport & PrimitivesProps): ReactElement {
  const clipId = useId();
  const { minX, minY, maxX, maxY } = bounds;
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={minX} y={minY} width={maxX - minX} height={maxY - minY} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <OutlinedPrimitives primitives={primitives} typesetter={typesetter} />
      </G>
    </G>
  );
}

export function PageSvg({ page, typesetter, zoom, ref }: PageSvgProps): ReactElement {
  const { widthPt, heightPt, viewport, primitives } = page;
  return (
    <Svg
      ref={ref}
      width={widthPt * zoom}
      height={heightPt * zoom}
      viewBox={`0 0 ${widthPt} ${heightPt}`}
    >
      {/* Oversized, so that rounding the view to whole pixels leaves no transparent edge. */}
      <Rect
        x={-widthPt}
        y={-heightPt}
        width={3 * widthPt}
        height={3 * heightPt}
        fill={PAPER_STYLE.backgroundColor}
      />
      {viewport && <ClippedPrimitives {...viewport} typesetter={typesetter} />}
      <OutlinedPrimitives primitives={primitives} typesetter={typesetter} />
    </Svg>
  );
}
