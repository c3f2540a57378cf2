import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Level, Plan } from '@/domain/plan/schema';
import { removeProjects } from './projectListSlice';

const MAX_UNDO_STEP_COUNT = 200;

interface HistoryStep {
  plan: Plan;
  /** The level that was active during the edit, on which undoing or redoing it is visible. */
  levelId: string | null;
}

/** The most recently opened project. It stays open until another one replaces it. */
interface OpenProjectState {
  plan: Plan | null;
  undoStack: HistoryStep[];
  redoStack: HistoryStep[];
  activeLevelId: string | null;
  /** By project id, each plan that has changed since its last successful flush, open or not. */
  dirtyPlans: Record<string, Plan>;
}

const initialState: OpenProjectState = {
  plan: null,
  undoStack: [],
  redoStack: [],
  activeLevelId: null,
  dirtyPlans: {},
};

function getPlan(state: OpenProjectState | undefined): Plan {
  if (!state?.plan) throw new Error('openProject.plan is null: no project is open');
  return state.plan;
}

function isUndoable(previous: Plan, next: Plan): boolean {
  const undoableKeys = ['project', 'rooms', 'dimensions', 'openings', 'notes'] as const;
  return undoableKeys.some((key) => previous[key] !== next[key]);
}

function setDirtyPlan(state: OpenProjectState, plan: Plan): void {
  state.plan = plan;
  state.dirtyPlans[plan.project.id] = plan;
}

/** nextNoteNumber and quickMeasurements are outside the undo history. */
function applyHistoryStep(
  state: OpenProjectState,
  stackKey: 'undoStack' | 'redoStack',
  updatedAt: string,
): void {
  const step = original(state)[stackKey].at(-1);
  if (!step) return;
  const current = getPlan(original(state));
  const oppositeKey = stackKey === 'undoStack' ? 'redoStack' : 'undoStack';
  state[stackKey].pop();
  state[oppositeKey].push({ plan: current, levelId: step.levelId });
  state.activeLevelId = step.levelId;
  setDirtyPlan(state, {
    ...step.plan,
    project: { ...step.plan.project, nextNoteNumber: current.project.nextNoteNumber, updatedAt },
    quickMeasurements: current.quickMeasurements,
  });
}

// Reducers read plans through original(), so that Immer creates no drafts of their records.
export const openProjectSlice = createSlice({
  name: 'openProject',
  initialState,
  reducers: {
    setOpenPlan: (state, action: PayloadAction<Plan>) => ({
      ...initialState,
      plan: action.payload,
      dirtyPlans: original(state).dirtyPlans,
      activeLevelId: action.payload.rooms.at(0)?.levelId ?? null,
    }),
    markOpenPlanDirty: (state) => {
      setDirtyPlan(state, getPlan(original(state)));
    },
    /** A project that was edited during the flush stays dirty. */
    markPlanFlushed: (state, action: PayloadAction<Plan>) => {
      const { id } = action.payload.project;
      if (original(state).dirtyPlans[id] === action.payload) delete state.dirtyPlans[id];
    },
    /** An edit of a project that is not open has no undo step. */
    recordEdit: (state, action: PayloadAction<{ plan: Plan; updatedAt: string }>) => {
      const { plan, updatedAt } = action.payload;
      const updatedPlan = { ...plan, project: { ...plan.project, updatedAt } };
      state.dirtyPlans[plan.project.id] = updatedPlan;

      const previous = original(state).plan;
      if (previous?.project.id !== plan.project.id) return;
      state.plan = updatedPlan;
      if (!isUndoable(previous, plan)) return;
      state.undoStack.push({ plan: previous, levelId: state.activeLevelId });
      if (state.undoStack.length > MAX_UNDO_STEP_COUNT) state.undoStack.shift();
      state.redoStack = [];
    },
    applyUndoStep: (state, action: PayloadAction<{ updatedAt: string }>) => {
      applyHistoryStep(state, 'undoStack', action.payload.updatedAt);
    },
    applyRedoStep: (state, action: PayloadAction<{ updatedAt: string }>) => {
      applyHistoryStep(state, 'redoStack', action.payload.updatedAt);
    },
    setActiveLevel: (state, action: PayloadAction<string>) => {
      state.activeLevelId = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(removeProjects, (state, { payload: projectIds }) => {
      const previous = original(state);
      const isOpenProjectDeleted = projectIds.some((id) => id === previous.plan?.project.id);
      const dirtyPlans = { ...previous.dirtyPlans };
      for (const id of projectIds) delete dirtyPlans[id];
      return { ...(isOpenProjectDeleted ? initialState : previous), dirtyPlans };
    });
  },
  selectors: {
    /** Returns the plan of projectId when the store has one. The stored file may be older. */
    selectLoadedPlan: (state, projectId: string): Plan | undefined =>
      state.plan?.project.id === projectId ? state.plan : state.dirtyPlans[projectId],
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

export const {
  setOpenPlan,
  markOpenPlanDirty,
  markPlanFlushed,
  recordEdit,
  applyUndoStep,
  applyRedoStep,
  setActiveLevel,
} = openProjectSlice.actions;
export const { selectLoadedPlan, selectOpenPlan, selectActiveLevel, selectCanUndo, selectCanRedo } =
  openProjectSlice.selectors;
