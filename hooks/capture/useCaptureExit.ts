import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { formatCount } from '@/domain/units/formatCount';
import { discardCaptureDraft } from '@/store/captureThunks';
import { useAppDispatch } from '@/store/hooks';

/**
 * Asks before any navigation discards unsaved corners. Returns the function that leaves the screen
 * after the render in which those corners were saved.
 */
export function useCaptureExit(unsavedCornerCount: number): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(unsavedCornerCount > 0, async ({ data }) => {
    const isConfirmed = await system.requestConfirmation({
      title: 'Discard this room?',
      message: `You'll lose the ${formatCount(unsavedCornerCount, 'corner')} placed in it.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep capturing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(discardCaptureDraft());
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return () => setIsFinished(true);
}
