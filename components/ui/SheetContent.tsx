import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/config/theme';
import { SheetFooter } from './SheetFooter';

/** The distance above a focused input that stays visible, for its label. */
const LABEL_CLEARANCE_PT = 44;

interface SheetContentProps {
  footer: ReactNode;
  children: ReactNode;
}

/** BottomSheet shrinks this view to clear the keyboard, but does not scroll to the focused input. */
export function SheetContent({ footer, children }: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const [footerHeightPt, setFooterHeightPt] = useState(0);
  // BottomSheet takes its height from the scrolling content, which must include the footer's.
  const paddingBottom = (footer ? footerHeightPt : insets.bottom) + SPACING.lg;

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
    <View style={styles.container}>
      <BottomSheetScrollView
        ref={scrollViewRef}
        // BottomSheet does not restore its position when the keyboard hides during a drag.
        keyboardDismissMode="none"
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
      >
        <View
          ref={contentRef}
          onFocus={scrollToFocusedInput}
          style={[styles.content, { paddingBottom }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && (
        <SheetFooter onLayout={({ nativeEvent }) => setFooterHeightPt(nativeEvent.layout.height)}>
          {footer}
        </SheetFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
