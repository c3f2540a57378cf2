import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { TabButton } from '@/components/ui/TabButton';
import { SHADOWS } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { TabParamList } from './routes';

interface TabDefinition {
  routeName: keyof TabParamList;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

const TABS: TabDefinition[] = [
  { routeName: 'Projects', label: 'Projects', icon: 'folder-outline', activeIcon: 'folder' },
  { routeName: 'QuickMeasure', label: 'Quick Measure', icon: 'scan-outline', activeIcon: 'scan' },
  { routeName: 'Settings', label: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.cardBackground, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, ...tabProps }) => (
        <View key={routeName} style={styles.item}>
          <TabButton
            {...tabProps}
            isActive={state.routes[state.index].name === routeName}
            onPress={() => navigation.navigate(routeName)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', boxShadow: SHADOWS.high },
  item: { flex: 1, maxWidth: 180 },
});
