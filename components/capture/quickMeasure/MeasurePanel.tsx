import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { MEASUREMENT_KIND_CHOICES } from '@/components/ui/planChoices';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { undoMeasurePoint } from '@/domain/capture/quickMeasure/measureState';
import type { QuickMeasureControls } from '@/hooks/capture/useQuickMeasure';
import type { LabelledMeasurement } from '@/hooks/capture/useSaveMeasurement';
import { ArPanel } from '../ArPanel';
import { panelStyles } from '../panelStyles';
import { MeasurementCards } from './MeasurementCards';

interface MeasurePanelProps {
  quickMeasure: QuickMeasureControls;
  canPlacePoint: boolean;
  onSave: (measurement: LabelledMeasurement) => void;
}

export function MeasurePanel({
  quickMeasure,
  canPlacePoint,
  onSave,
}: MeasurePanelProps): ReactElement {
  const { state, changeState, formatLength } = quickMeasure;
  const { mode, start, measurements } = state;
  const isMetric = quickMeasure.units === 'metric';
  const unitsLabel = isMetric ? 'Metric' : 'Imperial';
  const actions = (
    <>
      <IconButton
        icon="arrow-undo"
        label="Undo last point"
        variant="tinted"
        isDisabled={!start && measurements.length === 0}
        onPress={() => changeState(undoMeasurePoint(state))}
      />
      <Button
        label={start ? 'Set end' : 'Set start'}
        isDisabled={!canPlacePoint}
        onPress={quickMeasure.addPoint}
        style={panelStyles.mainButton}
      />
      {mode === 'wall' && start ? (
        <Button
          label="Finish"
          variant="tinted"
          onPress={() => changeState({ ...state, start: null })}
        />
      ) : (
        <IconButton
          icon="trash-outline"
          label="Clear all measurements"
          isDisabled={measurements.length === 0}
          onPress={quickMeasure.clearMeasurements}
        />
      )}
    </>
  );

  return (
    <ArPanel actions={actions}>
      {measurements.length > 0 && (
        <MeasurementCards measurements={measurements} formatLength={formatLength} onSave={onSave} />
      )}
      <View style={panelStyles.wrappingRow}>
        <View style={styles.modes}>
          <SegmentedControl
            label="Measuring mode"
            choices={MEASUREMENT_KIND_CHOICES}
            value={mode}
            onChange={(nextMode) => changeState({ ...state, mode: nextMode, start: null })}
          />
        </View>
        <Chip
          icon="swap-horizontal"
          label={unitsLabel}
          accessibilityLabel={`${unitsLabel}, switch units`}
          onPress={() => quickMeasure.changeUnits(isMetric ? 'imperial' : 'metric')}
        />
      </View>
    </ArPanel>
  );
}

const styles = StyleSheet.create({ modes: { flexGrow: 1 } });
