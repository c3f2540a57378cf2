import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { ElementRef } from '@/domain/plan/elementRef';
import { useDeleteElement } from '@/hooks/editor/useDeleteElement';
import type { OpenSheet } from './sheets/EditorSheetRequest';

interface ElementActionsProps {
  element: ElementRef;
  /** The capitalized noun for the element, such as `Door`. */
  noun: string;
  onOpenSheet: OpenSheet;
}

export function ElementActions({ element, noun, onOpenSheet }: ElementActionsProps): ReactElement {
  const deleteElement = useDeleteElement();
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${noun.toLowerCase()}`}
        variant="plain"
        onPress={() => deleteElement(element, noun)}
      />
      <Button
        label="Edit"
        accessibilityLabel={`Edit ${noun.toLowerCase()}`}
        variant="plain"
        isCompact
        onPress={() => onOpenSheet(element)}
      />
    </>
  );
}
