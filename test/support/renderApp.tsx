import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Dimensions } from 'react-native';
import { App } from '@/app/App';
import { seedProject } from '@/dev/samples/seedProject';
import { createScriptedAr } from '@/dev/simulator/scriptedAr';
import { createProjectRepository } from '@/services/projects/projectRepository';
import { createFakePhotos } from '@/test/fakes/createFakePhotos';
import { createTestServices } from '@/test/fakes/createTestServices';
import { getProjectButtonName } from './getProjectButtonName';

/** Replaces emitter.addEventListener, and returns the live list of eventName's listeners. */
function trackListeners(emitter, eventName) {
  const listeners = [];
  emitter.addEventListener = (name, listener) => {
    if (name !== eventName) return { remove() {} };
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  };
  return listeners;
}

const appStateListeners = trackListeners(AppState, 'change');
const backListeners = trackListeners(BackHandler, 'hardwareBackPress');

/** The tab navigator updates its state 32 ms after each tab change, which must be inside act. */
function waitForTabTransition() {
  return act(() => new Promise((resolve) => setTimeout(resolve, 100)));
}

export function createAppServices() {
  const scriptedAr = createScriptedAr();
  const { ar, cameraPermission } = scriptedAr;
  return { ...createTestServices(), photos: createFakePhotos(), ar, cameraPermission, scriptedAr };
}

/** Renders the app on a 390 × 844 window with plans stored, and waits for the Projects tab. */
export async function renderApp({ plans = [], services = createAppServices(), width = 390 } = {}) {
  const window = { width, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  AppState.currentState = 'active';
  for (const plan of plans) await seedProject(services.documentStore, plan);
  await render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Projects' });
  await waitForTabTransition();
  return services;
}

/** Renders the app and opens plan in the editor. */
export async function renderEditor(plan, options = {}) {
  const services = await renderApp({ ...options, plans: [plan] });
  await pressButton(getProjectButtonName(plan.project.name));
  await screen.findByRole('button', { name: 'Back' });
  return services;
}

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  if (role === 'tab') await waitForTabTransition();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  const elements = await screen.findAllByLabelText(label);
  await fireEvent.changeText(
    elements.find((element) => element.type === 'TextInput'),
    text,
  );
}

export function pressAndroidBack() {
  return act(async () => backListeners.findLast((listener) => listener()));
}

export function setAppState(appState) {
  return act(async () => {
    AppState.currentState = appState;
    for (const listener of [...appStateListeners]) listener(appState);
    // The in-memory stores use only microtasks, so their work is complete after one macrotask.
    await new Promise((resolve) => setTimeout(resolve));
  });
}

export async function restartApp(services) {
  await setAppState('background');
  await screen.unmount();
  await renderApp({ services });
}

/** Backgrounds the app, which flushes autosave, and reads the project from the document store. */
export async function readSavedPlan(services, projectId = 'project-1') {
  await setAppState('background');
  await setAppState('active');
  return createProjectRepository(services).loadProject(projectId);
}
