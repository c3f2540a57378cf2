import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/theme';
import { TUTORIAL_PAGES } from '@/config/tutorial';
import { useAppTheme } from '@/contexts/ThemeContext';
import { clampValue } from '@/domain/geometry/scalar';
import { TutorialIllustration } from './TutorialIllustration';

const LAST_PAGE_INDEX = TUTORIAL_PAGES.length - 1;

interface TutorialPagerProps {
  /** The label of the last page's button. */
  finishLabel: string;
  onFinish: () => void;
}

export function TutorialPager({ finishLabel, onFinish }: TutorialPagerProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const pageWidthPt = width - insets.left - insets.right;
  const illustrationSizePt = Math.min(pageWidthPt - 2 * SPACING.xl, (height * 0.34) / fontScale);
  const isLastPage = pageIndex === LAST_PAGE_INDEX;

  function scrollToPage(targetIndex: number, isAnimated: boolean): void {
    pagerRef.current?.scrollTo({ x: targetIndex * pageWidthPt, animated: isAnimated });
  }

  function handleScroll(offsetPt: number): void {
    setPageIndex(clampValue(Math.round(offsetPt / pageWidthPt), 0, LAST_PAGE_INDEX));
  }

  return (
    <Screen>
      <Button label="Skip" variant="plain" onPress={onFinish} style={styles.skip} />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        role="group"
        aria-label="Tutorial pages"
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
        onContentSizeChange={() => scrollToPage(pageIndex, false)}
      >
        {TUTORIAL_PAGES.map(({ illustration, title, message }, index) => (
          <ScrollView
            key={illustration}
            aria-hidden={index !== pageIndex}
            alwaysBounceVertical={false}
            style={{ width: pageWidthPt }}
            contentContainerStyle={styles.page}
          >
            <TutorialIllustration illustration={illustration} sizePt={illustrationSizePt} />
            <Typography role="heading" variant="heading" isCentered style={styles.title}>
              {title}
            </Typography>
            <Typography color="secondaryForeground" isCentered style={styles.message}>
              {message}
            </Typography>
          </ScrollView>
        ))}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <View
          accessible
          role="img"
          aria-label={`Page ${pageIndex + 1} of ${TUTORIAL_PAGES.length}`}
          style={styles.dots}
        >
          {TUTORIAL_PAGES.map(({ illustration }, index) => (
            <View
              key={illustration}
              style={[
                styles.dot,
                index === pageIndex && styles.activeDot,
                { backgroundColor: index === pageIndex ? colors.brand : colors.controlBorder },
              ]}
            />
          ))}
        </View>
        <Button
          label={isLastPage ? finishLabel : 'Next'}
          onPress={isLastPage ? onFinish : () => scrollToPage(pageIndex + 1, true)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skip: { alignSelf: 'flex-end', marginRight: SPACING.sm },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  title: { marginTop: SPACING.lg },
  message: { maxWidth: 340 },
  footer: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
  activeDot: { width: 24 },
});
