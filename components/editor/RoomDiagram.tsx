import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getFloorColor } from '@/domain/drawing/colors';
import { getBoundsCenter } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { getRoomGeometry, hasFloor } from '@/domain/plan/adjacency/roomGeometry';
import type { Room } from '@/domain/plan/schema';

const PADDING_PT = 4;

interface RoomDiagramProps {
  room: Room;
  highlightedEdgeIndex?: number;
  highlightedCorner?: Point;
  sizePt?: number;
}

/** A decorative outline of room, in its orientation on the plan. */
export function RoomDiagram({
  room,
  highlightedEdgeIndex,
  highlightedCorner,
  sizePt = 40,
}: RoomDiagramProps): ReactElement {
  const { colors, drawingStyle } = useAppTheme();
  const { bounds, edges } = getRoomGeometry(room);
  const center = getBoundsCenter(bounds);
  const extentMm = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const ptPerMm = (sizePt - 2 * PADDING_PT) / extentMm;
  const edge = highlightedEdgeIndex === undefined ? undefined : edges[highlightedEdgeIndex];
  const Outline = room.closed ? Polygon : Polyline;

  const getXPt = ({ x }: Point): number => sizePt / 2 + (x - center.x) * ptPerMm;
  const getYPt = ({ y }: Point): number => sizePt / 2 + (y - center.y) * ptPerMm;
  const formatPoint = (point: Point): string => `${getXPt(point)},${getYPt(point)}`;

  return (
    <View aria-hidden>
      <Svg width={sizePt} height={sizePt}>
        <Outline
          points={room.corners.map(formatPoint).join(' ')}
          fill={hasFloor(room) ? getFloorColor(room.fillColor, drawingStyle) : 'none'}
          stroke={colors.disabledForeground}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {edge && (
          <Polyline
            points={[edge.start, edge.end].map(formatPoint).join(' ')}
            stroke={colors.brand}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
        {highlightedCorner && (
          <Circle
            cx={getXPt(highlightedCorner)}
            cy={getYPt(highlightedCorner)}
            r={PADDING_PT}
            fill={colors.brand}
          />
        )}
      </Svg>
    </View>
  );
}
