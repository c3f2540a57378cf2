import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadProjectList } from '@/store/loadThunks';

interface ListPlaceholderProps {
  hasQuery: boolean;
  onCreate: () => void;
  onImport: () => void;
}

/** The loading, error, no-match and empty states of the project list. */
export function ListPlaceholder({
  hasQuery,
  onCreate,
  onImport,
}: ListPlaceholderProps): ReactElement {
  const status = useAppSelector((state) => state.projectList.status);
  const dispatch = useAppDispatch();

  if (status === 'loading') {
    return <LoadingIndicator label="Loading projects" />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't load your projects"
        message="This device's storage couldn't be read. Nothing has been changed."
      >
        <Button label="Try again" onPress={() => dispatch(loadProjectList())} />
      </EmptyState>
    );
  }
  if (hasQuery) {
    // The wrapper prevents vertical centring, which would put the text behind the keyboard.
    return (
      <View>
        <EmptyState
          icon="search-outline"
          title="No matching projects"
          message="Check the spelling, or try part of the name."
        />
      </View>
    );
  }
  return (
    <EmptyState
      icon="folder-open-outline"
      title="No projects yet"
      message="Mark a room's corners through the camera, or draw it by hand."
    >
      <Button label="New Project" icon="add" onPress={onCreate} />
      <Button label="Import backup" variant="plain" isCompact onPress={onImport} />
    </EmptyState>
  );
}
