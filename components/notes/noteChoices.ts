import type { Choice } from '@/components/ui/choices';
import { NOTE_CATEGORY_STYLES, NOTE_STATUS_LABELS } from '@/domain/plan/notes/noteLabels';
import { NOTE_CATEGORIES, type Note } from '@/domain/plan/schema';

export const CATEGORY_CHOICES: Choice<Note['category']>[] = NOTE_CATEGORIES.map((category) => ({
  value: category,
  label: NOTE_CATEGORY_STYLES[category].label,
}));

export const STATUS_CHOICES: Choice<Note['status']>[] = [
  { value: 'open', label: NOTE_STATUS_LABELS.open },
  { value: 'done', label: NOTE_STATUS_LABELS.done },
];

export const DISPLAY_MODE_CHOICES: Choice<Note['displayMode']>[] = [
  { value: 'box', label: 'Text box' },
  { value: 'marker', label: 'Numbered marker' },
];
