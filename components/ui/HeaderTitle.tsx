import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from './Typography';

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
}

export function HeaderTitle({ title, subtitle }: HeaderTitleProps): ReactElement {
  return (
    <View style={styles.titles}>
      <Typography role="heading" variant="title" numberOfLines={2}>
        {title}
      </Typography>
      {subtitle !== undefined && (
        <Typography variant="caption" color="secondaryForeground" numberOfLines={1}>
          {subtitle}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
