import type { Room } from '@/domain/plan/schema';

export const ROOM_KIND_CHOICES: { value: Room['kind']; label: string }[] = [
  { value: 'interior', label: 'Room' },
  { value: 'outdoor', label: 'Outdoor' },
  { value: 'buildingOutline', label: 'Building outline' },
];
