import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { removeProjects } from './projectListSlice';

/** The ids of the projects whose most recent save failed. */
export const saveFailuresSlice = createSlice({
  name: 'saveFailures',
  initialState: [] as string[],
  reducers: {
    recordSaveResult: (
      projectIds,
      action: PayloadAction<{ projectId: string; isSaved: boolean }>,
    ) => {
      const { projectId, isSaved } = action.payload;
      const otherIds = projectIds.filter((id) => id !== projectId);
      return isSaved ? otherIds : [...otherIds, projectId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(removeProjects, (projectIds, action) =>
      projectIds.filter((id) => !action.payload.includes(id)),
    );
  },
  selectors: { selectHasSaveFailure: (projectIds) => projectIds.length > 0 },
});

export const { recordSaveResult } = saveFailuresSlice.actions;
export const { selectHasSaveFailure } = saveFailuresSlice.selectors;
