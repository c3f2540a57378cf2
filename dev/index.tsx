import '@/config/textDecoderPolyfill';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import type { Services } from '@/services/Services';
import { createArSimulator } from './simulator/createArSimulator';

const { ar, cameraPermission, SimulatorControls } = createArSimulator();

/** The imports are lazy because each throws on the other host. */
async function createDevServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return { ...(await createBrowserServices()), ar, cameraPermission };
  }
  const { createPhoneServices } = await import('./createPhoneServices');
  return createPhoneServices(ar);
}

const servicesPromise = createDevServices();

function DevApp(): ReactElement {
  return (
    <>
      <App services={use(servicesPromise)} />
      <SimulatorControls />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
