import { StackActions, useNavigation } from '@react-navigation/native';
import type { Room } from '@/domain/plan/schema';
import { useSelectTool } from '@/hooks/useSelectTool';
import { requestFocus } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/hooks';
import { levelActivated } from '@/store/openProjectSlice';

/** The result selects a room and zooms to it in the editor. */
export function useShowRoom(): (room: Room) => Promise<void> {
  const navigation = useNavigation();
  const selectTool = useSelectTool();
  const dispatch = useAppDispatch();
  return async ({ id, levelId }) => {
    if (!(await selectTool('select'))) return;
    dispatch(levelActivated(levelId));
    dispatch(requestFocus({ kind: 'room', id }));
    navigation.dispatch(StackActions.popTo('Editor'));
  };
}
