import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getFloorColor } from '@/domain/drawing/colors';
import { THUMBNAIL_EXTENT, type Thumbnail } from '@/domain/drawing/thumbnail';

const VIEW_BOX_MARGIN = 14;
const VIEW_BOX_SIZE = THUMBNAIL_EXTENT + 2 * VIEW_BOX_MARGIN;
/** Above this number of rooms, the outlines are thinner so that they do not hide the floors. */
const MAX_SPARSE_ROOM_COUNT = 16;

interface PlanThumbnailProps {
  thumbnail: Thumbnail;
  sizePt: number;
}

export function PlanThumbnail({ thumbnail, sizePt }: PlanThumbnailProps): ReactElement {
  const { colors, drawingStyle } = useAppTheme();
  const roomCount = thumbnail.flatMap(({ pathData }) => pathData.match(/M/g) ?? []).length;
  const strokeWidthPt = roomCount > MAX_SPARSE_ROOM_COUNT ? 0.4 : 1;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: sizePt, height: sizePt, backgroundColor: colors.controlBackground },
      ]}
    >
      {roomCount === 0 ? (
        <Icon name="square-outline" color="disabledForeground" sizePt={sizePt * 0.4} />
      ) : (
        <Svg
          width={sizePt}
          height={sizePt}
          viewBox={`${-VIEW_BOX_MARGIN} ${-VIEW_BOX_MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        >
          {thumbnail.map(({ fillColor, pathData }) => (
            <Path
              key={fillColor ?? 'none'}
              d={pathData}
              fill={fillColor ? getFloorColor(fillColor, drawingStyle) : 'none'}
              stroke={drawingStyle.wallColor}
              strokeWidth={(strokeWidthPt * VIEW_BOX_SIZE) / sizePt}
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
