import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { MeasurePromptState } from '@/hooks/editor/useMeasurePrompt';
import type { OpenSheet } from '../sheets/EditorSheetRequest';
import { WallSummary } from '../WallSummary';
import { PanelHeading } from './PanelHeading';

interface MeasurePromptProps extends MeasurePromptState {
  onOpenSheet: OpenSheet;
}

export function MeasurePrompt({
  room,
  edgeIndex,
  onDismiss,
  onOpenSheet,
}: MeasurePromptProps): ReactElement {
  return (
    <>
      <PanelHeading title="Make it more accurate" details={[]}>
        <IconButton icon="close" label="Not now" variant="plain" onPress={onDismiss} />
      </PanelHeading>
      <WallSummary
        room={room}
        edgeIndex={edgeIndex}
        description="Measure the longest wall with a tape or laser. The other walls adjust to match."
      />
      <Button
        label="Type its length"
        isCompact
        onPress={() => onOpenSheet({ kind: 'wallLength', wall: { roomId: room.id, edgeIndex } })}
      />
    </>
  );
}
