import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { joinDetails } from '@/domain/text/joinDetails';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { Sheet } from '@/components/ui/Sheet';
import { formatNoteLocation, getNoteLocation } from '@/domain/plan/notes/noteEntries';
import { formatDate } from '@/domain/units/formatDate';
import { useNoteForm, type NoteTarget } from '@/hooks/notes/useNoteForm';
import { usePhotoSources } from '@/hooks/notes/usePhotoSources';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { AssigneeField } from './AssigneeField';
import { CATEGORY_CHOICES, DISPLAY_MODE_CHOICES, STATUS_CHOICES } from './noteChoices';
import { NotePhotosField } from './NotePhotosField';
import { NoteTextField } from './NoteTextField';

interface NoteSheetProps {
  target: NoteTarget;
  onClose: () => void;
}

export function NoteSheet({ target, onClose }: NoteSheetProps): ReactElement {
  const plan = useOpenPlan();
  const form = useNoteForm(target, onClose);
  const { note, isNew, changeContent } = form;
  const photoSources = usePhotoSources(form.appendPhoto);

  return (
    <Sheet
      title={isNew ? 'New note' : `Note ${note.noteNumber}`}
      subtitle={joinDetails([
        formatNoteLocation(plan, getNoteLocation(plan, note)),
        formatDate(note.createdAt),
      ])}
      hasUnsavedChanges={form.hasUnsavedChanges || photoSources.isBusy}
      onClose={form.discardChanges}
      footer={<Button label="Save" isDisabled={photoSources.isBusy} onPress={form.saveNote} />}
    >
      <NoteTextField
        text={note.text}
        error={form.error}
        onChangeText={(text) => changeContent({ text })}
      />
      <SegmentedField
        label="Category"
        choices={CATEGORY_CHOICES}
        value={note.category}
        onChange={(category) => changeContent({ category })}
      />
      <NotePhotosField note={note} sources={photoSources} onRemove={form.removePhoto} />
      <AssigneeField
        assignee={note.assignee}
        onChange={(assignee) => changeContent({ assignee })}
      />
      <SegmentedField
        label="Show on plan as"
        choices={DISPLAY_MODE_CHOICES}
        value={note.displayMode}
        onChange={(displayMode) => changeContent({ displayMode })}
      />
      {!isNew && (
        <SegmentedField
          label="Status"
          choices={STATUS_CHOICES}
          value={note.status}
          onChange={(status) => changeContent({ status })}
        />
      )}
      {!isNew && (
        <Button label="Delete note" variant="destructive" isCompact onPress={form.deleteNote} />
      )}
    </Sheet>
  );
}
