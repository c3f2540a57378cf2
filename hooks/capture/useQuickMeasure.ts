import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import {
  addMeasurePoint,
  dropMeasurePoints,
  EMPTY_MEASURE_STATE,
  listMeasurePoints,
  type MeasureState,
} from '@/domain/capture/quickMeasure/measureState';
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

  useEffect(() => navigation.addListener('blur', () => setState(dropMeasurePoints)), [navigation]);

  function changeState(nextState: MeasureState): void {
    setState(nextState);
    tracking.tracker.retainAnchors(listMeasurePoints(nextState));
  }

  async function addPoint(): Promise<void> {
    const placement = await tracking.placePoint();
    if (!placement) return;
    const result = addMeasurePoint(state, placement.point, placement.world.anchorPositions);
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
    addPoint,
    clearMeasurements,
    restartSession() {
      setState(dropMeasurePoints);
      tracking.restartSession();
    },
  };
}
