import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/config/theme';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** An uppercase label above a field or a card. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Typography variant="fieldLabel">{title}</Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
