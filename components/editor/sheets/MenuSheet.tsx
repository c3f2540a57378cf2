import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import type { OpenSheet } from './EditorSheetRequest';

interface MenuSheetProps {
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

export function MenuSheet({ onOpenSheet, onClose }: MenuSheetProps): ReactElement {
  const { project } = useOpenPlan();
  const navigation = useNavigation();

  function openScreen(routeName: 'Rooms' | 'Notes' | 'Takeoff'): void {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet title={project.name} onClose={onClose}>
      <RowGroup>
        <ListRow title="Room list" icon="list" onPress={() => openScreen('Rooms')} />
        <ListRow
          title="Notes"
          icon="chatbox"
          iconColor="pink"
          onPress={() => openScreen('Notes')}
        />
        <ListRow
          title="Takeoff"
          icon="calculator"
          iconColor="green"
          onPress={() => openScreen('Takeoff')}
        />
        <ListRow
          title="Project properties"
          icon="options"
          iconColor="purple"
          onPress={() => onOpenSheet({ kind: 'project' })}
        />
        <ListRow
          title="Levels"
          icon="layers"
          iconColor="orange"
          onPress={() => onOpenSheet({ kind: 'levels' })}
        />
        <ListRow
          title="Measurements"
          icon="scan"
          onPress={() => onOpenSheet({ kind: 'measurements' })}
        />
      </RowGroup>
    </Sheet>
  );
}
