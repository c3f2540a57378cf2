import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ColorField } from '@/components/ui/ColorField';
import { NumericField } from '@/components/ui/NumericField';
import { DIMENSION_STYLE_CHOICES } from '@/components/ui/planChoices';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { INPUT_RANGES } from '@/config/inputRanges';
import { getDrawnOffsetMm } from '@/domain/drawing/dimensions/getDrawnOffset';
import { combineEdits } from '@/domain/plan/edit';
import { followWall, restyleDimensions, updateDimension } from '@/domain/plan/edits/dimensions';
import { getRecord } from '@/domain/plan/recordLists';
import { DEFAULT_DIMENSION_COLOR } from '@/domain/plan/records';
import { useFormFields } from '@/hooks/useFormFields';
import { useLengthInput } from '@/hooks/useNumericInput';
import { useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';

const LINE_SWATCHES = [
  { color: DEFAULT_DIMENSION_COLOR, label: 'Slate' },
  { color: '#2563EB', label: 'Blue' },
  { color: '#DC2626', label: 'Red' },
  { color: '#047857', label: 'Green' },
  { color: '#B45309', label: 'Orange' },
  { color: '#9333EA', label: 'Purple' },
];

const BACKGROUND_SWATCHES = [
  { color: null, label: 'None' },
  { color: '#FFFFFF', label: 'White' },
  { color: '#FEF3C7', label: 'Pale yellow' },
  { color: '#DBEAFE', label: 'Pale blue' },
  { color: '#D1FAE5', label: 'Pale green' },
  { color: '#FFE4E6', label: 'Pale pink' },
];

const LINE_WIDTH_CHOICES = [0.25, 0.5, 1, 2].map((value) => ({ value, label: `${value} pt` }));

interface DimensionSheetProps {
  dimensionId: string;
  onClose: () => void;
}

export function DimensionSheet({ dimensionId, onClose }: DimensionSheetProps): ReactElement {
  const openPlan = useOpenPlan();
  const editPlan = useEditPlan();
  const dimension = getRecord(openPlan.dimensions, dimensionId);
  const drawnOffsetMm = getDrawnOffsetMm(openPlan, dimension);

  const { fields, isEdited, setFields } = useFormFields({
    style: dimension.style,
    color: dimension.color,
    lineWidthPt: dimension.lineWidthPt,
    textBgColor: dimension.textBgColor,
    isFlipped: false,
    shouldFollowWall: false,
    shouldRestyleAll: false,
  });
  const offset = useLengthInput(Math.abs(drawnOffsetMm), INPUT_RANGES.distance);
  const hasWall = dimension.edgeIndex !== null;
  const hasOffset = (fields.style === 'offset' || hasWall) && !fields.shouldFollowWall;
  const hasUnsavedChanges = isEdited || offset.isEdited;

  function saveDimension(): void {
    // Saving would stop an auto dimension from following its edge.
    if (!hasUnsavedChanges) return onClose();
    const { style, isFlipped, shouldFollowWall, shouldRestyleAll, ...appearance } = fields;
    const sign = (drawnOffsetMm < 0 ? -1 : 1) * (isFlipped ? -1 : 1);
    const offsetMm = offset.value === null ? drawnOffsetMm : sign * offset.value;
    const edit = combineEdits([
      (plan) => updateDimension(plan, dimensionId, { ...appearance, style, offsetMm }),
      (plan) => (shouldFollowWall ? followWall(plan, dimensionId) : plan),
      (plan) => (shouldRestyleAll ? restyleDimensions(plan, appearance) : plan),
    ]);
    if (editPlan(edit)) onClose();
  }

  return (
    <Sheet
      title="Dimension properties"
      onClose={onClose}
      hasUnsavedChanges={hasUnsavedChanges}
      footer={
        <Button
          label="Save"
          isDisabled={hasOffset && offset.value === null}
          onPress={saveDimension}
        />
      }
    >
      <SegmentedField
        label="Style"
        choices={DIMENSION_STYLE_CHOICES}
        value={fields.style}
        onChange={(style) => setFields({ style })}
      />
      {hasOffset && (
        <>
          <NumericField label="Offset" input={offset} />
          <SwitchRow
            title="Move to the other side"
            value={fields.isFlipped}
            onChange={(isFlipped) => setFields({ isFlipped })}
          />
        </>
      )}
      <ColorField
        label="Colour"
        swatches={LINE_SWATCHES}
        value={fields.color}
        onChange={(color) => setFields({ color })}
      />
      <SegmentedField
        label="Line thickness"
        choices={LINE_WIDTH_CHOICES}
        value={fields.lineWidthPt}
        onChange={(lineWidthPt) => setFields({ lineWidthPt })}
      />
      <ColorField
        label="Text background"
        swatches={BACKGROUND_SWATCHES}
        value={fields.textBgColor}
        onChange={(textBgColor) => setFields({ textBgColor })}
      />
      <SwitchRow
        title="Apply to all dimensions"
        subtitle="Colour, thickness and text background"
        value={fields.shouldRestyleAll}
        onChange={(shouldRestyleAll) => setFields({ shouldRestyleAll })}
      />
      {hasWall && (!dimension.auto || hasUnsavedChanges) && (
        <SwitchRow
          title="Follow wall"
          subtitle="Otherwise it stays put when the wall moves"
          value={fields.shouldFollowWall}
          onChange={(shouldFollowWall) => setFields({ shouldFollowWall })}
        />
      )}
    </Sheet>
  );
}
