import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Selection } from '@/domain/editor/selection';
import { INITIAL_TOOL_STATE, type ToolState } from '@/domain/editor/toolState';
import type { ElementRef } from '@/domain/plan/elementRef';
import { setOpenPlan } from './openProjectSlice';

interface EditorState extends ToolState {
  /** The element that the canvas is to zoom to next. */
  focusRequest: ElementRef | null;
}

const initialState: EditorState = { ...INITIAL_TOOL_STATE, focusRequest: null };

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    updateToolState: (state, action: PayloadAction<Partial<ToolState>>) => {
      Object.assign(state, action.payload);
    },
    setSelection: (state, action: PayloadAction<Selection | null>) => {
      state.selection = action.payload;
    },
    removeLastDraftPoint: (state) => {
      state.draft.points.pop();
    },
    /** Also switches to Select, unless that would discard a draft. */
    requestFocus: (state, action: PayloadAction<ElementRef>) => {
      state.selection = action.payload;
      state.focusRequest = action.payload;
      if (state.draft.points.length === 0) state.activeTool = 'select';
    },
    clearFocusRequest: (state) => {
      state.focusRequest = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(setOpenPlan, () => initialState);
  },
});

export const {
  updateToolState,
  setSelection,
  removeLastDraftPoint,
  requestFocus,
  clearFocusRequest,
} = editorSlice.actions;
