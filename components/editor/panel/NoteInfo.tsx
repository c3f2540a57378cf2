import type { ReactElement } from 'react';
import { Typography } from '@/components/ui/Typography';
import { NOTE_CATEGORY_STYLES } from '@/domain/plan/noteCategories';
import type { Note } from '@/domain/plan/schema';
import { formatCount } from '@/domain/units/formatCount';
import { ElementActions } from '../ElementActions';
import { SEPARATOR } from '../labels';
import type { OpenSheet } from '../sheets/SheetRequest';
import { PanelHeading } from './PanelHeading';

interface NoteInfoProps {
  note: Note;
  onOpenSheet: OpenSheet;
}

export function NoteInfo({ note, onOpenSheet }: NoteInfoProps): ReactElement {
  const photoCount = note.photoFileNames.length;
  const parts = [
    NOTE_CATEGORY_STYLES[note.category].label,
    note.status === 'done' ? 'Done' : 'Open',
    note.assignee,
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ];
  return (
    <>
      <PanelHeading
        title={`Note ${note.noteNumber}`}
        details={[parts.filter(Boolean).join(SEPARATOR)]}
      >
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
