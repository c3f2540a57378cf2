import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';

const MAX_LISTED_CHARACTER_COUNT = 40;

export function MissingCharactersNotice({
  characters,
}: {
  characters: string[];
}): ReactElement | null {
  if (characters.length === 0) return null;
  const list = characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ');
  const unlistedCount = characters.length - MAX_LISTED_CHARACTER_COUNT;
  return (
    <Notice
      severity="warning"
      title="Some characters can't be printed"
      message={`These will appear as boxes: ${list}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}`}
    />
  );
}
