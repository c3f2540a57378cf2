export const DETAIL_SEPARATOR = ' · ';

/** Joins details into one line, omitting each falsy one. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
