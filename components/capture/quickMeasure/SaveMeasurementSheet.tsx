import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { MAX_NAME_LENGTH } from '@/domain/plan/limits';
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
  const projectChoices = [
    { value: null, label: 'New project' },
    ...projects.map(({ id, name }) => ({ value: id, label: name })),
  ];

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
      <TextField
        label="Label"
        initialText={label}
        onChangeText={(text) => setLabel(text.trim())}
        error={wasSubmitted && label === '' ? 'Label required' : undefined}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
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
        <TextField
          label="New project name"
          initialText={newProjectName}
          onChangeText={(text) => setNewProjectName(text.trim())}
          error={wasSubmitted && newProjectName === '' ? 'Name required' : undefined}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
      )}
    </Sheet>
  );
}
