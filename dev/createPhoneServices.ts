import type { ArService } from '@/services/ar/ArService';
import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/Services';

/** The device's own services, except for AR. */
export function createPhoneServices(ar: ArService): Services {
  return { ...createDeviceServices(), ar };
}
