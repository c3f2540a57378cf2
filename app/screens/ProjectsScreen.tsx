import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BrandHeader } from '@/components/projects/BrandHeader';
import { ImportSheet } from '@/components/projects/ImportSheet';
import { ListPlaceholder } from '@/components/projects/ListPlaceholder';
import { ListTitle } from '@/components/projects/ListTitle';
import { NewProjectCard } from '@/components/projects/NewProjectCard';
import { ProjectList } from '@/components/projects/ProjectList';
import { ProjectSheet } from '@/components/projects/ProjectSheet';
import type { ProjectSheetRequest } from '@/components/projects/ProjectSheetRequest';
import { SearchHeader } from '@/components/projects/SearchHeader';
import { SelectionActions } from '@/components/projects/SelectionActions';
import { SelectionHeader } from '@/components/projects/SelectionHeader';
import { TipCard } from '@/components/projects/TipCard';
import { Screen } from '@/components/ui/Screen';
import { useBackupImport } from '@/hooks/projects/useBackupImport';
import { useProjectSelection } from '@/hooks/projects/useProjectSelection';
import { useScreenBackHandler } from '@/hooks/useBackHandler';
import { filterProjects } from '@/services/projects/filterProjects';
import { useAppSelector } from '@/store/hooks';
import { selectIsListLoaded, selectProjectEntries } from '@/store/projectListSlice';

export function ProjectsScreen(): ReactElement {
  const allEntries = useAppSelector(selectProjectEntries);
  const isLoaded = useAppSelector(selectIsListLoaded);
  const [query, setQuery] = useState<string | null>(null);
  const [sheetRequest, setSheetRequest] = useState<ProjectSheetRequest | null>(null);
  const { state: importState, startImport, dismissImport } = useBackupImport();
  const entries = filterProjects(allEntries, query ?? '');
  const isSearching = query !== null;
  const cancelSearch = (): void => setQuery(null);
  useScreenBackHandler(isSearching, cancelSearch);
  const selection = useProjectSelection(entries);
  const isSelecting = selection.selectedIds !== null;
  const openNewProjectSheet = (): void => setSheetRequest({ kind: 'new' });

  return (
    <Screen>
      {isSelecting && <SelectionHeader entries={entries} selection={selection} />}
      {!isSelecting && isSearching && (
        <SearchHeader query={query} onChange={setQuery} onCancel={cancelSearch} />
      )}
      {!isSelecting && !isSearching && (
        <BrandHeader
          canSearch={allEntries.length > 0}
          onSearch={() => setQuery('')}
          onOpenMenu={() => setSheetRequest({ kind: 'menu' })}
        />
      )}
      {isLoaded && entries.length > 0 ? (
        <ProjectList
          entries={entries}
          selection={selection}
          header={
            <>
              {!isSearching && (
                <NewProjectCard isDisabled={isSelecting} onPress={openNewProjectSheet} />
              )}
              <ListTitle canSelect={!isSelecting} onSelect={() => selection.selectEntries([])} />
            </>
          }
          footer={isSearching || isSelecting ? null : <TipCard />}
          onOpenActions={(entry) => setSheetRequest({ kind: 'actions', entry })}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <ListPlaceholder
            hasQuery={isSearching && allEntries.length > 0}
            onCreate={openNewProjectSheet}
            onImport={startImport}
          />
        </ScrollView>
      )}
      {isSelecting && (
        <SelectionActions
          selection={selection}
          onBackUp={() => setSheetRequest({ kind: 'backup', entries: selection.selectedEntries })}
        />
      )}
      {sheetRequest && (
        <ProjectSheet request={sheetRequest} onImport={startImport} onChange={setSheetRequest} />
      )}
      {importState && (
        <ImportSheet state={importState} onRetry={startImport} onClose={dismissImport} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });
