// Usage: checkAutolinking.ts PROJECT_DIRECTORY
import assert from 'node:assert/strict';
import { resolveAndroidModules, resolveAppleModules } from './expoQueries';

const [projectDirectory] = process.argv.slice(2);

const appleClasses = resolveAppleModules(projectDirectory)
  .modules.flatMap((module) => module.modules)
  .map((module) => module.class);

const androidClasses = resolveAndroidModules(projectDirectory)
  .modules.flatMap((module) => module.projects ?? [])
  .flatMap((project) => project.modules)
  .map((module) => module.classifier);

assert(appleClasses.includes('ArSessionModule'), 'ar-session is not linked on iOS');
assert(appleClasses.includes('PagePrinterModule'), 'page-printer is not linked on iOS');
assert(
  androidClasses.includes('app.cornerwise.arsession.ArSessionModule'),
  'ar-session is not linked on Android',
);
