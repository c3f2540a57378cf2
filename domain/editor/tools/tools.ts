import type { Tool } from '../tool';
import type { ToolId } from '../toolState';
import { dimensionTool } from './dimensionTool';
import { drawTool } from './drawTool';
import { noteTool } from './noteTool';
import { createOpeningTool } from './openingTool';
import { selectTool } from './selectTool';

export const TOOLS: Record<ToolId, Tool> = {
  select: selectTool,
  draw: drawTool,
  dimension: dimensionTool,
  door: createOpeningTool('door'),
  window: createOpeningTool('window'),
  note: noteTool,
};
