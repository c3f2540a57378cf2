import { useNavigation } from '@react-navigation/native';
import { updateNote } from '@/domain/plan/notes/noteEdits';
import type { Note } from '@/domain/plan/schema';
import { useSelectTool } from '@/hooks/editor/useSelectTool';
import { useEditPlan } from '@/hooks/useOpenPlan';
import { requestFocus } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/hooks';
import { setActiveLevel } from '@/store/openProjectSlice';

interface NoteActions {
  startNote: () => void;
  showNote: (note: Note) => void;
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

  function showNote(note: Note): void {
    dispatch(setActiveLevel(note.levelId));
    dispatch(requestFocus({ kind: 'note', id: note.id }));
    navigation.goBack();
  }

  function toggleStatus(note: Note): void {
    editPlan((plan) =>
      updateNote(plan, note.id, { status: note.status === 'open' ? 'done' : 'open' }),
    );
  }

  return { startNote, showNote, toggleStatus };
}
