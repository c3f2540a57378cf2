import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppDispatch } from '@/store/hooks';
import { openProject } from '@/store/projectThunks';

interface ProjectOpener {
  /** The id of the project that is being loaded. */
  openingId: string | null;
  /** Does nothing while a project is being loaded, so that it is not replaced under the editor. */
  openEditor: (projectId: string) => Promise<void>;
}

export function useProjectOpener(): ProjectOpener {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [openingId, setOpeningId] = useState<string | null>(null);

  async function openEditor(projectId: string): Promise<void> {
    if (openingId !== null || !navigation.isFocused()) return;
    Keyboard.dismiss();
    setOpeningId(projectId);
    if (await dispatch(openProject(projectId))) navigation.navigate('Editor');
    setOpeningId(null);
  }

  return { openingId, openEditor };
}
