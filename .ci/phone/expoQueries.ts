import { execFileSync } from 'node:child_process';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

interface NativeConfig {
  ios: { infoPlist: InfoPlist; podfileProperties: Record<string, string> };
  android: { manifest: AndroidManifest; gradleProperties: { key?: string; value?: string }[] };
}

interface AppleAutolinking {
  modules: { packageName: string; modules: { class: string }[] }[];
}

interface AndroidAutolinking {
  modules: { projects?: { sourceDir: string; modules: { classifier: string }[] }[] }[];
  configuration?: { buildFromSource?: string[] };
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

export const BARCODE_SCANNER_PROPERTY = 'expo.camera.barcode-scanner-enabled';

function readJsonOutput<T>(projectDirectory: string, command: string): T {
  const [program, ...programArguments] = command.split(' ');
  const output = execFileSync(`node_modules/.bin/${program}`, [...programArguments, '--json'], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

/** Returns the parsed configuration files of the ios/ and android/ projects. */
export function readNativeConfig(projectDirectory: string): NativeConfig {
  type ExpoConfig = { _internal: { modResults: NativeConfig } };
  const config = readJsonOutput<ExpoConfig>(projectDirectory, 'expo config --type introspect');
  return config._internal.modResults;
}

export function resolveAppleModules(projectDirectory: string): AppleAutolinking {
  return readJsonOutput(projectDirectory, 'expo-modules-autolinking resolve --platform apple');
}

export function resolveAndroidModules(projectDirectory: string): AndroidAutolinking {
  return readJsonOutput(projectDirectory, 'expo-modules-autolinking resolve --platform android');
}

/** Returns the Gradle project directory of every Expo module and React Native library. */
export function listAndroidLibraryDirectories(projectDirectory: string): string[] {
  const { modules } = resolveAndroidModules(projectDirectory);
  const { dependencies } = readJsonOutput<ReactNativeConfig>(
    projectDirectory,
    'expo-modules-autolinking react-native-config --platform android',
  );
  return [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).flatMap((dependency) => dependency.platforms.android ?? []),
  ].map((project) => project.sourceDir);
}
