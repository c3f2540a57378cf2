import type { Tool } from '../tool';

/** The note is added to the plan only when its text is saved. */
export const noteTool: Tool = {
  handleTap: (_context, position) => ({
    request: { kind: 'createNote', position },
    state: { activeTool: 'select' },
  }),
};
