import type { ReactElement } from 'react';
import { ExportSheet } from '@/components/export/ExportSheet';
import { NoteSheet } from '@/components/notes/NoteSheet';
import { AddRoomSheet } from './AddRoomSheet';
import { DimensionSheet } from './DimensionSheet';
import type { EditorSheetRequest } from './EditorSheetRequest';
import { LevelsSheet } from './LevelsSheet';
import { MeasurementsSheet } from './MeasurementsSheet';
import { MenuSheet } from './MenuSheet';
import { MoveCornerSheet } from './MoveCornerSheet';
import { MoveRoomSheet } from './MoveRoomSheet';
import { EditOpeningSheet, NewOpeningSheet } from './OpeningSheets';
import { ProjectPropertiesSheet } from './ProjectPropertiesSheet';
import { RectangleSheet } from './RectangleSheet';
import { RoomSheet } from './RoomSheet';
import { WallLengthSheet } from './WallLengthSheet';

interface EditorSheetProps {
  request: EditorSheetRequest;
  /** Called with the sheet that replaces this one, or with null to close it. */
  onChange: (request: EditorSheetRequest | null) => void;
}

export function EditorSheet({ request, onChange }: EditorSheetProps): ReactElement {
  const onClose = (): void => onChange(null);
  switch (request.kind) {
    case 'room':
      return <RoomSheet roomId={request.id} onClose={onClose} />;
    case 'moveRoom':
      return <MoveRoomSheet roomId={request.roomId} onClose={onClose} />;
    case 'moveCorner':
      return (
        <MoveCornerSheet
          roomId={request.roomId}
          cornerIndex={request.cornerIndex}
          onClose={onClose}
        />
      );
    case 'dimension':
      return <DimensionSheet dimensionId={request.id} onClose={onClose} />;
    case 'opening':
      return <EditOpeningSheet openingId={request.id} onClose={onClose} />;
    case 'newOpening':
      return <NewOpeningSheet wall={request.wall} onClose={onClose} />;
    case 'note':
      return <NoteSheet target={{ noteId: request.id }} onClose={onClose} />;
    case 'newNote':
      return <NoteSheet target={{ position: request.position }} onClose={onClose} />;
    case 'wallLength':
      return <WallLengthSheet wall={request.wall} onClose={onClose} />;
    case 'menu':
      return <MenuSheet onOpenSheet={onChange} onClose={onClose} />;
    case 'addRoom':
      return <AddRoomSheet onOpenSheet={onChange} onClose={onClose} />;
    case 'rectangle':
      return <RectangleSheet onClose={onClose} />;
    case 'project':
      return <ProjectPropertiesSheet onClose={onClose} />;
    case 'levels':
      return <LevelsSheet onClose={onClose} />;
    case 'measurements':
      return <MeasurementsSheet onClose={onClose} />;
    case 'export':
      return <ExportSheet onClose={onClose} />;
  }
}
