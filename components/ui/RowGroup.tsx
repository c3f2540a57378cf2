import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/ThemeContext';

/** Stacks its children with hairline separators. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const separatorStyle = {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  };
  return (
    <View>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <View style={rowIndex > 0 && separatorStyle}>{row}</View>
      ))}
    </View>
  );
}
