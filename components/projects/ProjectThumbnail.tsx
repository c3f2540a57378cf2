import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanThumbnail } from '@/components/drawing/PlanThumbnail';
import { Icon } from '@/components/ui/Icon';
import { getTint, RADIUS } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { isReadable, type ProjectListEntry } from '@/services/projects/projectSummary';

interface ProjectThumbnailProps {
  entry: ProjectListEntry;
  sizePt: number;
}

export function ProjectThumbnail({ entry, sizePt }: ProjectThumbnailProps): ReactElement {
  const { colors } = useAppTheme();
  if (isReadable(entry)) return <PlanThumbnail thumbnail={entry.thumbnail} sizePt={sizePt} />;
  return (
    <View
      style={[
        styles.tile,
        { width: sizePt, height: sizePt, backgroundColor: getTint(colors.statusWarning) },
      ]}
    >
      <Icon name="warning-outline" color="statusWarning" sizePt={sizePt * 0.4} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});
