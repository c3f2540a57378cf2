import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import { useSettings } from '@/hooks/useSettings';

export function TipCard(): ReactElement | null {
  const { settings, changeSettings } = useSettings();
  if (settings.isTipDismissed) return null;
  return (
    <Card style={styles.card}>
      <IconTile icon="bulb-outline" />
      <View style={styles.texts}>
        <Typography variant="headline">Tip</Typography>
        <Typography variant="caption">
          Measure one wall with a tape and type it in. The other walls adjust to match.
        </Typography>
      </View>
      <IconButton
        icon="close"
        label="Dismiss tip"
        variant="plain"
        onPress={() => changeSettings({ isTipDismissed: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.lg,
    paddingRight: SPACING.xs,
    gap: 0,
  },
  texts: { flex: 1, marginLeft: SPACING.md },
});
