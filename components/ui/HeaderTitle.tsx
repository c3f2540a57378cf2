import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from './CompactTextScale';
import { Typography } from './Typography';

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  titleRef?: Ref<Text>;
}

export function HeaderTitle({ title, subtitle, titleRef }: HeaderTitleProps): ReactElement {
  return (
    <View style={styles.titles}>
      <Typography ref={titleRef} role="heading" variant="title" numberOfLines={2}>
        {title}
      </Typography>
      {subtitle !== undefined && (
        <Typography
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {subtitle}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
