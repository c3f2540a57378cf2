import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import type { ImportState } from '@/hooks/projects/useBackupImport';
import { getBackupErrorMessage } from './backupMessages';

const DEVICE_FAILURE_MESSAGE =
  "The file couldn't be copied. Check that this device has enough free storage.";

interface ImportSheetProps {
  state: ImportState;
  onRetry: () => void;
  onClose: () => void;
}

export function ImportSheet({ state, onRetry, onClose }: ImportSheetProps): ReactElement {
  return (
    <Sheet title="Import backup" onClose={onClose}>
      {'error' in state ? (
        <>
          <Notice
            severity="error"
            title="Nothing was imported"
            message={getBackupErrorMessage(state.error) ?? DEVICE_FAILURE_MESSAGE}
          />
          <Button label="Choose a file" onPress={onRetry} />
        </>
      ) : (
        <>
          <Typography color="secondaryForeground">
            Checking and copying plans and photos…
          </Typography>
          <ProgressBar label="Import progress" progress={state.progress} />
          <Button label="Cancel" variant="outlined" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
