import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/config/theme';
import type { ExportOptions } from '@/domain/export/exportOptions';
import type { FitAlternatives } from '@/domain/export/layout/fitAlternatives';
import { formatScale } from '@/domain/units/scales';

interface PageFitNoticeProps {
  alternatives: FitAlternatives;
  tileCount: number;
  onChange: (changes: Partial<ExportOptions>) => void;
  onAcceptTiling: () => void;
}

export function PageFitNotice({
  alternatives: { scaleDenominator, orientation },
  tileCount,
  onChange,
  onAcceptTiling,
}: PageFitNoticeProps): ReactElement {
  return (
    <Notice severity="warning" title="Plan exceeds page at this scale">
      <View style={styles.buttons}>
        {orientation && (
          <Button
            label={`Use ${orientation}`}
            isCompact
            onPress={() => onChange({ orientation })}
            style={styles.button}
          />
        )}
        {scaleDenominator !== null && (
          <Button
            label={`Use ${formatScale(scaleDenominator)}`}
            variant={orientation ? 'outlined' : 'filled'}
            isCompact
            onPress={() => onChange({ scaleDenominator })}
            style={styles.button}
          />
        )}
        <Button
          label={`Tile over ${tileCount} pages`}
          variant="outlined"
          isCompact
          onPress={onAcceptTiling}
          style={styles.button}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
