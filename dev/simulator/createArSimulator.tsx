import type { ComponentType, ReactElement } from 'react';
import type { ArAvailability, ArService, ArViewProps } from '@/services/ar/ArService';
import type { CameraPermission, CameraPermissionStatus } from '@/services/camera/CameraPermission';
import { SimulatedArView } from './SimulatedArView';
import { SimulatorPanel } from './SimulatorPanel';
import { changeSettings, createSimulatorStore } from './simulatorStore';

interface ArSimulator {
  ar: ArService;
  cameraPermission: CameraPermission;
  /** Render it after App. It draws nothing until it is opened from the camera view. */
  SimulatorControls: ComponentType;
}

/** An interactive AR service that shows a furnished flat in perspective. */
export function createArSimulator(): ArSimulator {
  const store = createSimulatorStore();

  function ArView(props: ArViewProps): ReactElement {
    return <SimulatedArView {...props} store={store} />;
  }

  function SimulatorControls(): ReactElement {
    return <SimulatorPanel store={store} />;
  }

  // The settings are unreachable without a camera view, so each device condition resets itself:
  // a denied permission when the app opens Settings, and the others after one check.
  async function resetDeviceCondition(): Promise<void> {
    store.dispatch(changeSettings({ deviceCondition: 'Working' }));
  }

  async function getAvailability(): Promise<ArAvailability> {
    const { deviceCondition } = store.getState();
    if (deviceCondition === 'Working' || deviceCondition === 'Camera denied') return 'supported';
    await resetDeviceCondition();
    if (deviceCondition === 'AR check times out') return new Promise(() => undefined);
    return deviceCondition === 'ARCore missing' ? 'installRequired' : 'unsupported';
  }

  async function getStatus(): Promise<CameraPermissionStatus> {
    return store.getState().deviceCondition === 'Camera denied' ? 'denied' : 'granted';
  }

  return {
    ar: { ArView, getAvailability, requestInstall: async () => 'declined' },
    cameraPermission: { getStatus, requestAccess: getStatus, openSettings: resetDeviceCondition },
    SimulatorControls,
  };
}
