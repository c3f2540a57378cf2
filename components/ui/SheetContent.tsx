import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/config/theme';

/** The distance above a focused input that stays visible, for its label. */
const LABEL_CLEARANCE_PT = 44;

interface SheetContentProps {
  hasFooter: boolean;
  children: ReactNode;
}

/** BottomSheet shrinks this view to clear the keyboard, but does not scroll to the focused input. */
export function SheetContent({ hasFooter, children }: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    // The callback does not run for an input in another sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE_PT) });
    });
  }

  const handleKeyboardShow = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      enableFooterMarginAdjustment={hasFooter}
      // BottomSheet does not restore its position when the keyboard hides during a drag.
      keyboardDismissMode="none"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View
        ref={contentRef}
        onFocus={scrollToFocusedInput}
        style={[styles.content, !hasFooter && { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.md },
});
