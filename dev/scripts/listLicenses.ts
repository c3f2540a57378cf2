// Usage: npm run -s list:licenses -- SOURCE_MAP...
// Prints config/licenses.json: the direct dependencies, and every package in the bundles' source maps.
import { readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '@/package.json';

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const COPYRIGHT_PATTERN = /^\s*(Copyright (?:\(c\)|©|\d{4}).*)$/gim;

interface PackageLicense {
  name: string;
  license: string;
  copyrights: string[];
}

function listBundledDirectories(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources.flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
}

function readPackageLicense(directory: string): PackageLicense {
  const { name, license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  const copyrights = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .flatMap((fileName) => [
      ...readFileSync(`${directory}/${fileName}`, 'utf8').matchAll(COPYRIGHT_PATTERN),
    ])
    .map(([, line]) => line.trim());
  // Of a font package's "MIT AND OFL-1.1", the last one applies to the font.
  return {
    name,
    license: license.replace(/[()]/g, '').split(' ').at(-1),
    copyrights: [...new Set(copyrights)],
  };
}

const directories = [
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ...process.argv.slice(2).flatMap(listBundledDirectories),
];
const licenses = [...new Set(directories)].map(readPackageLicense);
const uniqueLicenses = [...new Map(licenses.map((license) => [license.name, license])).values()];
console.log(
  JSON.stringify(
    uniqueLicenses.sort((a, b) => (a.name < b.name ? -1 : 1)),
    null,
    2,
  ),
);
