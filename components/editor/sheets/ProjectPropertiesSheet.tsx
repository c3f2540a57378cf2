import { useState, type ReactElement } from 'react';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListRow } from '@/components/ui/ListRow';
import {
  DIMENSION_STYLE_CHOICES,
  getRoundingChoices,
  getScaleChoices,
  ORIENTATION_CHOICES,
  PAPER_CHOICES,
  UNITS_CHOICES,
} from '@/components/ui/planChoices';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { INPUT_RANGES } from '@/config/inputRanges';
import { updateProject, type ProjectChanges } from '@/domain/plan/edits/updateProject';
import { useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';
import { LengthRow } from './LengthRow';
import { ProjectDetailsSheet } from './ProjectDetailsSheet';

/** Each change applies at once, as one undo step. */
export function ProjectPropertiesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { project } = useOpenPlan();
  const editPlan = useEditPlan();
  const [isDetailsSheetOpen, setIsDetailsSheetOpen] = useState(false);

  function saveChanges(changes: ProjectChanges): void {
    editPlan((plan) => updateProject(plan, changes));
  }

  return (
    <>
      <Sheet title="Project properties" onClose={onClose}>
        <ListRow
          title="Name and details"
          subtitle="Address, client, prepared by"
          icon="document-text"
          onPress={() => setIsDetailsSheetOpen(true)}
        />
        <Section title="Units and dimensions">
          <SegmentedControl
            label="Units"
            choices={UNITS_CHOICES}
            value={project.units}
            onChange={(units) => saveChanges({ units })}
          />
          <RowGroup>
            <ChoiceRow
              title="Rounding"
              choices={getRoundingChoices(project.units)}
              value={project.roundingIncrementMm}
              onChange={(roundingIncrementMm) => saveChanges({ roundingIncrementMm })}
            />
            <ChoiceRow
              title="Dimension style"
              choices={DIMENSION_STYLE_CHOICES}
              value={project.defaultDimStyle}
              onChange={(defaultDimStyle) => saveChanges({ defaultDimStyle })}
            />
          </RowGroup>
        </Section>
        <Section title="Grid">
          <RowGroup>
            <SwitchRow
              title="Snap"
              value={project.snapEnabled}
              onChange={(snapEnabled) => saveChanges({ snapEnabled })}
            />
            <LengthRow
              title="Grid spacing"
              lengthMm={project.gridSpacingMm}
              range={INPUT_RANGES.gridSpacing}
              onChange={(gridSpacingMm) => saveChanges({ gridSpacingMm })}
            />
          </RowGroup>
        </Section>
        <Section title="Building">
          <RowGroup>
            <LengthRow
              title="Inside wall thickness"
              lengthMm={project.interiorWallThicknessMm}
              range={INPUT_RANGES.wallThickness}
              onChange={(interiorWallThicknessMm) => saveChanges({ interiorWallThicknessMm })}
            />
            <LengthRow
              title="Outside wall thickness"
              lengthMm={project.exteriorWallThicknessMm}
              range={INPUT_RANGES.wallThickness}
              onChange={(exteriorWallThicknessMm) => saveChanges({ exteriorWallThicknessMm })}
            />
            <LengthRow
              title="Ceiling height"
              lengthMm={project.ceilingHeightMm}
              range={INPUT_RANGES.ceilingHeight}
              onChange={(ceilingHeightMm) => saveChanges({ ceilingHeightMm })}
            />
          </RowGroup>
        </Section>
        <Section title="Page">
          <RowGroup>
            <ChoiceRow
              title="Scale"
              choices={getScaleChoices(project.units)}
              value={project.scaleDenominator}
              onChange={(scaleDenominator) => saveChanges({ scaleDenominator })}
            />
            <ChoiceRow
              title="Paper"
              choices={PAPER_CHOICES}
              value={project.paperSize}
              onChange={(paperSize) => saveChanges({ paperSize })}
            />
            <ChoiceRow
              title="Orientation"
              choices={ORIENTATION_CHOICES}
              value={project.orientation}
              onChange={(orientation) => saveChanges({ orientation })}
            />
          </RowGroup>
        </Section>
      </Sheet>
      {isDetailsSheetOpen && <ProjectDetailsSheet onClose={() => setIsDetailsSheetOpen(false)} />}
    </>
  );
}
