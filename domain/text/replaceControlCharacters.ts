const CONTROL_PATTERN = /[\p{Cc}\p{Cs}\u2028\u2029\uFFFE\uFFFF]/gu;

/** Replaces with a space each tab, line break, other control character and invalid code point. */
export function replaceControlCharacters(text: string): string {
  return text.replace(CONTROL_PATTERN, ' ');
}
