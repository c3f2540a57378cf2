import { render, screen } from '@testing-library/react-native';
import { DrawingView } from '@/components/drawing/DrawingView';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { buildDrawing } from '@/domain/drawing/buildDrawing';
import { LIGHT_SCREEN_STYLE } from '@/domain/drawing/styles';

const PLAN = buildPlan([
  { name: 'غرفة النوم', cornersMm: getRectangleCorners(0, 0, 30_000, 3000) },
]);

function renderPlan(origin, mmPerPt) {
  const { primitives } = buildDrawing(PLAN, {
    levelId: 'level-1',
    mmPerPt,
    style: LIGHT_SCREEN_STYLE,
  });
  return render(
    <DrawingView
      primitives={primitives}
      origin={origin}
      unitsPerPt={mmPerPt}
      width={390}
      height={600}
    />,
  );
}

function getHostProps(type) {
  return screen.root.queryAll((element) => element.type === type).map(({ props }) => props);
}

describe('DrawingView', () => {
  it("shows the user's text as native text that ignores font scaling", async () => {
    await renderPlan({ x: 0, y: 0 }, 80);

    expect(screen.getByText('غرفة النوم')).toHaveProp('allowFontScaling', false);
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
