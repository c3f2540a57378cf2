import { MAX_NAME_LENGTH } from '../limits';
import type { Plan } from '../schema';

function findUnusedName(
  usedNames: string[],
  formatName: (attemptNumber: number) => string,
): string {
  const usedNameSet = new Set(usedNames);
  let attemptNumber = 1;
  while (usedNameSet.has(formatName(attemptNumber))) attemptNumber++;
  return formatName(attemptNumber);
}

/** Returns `<prefix> N` with the lowest N >= firstNumber that usedNames lacks. */
export function getNumberedName(prefix: string, usedNames: string[], firstNumber = 1): string {
  return findUnusedName(
    usedNames,
    (attemptNumber) => `${prefix} ${firstNumber + attemptNumber - 1}`,
  );
}

export function getDefaultRoomName({ rooms }: Plan, isClosed: boolean): string {
  const usedNames = rooms.filter(({ closed }) => closed === isClosed).map(({ name }) => name);
  return getNumberedName(isClosed ? 'Room' : 'Detail', usedNames, usedNames.length + 1);
}

export function isDefaultChainName(name: string): boolean {
  return /^Detail \d+$/.test(name);
}

/** Returns `<name> copy`, `<name> copy 2` and so on, with name truncated to fit MAX_NAME_LENGTH. */
export function getCopyName(name: string, usedNames: string[]): string {
  return findUnusedName(usedNames, (attemptNumber) => {
    const suffix = attemptNumber === 1 ? ' copy' : ` copy ${attemptNumber}`;
    const stem = name.replace(/ copy( \d+)?$/, '').slice(0, MAX_NAME_LENGTH - suffix.length);
    // Truncation can split a surrogate pair.
    return stem.replace(/[\uD800-\uDBFF]$/, '') + suffix;
  });
}
