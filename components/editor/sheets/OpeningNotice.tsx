import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { getDistanceFromLeftMm } from '@/domain/plan/edits/openingPosition';
import { overlapsOtherOpening } from '@/domain/plan/edits/openings';
import type { Opening, Room } from '@/domain/plan/schema';
import { useLengthFormatter, useOpenPlan } from '@/hooks/useOpenPlan';

interface OpeningNoticeProps {
  opening: Opening;
  room: Room;
  /** True when opening differs from the typed values in order to fit its edge. */
  isClamped: boolean;
}

export function OpeningNotice({
  opening,
  room,
  isClamped,
}: OpeningNoticeProps): ReactElement | null {
  const plan = useOpenPlan();
  const formatLength = useLengthFormatter();
  if (isClamped) {
    return (
      <Notice
        severity="warning"
        title="That runs past the end of the wall"
        message={`It will be ${formatLength(opening.widthMm)} wide and ${formatLength(getDistanceFromLeftMm(opening, room))} from the left.`}
      />
    );
  }
  if (!overlapsOtherOpening(plan, opening)) return null;
  return <Notice severity="warning" title="That overlaps another door or window" />;
}
