import { useState, type ReactElement } from 'react';
import { getChoiceLabel } from '@/components/ui/choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { joinDetails } from '@/domain/text/joinDetails';
import { ListRow } from '@/components/ui/ListRow';
import { MEASUREMENT_KIND_CHOICES } from '@/components/ui/planChoices';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import {
  deleteQuickMeasurement,
  renameQuickMeasurement,
} from '@/domain/plan/edits/quickMeasurements';
import type { QuickMeasurement } from '@/domain/plan/schema';
import { useEditPlan, useLengthFormatter, useOpenPlan } from '@/hooks/useOpenPlan';
import { RenameSheet } from './RenameSheet';

export function MeasurementsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { quickMeasurements } = useOpenPlan();
  const editPlan = useEditPlan();
  const formatLength = useLengthFormatter();
  const { system } = useServices();
  const [renameTarget, setRenameTarget] = useState<QuickMeasurement | null>(null);

  async function confirmDeletion({ id, label }: QuickMeasurement): Promise<void> {
    const isConfirmed = await system.requestConfirmation({
      title: `Delete ${label}?`,
      message: "This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) editPlan((plan) => deleteQuickMeasurement(plan, id));
  }

  return (
    <>
      <Sheet title="Measurements" onClose={onClose}>
        {quickMeasurements.length === 0 ? (
          <EmptyState
            icon="scan-outline"
            title="No measurements yet"
            message="Measure something on the Quick Measure tab, then save it to this project."
          />
        ) : (
          <RowGroup>
            {quickMeasurements.map((measurement) => (
              <ListRow
                key={measurement.id}
                title={measurement.label}
                subtitle={joinDetails([
                  formatLength(measurement.lengthMm),
                  getChoiceLabel(MEASUREMENT_KIND_CHOICES, measurement.kind),
                ])}
                accessory={
                  <>
                    <IconButton
                      icon="pencil-outline"
                      label={`Rename ${measurement.label}`}
                      onPress={() => setRenameTarget(measurement)}
                    />
                    <IconButton
                      icon="trash-outline"
                      label={`Delete ${measurement.label}`}
                      onPress={() => confirmDeletion(measurement)}
                    />
                  </>
                }
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
      {renameTarget && (
        <RenameSheet
          title="Rename measurement"
          initialName={renameTarget.label}
          onSave={(label) =>
            editPlan((plan) => renameQuickMeasurement(plan, renameTarget.id, label))
          }
          onClose={() => setRenameTarget(null)}
        />
      )}
    </>
  );
}
