import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/config/theme';
import { DEFAULT_SCALE_DENOMINATOR } from '@/domain/units/scales';
import { useProjectActions, type StartMethod } from '@/hooks/projects/useProjectActions';
import { useSettings } from '@/hooks/useSettings';
import { OptionCard } from './OptionCard';
import { ProjectFormSheet } from './ProjectFormSheet';

export function NewProjectSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { defaultUnits: units, defaultPaperSize: paperSize } = useSettings().settings;
  const { startProject } = useProjectActions();
  const [method, setMethod] = useState<StartMethod>('camera');
  return (
    <ProjectFormSheet
      title="New Project"
      initialFields={{
        name: '',
        units,
        scaleDenominator: DEFAULT_SCALE_DENOMINATOR[units],
        paperSize,
      }}
      onSave={(fields) => startProject(fields, method)}
      onClose={onClose}
    >
      <Section title="Start with">
        <View role="radiogroup" aria-label="Start with" style={styles.options}>
          <OptionCard
            title="Camera"
            description="Mark each corner in the room"
            icon="camera"
            iconColor="brand"
            isSelected={method === 'camera'}
            onSelect={() => setMethod('camera')}
          />
          <OptionCard
            title="Draw"
            description="Tap each corner on the plan"
            icon="pencil"
            iconColor="purple"
            isSelected={method === 'draw'}
            onSelect={() => setMethod('draw')}
          />
        </View>
      </Section>
    </ProjectFormSheet>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: 'row', gap: SPACING.sm } });
