import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { CameraPermission } from './CameraPermission';

export function createDeviceCameraPermission(): CameraPermission {
  let isLastRequestDenied = false;

  return {
    async getStatus() {
      const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
      if (granted) return 'granted';
      // Android reports an expired "Only this time" grant exactly like a first denial: denied, with
      // canAskAgain. Only a denial during this launch rules out another prompt.
      return canAskAgain && !isLastRequestDenied ? 'undetermined' : 'denied';
    },

    async requestAccess() {
      const { granted } = await Camera.requestCameraPermissionsAsync();
      isLastRequestDenied = !granted;
      return granted ? 'granted' : 'denied';
    },

    openSettings,
  };
}
