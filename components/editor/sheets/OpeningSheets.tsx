import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import {
  addOpening,
  clampOpening,
  getDrawnOpening,
  updateOpening,
} from '@/domain/plan/edits/openings';
import type { EdgeRef } from '@/domain/plan/elementRef';
import { getRecord } from '@/domain/plan/recordLists';
import { createOpening, DEFAULT_OPENING_SIZES } from '@/domain/plan/records';
import { useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';
import { OPENING_KIND_LABELS } from '../labels';
import { OpeningForm } from './OpeningForm';

const UNSAVED_ID = 'unsaved';

interface EditOpeningSheetProps {
  openingId: string;
  onClose: () => void;
}

export function EditOpeningSheet({ openingId, onClose }: EditOpeningSheetProps): ReactElement {
  const opening = getDrawnOpening(useOpenPlan(), openingId);
  const editPlan = useEditPlan();
  return (
    <OpeningForm
      title={`${OPENING_KIND_LABELS[opening.kind]} properties`}
      initialOpening={opening}
      onSave={(changes) => editPlan((plan) => updateOpening(plan, openingId, changes))}
      onClose={onClose}
    />
  );
}

interface NewOpeningSheetProps {
  wall: EdgeRef;
  onClose: () => void;
}

/** Starts from a door in the centre of wall. */
export function NewOpeningSheet({ wall, onClose }: NewOpeningSheetProps): ReactElement {
  const { project, rooms } = useOpenPlan();
  const editPlan = useEditPlan();
  const { createId } = useServices();
  const { lengthMm } = getRoomGeometry(getRecord(rooms, wall.roomId)).edges[wall.edgeIndex];
  const positionMm = (lengthMm - DEFAULT_OPENING_SIZES[project.units].door.widthMm) / 2;
  const door = createOpening(project, { ...wall, id: UNSAVED_ID, kind: 'door', positionMm });
  return (
    <OpeningForm
      title="Add door or window"
      initialOpening={clampOpening(door, lengthMm)}
      onSave={(opening) => editPlan((plan) => addOpening(plan, { ...opening, id: createId() }))}
      onClose={onClose}
    />
  );
}
