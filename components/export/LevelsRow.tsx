import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetRow } from '@/components/ui/SheetRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Level } from '@/domain/plan/schema';
import { useShowToast } from '@/hooks/useShowToast';

interface LevelsRowProps {
  levels: Level[];
  selectedIds: string[];
  onChange: (levelIds: string[]) => void;
}

function formatSelection(levels: Level[], selectedIds: string[]): string {
  const selectedLevels = levels.filter((level) => selectedIds.includes(level.id));
  if (selectedLevels.length === levels.length) return 'All levels';
  if (selectedLevels.length === 1) return selectedLevels[0].name;
  return `${selectedLevels.length} of ${levels.length} levels`;
}

export function LevelsRow({ levels, selectedIds, onChange }: LevelsRowProps): ReactElement {
  const showToast = useShowToast();

  function setLevelSelected(levelId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => id !== levelId);
    if (isSelected) onChange([...otherIds, levelId]);
    else if (otherIds.length > 0) onChange(otherIds);
    else showToast('Keep at least one level');
  }

  return (
    <SheetRow title="Levels" value={formatSelection(levels, selectedIds)}>
      <RowGroup>
        {levels.map(({ id, name }) => (
          <SwitchRow
            key={id}
            title={name}
            value={selectedIds.includes(id)}
            onChange={(isSelected) => setLevelSelected(id, isSelected)}
          />
        ))}
      </RowGroup>
    </SheetRow>
  );
}
