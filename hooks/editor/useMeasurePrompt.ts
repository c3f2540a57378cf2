import { useState } from 'react';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import type { Room } from '@/domain/plan/schema';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';

export interface MeasurePromptState {
  room: Room;
  edgeIndex: number;
  onDismiss: () => void;
}

function getRoomIds(rooms: Room[]): Set<string> {
  return new Set(rooms.map((room) => room.id));
}

function isUncorrectedCapture({ capture, measuredLengths }: Room): boolean {
  return capture !== null && capture.scaleFactor === null && measuredLengths.length === 0;
}

/**
 * Returns the longest wall of the uncorrected rooms that were captured since the caller mounted or
 * since the last dismissal, or null when there are none.
 */
export function useMeasurePrompt(): MeasurePromptState | null {
  const { rooms } = useOpenPlan();
  const level = useActiveLevel();
  const [ignoredRoomIds, setIgnoredRoomIds] = useState(() => getRoomIds(rooms));

  const longestWall = rooms
    .filter((room) => !ignoredRoomIds.has(room.id) && room.levelId === level.id)
    .filter(isUncorrectedCapture)
    .flatMap((room) =>
      getRoomGeometry(room).edges.map(({ lengthMm }, edgeIndex) => ({ room, edgeIndex, lengthMm })),
    )
    .sort((a, b) => b.lengthMm - a.lengthMm)
    .at(0);
  if (!longestWall) return null;
  const { room, edgeIndex } = longestWall;
  return { room, edgeIndex, onDismiss: () => setIgnoredRoomIds(getRoomIds(rooms)) };
}
