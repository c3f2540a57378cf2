import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { TabButton } from '@/components/ui/TabButton';
import { SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { ToolId } from '@/domain/editor/toolState';
import { useSelectTool } from '@/hooks/editor/useSelectTool';
import { useAppSelector } from '@/store/hooks';
import type { OpenSheet } from './sheets/EditorSheetRequest';

const TOOLS: { toolId: ToolId; label: string; icon: IconName; activeIcon: IconName }[] = [
  { toolId: 'select', label: 'Select', icon: 'navigate-outline', activeIcon: 'navigate' },
  { toolId: 'draw', label: 'Add Room', icon: 'square-outline', activeIcon: 'square' },
  { toolId: 'dimension', label: 'Dimension', icon: 'resize-outline', activeIcon: 'resize' },
  { toolId: 'door', label: 'Door', icon: 'enter-outline', activeIcon: 'enter' },
  { toolId: 'window', label: 'Window', icon: 'grid-outline', activeIcon: 'grid' },
  { toolId: 'note', label: 'Note', icon: 'chatbox-outline', activeIcon: 'chatbox' },
];

export function Toolbar({ onOpenSheet }: { onOpenSheet: OpenSheet }): ReactElement {
  const activeTool = useAppSelector((state) => state.editor.activeTool);
  const selectTool = useSelectTool();
  const { colors } = useAppTheme();
  return (
    <View
      role="tablist"
      aria-label="Tools"
      style={[styles.toolbar, { borderColor: colors.separator }]}
    >
      {TOOLS.map(({ toolId, ...buttonProps }) => (
        <TabButton
          key={toolId}
          {...buttonProps}
          isActive={toolId === activeTool}
          onPress={() =>
            toolId === 'draw' ? onOpenSheet({ kind: 'addRoom' }) : selectTool(toolId)
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    marginHorizontal: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
