import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Level, Plan } from '@/domain/plan/schema';

const MAX_UNDO_STEP_COUNT = 200;

/** The most recently opened project. It stays open until another one replaces it. */
interface OpenProjectState {
  plan: Plan | null;
  undoStack: Plan[];
  redoStack: Plan[];
  activeLevelId: string | null;
}

const initialState: OpenProjectState = {
  plan: null,
  undoStack: [],
  redoStack: [],
  activeLevelId: null,
};

function getPlan(state: OpenProjectState | undefined): Plan {
  if (!state?.plan) throw new Error('openProject.plan is null: no project is open');
  return state.plan;
}

function isUndoable(previous: Plan, next: Plan): boolean {
  const undoableKeys = ['project', 'rooms', 'dimensions', 'openings', 'notes'] as const;
  return undoableKeys.some((key) => previous[key] !== next[key]);
}

/** nextNoteNumber and quickMeasurements are outside the undo history. */
function restoreSnapshot(snapshot: Plan, current: Plan, updatedAt: string): Plan {
  return {
    ...snapshot,
    project: { ...snapshot.project, nextNoteNumber: current.project.nextNoteNumber, updatedAt },
    quickMeasurements: current.quickMeasurements,
  };
}

// Reducers read plans through original(), so that Immer creates no drafts of their records.
export const openProjectSlice = createSlice({
  name: 'openProject',
  initialState,
  reducers: {
    projectOpened: (_state, action: PayloadAction<Plan>) => ({
      ...initialState,
      plan: action.payload,
    }),
    planEdited: (state, action: PayloadAction<{ plan: Plan; updatedAt: string }>) => {
      const { plan, updatedAt } = action.payload;
      const previous = getPlan(original(state));
      if (isUndoable(previous, plan)) {
        state.undoStack.push(previous);
        if (state.undoStack.length > MAX_UNDO_STEP_COUNT) state.undoStack.shift();
        state.redoStack = [];
      }
      state.plan = { ...plan, project: { ...plan.project, updatedAt } };
    },
    editUndone: (state, action: PayloadAction<{ updatedAt: string }>) => {
      const snapshot = original(state)?.undoStack.at(-1);
      if (!snapshot) return;
      const current = getPlan(original(state));
      state.undoStack.pop();
      state.redoStack.push(current);
      state.plan = restoreSnapshot(snapshot, current, action.payload.updatedAt);
    },
    editRedone: (state, action: PayloadAction<{ updatedAt: string }>) => {
      const snapshot = original(state)?.redoStack.at(-1);
      if (!snapshot) return;
      const current = getPlan(original(state));
      state.redoStack.pop();
      state.undoStack.push(current);
      state.plan = restoreSnapshot(snapshot, current, action.payload.updatedAt);
    },
    levelActivated: (state, action: PayloadAction<string>) => {
      state.activeLevelId = action.payload;
    },
  },
  selectors: {
    selectOpenPlan: getPlan,
    /** Falls back to the lowest level when activeLevelId is unset or its level was deleted. */
    selectActiveLevel: (state): Level => {
      const { levels } = getPlan(state).project;
      return levels.find((level) => level.id === state.activeLevelId) ?? levels[0];
    },
    selectCanUndo: (state) => state.undoStack.length > 0,
    selectCanRedo: (state) => state.redoStack.length > 0,
  },
});

export const { projectOpened, planEdited, editUndone, editRedone, levelActivated } =
  openProjectSlice.actions;
export const { selectOpenPlan, selectActiveLevel, selectCanUndo, selectCanRedo } =
  openProjectSlice.selectors;
