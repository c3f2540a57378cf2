import { useEffect } from 'react';
import { recoverCaptureDraft } from '@/store/captureThunks';
import { useAppDispatch } from '@/store/hooks';

/** On mount, adds the corners of the open project's interrupted capture, if any, to its plan. */
export function useCaptureDraftRecovery(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(recoverCaptureDraft());
  }, [dispatch]);
}
