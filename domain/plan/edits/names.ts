import { MAX_NAME_LENGTH } from '../limits';

function findUnusedName(usedNames: string[], formatName: (attempt: number) => string): string {
  const usedNameSet = new Set(usedNames);
  let attempt = 1;
  while (usedNameSet.has(formatName(attempt))) attempt++;
  return formatName(attempt);
}

/** Returns `<prefix> N` with the lowest N >= firstNumber that usedNames lacks. */
export function getNumberedName(prefix: string, usedNames: string[], firstNumber = 1): string {
  return findUnusedName(usedNames, (attempt) => `${prefix} ${firstNumber + attempt - 1}`);
}

/** Returns `<name> copy`, `<name> copy 2` and so on, with name truncated to fit MAX_NAME_LENGTH. */
export function getCopyName(name: string, usedNames: string[]): string {
  return findUnusedName(usedNames, (attempt) => {
    const suffix = attempt === 1 ? ' copy' : ` copy ${attempt}`;
    const stem = name.replace(/ copy( \d+)?$/, '').slice(0, MAX_NAME_LENGTH - suffix.length);
    // Truncation can split a surrogate pair.
    return stem.replace(/[\uD800-\uDBFF]$/, '') + suffix;
  });
}
