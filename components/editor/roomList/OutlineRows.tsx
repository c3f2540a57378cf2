import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { joinDetails } from '@/domain/text/joinDetails';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/config/theme';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import { getSharedWalls } from '@/domain/plan/adjacency/sharedWalls';
import type { Room } from '@/domain/plan/schema';
import { useCornerActions } from '@/hooks/editor/useCornerActions';
import { useLengthFormatter, useOpenPlan } from '@/hooks/useOpenPlan';
import { useShowToast } from '@/hooks/useShowToast';
import { formatCornerName, formatWallName, getWallAccuracy } from '../labels';
import { RoomDiagram } from '../RoomDiagram';
import type { OpenSheet } from '../sheets/EditorSheetRequest';
import { describeCorner, formatWallSide } from './outlineLabels';

interface RowProps {
  room: Room;
  onOpenSheet: OpenSheet;
}

export function WallRow({
  room,
  edgeIndex,
  onOpenSheet,
}: RowProps & { edgeIndex: number }): ReactElement {
  const plan = useOpenPlan();
  const formatLength = useLengthFormatter();
  const wall = { roomId: room.id, edgeIndex };
  const name = formatWallName(edgeIndex);
  const { lengthMm, normal } = getRoomGeometry(room).edges[edgeIndex];
  const { isMeasured, uncertainty } = getWallAccuracy(room, edgeIndex, plan.project.units);
  const neighborNames = getSharedWalls(plan, room)
    .filter((sharedWall) => sharedWall.edgeIndex === edgeIndex)
    .map(({ neighbor }) => neighbor.name);
  const details = [
    isMeasured ? 'Measured' : uncertainty,
    room.closed && formatWallSide(normal),
    neighborNames.length > 0 && `Next to ${[...new Set(neighborNames)].join(', ')}`,
  ];
  return (
    <View style={styles.row}>
      <RoomDiagram room={room} highlightedEdgeIndex={edgeIndex} sizePt={32} />
      <View style={styles.content}>
        <ListRow
          title={joinDetails([name, formatLength(lengthMm)])}
          subtitle={joinDetails(details) || undefined}
          onPress={() => onOpenSheet({ kind: 'wallLength', wall })}
          accessory={
            <IconButton
              icon="add"
              label={`Add door or window to ${name}`}
              onPress={() => onOpenSheet({ kind: 'newOpening', wall })}
            />
          }
        />
      </View>
    </View>
  );
}

export function CornerRow({
  room,
  cornerIndex,
  onOpenSheet,
}: RowProps & { cornerIndex: number }): ReactElement {
  const { splitEdge, removeCorner } = useCornerActions(room);
  const showToast = useShowToast();
  const name = formatCornerName(cornerIndex);
  const hasNextEdge = cornerIndex < getRoomGeometry(room).edges.length;

  function addNextCorner(): void {
    if (splitEdge(cornerIndex)) showToast(`${formatCornerName(cornerIndex + 1)} added`);
  }

  function deleteCorner(): void {
    if (removeCorner(cornerIndex)) showToast(`${name} deleted`);
  }

  return (
    <View style={styles.row}>
      <RoomDiagram room={room} highlightedCorner={room.corners[cornerIndex]} sizePt={32} />
      <View style={styles.content}>
        <ListRow
          title={name}
          subtitle={describeCorner(room, cornerIndex)}
          onPress={() => onOpenSheet({ kind: 'moveCorner', roomId: room.id, cornerIndex })}
          accessory={
            <>
              <IconButton
                icon="trash-outline"
                label={`Delete ${name}`}
                variant="plain"
                onPress={deleteCorner}
              />
              {hasNextEdge && (
                <IconButton icon="add" label={`Add corner after ${name}`} onPress={addNextCorner} />
              )}
            </>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingLeft: SPACING.xs },
  content: { flex: 1 },
});
