import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getFloorColor } from '@/domain/drawing/colors';
import { DARK_SCREEN_STYLE, LIGHT_SCREEN_STYLE } from '@/domain/drawing/styles';
import { THUMBNAIL_EXTENT, type Thumbnail } from '@/domain/drawing/thumbnail';

/** In thumbnail coordinates. */
const MARGIN = 14;
const VIEW_BOX_SIZE = THUMBNAIL_EXTENT + 2 * MARGIN;
/** Above this number of rooms, the outlines are thinner so that they do not hide the floors. */
const MAX_SPARSE_ROOM_COUNT = 16;

interface PlanThumbnailProps {
  thumbnail: Thumbnail;
  size: number;
}

export function PlanThumbnail({ thumbnail, size }: PlanThumbnailProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const style = isDark ? DARK_SCREEN_STYLE : LIGHT_SCREEN_STYLE;
  const roomCount = thumbnail.flatMap(({ pathData }) => pathData.match(/M/g) ?? []).length;
  const strokeWidthPt = roomCount > MAX_SPARSE_ROOM_COUNT ? 0.4 : 1;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors.controlBackground },
      ]}
    >
      {roomCount === 0 ? (
        <Icon name="square-outline" color="disabledForeground" sizePt={size * 0.4} />
      ) : (
        <Svg
          width={size}
          height={size}
          viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        >
          {thumbnail.map(({ fillColor, pathData }) => (
            <Path
              key={fillColor ?? 'none'}
              d={pathData}
              fill={fillColor ? getFloorColor(fillColor, style) : 'none'}
              stroke={style.wallColor}
              strokeWidth={(strokeWidthPt * VIEW_BOX_SIZE) / size}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});
