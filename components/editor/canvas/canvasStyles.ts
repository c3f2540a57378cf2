import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/config/theme';
import { DARK_SCREEN_STYLE, LIGHT_SCREEN_STYLE, type DrawingStyle } from '@/domain/drawing/styles';
import type { CanvasStyle } from '@/domain/editor/layers/scene';

function createCanvasStyle(
  drawingStyle: DrawingStyle,
  colors: Colors,
  gridColor: string,
): CanvasStyle {
  return {
    ...drawingStyle,
    gridColor,
    guideColor: colors.purple,
    errorColor: colors.statusError,
    handleFillColor: colors.onFill,
    labelFillColor: colors.brandFill,
    labelTextColor: colors.onFill,
  };
}

export const LIGHT_CANVAS_STYLE = createCanvasStyle(
  LIGHT_SCREEN_STYLE,
  LIGHT_COLORS,
  LIGHT_COLORS.separator,
);
export const DARK_CANVAS_STYLE = createCanvasStyle(
  DARK_SCREEN_STYLE,
  DARK_COLORS,
  DARK_COLORS.controlBackground,
);
