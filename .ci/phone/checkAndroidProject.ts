// Usage: checkAndroidProject.ts PROJECT_DIRECTORY
// Covers the app's manifest and those of the autolinked libraries, which Gradle merges into it.
// The manifests inside their Maven dependencies are not available without a Gradle build.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { XML, type AndroidManifest } from 'expo/config-plugins';
import {
  BARCODE_SCANNER_PROPERTY,
  listAndroidLibraryDirectories,
  readNativeConfig,
  resolveAndroidModules,
} from './expoQueries';

type Manifest = AndroidManifest['manifest'];

const EXPECTED_PERMISSIONS = [
  // Declared by expo-image; granted without a prompt.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  // For ARCore, and for the development server.
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  // Adds a picture to the gallery on Android 10 and older.
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

async function readLibraryManifests(projectDirectory: string): Promise<Manifest[]> {
  const manifestPaths = listAndroidLibraryDirectories(projectDirectory)
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const documents = await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  return documents.map((document) => (document as AndroidManifest).manifest);
}

function checkPermissions(manifests: Manifest[]): void {
  const declarations = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

function checkArIsOptional(manifests: Manifest[]): void {
  const arCoreRequirements = manifests
    .flatMap((manifest) => manifest.application?.[0]['meta-data'] ?? [])
    .filter(({ $ }) => $['android:name'] === 'com.google.ar.core')
    .map(({ $ }) => $['android:value']);
  assert.deepEqual(arCoreRequirements, ['optional']);

  const requiredFeatures = manifests
    .flatMap((manifest) => manifest['uses-feature'] ?? [])
    .filter(({ $ }) => $['android:required'] !== 'false');
  assert.deepEqual(requiredFeatures, []);
}

/** expo-camera's precompiled artifact depends on ML Kit whatever the Gradle property says. */
function checkMlKitIsExcluded(projectDirectory: string, scannerProperty?: string): void {
  const { configuration } = resolveAndroidModules(projectDirectory);
  assert.equal(scannerProperty, 'false', `${BARCODE_SCANNER_PROPERTY} is not false`);
  assert(configuration?.buildFromSource?.includes('expo-camera'), 'expo-camera is precompiled');
}

async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const { manifest, gradleProperties } = readNativeConfig(projectDirectory).android;
  const manifests = [manifest.manifest, ...(await readLibraryManifests(projectDirectory))];
  const scannerProperty = gradleProperties.find(({ key }) => key === BARCODE_SCANNER_PROPERTY);

  checkPermissions(manifests);
  checkArIsOptional(manifests);
  checkMlKitIsExcluded(projectDirectory, scannerProperty?.value);
}

void checkAndroidProject(process.argv[2]);
