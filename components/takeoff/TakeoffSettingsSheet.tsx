import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { NumericField } from '@/components/ui/NumericField';
import { Sheet } from '@/components/ui/Sheet';
import { INPUT_RANGES } from '@/config/inputRanges';
import { updateProject } from '@/domain/plan/edits/updateProject';
import { applyChanges } from '@/domain/plan/recordLists';
import { formatCoverageUnit } from '@/domain/takeoff/formatAssumptions';
import { getCoverageFactor } from '@/domain/takeoff/paintUnits';
import { useLengthInput, useNumberInput } from '@/hooks/useNumericInput';
import { useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';

export function TakeoffSettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { units, ceilingHeightMm, takeoffSettings } = useOpenPlan().project;
  const editPlan = useEditPlan();
  const coverageFactor = getCoverageFactor(units);
  const waste = useNumberInput(takeoffSettings.flooringWastePercent, { min: 0, max: 100 });
  const coats = useNumberInput(takeoffSettings.paintCoatCount, {
    min: 1,
    max: 10,
    isInteger: true,
  });
  const coverage = useNumberInput(
    takeoffSettings.paintCoverageM2PerLitre * coverageFactor,
    units === 'metric' ? { min: 0.5, max: 50 } : { min: 20, max: 999 },
  );
  const ceilingHeight = useLengthInput(ceilingHeightMm, INPUT_RANGES.ceilingHeight);
  const inputs = [waste, coats, coverage, ceilingHeight];

  function saveSettings(): void {
    if (
      waste.value === null ||
      coats.value === null ||
      coverage.value === null ||
      ceilingHeight.value === null
    )
      return;
    const changes = {
      ceilingHeightMm: ceilingHeight.value,
      takeoffSettings: applyChanges(takeoffSettings, {
        flooringWastePercent: waste.value,
        paintCoatCount: coats.value,
        paintCoverageM2PerLitre: coverage.value / coverageFactor,
      }),
    };
    if (editPlan((plan) => updateProject(plan, changes))) onClose();
  }

  return (
    <Sheet
      title="Takeoff settings"
      hasUnsavedChanges={inputs.some((input) => input.isEdited)}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          isDisabled={inputs.some((input) => input.value === null)}
          onPress={saveSettings}
        />
      }
    >
      <NumericField label="Flooring waste (%)" input={waste} />
      <NumericField label="Coats of paint" input={coats} />
      <NumericField
        label="Paint coverage"
        hint={`In ${formatCoverageUnit(units)}, as printed on the tin`}
        input={coverage}
      />
      <NumericField
        label="Ceiling height"
        hint="For rooms without a height of their own"
        input={ceilingHeight}
      />
    </Sheet>
  );
}
