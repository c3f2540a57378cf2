import { StackActions, useNavigation } from '@react-navigation/native';
import type { Room } from '@/domain/plan/schema';
import { requestFocus } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/hooks';
import { setActiveLevel } from '@/store/openProjectSlice';
import { useSelectTool } from './useSelectTool';

/** The result selects a room and zooms to it in the editor. */
export function useShowRoom(): (room: Room) => Promise<void> {
  const navigation = useNavigation();
  const selectTool = useSelectTool();
  const dispatch = useAppDispatch();
  return async ({ id, levelId }) => {
    if (!(await selectTool('select'))) return;
    dispatch(setActiveLevel(levelId));
    dispatch(requestFocus({ kind: 'room', id }));
    navigation.dispatch(StackActions.popTo('Editor'));
  };
}
