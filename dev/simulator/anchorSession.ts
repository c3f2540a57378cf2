import { createIdSequence } from '@/dev/samples/createIdSequence';
import type { ArAnchor } from '@/domain/capture/arFrame';
import { addVectors, type Vector3 } from '@/domain/geometry/vector3';
import type { ArSession } from '@/services/ar/ArService';

export interface AnchorSession extends ArSession {
  listAnchors(): ArAnchor[];
  shiftAnchors(offset: Vector3): void;
}

/** An in-memory ArSession. addAnchor resolves after the result of waitForAnchor. */
export function createAnchorSession(waitForAnchor?: () => Promise<void>): AnchorSession {
  const createAnchorId = createIdSequence('anchor');
  let anchors: ArAnchor[] = [];

  return {
    async addAnchor(position) {
      await waitForAnchor?.();
      const id = createAnchorId();
      anchors = [...anchors, { id, position }];
      return id;
    },
    async removeAnchor(anchorId) {
      anchors = anchors.filter(({ id }) => id !== anchorId);
    },
    listAnchors: () => anchors,
    shiftAnchors(offset) {
      anchors = anchors.map(({ id, position }) => ({ id, position: addVectors(position, offset) }));
    },
  };
}
