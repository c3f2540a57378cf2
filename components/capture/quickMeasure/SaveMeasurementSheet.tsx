import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { getRecordChoices } from '@/components/ui/choices';
import { NameField } from '@/components/ui/NameField';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import type { Units } from '@/domain/units/units';
import { useSaveMeasurement, type LabelledMeasurement } from '@/hooks/capture/useSaveMeasurement';
import { useAppSelector } from '@/store/hooks';
import { selectProjectSummaries } from '@/store/projectListSlice';

interface SaveMeasurementSheetProps {
  measurement: LabelledMeasurement;
  lengthText: string;
  /** The units of a project that is created for the measurement. */
  units: Units;
  onClose: () => void;
}

export function SaveMeasurementSheet({
  measurement,
  lengthText,
  units,
  onClose,
}: SaveMeasurementSheetProps): ReactElement {
  const saveMeasurement = useSaveMeasurement();
  const projects = useAppSelector(selectProjectSummaries);
  const [label, setLabel] = useState(measurement.label);
  const [projectId, setProjectId] = useState(projects.at(0)?.id ?? null);
  const [newProjectName, setNewProjectName] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const project = projects.find(({ id }) => id === projectId) ?? { name: newProjectName, units };
  const projectChoices = [{ value: null, label: 'New project' }, ...getRecordChoices(projects)];

  async function submitForm(): Promise<void> {
    setWasSubmitted(true);
    if (label === '' || project.name === '') return;
    setIsSaving(true);
    if (await saveMeasurement({ ...measurement, label }, project)) onClose();
    else setIsSaving(false);
  }

  return (
    <Sheet
      title="Save to project"
      hasUnsavedChanges={label !== measurement.label || newProjectName !== ''}
      onClose={onClose}
      footer={<Button label="Save" isBusy={isSaving} onPress={submitForm} />}
    >
      <Typography variant="heading" isMeasurement>
        {lengthText}
      </Typography>
      <NameField
        label="Label"
        name={label}
        onChange={setLabel}
        emptyError="Label required"
        isErrorVisible={wasSubmitted}
      />
      {projects.length > 0 && (
        <ChoiceRow
          title="Project"
          choices={projectChoices}
          value={projectId}
          onChange={setProjectId}
        />
      )}
      {projectId === null && (
        <NameField
          label="New project name"
          name={newProjectName}
          onChange={setNewProjectName}
          isErrorVisible={wasSubmitted}
          selectTextOnFocus={false}
        />
      )}
    </Sheet>
  );
}
