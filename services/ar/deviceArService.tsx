import type { ReactElement } from 'react';
import { arSessionModule, ArSessionView } from '@/modules/ar-session';
import type { ArService, ArViewProps } from './ArService';

function DeviceArView({ onFrame, onError, ...viewProps }: ArViewProps): ReactElement {
  return (
    <ArSessionView
      {...viewProps}
      onFrame={(event) => onFrame(event.nativeEvent)}
      onSessionError={(event) => onError(event.nativeEvent.message)}
    />
  );
}

export const deviceArService: ArService = {
  getAvailability: () => arSessionModule.getAvailability(),
  requestInstall: (isUserRequested) => arSessionModule.requestInstall(isUserRequested),
  ArView: DeviceArView,
};
