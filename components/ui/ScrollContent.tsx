import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SPACING } from '@/config/theme';
import { useContentPadding } from '@/hooks/useContentPadding';

/** A screen's scrolling column of cards, centred on wide screens. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
    >
      <Animated.View entering={FadeIn} style={styles.column}>
        {children}
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.lg } });
