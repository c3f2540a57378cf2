import { createContext, use, type ReactNode } from 'react';

interface SheetState {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** False until the opening animation has finished. */
  isOpen: boolean;
  requestClose: () => void;
}

/** BottomSheet takes its header and footer as component types, so they cannot receive props. */
export const SheetContext = createContext<SheetState | null>(null);

export function useSheet(): SheetState {
  const sheet = use(SheetContext);
  if (!sheet) throw new Error('useSheet requires a Sheet ancestor');
  return sheet;
}
