import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/config/theme';
import { useContentPadding } from '@/hooks/useContentPadding';
import { BackButton } from './BackButton';
import { CompactTextScale } from './CompactTextScale';
import { HeaderTitle } from './HeaderTitle';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons after the title. */
  children?: ReactNode;
}

/** The header of a stack screen, with its Back button. */
export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
  const { paddingHorizontal } = useContentPadding();
  return (
    <View style={[styles.header, { paddingHorizontal }]}>
      <BackButton />
      <CompactTextScale>
        <HeaderTitle title={title} subtitle={subtitle} />
        {children}
      </CompactTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
