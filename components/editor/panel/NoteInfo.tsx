import type { ReactElement } from 'react';
import { joinDetails } from '@/components/ui/joinDetails';
import { Typography } from '@/components/ui/Typography';
import { NOTE_CATEGORY_STYLES } from '@/domain/plan/noteCategories';
import { NOTE_STATUS_LABELS } from '@/domain/plan/notes/noteEntries';
import type { Note } from '@/domain/plan/schema';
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
