import type { Note } from '../schema';

/** Each color has a contrast of at least 4.5:1 with the white number of a marker. */
export const NOTE_CATEGORY_STYLES: Record<Note['category'], { label: string; color: string }> = {
  general: { label: 'General', color: '#2563EB' },
  defect: { label: 'Defect', color: '#DC2626' },
  punch: { label: 'Punch', color: '#B45309' },
  safety: { label: 'Safety', color: '#9333EA' },
  progress: { label: 'Progress', color: '#047857' },
};

export const NOTE_STATUS_LABELS: Record<Note['status'], string> = { open: 'Open', done: 'Done' };
