import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useDeleteElement } from '@/hooks/editor/useDeleteElement';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { formatOpeningSize, formatWallName, OPENING_KIND_LABELS } from '../labels';
import type { OpenSheet } from '../sheets/EditorSheetRequest';
import type { WallOpening } from './roomListItems';

interface OpeningRowProps {
  wallOpening: WallOpening;
  onOpenSheet: OpenSheet;
}

export function OpeningRow({ wallOpening, onOpenSheet }: OpeningRowProps): ReactElement {
  const { project } = useOpenPlan();
  const deleteElement = useDeleteElement();
  const { opening, owner, edgeIndex, isFromNeighbor } = wallOpening;
  const element = { kind: 'opening', id: opening.id } as const;
  const noun = OPENING_KIND_LABELS[opening.kind];
  const name = `${noun} in ${formatWallName(edgeIndex)}`;
  return (
    <ListRow
      title={isFromNeighbor ? `${name}, seen from ${owner.name}` : name}
      subtitle={formatOpeningSize(opening, owner, project)}
      icon={opening.kind === 'door' ? 'enter-outline' : 'grid-outline'}
      iconColor={opening.kind === 'door' ? 'orange' : 'green'}
      onPress={() => onOpenSheet(element)}
      accessory={
        <IconButton
          icon="trash-outline"
          label={`Delete ${name}`}
          variant="plain"
          onPress={() => deleteElement(element, noun)}
        />
      }
    />
  );
}
