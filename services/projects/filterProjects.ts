/** Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const ACCENT_PATTERN = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0655]/g;

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(/[^ -~]/g, (character) => REPLACEMENTS[character] ?? character);
}

/** Returns the projects whose name contains every word of query, ignoring case and accents. */
export function filterProjects<T extends { name: string }>(projects: T[], query: string): T[] {
  const words = normalizeSearchText(query).match(/\S+/g);
  if (!words) return projects;
  return projects.filter((project) => {
    const name = normalizeSearchText(project.name);
    return words.every((word) => name.includes(word));
  });
}
