import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  createProjectRepository,
  type ProjectRepository,
} from '@/services/projects/projectRepository';
import type { Services } from '@/services/Services';
import { getDefaultSettings } from '@/services/settings/settingsStorage';
import { editorSlice } from './editorSlice';
import { noteListSlice } from './noteListSlice';
import { openProjectSlice } from './openProjectSlice';
import { projectListSlice } from './projectListSlice';
import { saveFailuresSlice } from './saveFailuresSlice';
import { settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';

const rootReducer = combineSlices(
  editorSlice,
  noteListSlice,
  openProjectSlice,
  projectListSlice,
  saveFailuresSlice,
  settingsSlice,
  toastSlice,
);

export type StoreServices = Pick<
  Services,
  'documentStore' | 'cacheStore' | 'keyValueStore' | 'system' | 'createId'
>;

interface ThunkDependencies {
  services: StoreServices;
  repository: ProjectRepository;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createAppStore(services: StoreServices): AppStore {
  const dependencies = { services, repository: createProjectRepository(services) };
  return configureStore({
    reducer: rootReducer,
    preloadedState: { settings: getDefaultSettings(services.system) },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole undo history on every action in development builds.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
