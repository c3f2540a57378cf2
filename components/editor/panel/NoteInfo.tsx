import type { ReactElement } from 'react';
import { Typography } from '@/components/ui/Typography';
import { NOTE_CATEGORY_STYLES, NOTE_STATUS_LABELS } from '@/domain/plan/notes/noteLabels';
import type { Note } from '@/domain/plan/schema';
import { joinDetails } from '@/domain/text/joinDetails';
import { formatCount } from '@/domain/units/formatCount';
import { ElementActions } from '../ElementActions';
import type { OpenSheet } from '../sheets/EditorSheetRequest';
import { PanelHeading } from './PanelHeading';

interface NoteInfoProps {
  note: Note;
  onOpenSheet: OpenSheet;
}

export function NoteInfo({ note, onOpenSheet }: NoteInfoProps): ReactElement {
  const photoCount = note.photoFileNames.length;
  const parts = [
    NOTE_CATEGORY_STYLES[note.category].label,
    NOTE_STATUS_LABELS[note.status],
    note.assignee,
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ];
  return (
    <>
      <PanelHeading title={`Note ${note.noteNumber}`} details={[joinDetails(parts)]}>
        <ElementActions
          element={{ kind: 'note', id: note.id }}
          noun="Note"
          onOpenSheet={onOpenSheet}
        />
      </PanelHeading>
      {note.text !== '' && <Typography numberOfLines={2}>{note.text}</Typography>}
    </>
  );
}
