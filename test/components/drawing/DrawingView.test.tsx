import { render, screen } from '@testing-library/react-native';
import { DrawingView } from '@/components/drawing/DrawingView';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { buildDrawing } from '@/domain/drawing/buildDrawing';
import { LIGHT_SCREEN_STYLE } from '@/domain/drawing/styles';

const PLAN = buildPlan([
  { name: 'غرفة النوم', cornersMm: getRectangleCorners(0, 0, 30_000, 3000) },
]);

function createView(origin, mmPerPt, plan = PLAN) {
  const { primitives } = buildDrawing(plan, {
    levelId: 'level-1',
    mmPerPt,
    style: LIGHT_SCREEN_STYLE,
  });
  return (
    <DrawingView
      primitives={primitives}
      origin={origin}
      unitsPerPt={mmPerPt}
      widthPt={390}
      heightPt={600}
    />
  );
}

function renderPlan(origin, mmPerPt) {
  return render(createView(origin, mmPerPt));
}

function getHostProps(type) {
  return screen.root.queryAll((element) => element.type === type).map(({ props }) => props);
}

describe('DrawingView', () => {
  it("shows the user's text as native text that ignores font scaling", async () => {
    await renderPlan({ x: 0, y: 0 }, 80);

    expect(screen.getByText('غرفة النوم')).toHaveProp('allowFontScaling', false);
  });

  it('updates no text when the origin changes', async () => {
    await renderPlan({ x: 0, y: 0 }, 80);
    const textProps = getHostProps('Text');

    await screen.rerender(createView({ x: 900, y: 400 }, 80));

    expect(getHostProps('Text')).toEqual(textProps);
  });

  it('retains the view of a text when earlier texts are removed', async () => {
    await renderPlan({ x: 0, y: 0 }, 80);
    const nameView = screen.getByText('غرفة النوم');

    await screen.rerender(createView({ x: 0, y: 0 }, 80, { ...PLAN, dimensions: [] }));

    expect(nameView).toBeOnTheScreen();
  });

  it('keeps the Svg at the size of the view at a high zoom', async () => {
    await renderPlan({ x: 29_950, y: -50 }, 0.5);

    expect(getHostProps('RNSVGSvgView')).toMatchObject([{ width: 390, height: 600 }]);
  });

  it('passes viewport coordinates to the native path', async () => {
    await renderPlan({ x: 29_950, y: -50 }, 0.5);

    expect(getHostProps('RNSVGPath').map(({ d }) => d)).toContain(
      'M-59900 100L100 100L100 6100L-59900 6100Z',
    );
  });
});
