import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ArAccessGate } from '@/components/capture/ArAccessGate';
import { ArCameraView } from '@/components/capture/ArCameraView';
import { getMeasureGuidance } from '@/components/capture/guidance';
import { MeasurePanel } from '@/components/capture/quickMeasure/MeasurePanel';
import { SaveMeasurementSheet } from '@/components/capture/quickMeasure/SaveMeasurementSheet';
import { RestartPanel } from '@/components/capture/RestartPanel';
import { getMeasureAimPolicy } from '@/domain/capture/quickMeasure/measureAim';
import { buildMeasureScene } from '@/domain/capture/quickMeasure/measureScene';
import { useArTracking } from '@/hooks/capture/useArTracking';
import { useQuickMeasure } from '@/hooks/capture/useQuickMeasure';
import type { LabelledMeasurement } from '@/hooks/capture/useSaveMeasurement';

export function QuickMeasureScreen(): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const tracking = useArTracking();
  const quickMeasure = useQuickMeasure(tracking);
  const { state, formatLength } = quickMeasure;
  const [measurementToSave, setMeasurementToSave] = useState<LabelledMeasurement | null>(null);

  // A tab stays mounted, so the camera view is unmounted here to release its session.
  if (!isFocused) return null;

  return (
    <>
      <ArAccessGate
        onStartManualDrawing={() => navigation.navigate('Tabs', { screen: 'Projects' })}
      >
        <ArCameraView
          key={tracking.sessionId}
          tracking={tracking}
          aimPolicy={getMeasureAimPolicy(state.mode)}
          guidance={getMeasureGuidance(tracking.status, state)}
          buildScene={(world) => buildMeasureScene(state, world)}
          formatLength={formatLength}
          restartPanel={
            <RestartPanel
              message="Restart it to carry on. Finished measurements are kept."
              onRestart={quickMeasure.restartSession}
            />
          }
        >
          <MeasurePanel
            quickMeasure={quickMeasure}
            canPlacePoint={tracking.canPlacePoint}
            onSave={setMeasurementToSave}
          />
        </ArCameraView>
      </ArAccessGate>
      {measurementToSave && (
        <SaveMeasurementSheet
          measurement={measurementToSave}
          lengthText={formatLength(measurementToSave.lengthMm)}
          units={quickMeasure.units}
          onClose={() => setMeasurementToSave(null)}
        />
      )}
    </>
  );
}
