import { createContext, use } from 'react';

interface SheetState {
  title: string;
  subtitle?: string;
  /** False until the opening animation has finished. */
  isOpen: boolean;
  requestClose: () => void;
}

/** BottomSheet takes its header as a component type, so the header cannot receive props. */
export const SheetContext = createContext<SheetState | null>(null);

export function useSheet(): SheetState {
  const sheet = use(SheetContext);
  if (!sheet) throw new Error('useSheet requires a Sheet ancestor');
  return sheet;
}
