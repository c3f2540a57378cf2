import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { isReadable, type ProjectListEntry } from '@/services/projects/projectSummary';

interface ProjectListState {
  status: 'loading' | 'loaded' | 'failed';
  entries: ProjectListEntry[];
}

const initialState: ProjectListState = { status: 'loading', entries: [] };

/** Of two entries with the same id, the later one is retained. */
function removeDuplicates(entries: ProjectListEntry[]): ProjectListEntry[] {
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}

/** Orders by descending updatedAt, with unreadable projects last. */
function compareEntries(a: ProjectListEntry, b: ProjectListEntry): number {
  const keyA = isReadable(a) ? a.updatedAt : '';
  const keyB = isReadable(b) ? b.updatedAt : '';
  if (keyA === keyB) return a.id < b.id ? -1 : 1;
  return keyA < keyB ? 1 : -1;
}

const selectSortedEntries = createSelector(
  (state: ProjectListState) => state.entries,
  (entries) => [...entries].sort(compareEntries),
);

export const projectListSlice = createSlice({
  name: 'projectList',
  initialState,
  reducers: {
    setListStatus: (state, action: PayloadAction<ProjectListState['status']>) => {
      state.status = action.payload;
    },
    /** Entries that were added during loading are more recent than the loaded ones. */
    addLoadedEntries: (state, action: PayloadAction<ProjectListEntry[]>) => {
      state.status = 'loaded';
      state.entries = removeDuplicates([...action.payload, ...original(state).entries]);
    },
    upsertEntries: (state, action: PayloadAction<ProjectListEntry[]>) => {
      state.entries = removeDuplicates([...original(state).entries, ...action.payload]);
    },
    removeProjects: (state, action: PayloadAction<string[]>) => {
      const deletedIds = new Set(action.payload);
      state.entries = original(state).entries.filter(({ id }) => !deletedIds.has(id));
    },
  },
  selectors: {
    selectIsListLoaded: (state) => state.status === 'loaded',
    selectProjectEntries: selectSortedEntries,
    selectProjectSummaries: createSelector(selectSortedEntries, (entries) =>
      entries.filter(isReadable),
    ),
  },
});

export const { setListStatus, addLoadedEntries, upsertEntries, removeProjects } =
  projectListSlice.actions;
export const { selectIsListLoaded, selectProjectEntries, selectProjectSummaries } =
  projectListSlice.selectors;
