import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_NOTE_FILTER, type NoteFilter } from '@/domain/plan/notes/noteFilter';
import type { NoteGrouping } from '@/domain/plan/notes/noteGroups';
import { setOpenPlan } from './openProjectSlice';

interface NoteListState {
  filter: NoteFilter;
  grouping: NoteGrouping;
}

const initialState: NoteListState = { filter: EMPTY_NOTE_FILTER, grouping: 'room' };

/** Outlives the Notes screen, which closes each time that the user views a note on the plan. */
export const noteListSlice = createSlice({
  name: 'noteList',
  initialState,
  reducers: {
    updateNoteFilter: (state, action: PayloadAction<Partial<NoteFilter>>) => {
      Object.assign(state.filter, action.payload);
    },
    setNoteGrouping: (state, action: PayloadAction<NoteGrouping>) => {
      state.grouping = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(setOpenPlan, () => initialState);
  },
});

export const { updateNoteFilter, setNoteGrouping } = noteListSlice.actions;
