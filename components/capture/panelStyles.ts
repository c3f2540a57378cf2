import { StyleSheet } from 'react-native';
import { SPACING } from '@/config/theme';

/** Layout of the rows inside an ArPanel. */
export const panelStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
  mainButton: { flexGrow: 2, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
