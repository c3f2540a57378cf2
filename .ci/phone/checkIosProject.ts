// Usage: checkIosProject.ts PROJECT_DIRECTORY
import assert from 'node:assert/strict';
import { BARCODE_SCANNER_PROPERTY, readNativeConfig } from './expoQueries';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  // The app never requests read access, but it links libraries that contain the request API.
  'NSPhotoLibraryUsageDescription',
];

/** expo-dev-launcher adds this key, and a build phase that removes it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const [projectDirectory] = process.argv.slice(2);
const { infoPlist, podfileProperties } = readNativeConfig(projectDirectory).ios;

const usageKeys = Object.keys(infoPlist).filter(
  (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
);
assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);

for (const key of usageKeys) {
  assert.match(String(infoPlist[key]), /^Cornerwise /, `${key} has a library's default text`);
}

// `arkit` in this list would prevent installation on devices without ARKit.
assert.deepEqual(infoPlist.UIRequiredDeviceCapabilities, ['arm64']);

// An app that is built with the iOS 27 SDK terminates at launch without the scene life cycle.
assert(infoPlist.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest');

assert.equal(podfileProperties[BARCODE_SCANNER_PROPERTY], 'false', 'The barcode scanner is linked');
