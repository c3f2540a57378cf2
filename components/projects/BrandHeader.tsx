import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Typography } from '@/components/ui/Typography';
import { APP_NAME, APP_TAGLINE } from '@/config/appInfo';
import { HeaderBar } from './HeaderBar';

/** A narrower window has no space for the tagline or the full-size logo. */
const MIN_FULL_WIDTH_PT = 360;
const COMPACT_LOGO_SIZE_PT = 40;

interface BrandHeaderProps {
  canSearch: boolean;
  onSearch: () => void;
  onOpenMenu: () => void;
}

/** The name and the tagline are part of the logo, so they do not follow the text size setting. */
export function BrandHeader({ canSearch, onSearch, onOpenMenu }: BrandHeaderProps): ReactElement {
  const isCompact = useWindowDimensions().width < MIN_FULL_WIDTH_PT;
  return (
    <HeaderBar>
      <Logo sizePt={isCompact ? COMPACT_LOGO_SIZE_PT : undefined} />
      <View style={styles.titles}>
        <Typography
          role="heading"
          variant="title"
          numberOfLines={1}
          allowFontScaling={false}
          adjustsFontSizeToFit
        >
          {APP_NAME}
        </Typography>
        {!isCompact && (
          <Typography variant="caption" allowFontScaling={false}>
            {APP_TAGLINE}
          </Typography>
        )}
      </View>
      {canSearch && (
        <IconButton icon="search" label="Search" variant="floating" onPress={onSearch} />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label="Backup menu"
        variant="floating"
        onPress={onOpenMenu}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
