import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { DISABLED_OPACITY, SPACING } from '@/config/theme';

interface NewProjectCardProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function NewProjectCard({ isDisabled, onPress }: NewProjectCardProps): ReactElement {
  return (
    <Touchable aria-label="New Project" disabled={isDisabled} onPress={onPress} isLarge>
      <Card style={[styles.card, isDisabled && styles.disabled]}>
        <IconTile icon="add" isLarge />
        <View style={styles.texts}>
          <Typography variant="headline">New Project</Typography>
          <Typography variant="caption">Capture or draw a room</Typography>
        </View>
        <Icon name="chevron-forward" color="disabledForeground" sizePt={20} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.lg },
  disabled: { opacity: DISABLED_OPACITY },
  texts: { flex: 1 },
});
