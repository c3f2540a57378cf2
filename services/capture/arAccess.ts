import type { ArAvailability, ArInstallStatus, ArService } from '@/services/ar/ArService';
import type { CameraPermission } from '@/services/camera/CameraPermission';

const AVAILABILITY_TIMEOUT_MS = 5000;
const AVAILABILITY_RETRY_INTERVAL_MS = 200;

export type ArAccess =
  'granted' | 'permissionDenied' | 'unsupported' | 'checkFailed' | 'installRequired';

/** The latest install result of this launch, which prevents a second unrequested prompt. */
const installStatuses = new WeakMap<ArService, ArInstallStatus>();

/** Resolves with `unknown` when the platform returns no result within the timeout. */
function waitForAvailability(ar: ArService): Promise<ArAvailability> {
  return new Promise((resolve) => {
    let hasTimedOut = false;
    const timeoutId = setTimeout(() => {
      hasTimedOut = true;
      resolve('unknown');
    }, AVAILABILITY_TIMEOUT_MS);

    async function pollAvailability(): Promise<void> {
      const availability = await ar.getAvailability().catch(() => 'unknown' as const);
      if (availability !== 'unknown') {
        clearTimeout(timeoutId);
        resolve(availability);
      } else if (!hasTimedOut) {
        setTimeout(pollAvailability, AVAILABILITY_RETRY_INTERVAL_MS);
      }
    }
    void pollAvailability();
  });
}

async function advanceInstall(ar: ArService): Promise<ArInstallStatus> {
  const previousStatus = installStatuses.get(ar);
  if (previousStatus === 'declined') return previousStatus;
  const status = await ar.requestInstall(previousStatus !== 'installRequested');
  installStatuses.set(ar, status);
  return status;
}

/** Lets the next requestArAccess show the ARCore install prompt again. */
export function allowInstallPrompt(ar: ArService): void {
  installStatuses.delete(ar);
}

/**
 * Checks device support, then ARCore's installation, then the camera permission, prompting where
 * necessary. Call it again when the app returns to the foreground.
 */
export async function requestArAccess(
  ar: ArService,
  cameraPermission: CameraPermission,
): Promise<ArAccess> {
  const availability = await waitForAvailability(ar);
  const support = availability === 'installRequired' ? await advanceInstall(ar) : availability;
  if (support === 'unknown') return 'checkFailed';
  if (support === 'unsupported') return 'unsupported';
  if (support === 'installRequested' || support === 'declined') return 'installRequired';

  const status = await cameraPermission.getStatus();
  const finalStatus = status === 'undetermined' ? await cameraPermission.requestAccess() : status;
  return finalStatus === 'granted' ? 'granted' : 'permissionDenied';
}
