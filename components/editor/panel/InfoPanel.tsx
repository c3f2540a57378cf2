import type { ReactElement } from 'react';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';
import { useAppSelector } from '@/store/hooks';
import type { OpenSheet } from '../sheets/EditorSheetRequest';
import { DimensionInfo } from './DimensionInfo';
import { NoteInfo } from './NoteInfo';
import { OpeningInfo } from './OpeningInfo';
import { RoomInfo } from './RoomInfo';

interface InfoPanelProps {
  /** Rendered when the selection is empty, deleted or on another level. */
  fallback: ReactElement;
  onOpenSheet: OpenSheet;
}

export function InfoPanel({ fallback, onOpenSheet }: InfoPanelProps): ReactElement {
  const plan = useOpenPlan();
  const level = useActiveLevel();
  const selection = useAppSelector((state) => state.editor.selection);

  function findLevelRecord<T extends { id: string; levelId: string }>(
    records: T[],
    id?: string,
  ): T | undefined {
    return records.find((record) => record.id === id && record.levelId === level.id);
  }

  switch (selection?.kind) {
    case 'room':
    case 'corner':
    case 'edge': {
      const room = findLevelRecord(plan.rooms, selection.id);
      return room ? (
        <RoomInfo key={room.id} room={room} selection={selection} onOpenSheet={onOpenSheet} />
      ) : (
        fallback
      );
    }
    case 'opening': {
      const opening = plan.openings.find(({ id }) => id === selection.id);
      const room = findLevelRecord(plan.rooms, opening?.roomId);
      return opening && room ? (
        <OpeningInfo opening={opening} room={room} onOpenSheet={onOpenSheet} />
      ) : (
        fallback
      );
    }
    case 'dimension': {
      const dimension = findLevelRecord(plan.dimensions, selection.id);
      return dimension ? (
        <DimensionInfo dimension={dimension} onOpenSheet={onOpenSheet} />
      ) : (
        fallback
      );
    }
    case 'note': {
      const note = findLevelRecord(plan.notes, selection.id);
      return note ? <NoteInfo note={note} onOpenSheet={onOpenSheet} /> : fallback;
    }
    case undefined:
      return fallback;
  }
}
