import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import {
  addMeasurePoint,
  dropMeasurePoints,
  EMPTY_MEASURE_STATE,
  listMeasurePoints,
  type MeasureState,
} from '@/domain/capture/quickMeasure/measureState';
import type { AnchoredPoint } from '@/domain/capture/tracking/anchoredPoint';
import type { TrackedWorld } from '@/domain/capture/tracking/trackedWorld';
import { getNearestRoundingMm } from '@/domain/units/counterparts';
import { formatLength } from '@/domain/units/formatLength';
import type { Units } from '@/domain/units/units';
import { useSettings } from '@/hooks/useSettings';
import { useShowToast } from '@/hooks/useShowToast';
import type { ArTracking } from './useArTracking';

export interface QuickMeasureControls {
  state: MeasureState;
  units: Units;
  changeState: (state: MeasureState) => void;
  changeUnits: (units: Units) => void;
  formatLength: (lengthMm: number) => string;
  addPoint: () => Promise<void>;
  clearMeasurements: () => Promise<void>;
  restartSession: () => void;
}

/** Lengths outlive the AR session, which ends whenever the screen loses focus. */
export function useQuickMeasure(tracking: ArTracking): QuickMeasureControls {
  const navigation = useNavigation();
  const { system } = useServices();
  const { settings } = useSettings();
  const showToast = useShowToast();
  const [state, setState] = useState(EMPTY_MEASURE_STATE);
  const [selectedUnits, setSelectedUnits] = useState<Units | null>(null);
  const units = selectedUnits ?? settings.defaultUnits;
  const roundingMm = getNearestRoundingMm(settings.defaultRoundingMm, units);

  function restartSession(): void {
    setState(dropMeasurePoints);
    tracking.restartSession();
  }

  const handleBlur = useEffectEvent(restartSession);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  function changeState(nextState: MeasureState): void {
    if (tracking.isPlacingPoint) return;
    setState(nextState);
    tracking.tracker.retainAnchors(listMeasurePoints(nextState));
  }

  function applyPoint(point: AnchoredPoint, world: TrackedWorld): void {
    const result = addMeasurePoint(state, point, world.anchorPositions);
    const isRejected = 'rejection' in result;
    if (isRejected) showToast('Too close to the start point');
    system.playHaptic(isRejected ? 'warning' : 'snap');
    changeState(isRejected ? state : result);
  }

  async function clearMeasurements(): Promise<void> {
    const isConfirmed = await system.requestConfirmation({
      title: 'Clear all measurements?',
      message: 'Those you saved to a project stay there.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) changeState({ ...EMPTY_MEASURE_STATE, mode: state.mode });
  }

  return {
    state,
    units,
    changeState,
    changeUnits: setSelectedUnits,
    formatLength: (lengthMm) => formatLength(lengthMm, units, roundingMm),
    addPoint: () => tracking.placePoint(applyPoint),
    clearMeasurements,
    restartSession,
  };
}
