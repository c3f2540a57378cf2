import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SPACING } from '@/config/theme';
import { useContentPadding } from '@/hooks/useContentPadding';

/** A screen's scrolling column of cards, or its EmptyState, centred on wide screens. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, contentPadding]}
    >
      <Animated.View entering={FadeIn} style={styles.column}>
        {children}
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  column: { flexGrow: 1, gap: SPACING.lg },
});
