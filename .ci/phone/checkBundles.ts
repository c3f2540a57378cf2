// Usage: checkBundles.ts EXPORT_DIRECTORY
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

/** Their presence also shows that the source maps spell paths as DEVELOPMENT_SOURCE expects. */
const EXPECTED_SOURCES = [
  '/index.ts',
  '/app/App.tsx',
  '/services/createDeviceServices.ts',
  '/modules/ar-session/index.ts',
];

const DEVELOPMENT_SOURCE = /^\/(dev|test)\//;

const [exportDirectory] = process.argv.slice(2);

function readJsonFile<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

const { fileMetadata } = readJsonFile<ExportMetadata>('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  assert(bundle.endsWith('.hbc'), `${bundle} is not Hermes bytecode`);

  const { sources } = readJsonFile<{ sources: string[] }>(`${bundle}.map`);
  for (const source of EXPECTED_SOURCES) {
    assert(sources.includes(source), `The ${platform} bundle lacks ${source}`);
  }
  for (const source of sources) {
    assert(!DEVELOPMENT_SOURCE.test(source), `The ${platform} bundle contains ${source}`);
  }
}
