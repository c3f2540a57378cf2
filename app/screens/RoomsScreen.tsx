import { useState, type ReactElement } from 'react';
import { formatProjectTotal } from '@/components/editor/labels';
import { RoomList } from '@/components/editor/roomList/RoomList';
import { EditorSheet } from '@/components/editor/sheets/EditorSheet';
import type { EditorSheetRequest } from '@/components/editor/sheets/EditorSheetRequest';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { undoEdit } from '@/store/editThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCanUndo } from '@/store/openProjectSlice';

/** Lists every room, wall and opening, so that a plan can be read and edited without the canvas. */
export function RoomsScreen(): ReactElement {
  const plan = useOpenPlan();
  const canUndo = useAppSelector(selectCanUndo);
  const dispatch = useAppDispatch();
  const [sheetRequest, setSheetRequest] = useState<EditorSheetRequest | null>(null);
  const isEmpty = plan.rooms.length === 0;
  const openAddRoomSheet = (): void => setSheetRequest({ kind: 'addRoom' });

  return (
    <Screen>
      <ScreenHeader title="Rooms" subtitle={isEmpty ? undefined : formatProjectTotal(plan)}>
        <IconButton
          icon="arrow-undo"
          label="Undo"
          variant="floating"
          isDisabled={!canUndo}
          onPress={() => dispatch(undoEdit())}
        />
        <IconButton icon="add" label="Add Room" variant="floating" onPress={openAddRoomSheet} />
      </ScreenHeader>
      {isEmpty ? (
        <ScrollContent>
          <EmptyState
            icon="square-outline"
            title="No rooms yet"
            message="Capture one with the camera, draw it, or type its size."
          >
            <Button label="Add a room" icon="add" onPress={openAddRoomSheet} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <RoomList onOpenSheet={setSheetRequest} />
      )}
      {sheetRequest && <EditorSheet request={sheetRequest} onChange={setSheetRequest} />}
    </Screen>
  );
}
