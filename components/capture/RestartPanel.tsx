import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { ArPanel } from './ArPanel';
import { panelStyles } from './panelStyles';

interface RestartPanelProps {
  message: string;
  bottomInsetPt?: number;
  onRestart: () => void;
  onStartManualDrawing?: () => void;
}

/** Replaces a screen's controls when tracking has stopped or does not resume. */
export function RestartPanel({
  message,
  bottomInsetPt,
  onRestart,
  onStartManualDrawing,
}: RestartPanelProps): ReactElement {
  const actions = (
    <>
      {onStartManualDrawing && (
        <Button
          label="Draw by hand"
          variant="tinted"
          onPress={onStartManualDrawing}
          style={panelStyles.button}
        />
      )}
      <Button label="Restart camera" onPress={onRestart} style={panelStyles.button} />
    </>
  );
  return (
    <ArPanel bottomInsetPt={bottomInsetPt} actions={actions}>
      <Typography role="heading" variant="headline">
        {"The camera can't track the room"}
      </Typography>
      <Typography variant="caption">{message}</Typography>
    </ArPanel>
  );
}
