import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { MIN_TOUCH_SIZE_PT, SPACING } from '@/config/theme';

interface ListTitleProps {
  canSelect: boolean;
  onSelect: () => void;
}

export function ListTitle({ canSelect, onSelect }: ListTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Typography role="heading" variant="heading">
        Projects
      </Typography>
      {canSelect && <Button label="Select" variant="plain" isCompact onPress={onSelect} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE_PT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
});
