/** Formats count with a noun whose plural adds `s`: `1 room`, `3 rooms`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
