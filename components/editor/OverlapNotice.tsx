import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { formatArea } from '@/domain/units/formatQuantity';
import { useOpenPlan } from '@/hooks/useOpenPlan';

/** A smaller overlap would be displayed as 0.00 m². */
const MIN_OVERLAP_MM2 = 5000;

interface OverlapNoticeProps {
  areaMm2: number;
  message?: string;
}

export function OverlapNotice({
  areaMm2,
  message = 'The total counts that area once.',
}: OverlapNoticeProps): ReactElement | null {
  const { units } = useOpenPlan().project;
  if (areaMm2 < MIN_OVERLAP_MM2) return null;
  return (
    <Notice
      severity="warning"
      title={`Rooms overlap by ${formatArea(areaMm2, units)}`}
      message={message}
    />
  );
}
