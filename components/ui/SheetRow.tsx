import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface SheetRowProps {
  title: string;
  value: string;
  children: ReactNode;
}

/** A row that summarises several settings and opens a sheet with their controls. */
export function SheetRow({ title, value, children }: SheetRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow title={title} value={value} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={title} onClose={closeSheet}>
          {children}
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
