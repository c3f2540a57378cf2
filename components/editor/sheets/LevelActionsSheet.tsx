import { useState, type ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import { deleteLevel, duplicateLevel, renameLevel } from '@/domain/plan/edits/levels';
import type { Level } from '@/domain/plan/schema';
import { formatCount } from '@/domain/units/formatCount';
import { useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';
import { RenameSheet } from './RenameSheet';

interface LevelActionsSheetProps {
  level: Level;
  onClose: () => void;
}

export function LevelActionsSheet({ level, onClose }: LevelActionsSheetProps): ReactElement {
  const openPlan = useOpenPlan();
  const editPlan = useEditPlan();
  const { createId, system } = useServices();
  const [isRenaming, setIsRenaming] = useState(false);

  function saveCopy(): void {
    editPlan((plan) => duplicateLevel(plan, { levelId: level.id, copyId: createId() }, createId));
    onClose();
  }

  async function confirmDeletion(): Promise<void> {
    const roomCount = getLevelRooms(openPlan, level.id).length;
    const noteCount = openPlan.notes.filter((note) => note.levelId === level.id).length;
    const isConfirmed =
      roomCount + noteCount === 0 ||
      (await system.requestConfirmation({
        title: `Delete ${level.name}?`,
        message: `This also deletes the ${formatCount(roomCount, 'room')} and ${formatCount(noteCount, 'note')} on it.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    editPlan((plan) => deleteLevel(plan, level.id));
    onClose();
  }

  if (isRenaming) {
    return (
      <RenameSheet
        title="Rename level"
        initialName={level.name}
        onSave={(name) => editPlan((plan) => renameLevel(plan, level.id, name))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={level.name} onClose={onClose}>
      <RowGroup>
        <ListRow title="Rename" icon="pencil" onPress={() => setIsRenaming(true)} />
        <ListRow
          title="Duplicate"
          subtitle="Everything except its notes"
          icon="copy"
          iconColor="purple"
          accessory={null}
          onPress={saveCopy}
        />
        {openPlan.project.levels.length > 1 && (
          <ListRow title="Delete" icon="trash" isDestructive onPress={confirmDeletion} />
        )}
      </RowGroup>
    </Sheet>
  );
}
