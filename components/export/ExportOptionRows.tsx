import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { getScaleChoices, ORIENTATION_CHOICES, PAPER_CHOICES } from '@/components/ui/planChoices';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { SheetRow } from '@/components/ui/SheetRow';
import type { ExportOptions } from '@/domain/export/exportOptions';
import type { Project } from '@/domain/plan/schema';
import { IncludeRow } from './IncludeRow';
import { LevelsRow } from './LevelsRow';

interface ExportOptionRowsProps {
  project: Project;
  options: ExportOptions;
  /** False for DXF, which is drawn at full size. */
  hasPaper: boolean;
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function ExportOptionRows({
  project,
  options,
  hasPaper,
  onChange,
}: ExportOptionRowsProps): ReactElement {
  return (
    <RowGroup>
      <ChoiceRow
        title="Scale"
        subtitle={hasPaper ? undefined : 'Sizes the text; a DXF is 1:1'}
        choices={getScaleChoices(project.units)}
        value={options.scaleDenominator}
        onChange={(scaleDenominator) => onChange({ scaleDenominator })}
      />
      {hasPaper && (
        <SheetRow title="Paper" value={`${options.paperSize} ${options.orientation}`}>
          <SegmentedField
            label="Size"
            choices={PAPER_CHOICES}
            value={options.paperSize}
            onChange={(paperSize) => onChange({ paperSize })}
          />
          <SegmentedField
            label="Orientation"
            choices={ORIENTATION_CHOICES}
            value={options.orientation}
            onChange={(orientation) => onChange({ orientation })}
          />
        </SheetRow>
      )}
      {project.levels.length > 1 && (
        <LevelsRow
          levels={project.levels}
          selectedIds={options.levelIds}
          onChange={(levelIds) => onChange({ levelIds })}
        />
      )}
      <IncludeRow
        content={options.content}
        hasPaper={hasPaper}
        onChange={(content) => onChange({ content })}
      />
    </RowGroup>
  );
}
