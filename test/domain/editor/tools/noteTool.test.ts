import { createContext, tapPoints } from '../toolHarness';

it('requests a note at the tapped position, without snapping', () => {
  const { request } = tapPoints(createContext([], { activeTool: 'note' }), [1234, 567]);

  expect(request).toEqual({ kind: 'createNote', position: { x: 1234, y: 567 } });
});
