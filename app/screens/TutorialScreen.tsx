import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TutorialPager } from '@/components/capture/tutorial/TutorialPager';
import { useSettings } from '@/hooks/useSettings';

export function TutorialScreen(): ReactElement {
  const navigation = useNavigation();
  const { changeSettings } = useSettings();

  function startCapture(): void {
    changeSettings({ hasSeenTutorial: true });
    navigation.dispatch(StackActions.replace('Capture'));
  }

  return <TutorialPager finishLabel="Start capture" onFinish={startCapture} />;
}
