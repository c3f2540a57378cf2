import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MIN_TOUCH_SIZE_PT, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { ProjectListEntry } from '@/services/projects/projectSummary';
import { describeProject } from './describeProject';
import { ProjectThumbnail } from './ProjectThumbnail';

interface ProjectRowProps {
  entry: ProjectListEntry;
  nowMs: number;
  thumbnailSizePt: number;
  /** Undefined outside Select mode. */
  isSelected: boolean | undefined;
  isOpening: boolean;
  onOpen: (projectId: string) => void;
  onToggle: (entry: ProjectListEntry) => void;
  onOpenActions: (entry: ProjectListEntry) => void;
}

export function ProjectRow({
  entry,
  nowMs,
  thumbnailSizePt,
  isSelected,
  isOpening,
  onOpen,
  onToggle,
  onOpenActions,
}: ProjectRowProps): ReactElement {
  const { colors } = useAppTheme();
  const isSelectMode = isSelected !== undefined;
  const lines = describeProject(entry, nowMs);
  const description = [entry.name, ...lines].join(', ');
  return (
    <View style={styles.row}>
      <Touchable
        role={isSelectMode ? 'checkbox' : 'button'}
        aria-label={isSelectMode ? description : `Open ${description}`}
        aria-checked={isSelected}
        aria-busy={isOpening}
        onPress={() => (isSelectMode ? onToggle(entry) : onOpen(entry.id))}
        onLongPress={() => onToggle(entry)}
        isLarge
        style={styles.content}
      >
        <ProjectThumbnail entry={entry} sizePt={thumbnailSizePt} />
        <View style={styles.texts}>
          <Typography variant="headline" numberOfLines={2}>
            {entry.name}
          </Typography>
          <Typography variant="caption" isMeasurement>
            {lines[0]}
          </Typography>
          {lines.length > 1 && <Typography variant="caption">{lines[1]}</Typography>}
        </View>
        {isSelectMode && (
          <View style={styles.accessory}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? 'brand' : 'disabledForeground'}
              sizePt={26}
            />
          </View>
        )}
      </Touchable>
      {isOpening && <ActivityIndicator aria-hidden color={colors.brand} style={styles.accessory} />}
      {!isSelectMode && !isOpening && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Actions for ${entry.name}`}
          variant="plain"
          onPress={() => onOpenActions(entry)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1, marginLeft: SPACING.md },
  accessory: { width: MIN_TOUCH_SIZE_PT, alignItems: 'center' },
});
