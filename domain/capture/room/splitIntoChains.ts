import { hasSelfIntersection } from '@/domain/geometry/simpleOutline';
import type { CapturedRoom } from '../capturedRoom';
import type { Observation } from '../observation';
import { convertToPlanPoint } from '../worldSpace';

/** Splits room into open chains, starting a new one at each edge that would cross. */
export function splitIntoChains(room: CapturedRoom): CapturedRoom[] {
  const chains: Observation[][] = [[]];
  for (const observation of room.observations) {
    const chain = chains[chains.length - 1];
    const corners = [...chain, observation].map(({ hitPoint }) => convertToPlanPoint(hitPoint));
    if (hasSelfIntersection(corners, false)) chains.push([chain[chain.length - 1], observation]);
    else chain.push(observation);
  }
  return chains.map((observations) => ({
    observations,
    closingObservation: null,
    isClosed: false,
    openings: [],
    ceilingHeightMm: room.ceilingHeightMm,
  }));
}
