import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { joinDetails } from '@/domain/text/joinDetails';
import type { Selection } from '@/domain/editor/selection';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import type { Room } from '@/domain/plan/schema';
import { useContinueChain } from '@/hooks/editor/useSelectTool';
import { useLengthFormatter, useOpenPlan } from '@/hooks/useOpenPlan';
import { formatCornerName, formatProjectTotal, formatRoomSize, formatWallName } from '../labels';
import { RoomActions } from '../RoomActions';
import type { OpenSheet } from '../sheets/EditorSheetRequest';
import { CornerActions, WallActions } from './OutlineActions';
import { PanelHeading } from './PanelHeading';
import { WallChips } from './WallChips';

interface RoomInfoProps {
  room: Room;
  /** The room itself, or one of its corners or edges. */
  selection: Selection;
  onOpenSheet: OpenSheet;
}

function RoomHeading({ room, selection, onOpenSheet }: RoomInfoProps): ReactElement {
  const plan = useOpenPlan();
  const formatLength = useLengthFormatter();
  const { edges } = getRoomGeometry(room);
  const roomSize = formatRoomSize(room, plan.project);
  const details = [roomSize, formatProjectTotal(plan)];

  // Undo can remove the selected corner or edge.
  if (selection.kind === 'corner' && selection.cornerIndex < room.corners.length) {
    return (
      <PanelHeading
        title={joinDetails([formatCornerName(selection.cornerIndex), room.name])}
        details={details}
      >
        <CornerActions room={room} cornerIndex={selection.cornerIndex} onOpenSheet={onOpenSheet} />
      </PanelHeading>
    );
  }
  if (selection.kind === 'edge' && selection.edgeIndex < edges.length) {
    const length = `${formatLength(edges[selection.edgeIndex].lengthMm)} long`;
    return (
      <PanelHeading title={formatWallName(selection.edgeIndex)} details={[length, roomSize]}>
        <WallActions room={room} edgeIndex={selection.edgeIndex} onOpenSheet={onOpenSheet} />
      </PanelHeading>
    );
  }
  return (
    <PanelHeading title={room.name} details={details}>
      <RoomActions roomId={room.id} onOpenSheet={onOpenSheet} />
    </PanelHeading>
  );
}

export function RoomInfo({ room, selection, onOpenSheet }: RoomInfoProps): ReactElement {
  const continueChain = useContinueChain();
  return (
    <>
      <RoomHeading room={room} selection={selection} onOpenSheet={onOpenSheet} />
      <WallChips room={room} onOpenSheet={onOpenSheet} />
      {!room.closed && (
        <Button
          label="Continue drawing"
          icon="pencil-outline"
          variant="tinted"
          isCompact
          onPress={() => continueChain(room)}
        />
      )}
    </>
  );
}
