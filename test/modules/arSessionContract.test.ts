// Native code and TypeScript agree only through strings, which no compiler compares.
import { readFileSync } from 'node:fs';

const PLATFORMS = [
  { language: 'Swift', directory: 'ios', extension: 'swift' },
  {
    language: 'Kotlin',
    directory: 'android/src/main/java/app/cornerwise/arsession',
    extension: 'kt',
  },
];

const frameDeclarations = readFileSync('domain/capture/arFrame.ts', 'utf8');
const moduleDeclarations = readFileSync('modules/ar-session/index.ts', 'utf8');

/** Returns the distinct values of the pattern's first group, sorted. */
function findNames(source: string, pattern: RegExp) {
  const names = new Set(Array.from(source.matchAll(pattern), (match) => match[1]));
  if (names.size === 0) throw new Error(`pattern ${pattern} has no match`);
  return [...names].sort();
}

describe.each(PLATFORMS)('$language', ({ directory, extension }) => {
  const readSource = (name: string) =>
    readFileSync(`modules/ar-session/${directory}/${name}.${extension}`, 'utf8');

  it('encodes exactly the fields of ArFrame', () => {
    const declaredFields = [...findNames(frameDeclarations, /^ {2}(\w+):/gm), 'x', 'y', 'z'];

    expect(findNames(readSource('FrameEncoder'), /"(\w+)"(?::| to )/g)).toEqual(declaredFields);
  });

  it('reports only declared tracking states and reasons', () => {
    const reportedValues = findNames(readSource('TrackingStatus'), /"(\w+)"/g);

    expect(findNames(frameDeclarations, /'(\w+)'/g)).toEqual(
      expect.arrayContaining(reportedValues),
    );
  });

  it('defines exactly the declared functions', () => {
    expect(findNames(readSource('ArSessionModule'), /AsyncFunction\S*\("(\w+)"/g)).toEqual(
      findNames(moduleDeclarations, /^ {2}(\w+)\(/gm),
    );
  });

  it.each([
    ['ArSessionModule', /"(on[A-Z]\w+)"/g],
    ['ArSessionView', /(\w+) (?:=|by) EventDispatcher/g],
  ])('names exactly the declared events in %s', (fileName, pattern) => {
    expect(findNames(readSource(fileName), pattern)).toEqual(
      findNames(moduleDeclarations, /^ {2}(on[A-Z]\w+):/gm),
    );
  });
});
