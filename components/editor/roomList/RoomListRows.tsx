import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import { getLevelTotals } from '@/domain/plan/adjacency/levelTotals';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import { getSharedWalls } from '@/domain/plan/adjacency/sharedWalls';
import type { Level, Opening, Room } from '@/domain/plan/schema';
import { useDeleteElement } from '@/hooks/editor/useDeleteElement';
import { useShowRoom } from '@/hooks/editor/useShowRoom';
import { useLengthFormatter, useOpenPlan } from '@/hooks/useOpenPlan';
import {
  formatOpeningSize,
  formatTotals,
  formatWallName,
  formatWallSide,
  getWallAccuracy,
  OPENING_KIND_LABELS,
  SEPARATOR,
} from '../labels';
import { RoomActions } from '../RoomActions';
import { RoomDiagram } from '../RoomDiagram';
import type { OpenSheet } from '../sheets/SheetRequest';

interface RowProps {
  room: Room;
  onOpenSheet: OpenSheet;
}

export function LevelHeading({ level }: { level: Level }): ReactElement {
  const plan = useOpenPlan();
  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="headline">
        {level.name}
      </Typography>
      <Typography variant="caption" color="secondaryForeground" isMeasurement>
        {formatTotals(getLevelTotals(plan, level.id), plan.project.units)}
      </Typography>
    </View>
  );
}

export function ActionsRow({ room, onOpenSheet }: RowProps): ReactElement {
  const showRoom = useShowRoom();
  return (
    <View style={styles.actions}>
      <Button
        label="Show"
        accessibilityLabel="Show on plan"
        variant="tinted"
        isCompact
        onPress={() => showRoom(room)}
        style={styles.showButton}
      />
      <RoomActions roomId={room.id} onOpenSheet={onOpenSheet} />
    </View>
  );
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
    <View style={styles.wall}>
      <RoomDiagram room={room} highlightedEdgeIndex={edgeIndex} sizePt={32} />
      <View style={styles.wallContent}>
        <ListRow
          title={name + SEPARATOR + formatLength(lengthMm)}
          subtitle={details.filter(Boolean).join(SEPARATOR) || undefined}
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

export function OpeningRow({
  room,
  opening,
  onOpenSheet,
}: RowProps & { opening: Opening }): ReactElement {
  const { project } = useOpenPlan();
  const deleteElement = useDeleteElement();
  const element = { kind: 'opening', id: opening.id } as const;
  const noun = OPENING_KIND_LABELS[opening.kind];
  const name = `${noun} in ${formatWallName(opening.edgeIndex)}`;
  return (
    <ListRow
      title={name}
      subtitle={formatOpeningSize(opening, room, project)}
      icon={opening.kind === 'door' ? 'enter-outline' : 'grid-outline'}
      iconColor={opening.kind === 'door' ? 'orange' : 'green'}
      onPress={() => onOpenSheet(element)}
      accessory={
        <IconButton
          icon="trash-outline"
          label={`Delete ${name}`}
          variant="plain"
          onPress={() => deleteElement(element, noun)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  showButton: { marginRight: 'auto' },
  wall: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingLeft: SPACING.xs },
  wallContent: { flex: 1 },
});
