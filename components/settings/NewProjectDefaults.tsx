import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import {
  DIMENSION_STYLE_CHOICES,
  getRoundingChoices,
  PAPER_CHOICES,
  UNITS_CHOICES,
} from '@/components/ui/planChoices';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/config/theme';
import { getNearestRoundingMm } from '@/domain/units/counterparts';
import type { Units } from '@/domain/units/units';
import { useSettings } from '@/hooks/useSettings';

export function NewProjectDefaults(): ReactElement {
  const { settings, changeSettings } = useSettings();

  function changeUnits(defaultUnits: Units): void {
    const defaultRoundingMm = getNearestRoundingMm(settings.defaultRoundingMm, defaultUnits);
    changeSettings({ defaultUnits, defaultRoundingMm });
  }

  return (
    <Section title="New projects">
      <Card isPadded={false}>
        <RowGroup>
          <View style={styles.units}>
            <SegmentedControl
              label="Units"
              choices={UNITS_CHOICES}
              value={settings.defaultUnits}
              onChange={changeUnits}
            />
          </View>
          <ChoiceRow
            title="Rounding"
            icon="calculator"
            iconColor="orange"
            choices={getRoundingChoices(settings.defaultUnits)}
            value={settings.defaultRoundingMm}
            onChange={(defaultRoundingMm) => changeSettings({ defaultRoundingMm })}
          />
          <ChoiceRow
            title="Dimension style"
            icon="resize"
            iconColor="purple"
            choices={DIMENSION_STYLE_CHOICES}
            value={settings.defaultDimStyle}
            onChange={(defaultDimStyle) => changeSettings({ defaultDimStyle })}
          />
          <ChoiceRow
            title="Paper"
            icon="document"
            iconColor="pink"
            choices={PAPER_CHOICES}
            value={settings.defaultPaperSize}
            onChange={(defaultPaperSize) => changeSettings({ defaultPaperSize })}
          />
        </RowGroup>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ units: { paddingVertical: SPACING.lg } });
