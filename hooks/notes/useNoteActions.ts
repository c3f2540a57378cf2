import { useNavigation } from '@react-navigation/native';
import { updateNote } from '@/domain/plan/notes/noteEdits';
import type { Note } from '@/domain/plan/schema';
import { useEditPlan } from '@/hooks/useOpenPlan';
import { useSelectTool } from '@/hooks/useSelectTool';
import { requestFocus } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/hooks';
import { levelActivated } from '@/store/openProjectSlice';

interface NoteActions {
  startNote: () => void;
  showOnPlan: (note: Note) => void;
  toggleStatus: (note: Note) => void;
}

export function useNoteActions(): NoteActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const editPlan = useEditPlan();
  const selectTool = useSelectTool();

  function startNote(): void {
    void selectTool('note');
    navigation.goBack();
  }

  function showOnPlan(note: Note): void {
    dispatch(levelActivated(note.levelId));
    dispatch(requestFocus({ kind: 'note', id: note.id }));
    navigation.goBack();
  }

  function toggleStatus(note: Note): void {
    editPlan((plan) =>
      updateNote(plan, note.id, { status: note.status === 'open' ? 'done' : 'open' }),
    );
  }

  return { startNote, showOnPlan, toggleStatus };
}
